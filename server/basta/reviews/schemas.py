from datetime import datetime
from uuid import UUID

from pydantic import Field

from basta.accounts.member_summary import MemberSummary
from basta.core.fields import MultilineText
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema
from basta.reviews.models import MAX_RATING, MIN_RATING, DealStatus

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
