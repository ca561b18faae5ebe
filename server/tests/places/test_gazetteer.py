import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from basta.core.geo import Point, compute_distance_km
from basta.places.gazetteer import find_nearest_place, load_places


@pytest.mark.parametrize(
    ("point", "expected"),
    [
        (Point(31.955, 35.944), ("Amman", "عمّان", "JO")),
        (Point(31.991, 35.841), ("Khalda", "خلدا", "JO")),
        (Point(24.688, 46.722), ("Riyadh", "الرياض", "SA")),
    ],
)
def test_nearest_place_has_both_names(point: Point, expected: tuple[str, str, str]) -> None:
    place = find_nearest_place(point.lat, point.lng)

    assert (place.name, place.name_ar, place.country_code) == expected


def test_nearest_place_can_be_across_the_antimeridian() -> None:
    place = find_nearest_place(-16.5, -179.99)

    assert (place.country_code, place.lng > 179) == ("FJ", True)


@settings(max_examples=15, deadline=None, derandomize=True)
@given(lat=st.floats(-90, 90), lng=st.floats(-180, 180))
def test_nearest_place_equals_brute_force(lat: float, lng: float) -> None:
    origin = Point(lat, lng)

    expected_km = min(compute_distance_km(origin, place.point) for place in load_places())

    assert compute_distance_km(origin, find_nearest_place(lat, lng).point) == expected_km
