from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select, update

from basta.core import job_outbox
from basta.core.clock import get_current_time
from basta.core.job_outbox import Job, enqueue_job, job

received_values = []


@job
def record_value(_session, value):
    if value == "invalid":
        raise RuntimeError("The job failed")
    received_values.append(value)


@pytest.fixture(autouse=True)
def published_job_ids(app, monkeypatch):
    job_ids = []
    received_values.clear()
    celery = app.extensions["celery"]
    monkeypatch.setattr(celery, "send_task", lambda _name, args: job_ids.append(args[0]))
    return job_ids


@pytest.fixture
def enqueue_value(open_session):
    def enqueue(value):
        with open_session() as session:
            enqueue_job(session, record_value, value)

    return enqueue


@pytest.fixture
def get_job_ids(open_session):
    def get_ids():
        with open_session() as session:
            return session.scalars(select(Job.id)).all()

    return get_ids


def test_job_receives_its_arguments_with_their_types(enqueue_value, run_jobs):
    value = uuid4()
    enqueue_value(value)

    run_jobs()

    assert received_values == [value]


def test_job_is_published_only_after_the_commit(open_session, published_job_ids):
    with open_session() as session:
        enqueue_job(session, record_value, 1)
        count_before_commit = len(published_job_ids)

    assert (count_before_commit, len(published_job_ids)) == (0, 1)


def test_rolled_back_job_is_neither_stored_nor_published(
    open_session, published_job_ids, get_job_ids
):
    with suppress(RuntimeError), open_session() as session:
        enqueue_job(session, record_value, 1)
        raise RuntimeError

    assert (get_job_ids(), published_job_ids) == ([], [])


def test_job_delivered_twice_runs_once(enqueue_value, open_session, published_job_ids):
    enqueue_value(1)

    for job_id in published_job_ids * 2:
        with open_session() as session:
            job_outbox.run_job(session, job_id)

    assert received_values == [1]


def test_failed_job_stays_in_the_outbox(enqueue_value, run_jobs, get_job_ids):
    enqueue_value("invalid")

    with pytest.raises(RuntimeError):
        run_jobs()

    assert len(get_job_ids()) == 1


def test_job_is_stored_when_the_broker_is_down(app, monkeypatch, enqueue_value, get_job_ids):
    def refuse_task(*_args, **_kwargs):
        raise ConnectionError

    monkeypatch.setattr(app.extensions["celery"], "send_task", refuse_task)

    enqueue_value(1)

    assert len(get_job_ids()) == 1


def test_pending_job_is_published_again_with_backoff(
    enqueue_value, open_session, published_job_ids
):
    enqueue_value(1)
    start_time = get_current_time()
    publish_counts = []

    for seconds in (1, 6, 12, 17):
        with (
            time_machine.travel(start_time + timedelta(seconds=seconds)),
            open_session() as session,
        ):
            job_outbox.retry_pending_jobs(session)
        publish_counts.append(len(published_job_ids))

    assert publish_counts == [1, 2, 2, 3]


@pytest.mark.parametrize(("retry_count", "expected_job_count"), [(0, 1), (500, 0)])
def test_old_job_is_discarded_only_if_it_kept_failing(
    enqueue_value, open_session, get_job_ids, retry_count, expected_job_count
):
    enqueue_value(1)

    with time_machine.travel(get_current_time() + timedelta(days=8)), open_session() as session:
        session.execute(update(Job).values(retry_count=retry_count))
        job_outbox.discard_expired_jobs(session)

    assert len(get_job_ids()) == expected_job_count


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 0), (11, 1)])
def test_scheduled_job_is_published_after_its_delay(
    open_session, published_job_ids, elapsed_minutes, expected_count
):
    with open_session() as session:
        job_outbox.schedule_job(session, timedelta(minutes=10), record_value, 1)

    later_time = get_current_time() + timedelta(minutes=elapsed_minutes)
    with time_machine.travel(later_time), open_session() as session:
        job_outbox.retry_pending_jobs(session)

    assert len(published_job_ids) == expected_count
