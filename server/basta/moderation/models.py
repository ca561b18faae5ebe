from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.accounts.models import User
from basta.chat.models import MessageKind
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.media.models import Upload

TargetType = Literal["listing", "message", "user"]
ReportStatus = Literal["open", "dismissed", "actioned"]
AuditAction = Literal[
    "report_dismissed",
    "content_removed",
    "member_suspended",
    "suspension_lifted",
    "moderator_granted",
    "moderator_revoked",
]

IS_OPEN = text("status = 'open'")


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        constrain_to_literal("target_type", TargetType),
        constrain_to_literal("status", ReportStatus),
        CheckConstraint("(status = 'open') = (closed_at IS NULL)", name="closed_at"),
        CheckConstraint("reporter_id <> reported_user_id", name="distinct_members"),
        Index(None, "target_id", "reporter_id", unique=True, postgresql_where=IS_OPEN),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[TargetType]
    # No foreign key: the report outlives its target.
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[str]
    details: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default="open")
    is_content_removed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(foreign_keys=[reporter_id])
    reported_user: Mapped[User] = relationship(foreign_keys=[reported_user_id])
    snapshot: Mapped["Snapshot | None"] = relationship()


class Snapshot(Base):
    """The reported content as it was at the time of the report."""

    __tablename__ = "report_snapshots"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    # A listing's title or a member's name.
    title: Mapped[str | None]
    text: Mapped[str | None]
    message_kind: Mapped[MessageKind | None]
    # A pin that was shared in a message, never a listing's or a home's point.
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    photos: Mapped[list["SnapshotPhoto"]] = relationship(order_by="SnapshotPhoto.position")


class SnapshotPhoto(Base):
    __tablename__ = "report_snapshot_photos"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("report_snapshots.report_id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)


class AuditEntry(Base):
    """One moderation action. Entries are never changed or deleted."""

    __tablename__ = "audit_entries"
    __table_args__ = (constrain_to_literal("action", AuditAction), Index(None, "created_at", "id"))

    id: Mapped[PrimaryKey]
    action: Mapped[AuditAction]
    # None for a command that the operator ran on the server.
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    created_at: Mapped[CreationTime]

    moderator: Mapped[User | None] = relationship(foreign_keys=[moderator_id])
    member: Mapped[User] = relationship(foreign_keys=[member_id])
