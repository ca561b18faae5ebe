from uuid import UUID

from basta.core.schemas import ResponseSchema


class FavoriteIds(ResponseSchema):
    listing_ids: list[UUID]
