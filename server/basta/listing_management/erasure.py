from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.listing_management.content import replace_photos
from basta.listing_management.removal import archive_listing
from basta.listings.models import Listing
from basta.listings.status import lock_listings


def erase_member_data(session: Session, user: User) -> None:
    """Archive the member's listings, without photos or exact points. Cancel their offers first."""
    listing_ids = session.scalars(select(Listing.id).where(Listing.owner_id == user.id)).all()
    for listing in lock_listings(session, listing_ids):
        listing.lat, listing.lng = listing.public_point
        replace_photos(session, listing, [])
        if listing.status != "archived":
            archive_listing(session, listing)
