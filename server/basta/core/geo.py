"""Points and distances on a spherical Earth."""

import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(origin: Point, destination: Point) -> float:
    """Return the haversine distance between two points."""
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))
