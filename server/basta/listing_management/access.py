"""Who may read and who may change a listing."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, joinedload, selectinload

from basta.accounts.models import User
from basta.chat.models import Conversation
from basta.core.errors import ForbiddenError
from basta.listings.errors import ListingUnavailableError
from basta.listings.models import Listing
from basta.listings.schemas import CARD_LOADER_OPTIONS
from basta.listings.visibility import exclude_hidden_owners
from basta.offers.locking import lock_listing_for_change
from basta.offers.queries import can_view_through_offer


def get_visible_listing(session: Session, viewer: User, listing_id: UUID) -> Listing:
    listing = session.scalar(
        select(Listing)
        .where(Listing.id == listing_id, exclude_hidden_owners(Listing.owner_id, viewer.id))
        .options(*CARD_LOADER_OPTIONS, joinedload(Listing.owner), selectinload(Listing.photos))
    )
    if listing is None or not _can_view(session, viewer, listing):
        raise ListingUnavailableError
    return listing


def check_ownership(session: Session, user: User, listing_id: UUID) -> None:
    owner_id = session.scalar(select(Listing.owner_id).where(Listing.id == listing_id))
    if owner_id is None:
        raise ListingUnavailableError
    if owner_id != user.id:
        raise ForbiddenError("Only the owner may manage a listing")


def lock_own_listing(session: Session, user: User, listing_id: UUID) -> Listing:
    check_ownership(session, user, listing_id)
    listing = lock_listing_for_change(session, listing_id)
    if listing is None:
        raise ListingUnavailableError
    return listing


def _can_view(session: Session, viewer: User, listing: Listing) -> bool:
    has_conversation = exists().where(
        Conversation.listing_id == listing.id, Conversation.buyer_id == viewer.id
    )
    return (
        listing.status == "active"
        or listing.owner_id == viewer.id
        or bool(session.scalar(select(has_conversation)))
        or can_view_through_offer(session, listing.id, viewer.id)
    )
