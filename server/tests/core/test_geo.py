import pytest

from basta.core.geo import Point, compute_distance_km


@pytest.mark.parametrize(
    ("origin", "destination", "expected_distance_km"),
    [
        (Point(0, 0), Point(1, 0), 111.195),
        (Point(0, 179.99), Point(0, -179.99), 2.224),
        (Point(90, 0), Point(-90, 0), 20015.114),
    ],
)
def test_distance_follows_the_great_circle(
    origin: Point, destination: Point, expected_distance_km: float
) -> None:
    assert compute_distance_km(origin, destination) == pytest.approx(expected_distance_km, abs=1e-3)
