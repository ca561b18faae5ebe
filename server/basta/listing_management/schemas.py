from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, Strict

from basta.accounts.member_summary import MemberSummary, serialize_member
from basta.accounts.models import User
from basta.core.fields import ClientId, Latitude, Longitude, MultilineText, SingleLineText
from basta.core.geo import Point
from basta.core.pagination import Page, PageQuery
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.fields import CurrencyCode, PriceMinor
from basta.listings.models import Category, Condition, Listing, ListingStatus, ListingType
from basta.listings.schemas import ListingCard, serialize_card
from basta.media.schemas import Photo, serialize_photo
from basta.places.gazetteer import find_nearest_place

Title = Annotated[SingleLineText, Field(min_length=3, max_length=80)]
Description = Annotated[MultilineText, Field(max_length=1000)]
WantsText = Annotated[MultilineText, Field(max_length=200)]
Price = Annotated[PriceMinor, Strict()]
PhotoUrls = Annotated[list[str], Field(min_length=1, max_length=6)]


class NewListing(Schema):
    """The point defaults to the member's home, and the currency to that of the point."""

    client_id: ClientId | None = None
    title: Title
    description: Description = ""
    category: Category
    condition: Condition
    type: ListingType
    price_minor: Price | None = None
    currency: CurrencyCode | None = None
    wants: WantsText | None = None
    photo_urls: PhotoUrls
    lat: Latitude | None = None
    lng: Longitude | None = None


class ListingChanges(Schema):
    """An absent field keeps its value. Null clears only `priceMinor`, `wants`, `counterpartyId`."""

    title: Title | None = None
    description: Description | None = None
    category: Category | None = None
    condition: Condition | None = None
    type: ListingType | None = None
    price_minor: Price | None = None
    currency: CurrencyCode | None = None
    wants: WantsText | None = None
    photo_urls: PhotoUrls | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    status: ListingStatus | None = None
    counterparty_id: UUID | None = None


class ListingDetail(ListingCard):
    """Only the owner gets the exact point; for others `lat` and `lng` are the public point."""

    description: str
    condition: Condition
    wants: str | None
    photos: list[Photo]
    photo_urls: list[str]
    lat: float
    lng: float
    public_lat: float
    public_lng: float
    place_name: str
    place_name_ar: str
    owner: MemberSummary
    counterparty_id: UUID | None
    updated_at: datetime


class OwnListingsQuery(PageQuery):
    status: ListingStatus = "active"


class OwnListing(ListingCard):
    conversation_count: int


class OwnListingPage(Page[OwnListing]):
    pass


class ListingContact(ResponseSchema):
    member: MemberSummary
    conversation_id: UUID


class ListingContactPage(Page[ListingContact]):
    pass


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
