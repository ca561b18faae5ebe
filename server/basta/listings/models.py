from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.media.models import Upload

Category = Literal[
    "electronics", "home", "clothing", "books", "toys", "sports", "vehicles-parts", "other"
]
Condition = Literal["new", "like-new", "good", "fair"]
ListingType = Literal["sale", "exchange", "both"]
ListingStatus = Literal["active", "reserved", "completed", "archived"]


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (
        constrain_to_literal("category", Category),
        constrain_to_literal("condition", Condition),
        constrain_to_literal("type", ListingType),
        constrain_to_literal("status", ListingStatus),
        CheckConstraint("price_minor >= 0", name="price_sign"),
        CheckConstraint("(price_minor IS NULL) = (type = 'exchange')", name="price_presence"),
        CheckConstraint("(wants IS NULL) = (type = 'sale')", name="wants_presence"),
        UniqueConstraint("owner_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[Category]
    condition: Mapped[Condition]
    type: Mapped[ListingType]
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str]
    wants: Mapped[str | None]
    # The exact point, shown to the owner only. Everything that others see uses the public point.
    lat: Mapped[float]
    lng: Mapped[float]
    public_lat: Mapped[float]
    public_lng: Mapped[float]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    status: Mapped[ListingStatus] = mapped_column(default="active")
    # The member for whom the listing is reserved, or with whom it was completed.
    counterparty_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    owner: Mapped[User] = relationship(foreign_keys=[owner_id])
    photos: Mapped[list["ListingPhoto"]] = relationship(
        order_by="ListingPhoto.position", cascade="all, delete-orphan"
    )


class ListingPhoto(Base):
    """Position 0 is the cover."""

    __tablename__ = "listing_photos"

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)
