from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import joinedload

from basta.accounts.models import MAX_RADIUS_KM, MIN_RADIUS_KM
from basta.core.fields import Latitude, Longitude
from basta.core.pagination import Page, PageQuery
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.fields import CurrencyCode, PriceMinor, SearchText
from basta.listings.models import Category, Listing, ListingStatus, ListingType
from basta.media.schemas import Photo

MAX_PAGE_NUMBER = 10_000

# With these options `serialize_card` executes no SQL.
CARD_LOADER_OPTIONS = (joinedload(Listing.cover),)


class ListingFilters(Schema):
    q: SearchText = ""
    category: Category | None = None
    type: ListingType | None = None
    max_price: PriceMinor | None = None
    currency: CurrencyCode | None = None


class BrowseQuery(ListingFilters, PageQuery):
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_km: Annotated[float, Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)] | None = None
    page: Annotated[int, Field(ge=1, le=MAX_PAGE_NUMBER)] = 1


class ListingCard(ResponseSchema):
    id: UUID
    owner_id: UUID
    title: str
    category: Category
    type: ListingType
    status: ListingStatus
    price_minor: int | None
    currency: str
    photo: Photo | None
    distance_km: float | None
    created_at: datetime


class ListingPage(Page[ListingCard]):
    pass
