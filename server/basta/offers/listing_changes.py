"""What happens to offers when the owner changes a listing that is in them."""

from typing import Literal

from sqlalchemy.orm import Session

from basta.core.clock import get_current_time
from basta.listings.models import Listing
from basta.offers.announcements import announce_offer, emit_offer_update
from basta.offers.locking import lock_offers
from basta.offers.models import EndReason, Offer, OfferItem
from basta.offers.queries import filter_by_listings
from basta.offers.rules import is_listing_available
from basta.offers.transitions import end_offer, set_offer_status

ListingChange = Literal["edited", "reserved", "released", "completed", "deleted"]

END_REASONS: dict[ListingChange, EndReason] = {
    "edited": "listing_edited",
    "reserved": "listing_unavailable",
    "released": "listing_released",
    "completed": "listing_unavailable",
    "deleted": "listing_unavailable",
}


def handle_listing_change(session: Session, listing: Listing, change: ListingChange) -> None:
    """Call it after flushing the change to a listing from `lock_listing_for_change`."""
    is_affected = filter_by_listings([listing.id], "pending", "accepted", "completed")
    for offer in lock_offers(session, is_affected):
        if offer.status == "completed":
            # The remaining items of a completed swap show whether they still await completion.
            offer.updated_at = get_current_time()
            emit_offer_update(session, offer)
        elif _is_completed_by(offer, listing):
            set_offer_status(session, offer, "completed")
            announce_offer(session, offer, listing.owner, "offer_completed")
        elif _is_ended_by(offer, listing, change):
            end_offer(session, offer, END_REASONS[change])
            announce_offer(session, offer, listing.owner, "offer_cancelled")


def replace_offer_snapshots(session: Session, listing: Listing) -> None:
    """Give every offer that contains the locked `listing` its current title and no photo."""
    for offer in lock_offers(session, Offer.items.any(OfferItem.listing_id == listing.id)):
        for item in offer.items:
            if item.listing_id == listing.id:
                item.title, item.photo = listing.title, None
        offer.updated_at = get_current_time()
        emit_offer_update(session, offer)
    session.flush()


def _is_completed_by(offer: Offer, listing: Listing) -> bool:
    return (
        offer.status == "accepted"
        and listing.status == "completed"
        and listing.counterparty_id in offer.member_ids
    )


def _is_ended_by(offer: Offer, listing: Listing, change: ListingChange) -> bool:
    return (
        offer.status == "accepted"
        or change == "edited"
        or not is_listing_available(listing, offer.conversation)
    )
