from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.core.models import Base, CreationTime, PrimaryKey
from basta.listings.models import Listing


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("listing_id", "buyer_id"),
        CheckConstraint("seller_id <> buyer_id", name="distinct_members"),
    )

    id: Mapped[PrimaryKey]
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    listing: Mapped[Listing] = relationship()
