"""The row locks that keep offers consistent with their listings.

A transaction first locks every listing that it may change, in one statement and in ID order. Only
then does it lock offers, and after them a conversation, so transactions cannot deadlock.

An accepted offer changes only under the locks of all its listings. Other offers can change under
the lock of any one of them, so offers are locked in one statement and in ID order too.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, union
from sqlalchemy.orm import Session

from basta.listings.models import Listing
from basta.listings.status import lock_listings
from basta.offers.models import OPEN_STATUSES, Offer, OfferItem
from basta.offers.queries import filter_by_listings, filter_by_member, select_offers


def lock_listing_for_change(session: Session, listing_id: UUID) -> Listing | None:
    """Lock the listing together with the other listings of its accepted offer."""
    listings = _lock_listings_and_offer_items(
        session, Listing.id == listing_id, filter_by_listings([listing_id], "accepted")
    )
    return next((listing for listing in listings if listing.id == listing_id), None)


def lock_member_listings(session: Session, user_id: UUID) -> None:
    """Lock the member's listings together with the other listings of their open offers."""
    _lock_listings_and_offer_items(
        session,
        Listing.owner_id == user_id,
        filter_by_member(user_id) & Offer.status.in_(OPEN_STATUSES),
    )


def lock_offers(session: Session, condition: ColumnElement[bool]) -> Sequence[Offer]:
    """Lock and reload offers. The caller holds the locks of the listings that it changes."""
    return session.scalars(
        select_offers()
        .where(condition)
        .order_by(Offer.id)
        .with_for_update(of=Offer)
        .execution_options(populate_existing=True)
    ).all()


def _lock_listings_and_offer_items(
    session: Session, listing_condition: ColumnElement[bool], offer_condition: ColumnElement[bool]
) -> list[Listing]:
    """Lock a set of listings that can grow while this transaction waits for the locks.

    Locking the additions afterwards would break the ID order. Instead, the rollback to a
    savepoint releases the locks, and the larger set is locked from the start.
    """
    listing_id_query: CompoundSelect[UUID] = union(
        select(Listing.id).where(listing_condition),
        select(OfferItem.listing_id).join(Offer).where(offer_condition),
    )
    while True:
        with session.begin_nested() as savepoint:
            listing_ids = set(session.scalars(listing_id_query))
            listings = lock_listings(session, listing_ids)
            if listing_ids.issuperset(session.scalars(listing_id_query)):
                return listings
            savepoint.rollback()
