"""Country data: currency and names from CLDR, extent from the gazetteer."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from operator import attrgetter

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies

from basta.core.geo import Point, compute_distance_km
from basta.places.gazetteer import Place, find_nearest_place, list_places_within, load_places

DEFAULT_COUNTRY_CODE = "JO"
# The share of places left out on each side, so that remote islands do not stretch the extent.
OUTLIER_SHARE = 0.02
MIN_SPAN_KM = 30
BORDER_DISTANCE_KM = 100
INTERNATIONAL_CURRENCIES = ("USD", "EUR")
# Centres and radii, in km, of Jerusalem and the Golan Heights.
DISPUTED_AREAS = ((Point(31.78, 35.21), 5), (Point(33.0, 35.75), 12))


@dataclass(frozen=True)
class CountryExtent:
    largest_place: Place
    center: Point
    span_km: float
    """The diagonal of the country's bounding box."""


@cache
def get_country_currency(country_code: str) -> str:
    """Return the ISO 4217 code, preferring a country's own currency to a shared one."""
    currencies: list[str] = get_territory_currencies(country_code)
    return next((code for code in currencies if code.startswith(country_code)), currencies[0])


def list_local_currencies(point: Point) -> list[str]:
    """Return the currency at `point`, those across nearby borders, then international ones."""
    places = [find_nearest_place(*point), *list_places_within(point, BORDER_DISTANCE_KM)]
    currencies = [get_country_currency(place.country_code) for place in places]
    return list(dict.fromkeys([*currencies, *INTERNATIONAL_CURRENCIES]))


@cache
def get_country_name(country_code: str, language: str) -> str:
    return str(Locale(language).territories[country_code])


def get_displayed_country_name(place: Place, language: str) -> str:
    """Return the empty string for a place whose sovereignty is disputed."""
    is_disputed = any(
        compute_distance_km(center, place.point) <= radius_km
        for center, radius_km in DISPUTED_AREAS
    )
    return "" if is_disputed else get_country_name(place.country_code, language)


def infer_country_code(time_zone: str, region_code: str) -> str:
    """Return the country that a device is most likely in.

    `time_zone` comes first: many phones in Arab countries have the region US or GB.
    """
    time_zone_country = get_global("zone_territories").get(time_zone)
    known_countries = _group_places_by_country()
    candidates = (time_zone_country, region_code)
    return next((code for code in candidates if code in known_countries), DEFAULT_COUNTRY_CODE)


@cache
def get_country_extent(country_code: str) -> CountryExtent:
    places = _group_places_by_country()[country_code]
    outlier_count = int(len(places) * OUTLIER_SHARE)
    latitudes = sorted(place.lat for place in places)
    longitudes = sorted(place.lng for place in places)
    south_west = Point(latitudes[outlier_count], longitudes[outlier_count])
    north_east = Point(latitudes[-1 - outlier_count], longitudes[-1 - outlier_count])
    return CountryExtent(
        largest_place=max(places, key=attrgetter("population")),
        center=Point((south_west.lat + north_east.lat) / 2, (south_west.lng + north_east.lng) / 2),
        span_km=max(MIN_SPAN_KM, compute_distance_km(south_west, north_east)),
    )


@cache
def _group_places_by_country() -> dict[str, list[Place]]:
    places_by_country: defaultdict[str, list[Place]] = defaultdict(list)
    for place in load_places():
        places_by_country[place.country_code].append(place)
    return dict(places_by_country)
