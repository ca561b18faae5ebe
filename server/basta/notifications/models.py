from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.accounts.models import User
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal

NotificationKind = Literal[
    # `target_id` is a conversation.
    "message",
    "reserved",
    "completed",
    "offer_received",
    "offer_accepted",
    "offer_declined",
    "offer_countered",
    "offer_withdrawn",
    "offer_cancelled",
    "offer_completed",
    "deal_confirmation",
    "review_received",
    # `target_id` is the recipient's own listing.
    "match",
    # `target_id` is another member's listing.
    "saved_search",
    # `target_id` is None.
    "content_removed",
    "suspension_lifted",
]

IS_MESSAGE_KIND = text("kind = 'message'")


class Notification(Base):
    """Holds the parts of a notification. Its text is rendered on reading, in `texts`."""

    __tablename__ = "notifications"
    __table_args__ = (
        constrain_to_literal("kind", NotificationKind),
        Index(None, "user_id", "created_at", "id"),
        # The messages of one conversation share one row.
        Index(None, "user_id", "target_id", unique=True, postgresql_where=IS_MESSAGE_KIND),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # What the notification is about, such as a listing's title.
    subject: Mapped[str]
    # A message's preview, or the title of the other listing of a match; otherwise empty.
    body: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])
