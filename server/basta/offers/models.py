from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.chat.models import Conversation
from basta.core.clock import get_current_time
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.listings.models import Listing
from basta.media.models import Upload

OfferKind = Literal["price", "swap"]
Payer = Literal["buyer", "seller"]
OfferStatus = Literal[
    "pending",
    "accepted",
    "completed",
    "declined",
    "countered",
    "withdrawn",
    "invalidated",
    "cancelled",
]
EndReason = Literal[
    "listing_edited", "listing_unavailable", "listing_released", "member_unavailable"
]

OPEN_STATUSES: tuple[OfferStatus, ...] = ("pending", "accepted")
MAX_OFFERED_LISTINGS = 3


class Offer(Base):
    """Terms for the listing of a conversation. The terms are immutable; a counter is a new row."""

    __tablename__ = "offers"
    __table_args__ = (
        constrain_to_literal("kind", OfferKind),
        constrain_to_literal("payer", Payer),
        constrain_to_literal("status", OfferStatus),
        constrain_to_literal("end_reason", EndReason),
        CheckConstraint("amount_minor >= 0", name="amount_sign"),
        CheckConstraint("kind = 'swap' OR payer = 'buyer'", name="price_payer"),
        CheckConstraint("sender_id <> recipient_id", name="distinct_members"),
        UniqueConstraint("conversation_id", "sender_id", "client_id"),
        # The target of the foreign key that copies `status` to the items.
        UniqueConstraint("id", "status"),
        Index(
            "uq_offers_open_conversation_id",
            "conversation_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'accepted')"),
        ),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    client_id: Mapped[str]
    countered_offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    kind: Mapped[OfferKind]
    # The price, or the cash that is added to a swap.
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    payer: Mapped[Payer]
    status: Mapped[OfferStatus] = mapped_column(default="pending")
    # Set when a change to a listing or a member ended the offer.
    end_reason: Mapped[EndReason | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    conversation: Mapped[Conversation] = relationship()
    items: Mapped[list["OfferItem"]] = relationship(order_by="OfferItem.position")

    @property
    def member_ids(self) -> tuple[UUID, UUID]:
        return self.sender_id, self.recipient_id

    @property
    def listing_ids(self) -> list[UUID]:
        return [item.listing_id for item in self.items]

    def get_other_member_id(self, member_id: UUID) -> UUID:
        return self.recipient_id if member_id == self.sender_id else self.sender_id


class OfferItem(Base):
    """A listing as it was when the offer was made.

    Position 0 is the listing of the conversation; the buyer's listings follow it.
    """

    __tablename__ = "offer_items"
    __table_args__ = (
        # The database keeps `offer_status` equal to the offer's status, so the partial index
        # guarantees that no listing is in two accepted offers.
        ForeignKeyConstraint(
            ["offer_id", "offer_status"], ["offers.id", "offers.status"], onupdate="CASCADE"
        ),
        Index(
            "uq_offer_items_accepted_listing_id",
            "listing_id",
            unique=True,
            postgresql_where=text("offer_status = 'accepted'"),
        ),
        UniqueConstraint("listing_id", "offer_id"),
        CheckConstraint(f"position BETWEEN 0 AND {MAX_OFFERED_LISTINGS}", name="position"),
    )

    offer_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    offer_status: Mapped[OfferStatus]
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    title: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)

    listing: Mapped[Listing] = relationship()
    photo: Mapped[Upload | None] = relationship()
