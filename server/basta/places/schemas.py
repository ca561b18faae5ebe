from pydantic import Field

from basta.core.fields import Latitude, Longitude, SingleLineText
from basta.core.geo import Point
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema


class PlaceSearchQuery(Schema):
    q: SingleLineText = Field(max_length=100)
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def origin(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)


class PointQuery(Schema):
    lat: Latitude
    lng: Longitude


class CountryQuery(Schema):
    time_zone: SingleLineText = Field(default="", max_length=64)
    region_code: SingleLineText = Field(default="", max_length=8)


class Place(ResponseSchema):
    name: str
    name_ar: str
    country_code: str
    country_name: str
    country_name_ar: str
    lat: float
    lng: float


class PlaceList(Page[Place]):
    pass


class Country(ResponseSchema):
    """A map view of `spanKm` around `lat` and `lng` shows the country."""

    lat: float
    lng: float
    span_km: float
    largest_place: Place


class Currency(ResponseSchema):
    code: str
    name: str
    name_ar: str


class CurrencyList(Page[Currency]):
    pass
