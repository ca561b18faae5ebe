"""Status changes of a locked offer, and their effect on its listings."""

from sqlalchemy.orm import Session

from basta.chat.listing_changes import announce_listing_change
from basta.core.clock import get_current_time
from basta.listings.status import set_listing_status
from basta.offers.errors import OfferStatusError
from basta.offers.models import EndReason, Offer, OfferStatus

REQUIRED_STATUSES: dict[OfferStatus, OfferStatus] = {
    "accepted": "pending",
    "declined": "pending",
    "countered": "pending",
    "withdrawn": "pending",
    "invalidated": "pending",
    "cancelled": "accepted",
    "completed": "accepted",
}


def set_offer_status(
    session: Session, offer: Offer, status: OfferStatus, end_reason: EndReason | None = None
) -> None:
    if offer.status != REQUIRED_STATUSES[status]:
        raise OfferStatusError(offer, REQUIRED_STATUSES[status])
    offer.status = status
    offer.end_reason = end_reason
    offer.updated_at = get_current_time()
    session.flush()


def reserve_listings(session: Session, offer: Offer) -> None:
    """Reserve each listing for the other member, unless its owner has already done so."""
    for listing in (item.listing for item in offer.items):
        if listing.status == "active":
            counterparty_id = offer.get_other_member_id(listing.owner_id)
            set_listing_status(session, listing, "reserved", counterparty_id)
            announce_listing_change(session, listing, "active", offer.member_ids)


def release_listings(session: Session, offer: Offer) -> None:
    for listing in (item.listing for item in offer.items):
        if listing.status == "reserved":
            set_listing_status(session, listing, "active")
            announce_listing_change(session, listing, "reserved")


def end_offer(session: Session, offer: Offer, end_reason: EndReason | None) -> None:
    """Invalidate a pending offer, or cancel an accepted one and release its listings."""
    if offer.status == "pending":
        set_offer_status(session, offer, "invalidated", end_reason)
    else:
        set_offer_status(session, offer, "cancelled", end_reason)
        release_listings(session, offer)
