from babel.numbers import get_currency_name

from basta.places import gazetteer
from basta.places.countries import CountryExtent, get_displayed_country_name
from basta.places.schemas import (
    Country,
    Currency,
    Place,
)


def serialize_currency(code: str) -> Currency:
    return Currency(
        code=code,
        name=get_currency_name(code, locale="en"),
        name_ar=get_currency_name(code, locale="ar"),
    )


def serialize_place(place: gazetteer.Place) -> Place:
    return Place(
        name=place.name,
        name_ar=place.name_ar,
        country_code=place.country_code,
        country_name=get_displayed_country_name(place, "en"),
        country_name_ar=get_displayed_country_name(place, "ar"),
        lat=place.lat,
        lng=place.lng,
    )


def serialize_country(extent: CountryExtent) -> Country:
    return Country(
        lat=extent.center.lat,
        lng=extent.center.lng,
        span_km=extent.span_km,
        largest_place=serialize_place(extent.largest_place),
    )
