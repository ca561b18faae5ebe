from basta.accounts.member_summary import serialize_member
from basta.accounts.models import User
from basta.core.geo import Point
from basta.listing_management.schemas import ListingDetail
from basta.listings.models import Listing
from basta.listings.serializers import serialize_card
from basta.media.serializers import serialize_photo
from basta.places.gazetteer import find_nearest_place


def serialize_detail(listing: Listing, viewer: User) -> ListingDetail:
    is_owner = listing.owner_id == viewer.id
    point = Point(listing.lat, listing.lng) if is_owner else listing.public_point
    place = find_nearest_place(*listing.public_point)
    photos = [serialize_photo(photo.upload) for photo in listing.photos]
    knows_counterparty = is_owner or listing.counterparty_id == viewer.id
    return ListingDetail(
        **dict(serialize_card(listing, viewer)),
        description=listing.description,
        condition=listing.condition,
        wants=listing.wants,
        photos=photos,
        photo_urls=[photo.url for photo in photos],
        lat=point.lat,
        lng=point.lng,
        public_lat=listing.public_lat,
        public_lng=listing.public_lng,
        place_name=place.name,
        place_name_ar=place.name_ar,
        owner=serialize_member(listing.owner),
        counterparty_id=listing.counterparty_id if knows_counterparty else None,
        updated_at=listing.updated_at,
    )
