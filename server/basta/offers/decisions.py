"""Accepting, declining, withdrawing and cancelling. Repeating a decision changes nothing."""

from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.errors import ForbiddenError
from basta.listings.status import lock_listings
from basta.offers import rules
from basta.offers.announcements import announce_offer, emit_offer_update
from basta.offers.errors import OfferListingUnavailableError, OfferStatusError
from basta.offers.locking import lock_offers
from basta.offers.models import OPEN_STATUSES, Offer
from basta.offers.queries import filter_by_listings, get_member_offer
from basta.offers.transitions import (
    end_offer,
    release_listings,
    reserve_listings,
    set_offer_status,
)


def accept_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    offer = _lock_member_offer(session, user, offer_id)
    if user.id != offer.recipient_id:
        raise ForbiddenError("Only the recipient of an offer can accept it")
    if offer.status == "accepted":
        return offer
    if offer.end_reason == "listing_unavailable":
        raise OfferListingUnavailableError
    if offer.status != "pending":
        raise OfferStatusError(offer, "pending")
    rules.check_members(session, offer.conversation)
    set_offer_status(session, offer, "accepted")
    reserve_listings(session, offer)
    announce_offer(session, offer, user, "offer_accepted")
    _invalidate_competing_offers(session, offer)
    return offer


def decline_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    offer = _lock_member_offer(session, user, offer_id)
    if user.id != offer.recipient_id:
        raise ForbiddenError("Only the recipient of an offer can decline it")
    if offer.status != "declined":
        set_offer_status(session, offer, "declined")
        announce_offer(session, offer, user, "offer_declined")
    return offer


def withdraw_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    offer = _lock_member_offer(session, user, offer_id)
    if user.id != offer.sender_id:
        raise ForbiddenError("Only the sender of an offer can withdraw it")
    if offer.status != "withdrawn":
        set_offer_status(session, offer, "withdrawn")
        announce_offer(session, offer, user, "offer_withdrawn")
    return offer


def cancel_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    offer = _lock_member_offer(session, user, offer_id)
    if offer.status != "cancelled":
        set_offer_status(session, offer, "cancelled")
        release_listings(session, offer)
        announce_offer(session, offer, user, "offer_cancelled")
    return offer


def end_removed_offer(session: Session, offer_id: UUID) -> None:
    """End an open offer whose card a moderator removes, since nobody could act on it."""
    offer = _lock_offer(session, session.get_one(Offer, offer_id))
    if offer.status in OPEN_STATUSES:
        end_offer(session, offer, end_reason=None)
        emit_offer_update(session, offer)


def _lock_member_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    return _lock_offer(session, get_member_offer(session, user, offer_id))


def _lock_offer(session: Session, offer: Offer) -> Offer:
    lock_listings(session, offer.listing_ids)
    [locked_offer] = lock_offers(session, Offer.id == offer.id)
    return locked_offer


def _invalidate_competing_offers(session: Session, accepted_offer: Offer) -> None:
    reserved_ids = accepted_offer.listing_ids
    for offer in lock_offers(session, filter_by_listings(reserved_ids, "pending")):
        listing = next(item.listing for item in offer.items if item.listing_id in reserved_ids)
        end_offer(session, offer, "listing_unavailable")
        announce_offer(session, offer, listing.owner, "offer_cancelled")
