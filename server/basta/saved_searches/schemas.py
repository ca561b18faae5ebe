from datetime import datetime
from uuid import UUID

from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema
from basta.listings.models import Category, ListingType


class SavedSearchSummary(ResponseSchema):
    id: UUID
    q: str
    category: Category | None
    type: ListingType | None
    max_price: int | None
    currency: str | None
    created_at: datetime


class SavedSearchPage(Page[SavedSearchSummary]):
    pass
