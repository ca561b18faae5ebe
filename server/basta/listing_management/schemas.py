from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, Strict

from basta.accounts.member_summary import MemberSummary
from basta.core.fields import ClientId, Latitude, Longitude, MultilineText, SingleLineText
from basta.core.pagination import Page, PageQuery
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.fields import CurrencyCode, PriceMinor
from basta.listings.models import Category, Condition, ListingStatus, ListingType
from basta.listings.schemas import ListingCard
from basta.media.schemas import Photo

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
