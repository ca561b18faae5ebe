"""The rules that a listing's content follows when it is published and when it is edited."""

from uuid import UUID

from sqlalchemy.orm import Session

from basta.core.errors import InvalidFieldsError
from basta.listings.models import Listing, ListingPhoto, ListingType
from basta.media.service import get_own_uploads


def resolve_terms(
    listing_type: ListingType, price_minor: int | None, wants: str | None
) -> tuple[int | None, str | None]:
    """Return the price and wants to store: each is required by the types that use it."""
    has_price = listing_type != "exchange"
    has_wants = listing_type != "sale"
    field_errors = {}
    if has_price and price_minor is None:
        field_errors["priceMinor"] = "required"
    if has_wants and not wants:
        field_errors["wants"] = "required"
    if field_errors:
        raise InvalidFieldsError(field_errors)
    return (price_minor if has_price else None), (wants if has_wants else None)


def build_photos(session: Session, owner_id: UUID, photo_urls: list[str]) -> list[ListingPhoto]:
    uploads = get_own_uploads(session, owner_id, photo_urls, "listing")
    return [
        ListingPhoto(position=position, upload=upload) for position, upload in enumerate(uploads)
    ]


def replace_photos(session: Session, listing: Listing, photos: list[ListingPhoto]) -> None:
    # Positions are part of the primary key, so the old rows go before the new ones arrive.
    listing.photos.clear()
    session.flush()
    listing.photos.extend(photos)
    session.flush()
    session.expire(listing, ["cover"])
