from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.core.pagination import PageQuery
from basta.listings.schemas import ListingPage
from basta.listings.serializers import serialize_card
from basta.reviews import deals, profiles, service
from basta.reviews.schemas import (
    ConversationDeal,
    DealResponse,
    MemberProfile,
    NewReview,
    ReviewPage,
)
from basta.reviews.serializers import serialize_deal, serialize_profile, serialize_review

blueprint = APIBlueprint("reviews", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/deal")
@blueprint.output(ConversationDeal)
def get_conversation_deal(conversation_id: UUID) -> ConversationDeal:
    """Get the deal of a conversation, which is null until a listing is completed."""
    user = get_current_user()
    deal = deals.find_conversation_deal(get_session(), user, conversation_id)
    return ConversationDeal(deal=serialize_deal(deal, user.id) if deal else None)


@blueprint.post("/deals/<uuid:deal_id>/confirm")
@blueprint.output(DealResponse)
def confirm_deal(deal_id: UUID) -> DealResponse:
    """Confirm a deal in which the owner named this member."""
    user = get_current_user()
    return serialize_deal(deals.answer_deal(get_session(), user, deal_id, "confirmed"), user.id)


@blueprint.post("/deals/<uuid:deal_id>/deny")
@blueprint.output(DealResponse)
def deny_deal(deal_id: UUID) -> DealResponse:
    """Deny a deal in which the owner named this member."""
    user = get_current_user()
    return serialize_deal(deals.answer_deal(get_session(), user, deal_id, "denied"), user.id)


@blueprint.post("/deals/<uuid:deal_id>/reviews")
@blueprint.input(NewReview)
@blueprint.output(DealResponse, status_code=201)
def leave_review(deal_id: UUID, json_data: NewReview) -> DealResponse:
    """Review the other member of a confirmed deal."""
    user = get_current_user()
    return serialize_deal(service.leave_review(get_session(), user, deal_id, json_data), user.id)


@blueprint.get("/members/<uuid:member_id>")
@blueprint.output(MemberProfile)
def get_member_profile(member_id: UUID) -> MemberProfile:
    """Get a member's public profile."""
    session = get_session()
    member = profiles.get_visible_member(session, get_current_user(), member_id)
    return serialize_profile(
        member,
        deal_count=profiles.count_completed_deals(session, member),
        listing_count=profiles.count_active_listings(session, member),
    )


@blueprint.get("/members/<uuid:member_id>/listings")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ListingPage)
def list_member_listings(member_id: UUID, query_data: PageQuery) -> ListingPage:
    """List a member's active listings, newest first."""
    user = get_current_user()
    listings, next_cursor = profiles.list_active_listings(
        get_session(), user, member_id, query_data
    )
    cards = [serialize_card(listing, user) for listing in listings]
    return ListingPage(items=cards, next_cursor=next_cursor)


@blueprint.get("/members/<uuid:member_id>/reviews")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReviewPage)
def list_member_reviews(member_id: UUID, query_data: PageQuery) -> ReviewPage:
    """List the reviews that a member received, newest first."""
    reviews, next_cursor = profiles.list_received_reviews(
        get_session(), get_current_user(), member_id, query_data
    )
    items = [serialize_review(review) for review in reviews]
    return ReviewPage(items=items, next_cursor=next_cursor)
