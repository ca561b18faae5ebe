"""Lets any member report a listing, a message or a member, even across a block."""

import limits
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.errors import InvalidFieldsError
from basta.core.rate_limits import RateLimit, consume_rate_limit
from basta.moderation.models import Report
from basta.moderation.schemas import CreateReportRequest
from basta.moderation.snapshots import capture_content

REPORT_LIMIT = RateLimit("reports", limits.parse("30/hour"), "report_limit_reached")


def create_report(session: Session, reporter: User, request: CreateReportRequest) -> Report:
    """Store the report, or return the reporter's open report on the same target."""
    consume_rate_limit(REPORT_LIMIT, reporter.id)
    content = capture_content(session, reporter, request.target_type, request.target_id)
    if content.author_id == reporter.id:
        raise InvalidFieldsError({"targetId": "invalid"}, "targetId must belong to another member")

    report = session.scalar(
        insert(Report)
        .values(
            reporter_id=reporter.id,
            reported_user_id=content.author_id,
            target_type=request.target_type,
            target_id=request.target_id,
            reason=request.reason,
            details=request.details,
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        return session.scalars(
            select(Report)
            .filter_by(reporter_id=reporter.id, target_id=request.target_id)
            .order_by(Report.created_at.desc())
            .limit(1)
        ).one()
    report.snapshot = content.snapshot
    session.flush()
    return report
