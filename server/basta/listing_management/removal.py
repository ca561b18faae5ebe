from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.listing_changes import announce_listing_change
from basta.chat.models import Conversation
from basta.listing_management.access import check_ownership
from basta.listing_management.content import replace_photos
from basta.listings.models import Listing
from basta.listings.status import set_listing_status
from basta.offers.listing_changes import handle_listing_change, replace_offer_snapshots
from basta.offers.locking import lock_listing_for_change
from basta.offers.queries import is_listing_referenced


def delete_own_listing(session: Session, owner: User, listing_id: UUID) -> None:
    check_ownership(session, owner, listing_id)
    remove_listing(session, listing_id)


def remove_listing(session: Session, listing_id: UUID) -> None:
    """Archive the listing if a conversation or an offer refers to it; otherwise delete it."""
    listing = lock_listing_for_change(session, listing_id)
    if listing is None or listing.status == "archived":
        return
    # FOR UPDATE waits for a conversation that is being opened, and blocks a later one.
    session.refresh(listing, with_for_update=True)
    if _is_referenced(session, listing):
        archive_listing(session, listing)
    else:
        session.delete(listing)
        session.flush()


def remove_listing_content(session: Session, listing_id: UUID, replacement_title: str) -> None:
    """Remove the listing, and the text and photos that an archived one would still show."""
    listing = lock_listing_for_change(session, listing_id)
    if listing is None:
        return
    listing.title, listing.description = replacement_title, ""
    if listing.wants is not None:
        listing.wants = ""
    replace_photos(session, listing, [])
    replace_offer_snapshots(session, listing)
    if listing.status == "archived":
        announce_listing_change(session, listing, "archived")
    else:
        remove_listing(session, listing_id)


def archive_listing(session: Session, listing: Listing) -> None:
    """Archive a locked listing, and end the offers that it is in."""
    previous_status = listing.status
    set_listing_status(session, listing, "archived", listing.counterparty_id)
    handle_listing_change(session, listing, "deleted")
    announce_listing_change(session, listing, previous_status)


def _is_referenced(session: Session, listing: Listing) -> bool:
    if is_listing_referenced(session, listing.id):
        return True
    return bool(session.scalar(select(exists().where(Conversation.listing_id == listing.id))))
