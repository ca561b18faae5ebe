from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.listings.models import Listing
from basta.media.models import Upload

MessageKind = Literal["text", "photo", "location", "offer"]

MAX_MESSAGE_LENGTH = 2000


@dataclass(frozen=True)
class ReadState:
    """How far one member has received and read a conversation."""

    delivered_sequence_number: int
    read_sequence_number: int
    unread_count: int


class Conversation(Base):
    """Its row lock serializes changes to its sequence numbers and read states."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("listing_id", "buyer_id"),
        CheckConstraint("seller_id <> buyer_id", name="distinct_members"),
    )

    id: Mapped[PrimaryKey]
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # The time of the last message, or of creation while there is none.
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
    delivered_to_seller: Mapped[int] = mapped_column(default=0)
    read_by_seller: Mapped[int] = mapped_column(default=0)
    unread_by_seller: Mapped[int] = mapped_column(default=0)
    delivered_to_buyer: Mapped[int] = mapped_column(default=0)
    read_by_buyer: Mapped[int] = mapped_column(default=0)
    unread_by_buyer: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    seller_read_state: Mapped[ReadState] = composite(
        "delivered_to_seller", "read_by_seller", "unread_by_seller"
    )
    buyer_read_state: Mapped[ReadState] = composite(
        "delivered_to_buyer", "read_by_buyer", "unread_by_buyer"
    )

    listing: Mapped[Listing] = relationship()
    seller: Mapped[User] = relationship(foreign_keys=[seller_id])
    buyer: Mapped[User] = relationship(foreign_keys=[buyer_id])

    def get_other_member_id(self, member_id: UUID) -> UUID:
        return self.buyer_id if member_id == self.seller_id else self.seller_id

    def get_read_state(self, member_id: UUID) -> ReadState:
        return self.seller_read_state if member_id == self.seller_id else self.buyer_read_state

    def set_read_state(self, member_id: UUID, read_state: ReadState) -> None:
        if member_id == self.seller_id:
            self.seller_read_state = read_state
        else:
            self.buyer_read_state = read_state


class Message(Base):
    """A removed message keeps its sequence number and kind, and loses its content."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
        constrain_to_literal("kind", MessageKind),
        CheckConstraint("(text IS NOT NULL) = (kind = 'text' AND NOT is_removed)", name="text"),
        CheckConstraint(
            "(upload_id IS NOT NULL) = (kind = 'photo' AND NOT is_removed)", name="photo"
        ),
        CheckConstraint(
            "(lat IS NOT NULL AND lng IS NOT NULL) = (kind = 'location' AND NOT is_removed)",
            name="location",
        ),
        CheckConstraint(
            "(offer_id IS NOT NULL) = (kind = 'offer' AND NOT is_removed)", name="offer"
        ),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Starts at 1 in each conversation and has no gaps.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    upload_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    is_removed: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

    upload: Mapped[Upload | None] = relationship(lazy="joined")
