import pytest

from tests.support.locations import AMMAN_LNG, get_latitude_north_of_amman


@pytest.fixture
def create_swap(create_listing):
    def create(member, title, wants, distance_km=0, **fields):
        point = {"lat": get_latitude_north_of_amman(distance_km), "lng": AMMAN_LNG}
        return create_listing(member, type="exchange", title=title, wants=wants, **point | fields)

    return create


@pytest.fixture
def camera(buyer, create_swap):
    return create_swap(buyer, "Nikkormat film camera", "A chair or a bike")
