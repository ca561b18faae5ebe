from sqlalchemy import select, update
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.listings.models import Listing
from basta.offers.member_changes import cancel_member_offers
from basta.offers.models import OfferItem


def erase_member_data(session: Session, user: User) -> None:
    """Cancel the member's offers and remove their photos from the snapshots."""
    cancel_member_offers(session, user.id)
    listing_ids = select(Listing.id).where(Listing.owner_id == user.id)
    session.execute(
        update(OfferItem).where(OfferItem.listing_id.in_(listing_ids)).values(photo_id=None)
    )
