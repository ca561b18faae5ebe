from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
    column,
    event,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.core.geo import Point
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.listings.latitude_bands import build_band_key
from basta.listings.public_point import compute_public_point
from basta.media.models import Upload
from basta.search.terms import build_search_vector

Category = Literal[
    "electronics", "home", "clothing", "books", "toys", "sports", "vehicles-parts", "other"
]
Condition = Literal["new", "like-new", "good", "fair"]
ListingType = Literal["sale", "exchange", "both"]
ListingStatus = Literal["active", "reserved", "completed", "archived"]

IS_ACTIVE = text("status = 'active'")
# With these columns in its btree indexes, Browse finds a page without reading the table.
FILTER_COLUMNS = ("category", "type", "price_minor", "currency", "owner_id")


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
        CheckConstraint("status <> 'active' OR counterparty_id IS NULL", name="counterparty"),
        UniqueConstraint("owner_id", "client_id"),
        Index("ix_listings_owner", "owner_id", "status", "created_at", "id"),
        Index(
            "ix_listings_active_newest",
            *("created_at", "id", "public_lat", "public_lng", *FILTER_COLUMNS),
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            "ix_listings_active_point",
            *("public_lat", "public_lng", "created_at", "id", *FILTER_COLUMNS),
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            "ix_listings_active_text",
            *("search_vector", build_band_key(column("public_lat"))),
            postgresql_using="gin",
            postgresql_where=IS_ACTIVE,
        ),
        Index(
            "ix_listings_active_swap_text",
            *("search_vector", build_band_key(column("public_lat"))),
            postgresql_using="gin",
            postgresql_where=text("status = 'active' AND type <> 'sale'"),
        ),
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
    cover: Mapped["ListingPhoto | None"] = relationship(
        primaryjoin="and_(Listing.id == ListingPhoto.listing_id, ListingPhoto.position == 0)",
        viewonly=True,
    )

    @property
    def public_point(self) -> Point:
        return Point(self.public_lat, self.public_lng)


class ListingPhoto(Base):
    """Position 0 is the cover."""

    __tablename__ = "listing_photos"

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)


@event.listens_for(Listing, "before_insert")
@event.listens_for(Listing, "before_update")
def derive_columns(_mapper: object, _connection: object, listing: Listing) -> None:
    """Keep the public point and the search vector in step with the columns they derive from."""
    listing.public_lat, listing.public_lng = compute_public_point(Point(listing.lat, listing.lng))
    listing.search_vector = build_search_vector(listing.title, listing.description)
