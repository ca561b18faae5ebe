"""The grid that hides a listing's exact point from other members."""

import math

from basta.core.geo import Point, compute_distance_km

# Rows are about 300 m high. Changing ROW_COUNT moves every public point, and two grids
# together reveal more than either one.
ROW_COUNT = 66_720
ROW_HEIGHT_DEGREES = 180 / ROW_COUNT
DISTANCE_STEP_KM = 0.5


def compute_public_point(exact_point: Point) -> Point:
    """Return the centre of the grid cell that contains `exact_point`.

    Rows nearer a pole have fewer columns, so cells are about 300 m wide at every latitude.
    """
    row_index = min(math.floor((exact_point.lat + 90) / ROW_HEIGHT_DEGREES), ROW_COUNT - 1)
    lat = (row_index + 0.5) * ROW_HEIGHT_DEGREES - 90
    column_count = math.floor(360 * math.cos(math.radians(lat)) / ROW_HEIGHT_DEGREES)
    column_width_degrees = 360 / column_count
    column_index = math.floor((exact_point.lng + 180) / column_width_degrees) % column_count
    lng = (column_index + 0.5) * column_width_degrees - 180
    return Point(round(lat, 6), round(lng, 6))


def compute_rounded_distance_km(origin: Point, public_point: Point) -> float:
    """Return the distance rounded to `DISTANCE_STEP_KM`, and never less than one step."""
    step_count = round(compute_distance_km(origin, public_point) / DISTANCE_STEP_KM)
    return max(step_count, 1) * DISTANCE_STEP_KM
