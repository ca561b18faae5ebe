"""Changes to a published listing: its status and its content."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.listing_changes import announce_listing_change
from basta.core.clock import get_current_time
from basta.core.errors import ApiError, InvalidFieldsError
from basta.listing_management.access import lock_own_listing
from basta.listing_management.content import build_photos, replace_photos, resolve_terms
from basta.listing_management.queries import is_contact
from basta.listing_management.schemas import ListingChanges
from basta.listings.models import Listing, ListingStatus
from basta.listings.nearby import resolve_point
from basta.listings.status import InvalidTransitionError, set_listing_status
from basta.matching.tasks import enqueue_match_notifications
from basta.offers.listing_changes import handle_listing_change
from basta.reviews.deals import record_completion

STATUS_FIELDS = {"status", "counterparty_id"}
# Changing any other column, or the photos, invalidates the offers that the listing is in.
IMMATERIAL_COLUMNS = {"wants", "lat", "lng"}


def update_listing(
    session: Session, owner: User, listing_id: UUID, changes: ListingChanges
) -> Listing:
    listing = lock_own_listing(session, owner, listing_id)
    has_edits = bool(changes.model_fields_set - STATUS_FIELDS)
    if has_edits and {listing.status, changes.status} & {"completed", "archived"}:
        raise ApiError(409, "listing_closed", "A completed or archived listing cannot be edited")
    if changes.counterparty_id and changes.status not in ("reserved", "completed"):
        message = "counterpartyId requires the status reserved or completed"
        raise InvalidFieldsError({"counterpartyId": "invalid"}, message)

    previous_update_time = listing.updated_at
    if changes.status:
        keeps_counterparty = (
            changes.status != "active" and "counterparty_id" not in changes.model_fields_set
        )
        counterparty_id = listing.counterparty_id if keeps_counterparty else changes.counterparty_id
        _change_status(session, listing, changes.status, counterparty_id)
    if has_edits:
        _edit_content(session, listing, changes)
    if listing.updated_at != previous_update_time:
        enqueue_match_notifications(session, listing)
    return listing


def _change_status(
    session: Session, listing: Listing, status: ListingStatus, counterparty_id: UUID | None
) -> None:
    previous_status = listing.status
    is_new_counterparty = counterparty_id not in (None, listing.counterparty_id)
    is_repeated_request = status == previous_status and not is_new_counterparty
    if is_repeated_request:
        return
    if status == "archived":
        # Only deletion archives a listing.
        raise InvalidTransitionError(previous_status, status)
    if (
        counterparty_id
        and is_new_counterparty
        and not is_contact(session, listing, counterparty_id)
    ):
        message = "counterpartyId must be a member who chatted about the listing"
        raise InvalidFieldsError({"counterpartyId": "invalid"}, message)

    set_listing_status(session, listing, status, counterparty_id)
    handle_listing_change(session, listing, "released" if status == "active" else status)
    if status == "completed":
        record_completion(session, listing)
    announce_listing_change(session, listing, previous_status)


def _edit_content(session: Session, listing: Listing, changes: ListingChanges) -> None:
    previous_public_point = listing.public_point
    changed_columns = _find_changed_columns(listing, changes)
    for name, value in changed_columns.items():
        setattr(listing, name, value)
    has_new_photos = changes.photo_urls is not None and _update_photos(
        session, listing, changes.photo_urls
    )
    session.flush()
    # A move within a grid cell leaves `updated_at` alone: others must not observe it.
    has_moved = listing.public_point != previous_public_point
    if has_moved or has_new_photos or changed_columns.keys() - {"lat", "lng"}:
        listing.updated_at = get_current_time()
    if has_new_photos or changed_columns.keys() - IMMATERIAL_COLUMNS:
        announce_listing_change(session, listing, listing.status)
        handle_listing_change(session, listing, "edited")


def _find_changed_columns(listing: Listing, changes: ListingChanges) -> dict[str, Any]:
    columns = changes.model_dump(
        by_alias=False, exclude_none=True, exclude={"photo_urls", *STATUS_FIELDS}
    )
    given_fields = changes.model_fields_set
    columns["price_minor"], columns["wants"] = resolve_terms(
        changes.type or listing.type,
        changes.price_minor if "price_minor" in given_fields else listing.price_minor,
        changes.wants if "wants" in given_fields else listing.wants,
    )
    if changes.lat is not None or changes.lng is not None:
        columns["lat"], columns["lng"] = resolve_point(listing.owner, changes.lat, changes.lng)
    return {name: value for name, value in columns.items() if getattr(listing, name) != value}


def _update_photos(session: Session, listing: Listing, photo_urls: list[str]) -> bool:
    """Return whether the photos or their order changed."""
    photos = build_photos(session, listing.owner_id, photo_urls)
    if [photo.upload for photo in photos] == [photo.upload for photo in listing.photos]:
        return False
    replace_photos(session, listing, photos)
    return True
