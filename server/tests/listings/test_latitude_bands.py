"""The band filter only speeds up a search: it must never hide a listing within the radius."""

import pytest
from sqlalchemy import literal, select

from basta.core.geo import Point
from basta.listings.latitude_bands import filter_latitude_bands

LATITUDE_SPAN_OF_50_KM = 0.4496


@pytest.fixture
def is_selected(open_session):
    def evaluate_filter(center_lat, lat):
        with open_session() as session:
            return session.scalar(
                select(filter_latitude_bands(Point(center_lat, 0), 50, literal(lat)))
            )

    return evaluate_filter


@pytest.mark.parametrize("center_lat", [-89.5, -33.9, 0.0, 31.95, 89.5])
@pytest.mark.parametrize("offset", [-LATITUDE_SPAN_OF_50_KM, 0, LATITUDE_SPAN_OF_50_KM])
def test_latitude_within_the_radius_is_selected(is_selected, center_lat, offset):
    assert is_selected(center_lat, center_lat + offset)


def test_latitude_of_a_distant_city_is_not_selected(is_selected):
    assert not is_selected(31.95, 30.04)
