"""What moderators read. Reports about a moderator are hidden from that moderator."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Select, cast, select
from sqlalchemy.orm import Session, joinedload

from basta.accounts.models import User
from basta.core.errors import ForbiddenError, NotFoundError
from basta.core.pagination import (
    PageOfRows,
    PageQuery,
    load_page,
    select_page,
    split_page,
)
from basta.media.models import Upload
from basta.moderation.models import AuditEntry, Report, Snapshot
from basta.moderation.schemas import ReportQuery


def require_moderator(user: User) -> None:
    if not user.is_moderator:
        raise ForbiddenError("This requires the moderator role")


def select_reports(moderator: User) -> Select[Report]:
    require_moderator(moderator)
    return (
        select(Report)
        .where(Report.reported_user_id != moderator.id)
        .options(
            joinedload(Report.reporter),
            joinedload(Report.reported_user),
            joinedload(Report.snapshot).selectinload(Snapshot.photos),
        )
    )


def list_reports(session: Session, moderator: User, query: ReportQuery) -> PageOfRows[Report]:
    is_open = Report.status == "open"
    statement = select_reports(moderator).where(is_open if query.status == "open" else ~is_open)
    return load_page(session, statement, query, Report.created_at, Report.id)


def get_report(session: Session, moderator: User, report_id: UUID) -> Report:
    report = session.scalar(select_reports(moderator).where(Report.id == report_id))
    if report is None:
        raise NotFoundError("Report")
    return report


def get_reported_upload(
    session: Session, moderator: User, report_id: UUID, upload_id: UUID
) -> Upload:
    snapshot = get_report(session, moderator, report_id).snapshot
    for photo in snapshot.photos if snapshot else []:
        if photo.upload_id == upload_id:
            return photo.upload
    raise NotFoundError("Photo")


def list_suspensions(
    session: Session, moderator: User, query: PageQuery
) -> PageOfRows[tuple[User, datetime]]:
    require_moderator(moderator)
    suspended_at = cast(User.suspended_at, DateTime(timezone=True)).label("suspension_time")
    statement = select(User, suspended_at).where(User.suspended_at.is_not(None))
    rows = session.execute(select_page(statement, query, User.suspended_at, User.id)).all()
    return split_page(rows, query.page_size, lambda row: (row[1], row[0].id))


def list_audit_entries(
    session: Session, moderator: User, query: PageQuery
) -> PageOfRows[AuditEntry]:
    require_moderator(moderator)
    statement = select(AuditEntry).options(
        joinedload(AuditEntry.moderator), joinedload(AuditEntry.member)
    )
    return load_page(session, statement, query, AuditEntry.created_at, AuditEntry.id)
