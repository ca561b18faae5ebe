from uuid import UUID

from basta.accounts.member_summary import serialize_member
from basta.accounts.models import User
from basta.reviews.models import Deal, Review
from basta.reviews.schemas import DealResponse, MemberProfile, ReviewResponse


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
