"""The radius filter on public points."""

import math
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func

from basta.accounts.models import User
from basta.core.errors import InvalidFieldsError
from basta.core.geo import EARTH_RADIUS_KM, Point
from basta.listings.models import Listing

Coordinate = SQLColumnExpression[Any]


def get_home_point(user: User) -> Point | None:
    if user.home_lat is None or user.home_lng is None:
        return None
    return Point(user.home_lat, user.home_lng)


def resolve_point(user: User, lat: float | None, lng: float | None) -> Point:
    """Return the given point, or the home of `user` when both coordinates are absent."""
    if lat is not None and lng is not None:
        return Point(lat, lng)
    home_point = get_home_point(user)
    if lat is None and lng is None and home_point:
        return home_point
    coordinates = {"lat": lat, "lng": lng}
    raise InvalidFieldsError(
        {name: "required" for name, value in coordinates.items() if value is None}
    )


def filter_nearby(
    center: Point,
    radius_km: float,
    lat_column: Coordinate = Listing.public_lat,
    lng_column: Coordinate = Listing.public_lng,
) -> ColumnElement[bool]:
    """Select points within `radius_km` of `center`."""
    return and_(
        filter_bounding_box(center, radius_km, lat_column, lng_column),
        filter_within_radius(center, radius_km, lat_column, lng_column),
    )


def filter_bounding_box(
    center: Point, radius_km: float, lat_column: Coordinate, lng_column: Coordinate
) -> ColumnElement[bool]:
    """Select a superset of the circle with conditions that a btree index can serve."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_span = math.degrees(angular_radius)
    lat_filter = lat_column.between(center.lat - lat_span, center.lat + lat_span)
    # A circle that contains a pole or crosses the antimeridian has no longitude interval.
    lng_span_sine = math.sin(angular_radius) / math.cos(math.radians(center.lat))
    if lng_span_sine >= 1:
        return lat_filter
    lng_span = math.degrees(math.asin(lng_span_sine))
    if abs(center.lng) + lng_span > 180:
        return lat_filter
    return lat_filter & lng_column.between(center.lng - lng_span, center.lng + lng_span)


def filter_within_radius(
    center: Point,
    radius_km: float | SQLColumnExpression[float],
    lat_column: Coordinate,
    lng_column: Coordinate,
) -> ColumnElement[bool]:
    """Compare haversines. Both sides use 1 - cos, since squaring a tiny sine underflows."""
    lat_term = 1 - func.cosd(lat_column - center.lat)
    lng_scale = math.cos(math.radians(center.lat)) * func.cosd(lat_column)
    lng_term = lng_scale * (1 - func.cosd(lng_column - center.lng))
    condition: ColumnElement[bool] = lat_term + lng_term <= 1 - func.cos(
        radius_km / EARTH_RADIUS_KM
    )
    return condition
