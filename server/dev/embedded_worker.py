"""Runs the Celery worker and beat on threads of the development server."""

from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service


def start_embedded_worker(celery: Celery) -> None:
    # The worker thread looks tasks up in the default application.
    celery.set_default()
    celery.conf.broker_transport_options = {"polling_interval": 0.05}
    worker = celery.WorkController(pool_cls="solo", concurrency=1, prefetch_multiplier=0)
    beat = Service(celery, scheduler_cls=Scheduler)
    for service in (worker, beat):
        Thread(target=service.start, daemon=True).start()
