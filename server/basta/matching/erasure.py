from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.listings.models import Listing
from basta.matching.models import NotifiedMatch


def erase_member_data(session: Session, user: User) -> None:
    listing_ids = select(Listing.id).where(Listing.owner_id == user.id)
    for column in (NotifiedMatch.listing_id, NotifiedMatch.other_listing_id):
        session.execute(delete(NotifiedMatch).where(column.in_(listing_ids)))
