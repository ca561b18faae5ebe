"""Making and countering offers. A repeated `client_id` returns the offer that it created."""

from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.conversations import get_member_conversation
from basta.chat.messages import append_offer_message
from basta.chat.models import Conversation
from basta.core.errors import ForbiddenError, InvalidFieldsError
from basta.listings.models import Listing
from basta.listings.status import lock_listings
from basta.offers import rules
from basta.offers.announcements import announce_offer, emit_offer_update
from basta.offers.locking import lock_offers
from basta.offers.models import Offer, OfferItem
from basta.offers.queries import get_member_offer, select_offers
from basta.offers.schemas import OfferTerms
from basta.offers.transitions import set_offer_status


def make_offer(session: Session, user: User, conversation_id: UUID, terms: OfferTerms) -> Offer:
    conversation = get_member_conversation(session, user, conversation_id)
    locked_listings = lock_listings(session, [conversation.listing_id, *terms.listing_ids])
    if existing_offer := _find_sent_offer(session, user, conversation, terms.client_id):
        return existing_offer
    rules.check_members(session, conversation)
    rules.check_no_open_offer(session, conversation)
    offer = _insert_offer(session, user, conversation, terms, locked_listings)
    announce_offer(session, offer, user, "offer_received")
    return offer


def counter_offer(session: Session, user: User, offer_id: UUID, terms: OfferTerms) -> Offer:
    original = get_member_offer(session, user, offer_id)
    if user.id != original.recipient_id:
        raise ForbiddenError("Only the recipient of an offer can counter it")
    conversation = original.conversation
    locked_listings = lock_listings(session, [*original.listing_ids, *terms.listing_ids])
    if existing_offer := _find_sent_offer(session, user, conversation, terms.client_id):
        return existing_offer
    rules.check_members(session, conversation)
    lock_offers(session, Offer.id == original.id)
    set_offer_status(session, original, "countered")
    emit_offer_update(session, original)
    offer = _insert_offer(session, user, conversation, terms, locked_listings, original.id)
    announce_offer(session, offer, user, "offer_countered")
    return offer


def _find_sent_offer(
    session: Session, sender: User, conversation: Conversation, client_id: str
) -> Offer | None:
    return session.scalar(
        select_offers().where(
            Offer.conversation_id == conversation.id,
            Offer.sender_id == sender.id,
            Offer.client_id == client_id,
        )
    )


def _insert_offer(
    session: Session,
    sender: User,
    conversation: Conversation,
    terms: OfferTerms,
    locked_listings: list[Listing],
    countered_offer_id: UUID | None = None,
) -> Offer:
    listings = [conversation.listing, *_get_buyer_listings(conversation, terms, locked_listings)]
    rules.check_listings_available(session, conversation, listings)
    rules.check_terms(conversation.listing, terms)
    offer = Offer(
        conversation=conversation,
        sender_id=sender.id,
        recipient_id=conversation.get_other_member_id(sender.id),
        client_id=terms.client_id,
        countered_offer_id=countered_offer_id,
        kind=terms.kind,
        amount_minor=terms.amount_minor,
        currency=terms.currency,
        payer=terms.payer,
        items=[_create_snapshot(listing, position) for position, listing in enumerate(listings)],
    )
    session.add(offer)
    session.flush()
    append_offer_message(session, conversation, sender, offer.id, f"offer:{offer.id}")
    return offer


def _get_buyer_listings(
    conversation: Conversation, terms: OfferTerms, locked_listings: list[Listing]
) -> list[Listing]:
    listings_by_id = {
        listing.id: listing
        for listing in locked_listings
        if listing.owner_id == conversation.buyer_id
    }
    if not listings_by_id.keys() >= set(terms.listing_ids):
        message = "listingIds must be listings of the buyer"
        raise InvalidFieldsError({"listingIds": "offer_listing_unavailable"}, message)
    return [listings_by_id[listing_id] for listing_id in terms.listing_ids]


def _create_snapshot(listing: Listing, position: int) -> OfferItem:
    return OfferItem(
        position=position,
        listing=listing,
        title=listing.title,
        photo=listing.cover.upload if listing.cover else None,
    )
