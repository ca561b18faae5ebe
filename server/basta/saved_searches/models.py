from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal
from basta.listings.models import Category, ListingType


class SavedSearch(Base):
    """Browse filters. The area is not stored: it is the member's current home and radius."""

    __tablename__ = "saved_searches"
    __table_args__ = (
        constrain_to_literal("category", Category),
        constrain_to_literal("type", ListingType),
        CheckConstraint("(max_price IS NULL) = (currency IS NULL)", name="price_currency"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    q: Mapped[str]
    category: Mapped[Category | None]
    type: Mapped[ListingType | None]
    max_price: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    notified_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
