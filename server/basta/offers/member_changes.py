"""What happens to offers on a block, a suspension or an account deletion."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.listings.models import Listing
from basta.listings.status import lock_listings
from basta.offers.announcements import emit_offer_update, notify_offer_member
from basta.offers.locking import lock_member_listings, lock_offers
from basta.offers.models import OPEN_STATUSES, Offer
from basta.offers.queries import filter_by_member
from basta.offers.transitions import end_offer


def cancel_offers_between(session: Session, first_id: UUID, second_id: UUID) -> None:
    """End the open offers between two members, without a notification.

    Locking all their listings also makes a concurrent new offer wait for the block.
    """
    listing_ids = session.scalars(
        select(Listing.id).where(
            Listing.owner_id.in_((first_id, second_id)), Listing.status.in_(("active", "reserved"))
        )
    ).all()
    lock_listings(session, listing_ids)
    is_between = filter_by_member(first_id) & filter_by_member(second_id)
    for offer in lock_offers(session, is_between & Offer.status.in_(OPEN_STATUSES)):
        end_offer(session, offer, "member_unavailable")
        emit_offer_update(session, offer)


def cancel_member_offers(session: Session, user_id: UUID) -> None:
    """End the member's open offers. Call it before any other lock: it locks all their listings."""
    lock_member_listings(session, user_id)
    for offer in lock_offers(session, filter_by_member(user_id)):
        if offer.status in OPEN_STATUSES:
            end_offer(session, offer, "member_unavailable")
            emit_offer_update(session, offer)
            other_member_id = offer.get_other_member_id(user_id)
            notify_offer_member(session, offer, other_member_id, "offer_cancelled", actor=None)
