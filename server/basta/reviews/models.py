from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.accounts.models import User
from basta.chat.models import Conversation
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal

DealStatus = Literal["unconfirmed", "confirmed", "denied"]

MIN_RATING = 1
MAX_RATING = 5


class Deal(Base):
    """A completed trade. It is confirmed by an accepted offer or by the buyer's answer."""

    __tablename__ = "deals"
    __table_args__ = (
        constrain_to_literal("status", DealStatus),
        CheckConstraint("seller_id <> buyer_id", name="distinct_members"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), unique=True)
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[DealStatus]
    created_at: Mapped[CreationTime]

    conversation: Mapped[Conversation] = relationship()
    reviews: Mapped[list["Review"]] = relationship()

    @property
    def member_ids(self) -> tuple[UUID, UUID]:
        return self.seller_id, self.buyer_id

    def get_other_member_id(self, member_id: UUID) -> UUID:
        return self.buyer_id if member_id == self.seller_id else self.seller_id

    def find_review_by(self, author_id: UUID) -> "Review | None":
        return next((review for review in self.reviews if review.author_id == author_id), None)


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint(f"rating BETWEEN {MIN_RATING} AND {MAX_RATING}", name="rating"),
        CheckConstraint("author_id <> subject_id", name="distinct_members"),
        UniqueConstraint("deal_id", "author_id"),
        Index(None, "subject_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    deal_id: Mapped[UUID] = mapped_column(ForeignKey("deals.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    rating: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreationTime]

    author: Mapped[User] = relationship(foreign_keys=[author_id])
