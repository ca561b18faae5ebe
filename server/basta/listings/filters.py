"""What the Browse filters mean. Saved searches apply the same definitions."""

from basta.accounts.models import User
from basta.core.geo import Point
from basta.listings.models import ListingType
from basta.places.countries import get_country_currency
from basta.places.gazetteer import find_nearest_place

LISTING_TYPES_BY_FILTER: dict[ListingType, tuple[ListingType, ...]] = {
    "sale": ("sale", "both"),
    "exchange": ("exchange", "both"),
    "both": ("both",),
}


def get_local_currency(point: Point) -> str:
    return get_country_currency(find_nearest_place(point.lat, point.lng).country_code)


def get_viewer_currency(viewer: User, center: Point) -> str:
    """Return the currency of the viewer's home, or of `center` if the viewer has no home."""
    if viewer.home_country_code is None:
        return get_local_currency(center)
    return get_country_currency(viewer.home_country_code)
