from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.core.dependencies import get_dependencies
from basta.core.job_outbox import job
from basta.core.worker import periodic_task
from basta.moderation.models import Report, Snapshot
from basta.moderation.suspension_email import build_suspension_email

SNAPSHOT_RETENTION = timedelta(days=90)


@job
def send_suspension_email(session: Session, user_id: UUID, *, is_suspended: bool) -> None:
    """Send the notice, unless a later action has made it untrue."""
    user = session.get_one(User, user_id)
    if user.email is None or is_suspended != (user.suspended_at is not None):
        return
    dependencies = get_dependencies()
    dependencies.mailer.send_email(
        build_suspension_email(
            user.email,
            user.preferences.language,
            dependencies.settings.operator_email,
            is_suspended=is_suspended,
        )
    )


@periodic_task(timedelta(hours=6))
def delete_expired_snapshots(session: Session) -> None:
    report_ids = select(Report.id).where(Report.closed_at < get_current_time() - SNAPSHOT_RETENTION)
    session.execute(delete(Snapshot).where(Snapshot.report_id.in_(report_ids)))
