import pytest
from hypothesis import given
from hypothesis import strategies as st

from basta.core.geo import Point, compute_distance_km
from basta.listings.public_point import compute_public_point, compute_rounded_distance_km

points = st.builds(Point, st.floats(-90, 90), st.floats(-180, 180))


@given(points)
def test_public_point_is_within_the_500_m_circle(exact_point: Point) -> None:
    assert compute_distance_km(exact_point, compute_public_point(exact_point)) < 0.3


@given(points)
def test_public_point_is_its_own_public_point(exact_point: Point) -> None:
    public_point = compute_public_point(exact_point)

    assert compute_public_point(public_point) == public_point


@pytest.mark.parametrize("lat", [0, 31.95, 60, -78])
def test_cells_are_about_300_m_wide_at_every_latitude(lat: float) -> None:
    public_points = sorted({compute_public_point(Point(lat, step / 2000)) for step in range(100)})

    assert compute_distance_km(*public_points[:2]) == pytest.approx(0.3, abs=0.005)


def test_both_signs_of_the_antimeridian_share_a_cell() -> None:
    assert compute_public_point(Point(10, 180)) == compute_public_point(Point(10, -180))


@pytest.mark.parametrize(
    ("lat", "expected_distance_km"), [(0, 0.5), (0.006, 0.5), (0.007, 1.0), (0.045, 5.0)]
)
def test_distance_is_rounded_to_half_a_kilometre(lat: float, expected_distance_km: float) -> None:
    assert compute_rounded_distance_km(Point(0, 0), Point(lat, 0)) == expected_distance_km
