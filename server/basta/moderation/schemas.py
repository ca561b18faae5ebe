from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from basta.accounts.member_summary import MemberSummary
from basta.chat.models import MessageKind
from basta.core.fields import MultilineText, SingleLineText
from basta.core.pagination import Page, PageQuery
from basta.core.schemas import ResponseSchema, Schema
from basta.media.schemas import Photo
from basta.moderation.models import AuditAction, ReportStatus, TargetType


class CreateBlockRequest(Schema):
    user_id: UUID


class BlockedMember(ResponseSchema):
    member: MemberSummary
    blocked_at: datetime


class BlockedMemberPage(Page[BlockedMember]):
    pass


class CreateReportRequest(Schema):
    target_type: TargetType
    target_id: UUID
    # The app sends a code, such as `scam`, that it translates for moderators.
    reason: SingleLineText = Field(min_length=1, max_length=200)
    details: MultilineText = Field(default="", max_length=1000)


class ReportReceipt(ResponseSchema):
    id: UUID
    reporter_id: UUID
    target_type: TargetType
    target_id: UUID
    reason: str
    created_at: datetime


class ReportQuery(PageQuery):
    status: Literal["open", "closed"] = "open"


class ReportSnapshot(ResponseSchema):
    title: str | None
    text: str | None
    message_kind: MessageKind | None
    lat: float | None
    lng: float | None
    photos: list[Photo]


class Report(ReportReceipt):
    details: str
    status: ReportStatus
    reporter: MemberSummary
    reported_member: MemberSummary
    # None once the retention period has passed.
    snapshot: ReportSnapshot | None
    is_content_removed: bool
    is_member_suspended: bool
    closed_at: datetime | None


class ReportPage(Page[Report]):
    pass


class Suspension(ResponseSchema):
    member: MemberSummary
    suspended_at: datetime


class SuspensionPage(Page[Suspension]):
    pass


class AuditEntry(ResponseSchema):
    id: UUID
    action: AuditAction
    moderator: MemberSummary | None
    member: MemberSummary
    report_id: UUID | None
    created_at: datetime


class AuditEntryPage(Page[AuditEntry]):
    pass
