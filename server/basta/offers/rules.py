"""What must hold for an offer to be made or accepted. The listings are locked."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from basta.accounts.blocks import MemberBlockedError, is_blocked_between
from basta.accounts.models import User
from basta.chat.messages import MemberUnavailableError
from basta.chat.models import Conversation
from basta.listings.models import Listing
from basta.offers.errors import (
    OfferListingChangedError,
    OfferListingUnavailableError,
    OpenOfferError,
)
from basta.offers.models import OPEN_STATUSES, Offer
from basta.offers.queries import filter_by_listings
from basta.offers.schemas import OfferTerms

LISTING_TYPES_BY_KIND = {"price": ("sale", "both"), "swap": ("exchange", "both")}


def check_members(session: Session, conversation: Conversation) -> None:
    member_ids = (conversation.seller_id, conversation.buyer_id)
    if is_blocked_between(session, *member_ids):
        raise MemberBlockedError
    is_unavailable = User.deleted_at.is_not(None) | User.suspended_at.is_not(None)
    if session.scalar(select(exists().where(User.id.in_(member_ids), is_unavailable))):
        raise MemberUnavailableError


def check_no_open_offer(session: Session, conversation: Conversation) -> None:
    is_open = (Offer.conversation_id == conversation.id) & Offer.status.in_(OPEN_STATUSES)
    if session.scalar(select(exists().where(is_open))):
        raise OpenOfferError


def check_terms(listing: Listing, terms: OfferTerms) -> None:
    if listing.type not in LISTING_TYPES_BY_KIND[terms.kind]:
        message = f"A listing of type {listing.type} takes no offer of kind {terms.kind}"
        raise OfferListingChangedError(message)
    if terms.currency != listing.currency:
        message = f"The currency of the listing is {listing.currency}, not {terms.currency}"
        raise OfferListingChangedError(message)


def check_listings_available(
    session: Session, conversation: Conversation, listings: list[Listing]
) -> None:
    is_accepted = filter_by_listings([listing.id for listing in listings], "accepted")
    if session.scalar(select(exists().where(is_accepted))) or not all(
        is_listing_available(listing, conversation) for listing in listings
    ):
        raise OfferListingUnavailableError


def is_listing_available(listing: Listing, conversation: Conversation) -> bool:
    """A reserved listing stays available to the member for whom its owner reserved it."""
    member_ids = (conversation.seller_id, conversation.buyer_id)
    return listing.status == "active" or (
        listing.status == "reserved" and listing.counterparty_id in member_ids
    )
