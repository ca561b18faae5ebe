"""The Celery application: it runs outbox jobs and periodic tasks, one transaction each."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask
from sqlalchemy.orm import Session

from basta.core import job_outbox
from basta.core.config import Settings, get_redis_options
from basta.core.database import open_transaction

PeriodicFunction = Callable[[Session], None]

periodic_task_intervals: dict[PeriodicFunction, timedelta] = {
    job_outbox.retry_pending_jobs: job_outbox.FIRST_RETRY_DELAY,
    job_outbox.discard_expired_jobs: timedelta(hours=1),
}


def periodic_task(interval: timedelta) -> Callable[[PeriodicFunction], PeriodicFunction]:
    """Have Celery beat run `function(session)` once per `interval`."""

    def register_function(function: PeriodicFunction) -> PeriodicFunction:
        periodic_task_intervals[function] = interval
        return function

    return register_function


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery(
        "basta", broker=settings.redis_url or "memory://localhost", set_as_current=False
    )
    celery.conf.update(
        task_ignore_result=True,
        # The outbox retries, so a request never waits for an unavailable broker.
        task_publish_retry=False,
        # The outbox also redelivers. Kombu's own redelivery (`ack_emulation`) crashes the worker
        # when Redis goes down while it holds prefetched tasks.
        broker_transport_options={**get_redis_options(), "max_retries": 0, "ack_emulation": False},
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )

    def register_task(name: str, function: Callable[..., None]) -> None:
        def run_task(*args: object) -> None:
            with app.app_context(), open_transaction() as session:
                function(session, *args)

        celery.task(name=name, shared=False, lazy=False)(run_task)

    register_task(job_outbox.RUN_JOB_TASK_NAME, job_outbox.run_job)
    for function, interval in periodic_task_intervals.items():
        name = function.__name__
        register_task(name, function)
        celery.conf.beat_schedule = {
            **celery.conf.beat_schedule,
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            },
        }
    app.extensions["celery"] = celery
    return celery
