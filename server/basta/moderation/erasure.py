from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from basta.accounts.models import Block, User
from basta.moderation.models import Report, Snapshot, SnapshotPhoto


def erase_member_data(session: Session, user: User) -> None:
    """Delete the member's blocks, and their photos, pins and name from snapshots.

    Reported text stays until its retention period ends.
    """
    session.execute(
        delete(Block).where((Block.blocker_id == user.id) | (Block.blocked_id == user.id))
    )
    report_ids = select(Report.id).where(Report.reported_user_id == user.id)
    profile_report_ids = report_ids.where(Report.target_type == "user")
    session.execute(delete(SnapshotPhoto).where(SnapshotPhoto.report_id.in_(report_ids)))
    session.execute(
        update(Snapshot).where(Snapshot.report_id.in_(report_ids)).values(lat=None, lng=None)
    )
    session.execute(
        update(Snapshot).where(Snapshot.report_id.in_(profile_report_ids)).values(title=None)
    )
