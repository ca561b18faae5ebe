from apiflask import APIBlueprint

from basta.core.geo import Point
from basta.places.countries import get_country_extent, infer_country_code, list_local_currencies
from basta.places.gazetteer import find_nearest_place
from basta.places.schemas import (
    Country,
    CountryQuery,
    CurrencyList,
    Place,
    PlaceList,
    PlaceSearchQuery,
    PointQuery,
)
from basta.places.search import search_places
from basta.places.serializers import serialize_country, serialize_currency, serialize_place

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.input(PlaceSearchQuery, location="query")
@blueprint.output(PlaceList)
def list_places(query_data: PlaceSearchQuery) -> PlaceList:
    """Search towns and districts by name. Places near `lat` and `lng` rank higher."""
    places = search_places(query_data.q, query_data.origin)
    return PlaceList(items=[serialize_place(place) for place in places], next_cursor=None)


@blueprint.get("/places/nearest")
@blueprint.input(PointQuery, location="query")
@blueprint.output(Place)
def get_nearest_place(query_data: PointQuery) -> Place:
    """Return the place nearest to a point."""
    return serialize_place(find_nearest_place(query_data.lat, query_data.lng))


@blueprint.get("/places/currencies")
@blueprint.input(PointQuery, location="query")
@blueprint.output(CurrencyList)
def list_currencies(query_data: PointQuery) -> CurrencyList:
    """List the currencies in use around a point. The first is that of its country."""
    codes = list_local_currencies(Point(query_data.lat, query_data.lng))
    return CurrencyList(items=[serialize_currency(code) for code in codes], next_cursor=None)


@blueprint.get("/places/country")
@blueprint.input(CountryQuery, location="query")
@blueprint.output(Country)
def get_country(query_data: CountryQuery) -> Country:
    """Return the map view of the country that a device's time zone and region suggest."""
    country_code = infer_country_code(query_data.time_zone, query_data.region_code)
    return serialize_country(get_country_extent(country_code))
