from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, Strict, ValidationInfo, field_validator

from basta.core.errors import FieldValueError
from basta.core.fields import ClientId
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.fields import CurrencyCode, PriceMinor
from basta.media.schemas import Photo
from basta.offers.models import (
    MAX_OFFERED_LISTINGS,
    EndReason,
    OfferKind,
    OfferStatus,
    Payer,
)


class OfferTerms(Schema):
    """`listingIds` are the buyer's listings, whoever sends the offer. A price offer has none."""

    client_id: ClientId
    kind: OfferKind
    listing_ids: list[UUID] = Field([], max_length=MAX_OFFERED_LISTINGS, validate_default=True)
    amount_minor: Annotated[PriceMinor, Strict()]
    currency: CurrencyCode
    payer: Payer = "buyer"

    @field_validator("listing_ids")
    @classmethod
    def validate_listing_ids(cls, listing_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        if info.data.get("kind") == "swap" and not listing_ids:
            raise FieldValueError("required", "A swap offer needs at least one listing")
        if info.data.get("kind") == "price" and listing_ids:
            raise FieldValueError("invalid", "A price offer takes no listings")
        if len(set(listing_ids)) < len(listing_ids):
            raise FieldValueError("invalid", "A listing must not be repeated")
        return listing_ids

    @field_validator("payer")
    @classmethod
    def validate_payer(cls, payer: Payer, info: ValidationInfo) -> Payer:
        if info.data.get("kind") == "price" and payer != "buyer":
            raise FieldValueError("invalid", "The payer of a price offer is the buyer")
        return payer


class OfferItemResponse(ResponseSchema):
    """`title` and `photo` are snapshots. `isReserved` means that the item awaits completion."""

    listing_id: UUID
    title: str
    photo: Photo | None
    is_reserved: bool


class OfferResponse(ResponseSchema):
    id: UUID
    conversation_id: UUID
    seller_id: UUID
    buyer_id: UUID
    sender_id: UUID
    countered_offer_id: UUID | None
    kind: OfferKind
    seller_item: OfferItemResponse
    buyer_items: list[OfferItemResponse]
    amount_minor: int
    currency: str
    payer: Payer
    status: OfferStatus
    end_reason: EndReason | None
    created_at: datetime
    updated_at: datetime


class OfferPage(Page[OfferResponse]):
    pass
