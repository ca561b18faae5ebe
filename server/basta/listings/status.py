"""The status machine, and the row locks that its callers hold."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.core.clock import get_current_time
from basta.core.errors import ApiError
from basta.listings.models import Listing, ListingStatus

NEXT_STATUSES: dict[ListingStatus, tuple[ListingStatus, ...]] = {
    "active": ("reserved", "completed", "archived"),
    "reserved": ("active", "completed", "archived"),
    "completed": ("archived",),
    "archived": (),
}


class InvalidTransitionError(ApiError):
    def __init__(self, current_status: ListingStatus, next_status: ListingStatus) -> None:
        message = f"The status cannot change from {current_status} to {next_status}"
        super().__init__(409, "invalid_status_transition", message)


def lock_listings(session: Session, listing_ids: Iterable[UUID]) -> list[Listing]:
    """Lock and reload the listings that exist, in ID order so that transactions cannot deadlock.

    The lock is FOR NO KEY UPDATE, which does not block rows that reference a listing.
    """
    return list(
        session.scalars(
            select(Listing)
            .where(Listing.id.in_(listing_ids))
            .order_by(Listing.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def set_listing_status(
    session: Session, listing: Listing, status: ListingStatus, counterparty_id: UUID | None = None
) -> None:
    """Move a locked listing to `status`, and replace its counterparty."""
    if status not in NEXT_STATUSES[listing.status]:
        raise InvalidTransitionError(listing.status, status)
    listing.status = status
    listing.counterparty_id = counterparty_id
    listing.updated_at = get_current_time()
    session.flush()
