"""What moderators do. Each action writes one audit entry.

An action takes effect through a conditional UPDATE, so that of two simultaneous attempts one
succeeds and the other gets a 409 error.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.accounts.sessions import revoke_user_sessions
from basta.core.clock import get_current_time
from basta.core.errors import ApiError, NotFoundError
from basta.core.job_outbox import enqueue_job
from basta.moderation.models import AuditAction, AuditEntry, Report
from basta.moderation.queries import get_report, require_moderator
from basta.moderation.removal import remove_target
from basta.moderation.tasks import send_suspension_email
from basta.notifications.service import notify_member
from basta.offers.member_changes import cancel_member_offers


class AlreadyHandledError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "already_handled", message)


def dismiss_report(session: Session, moderator: User, report_id: UUID) -> Report:
    report = get_report(session, moderator, report_id)
    dismissed_id = session.scalar(
        update(Report)
        .where(Report.id == report.id, Report.status == "open")
        .values(status="dismissed", closed_at=get_current_time())
        .returning(Report.id)
    )
    if dismissed_id is None:
        raise AlreadyHandledError("The report is already closed")
    record_action(session, moderator, "report_dismissed", report.reported_user_id, report.id)
    return report


def remove_content(session: Session, moderator: User, report_id: UUID) -> Report:
    """Remove the reported listing, message or avatar, and close every report about it."""
    report = get_report(session, moderator, report_id)
    subject = remove_target(session, report)
    is_same_target = Report.target_id == report.target_id
    changed_ids = session.scalars(
        update(Report)
        .where(is_same_target, ~Report.is_content_removed)
        .values(is_content_removed=True)
        .returning(Report.id)
    ).all()
    if report.id not in changed_ids:
        raise AlreadyHandledError("The content is already removed")
    close_reports(session, report, is_same_target)
    record_action(session, moderator, "content_removed", report.reported_user_id, report.id)
    notify_member(
        session,
        user_id=report.reported_user_id,
        kind="content_removed",
        target_id=None,
        subject=subject,
    )
    return report


def suspend_member(session: Session, moderator: User, report_id: UUID) -> Report:
    """Sign the reported member out everywhere, hide their listings and end their offers."""
    report = get_report(session, moderator, report_id)
    member = report.reported_user
    if member.is_moderator:
        raise ApiError(409, "member_is_moderator", "Revoke the member's moderator role first")
    cancel_member_offers(session, member.id)
    suspended_id = session.scalar(
        update(User)
        .where(User.id == member.id, User.suspended_at.is_(None), User.deleted_at.is_(None))
        .values(suspended_at=get_current_time())
        .returning(User.id)
    )
    if suspended_id is None:
        raise AlreadyHandledError("The member is already suspended or deleted")
    revoke_user_sessions(session, member.id)
    close_reports(session, report, Report.target_id == member.id)
    record_action(session, moderator, "member_suspended", member.id, report.id)
    enqueue_job(session, send_suspension_email, member.id, is_suspended=True)
    return report


def lift_suspension(session: Session, moderator: User, member_id: UUID) -> None:
    """Let the member sign in, or register again if they have deleted their account."""
    require_moderator(moderator)
    lifted_id = session.scalar(
        update(User)
        .where(User.id == member_id, User.suspended_at.is_not(None))
        .values(suspended_at=None, banned_email_digest=None)
        .returning(User.id)
    )
    if lifted_id is None:
        raise NotFoundError("Suspension")
    record_action(session, moderator, "suspension_lifted", member_id)
    notify_member(session, user_id=member_id, kind="suspension_lifted", target_id=None)
    enqueue_job(session, send_suspension_email, member_id, is_suspended=False)


def set_moderator_role(session: Session, member: User, *, is_moderator: bool) -> None:
    if member.is_moderator != is_moderator:
        member.is_moderator = is_moderator
        action: AuditAction = "moderator_granted" if is_moderator else "moderator_revoked"
        record_action(session, None, action, member.id)


def close_reports(session: Session, report: Report, is_related: ColumnElement[bool]) -> None:
    """Mark `report` and the related open reports as actioned."""
    session.execute(
        update(Report)
        .where((Report.id == report.id) | (is_related & (Report.status == "open")))
        .values(status="actioned", closed_at=get_current_time())
    )


def record_action(
    session: Session,
    moderator: User | None,
    action: AuditAction,
    member_id: UUID,
    report_id: UUID | None = None,
) -> None:
    session.add(
        AuditEntry(action=action, moderator=moderator, member_id=member_id, report_id=report_id)
    )
