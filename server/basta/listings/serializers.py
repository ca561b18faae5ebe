from basta.accounts.models import User
from basta.core.geo import Point
from basta.listings.models import Listing
from basta.listings.nearby import get_home_point
from basta.listings.public_point import compute_rounded_distance_km
from basta.listings.schemas import ListingCard
from basta.media.serializers import serialize_photo


def serialize_card(listing: Listing, viewer: User | None = None) -> ListingCard:
    """`distance_km` is measured from the home of `viewer`, and is None without one."""
    return serialize_card_from(listing, get_home_point(viewer) if viewer else None)


def serialize_card_from(listing: Listing, origin: Point | None) -> ListingCard:
    return ListingCard(
        id=listing.id,
        owner_id=listing.owner_id,
        title=listing.title,
        category=listing.category,
        type=listing.type,
        status=listing.status,
        price_minor=listing.price_minor,
        currency=listing.currency,
        photo=serialize_photo(listing.cover.upload) if listing.cover else None,
        distance_km=compute_rounded_distance_km(origin, listing.public_point) if origin else None,
        created_at=listing.created_at,
    )
