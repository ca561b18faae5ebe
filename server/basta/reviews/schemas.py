from datetime import datetime
from uuid import UUID

from pydantic import Field

from basta.accounts.member_summary import MemberSummary, serialize_member
from basta.accounts.models import User
from basta.core.fields import MultilineText
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema
from basta.reviews.models import MAX_RATING, MIN_RATING, Deal, DealStatus, Review

MAX_REVIEW_LENGTH = 500


class NewReview(Schema):
    rating: int = Field(ge=MIN_RATING, le=MAX_RATING, strict=True)
    text: MultilineText = Field("", max_length=MAX_REVIEW_LENGTH)


class ReviewResponse(ResponseSchema):
    id: UUID
    author: MemberSummary
    rating: int
    text: str
    created_at: datetime


class ReviewPage(Page[ReviewResponse]):
    pass


class DealResponse(ResponseSchema):
    """A deal as one of its members sees it. `ownRating` is that of the viewer's review."""

    id: UUID
    conversation_id: UUID
    seller_id: UUID
    buyer_id: UUID
    status: DealStatus
    own_rating: int | None


class ConversationDeal(ResponseSchema):
    deal: DealResponse | None


class MemberProfile(MemberSummary):
    completed_deal_count: int
    active_listing_count: int


def serialize_review(review: Review) -> ReviewResponse:
    return ReviewResponse(
        id=review.id,
        author=serialize_member(review.author),
        rating=review.rating,
        text=review.text,
        created_at=review.created_at,
    )


def serialize_deal(deal: Deal, viewer_id: UUID) -> DealResponse:
    own_review = deal.find_review_by(viewer_id)
    return DealResponse(
        id=deal.id,
        conversation_id=deal.conversation_id,
        seller_id=deal.seller_id,
        buyer_id=deal.buyer_id,
        status=deal.status,
        own_rating=own_review.rating if own_review else None,
    )


def serialize_profile(member: User, deal_count: int, listing_count: int) -> MemberProfile:
    return MemberProfile(
        **dict(serialize_member(member)),
        completed_deal_count=deal_count,
        active_listing_count=listing_count,
    )
