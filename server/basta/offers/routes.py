from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.core.pagination import PageQuery
from basta.offers import decisions, proposals, queries
from basta.offers.schemas import OfferPage, OfferResponse, OfferTerms
from basta.offers.serializers import serialize_offer

blueprint = APIBlueprint("offers", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/offers")
@blueprint.input(PageQuery, location="query")
@blueprint.output(OfferPage)
def list_offers(conversation_id: UUID, query_data: PageQuery) -> OfferPage:
    """List the offers of a conversation, newest first."""
    offers, next_cursor = queries.list_conversation_offers(
        get_session(), get_current_user(), conversation_id, query_data
    )
    return OfferPage(items=[serialize_offer(offer) for offer in offers], next_cursor=next_cursor)


@blueprint.post("/conversations/<uuid:conversation_id>/offers")
@blueprint.input(OfferTerms)
@blueprint.output(OfferResponse, status_code=201)
def make_offer(conversation_id: UUID, json_data: OfferTerms) -> OfferResponse:
    """Offer a price or a swap."""
    return serialize_offer(
        proposals.make_offer(get_session(), get_current_user(), conversation_id, json_data)
    )


@blueprint.get("/offers/<uuid:offer_id>")
@blueprint.output(OfferResponse)
def get_offer(offer_id: UUID) -> OfferResponse:
    """Get an offer that the member sent or received."""
    return serialize_offer(queries.get_member_offer(get_session(), get_current_user(), offer_id))


@blueprint.post("/offers/<uuid:offer_id>/counter")
@blueprint.input(OfferTerms)
@blueprint.output(OfferResponse, status_code=201)
def counter_offer(offer_id: UUID, json_data: OfferTerms) -> OfferResponse:
    """Replace a received offer with other terms."""
    return serialize_offer(
        proposals.counter_offer(get_session(), get_current_user(), offer_id, json_data)
    )


@blueprint.post("/offers/<uuid:offer_id>/accept")
@blueprint.output(OfferResponse)
def accept_offer(offer_id: UUID) -> OfferResponse:
    """Accept a received offer and reserve its listings."""
    return serialize_offer(decisions.accept_offer(get_session(), get_current_user(), offer_id))


@blueprint.post("/offers/<uuid:offer_id>/decline")
@blueprint.output(OfferResponse)
def decline_offer(offer_id: UUID) -> OfferResponse:
    """Decline a received offer."""
    return serialize_offer(decisions.decline_offer(get_session(), get_current_user(), offer_id))


@blueprint.post("/offers/<uuid:offer_id>/withdraw")
@blueprint.output(OfferResponse)
def withdraw_offer(offer_id: UUID) -> OfferResponse:
    """Withdraw a sent offer."""
    return serialize_offer(decisions.withdraw_offer(get_session(), get_current_user(), offer_id))


@blueprint.post("/offers/<uuid:offer_id>/cancel")
@blueprint.output(OfferResponse)
def cancel_offer(offer_id: UUID) -> OfferResponse:
    """Cancel an accepted offer and release its listings."""
    return serialize_offer(decisions.cancel_offer(get_session(), get_current_user(), offer_id))
