"""Jobs that must not be lost.

A job is a row written in the transaction that causes it. Celery receives the row's ID after the
commit, and the row is deleted in the transaction that does the work. Rows that remain, because
the broker was down or the job failed, are sent again with exponential backoff.
"""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar
from uuid import UUID, uuid4

from celery import Celery
from flask import current_app
from kombu.utils import json
from sqlalchemy import delete, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from basta.core.clock import get_current_time
from basta.core.database import run_after_commit
from basta.core.models import Base, CreationTime, PrimaryKey

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
JobFunction = TypeVar("JobFunction", bound=Callable[..., None])

RUN_JOB_TASK_NAME = "run_job"
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_JOB_AGE = timedelta(days=7)
# An old job that was rarely tried only waited for a stopped worker, and is kept.
MIN_RETRIES_BEFORE_DISCARD = 100
RETRY_BATCH_SIZE = 1000

job_functions: dict[str, Callable[..., None]] = {}


class Job(Base):
    __tablename__ = "job_outbox"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[str]
    retry_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


def job(function: JobFunction) -> JobFunction:
    """Register `function(session, …)` as a job. Stored rows refer to it by its name."""
    if function.__name__ in job_functions:
        raise ValueError(f"A job named {function.__name__} is already registered")
    job_functions[function.__name__] = function
    return function


def enqueue_job(
    session: Session,
    function: Callable[Concatenate[Session, Parameters], None],
    /,
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> None:
    """Run a `@job` after the commit. Arguments may be JSON values, UUIDs and datetimes."""
    job_id = schedule_job(session, FIRST_RETRY_DELAY, function, *args, **kwargs)
    run_after_commit(session, partial(publish_jobs, [job_id]))


def schedule_job(
    session: Session,
    delay: timedelta,
    function: Callable[Concatenate[Session, Parameters], None],
    /,
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> UUID:
    """Run a `@job` after `delay`, and return its ID."""
    row = Job(
        id=uuid4(),
        name=function.__name__,
        arguments=json.dumps([args, kwargs]),
        retry_at=get_current_time() + delay,
    )
    session.add(row)
    return row.id


def cancel_job(session: Session, job_id: UUID) -> None:
    session.execute(delete(Job).where(Job.id == job_id))


def publish_jobs(job_ids: list[UUID]) -> None:
    celery: Celery = current_app.extensions["celery"]
    for job_id in job_ids:
        celery.send_task(RUN_JOB_TASK_NAME, args=(job_id,))


def run_job(session: Session, job_id: UUID) -> None:
    """Run the job, unless it has finished or another worker is running it."""
    row = session.get(Job, job_id, with_for_update={"skip_locked": True})
    if row is None:
        return
    args, kwargs = json.loads(row.arguments)
    job_functions[row.name](session, *args, **kwargs)
    session.delete(row)


def retry_pending_jobs(session: Session) -> None:
    now = get_current_time()
    rows = session.scalars(
        select(Job)
        .where(Job.retry_at <= now)
        .order_by(Job.retry_at)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for row in rows:
        row.retry_count += 1
        row.retry_at = now + min(FIRST_RETRY_DELAY * 2 ** min(row.retry_count, 10), MAX_RETRY_DELAY)
    run_after_commit(session, partial(publish_jobs, [row.id for row in rows]))


def discard_expired_jobs(session: Session) -> None:
    is_expired = (Job.created_at < get_current_time() - MAX_JOB_AGE) & (
        Job.retry_count >= MIN_RETRIES_BEFORE_DISCARD
    )
    for name in session.scalars(delete(Job).where(is_expired).returning(Job.name)):
        logger.error("Discarded job %s, which kept failing for %s", name, MAX_JOB_AGE)
