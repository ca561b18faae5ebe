from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from basta.accounts.authentication import get_current_user
from basta.accounts.member_summary import serialize_member
from basta.core.database import get_session
from basta.core.pagination import PageQuery
from basta.media.service import send_upload
from basta.moderation import actions, blocks, queries, reports
from basta.moderation.schemas import (
    AuditEntryPage,
    BlockedMember,
    BlockedMemberPage,
    CreateBlockRequest,
    CreateReportRequest,
    Report,
    ReportPage,
    ReportQuery,
    ReportReceipt,
    Suspension,
    SuspensionPage,
)
from basta.moderation.serializers import serialize_audit_entry, serialize_report

blueprint = APIBlueprint("moderation", __name__, cli_group="moderators")


@blueprint.post("/blocks")
@blueprint.input(CreateBlockRequest)
@blueprint.output({}, status_code=204)
def block_member(json_data: CreateBlockRequest) -> str:
    """Block a member, and cancel the open offers with them."""
    blocks.block_member(get_session(), get_current_user(), json_data.user_id)
    return ""


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def unblock_member(user_id: UUID) -> str:
    """Remove the member's own block on another member."""
    blocks.unblock_member(get_session(), get_current_user(), user_id)
    return ""


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query")
@blueprint.output(BlockedMemberPage)
def list_blocked_members(query_data: PageQuery) -> BlockedMemberPage:
    """List the members whom the member has blocked, newest first."""
    page = blocks.list_blocked_members(get_session(), get_current_user(), query_data)
    items = [
        BlockedMember(member=serialize_member(member), blocked_at=blocked_at)
        for member, blocked_at in page.rows
    ]
    return BlockedMemberPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/reports")
@blueprint.input(CreateReportRequest)
@blueprint.output(ReportReceipt, status_code=201)
def create_report(json_data: CreateReportRequest) -> ReportReceipt:
    """Report a listing, a message or a member to the moderators."""
    report = reports.create_report(get_session(), get_current_user(), json_data)
    return ReportReceipt.model_validate(report)


@blueprint.get("/moderation/reports")
@blueprint.input(ReportQuery, location="query")
@blueprint.output(ReportPage)
def list_reports(query_data: ReportQuery) -> ReportPage:
    """List open or closed reports, newest first. Moderators only."""
    page = queries.list_reports(get_session(), get_current_user(), query_data)
    items = [serialize_report(report) for report in page.rows]
    return ReportPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/moderation/reports/<uuid:report_id>")
@blueprint.output(Report)
def get_report(report_id: UUID) -> Report:
    """Return a report with its snapshot. Moderators only."""
    return serialize_report(queries.get_report(get_session(), get_current_user(), report_id))


@blueprint.get("/moderation/reports/<uuid:report_id>/photos/<uuid:upload_id>.jpg")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_reported_photo(report_id: UUID, upload_id: UUID) -> Response:
    """Return a photo of a report's snapshot. Moderators only."""
    return send_upload(
        queries.get_reported_upload(get_session(), get_current_user(), report_id, upload_id)
    )


@blueprint.post("/moderation/reports/<uuid:report_id>/dismiss")
@blueprint.output(Report)
def dismiss_report(report_id: UUID) -> Report:
    """Close a report without acting on it. Moderators only."""
    return serialize_report(actions.dismiss_report(get_session(), get_current_user(), report_id))


@blueprint.post("/moderation/reports/<uuid:report_id>/remove-content")
@blueprint.output(Report)
def remove_content(report_id: UUID) -> Report:
    """Remove the reported listing, message or avatar. Moderators only."""
    return serialize_report(actions.remove_content(get_session(), get_current_user(), report_id))


@blueprint.post("/moderation/reports/<uuid:report_id>/suspend-member")
@blueprint.output(Report)
def suspend_member(report_id: UUID) -> Report:
    """Suspend the reported member. Moderators only."""
    return serialize_report(actions.suspend_member(get_session(), get_current_user(), report_id))


@blueprint.get("/moderation/suspensions")
@blueprint.input(PageQuery, location="query")
@blueprint.output(SuspensionPage)
def list_suspensions(query_data: PageQuery) -> SuspensionPage:
    """List the suspended members, newest first. Moderators only."""
    page = queries.list_suspensions(get_session(), get_current_user(), query_data)
    items = [
        Suspension(member=serialize_member(member), suspended_at=suspended_at)
        for member, suspended_at in page.rows
    ]
    return SuspensionPage(items=items, next_cursor=page.next_cursor)


@blueprint.delete("/moderation/suspensions/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def lift_suspension(user_id: UUID) -> str:
    """Let a suspended member sign in again. Moderators only."""
    actions.lift_suspension(get_session(), get_current_user(), user_id)
    return ""


@blueprint.get("/moderation/audit-log")
@blueprint.input(PageQuery, location="query")
@blueprint.output(AuditEntryPage)
def list_audit_entries(query_data: PageQuery) -> AuditEntryPage:
    """List every moderation action, newest first. Moderators only."""
    page = queries.list_audit_entries(get_session(), get_current_user(), query_data)
    items = [serialize_audit_entry(entry) for entry in page.rows]
    return AuditEntryPage(items=items, next_cursor=page.next_cursor)
