from flask import Flask
from sqlalchemy import select

from basta.core.database import open_transaction
from basta.core.job_outbox import Job, run_job


def run_pending_jobs(app: Flask) -> None:
    """Run the outbox's jobs without a worker, oldest first, until none is left."""
    while True:
        with app.app_context(), open_transaction() as session:
            job_id = session.scalar(select(Job.id).order_by(Job.created_at).limit(1))
            if job_id is None:
                return
            run_job(session, job_id)
