"""Loads the bundled GeoNames extract and finds the place nearest to a point."""

import csv
import gzip
import math
from bisect import bisect_left
from functools import cache
from operator import attrgetter
from pathlib import Path
from typing import NamedTuple

from basta.core.geo import EARTH_RADIUS_KM, Point, compute_distance_km

GAZETTEER_PATH = Path(__file__).parent / "data" / "gazetteer.tsv.gz"
ALIAS_SEPARATOR = "|"


class Place(NamedTuple):
    name: str
    name_ar: str
    """Equal to `name` when the data has no Arabic name."""
    country_code: str
    lat: float
    lng: float
    population: int
    aliases: tuple[str, ...]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


@cache
def load_places() -> tuple[Place, ...]:
    """Return every place, sorted by latitude."""
    with gzip.open(GAZETTEER_PATH, "rt", encoding="utf-8", newline="") as file:
        return tuple(_parse_row(row) for row in csv.reader(file, dialect="excel-tab"))


def find_nearest_place(lat: float, lng: float) -> Place:
    """Scan north and south of `lat` until latitude alone rules out a nearer place."""
    places = load_places()
    start_index = bisect_left(places, lat, key=attrgetter("lat"))
    nearest_place, nearest_km = places[0], math.inf
    for indexes in (range(start_index, len(places)), range(start_index - 1, -1, -1)):
        for index in indexes:
            place = places[index]
            if math.radians(abs(place.lat - lat)) * EARTH_RADIUS_KM > nearest_km:
                break
            distance_km = compute_distance_km(Point(lat, lng), place.point)
            if distance_km < nearest_km:
                nearest_place, nearest_km = place, distance_km
    return nearest_place


def list_places_within(origin: Point, radius_km: float) -> list[Place]:
    """Return the places within `radius_km` of `origin`, nearest first."""
    places = load_places()
    radius_degrees = math.degrees(radius_km / EARTH_RADIUS_KM)
    start_index = bisect_left(places, origin.lat - radius_degrees, key=attrgetter("lat"))
    end_index = bisect_left(places, origin.lat + radius_degrees, key=attrgetter("lat"))
    distances = (
        (compute_distance_km(origin, place.point), place) for place in places[start_index:end_index]
    )
    return [place for _, place in sorted(pair for pair in distances if pair[0] <= radius_km)]


def _parse_row(row: list[str]) -> Place:
    name, name_ar, country_code, lat, lng, population, aliases = row
    return Place(
        name=name,
        name_ar=name_ar or name,
        country_code=country_code,
        lat=float(lat),
        lng=float(lng),
        population=int(population),
        aliases=tuple(aliases.split(ALIAS_SEPARATOR)) if aliases else (),
    )
