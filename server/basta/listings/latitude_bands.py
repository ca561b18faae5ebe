"""Latitude bands, which let a GIN index narrow a text search to one area.

GIN has no range search, but it intersects keys quickly. The text indexes therefore store each
listing's band beside its words, as an array because GIN has no operator class for a scalar.
"""

import math
from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, cast, func
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.sql.expression import Grouping

from basta.core.geo import EARTH_RADIUS_KM, Point

# A band is 5.6 km high. A change needs a migration that rebuilds the text indexes.
BANDS_PER_DEGREE = 20


def build_band_key(lat_column: SQLColumnExpression[float]) -> ColumnElement[Any]:
    band_key: array[Any] = array([func.floor(lat_column * BANDS_PER_DEGREE)])
    # CREATE INDEX requires the parentheses that `Grouping` adds.
    return Grouping(band_key)


def filter_latitude_bands(
    center: Point, radius_km: float, lat_column: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Select a superset of the circle with a condition that the text indexes can serve."""
    lat_span = math.degrees(radius_km / EARTH_RADIUS_KM)
    first_band = math.floor((center.lat - lat_span) * BANDS_PER_DEGREE)
    last_band = math.floor((center.lat + lat_span) * BANDS_PER_DEGREE)
    bands = cast(list(range(first_band, last_band + 1)), ARRAY(Double))
    return build_band_key(lat_column).bool_op("&&")(bands)
