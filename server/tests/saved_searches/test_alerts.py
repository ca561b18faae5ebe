from datetime import timedelta

import pytest
from sqlalchemy import update

from basta.saved_searches.models import SavedSearch
from tests.support.listings import browse_titles, patch_listing
from tests.support.locations import AMMAN_LNG, get_latitude_north_of_amman
from tests.support.notifications import get_notification_target_ids


@pytest.fixture
def get_alerted_ids(run_jobs):
    def get_ids(member):
        run_jobs()
        return get_notification_target_ids(member, "saved_search")

    return get_ids


@pytest.fixture
def chair_search(buyer):
    return buyer.post("/saved-searches", json={"q": "chair"}).json


@pytest.mark.parametrize(
    ("filters", "fields", "is_expected"),
    [
        ({"q": "bike"}, {"title": "دراجة"}, True),
        ({"q": "bike"}, {"title": "Chair"}, False),
        ({"category": "home"}, {"category": "home"}, True),
        ({"category": "home"}, {"category": "toys"}, False),
        ({"type": "exchange"}, {"type": "both"}, True),
        ({"type": "both"}, {"type": "exchange"}, False),
        ({"maxPrice": 10}, {"priceMinor": 10}, True),
        ({"maxPrice": 10}, {"priceMinor": 11}, False),
        ({"maxPrice": 10}, {"priceMinor": 5, "currency": "USD"}, False),
        ({"maxPrice": 10}, {"type": "exchange"}, False),
        ({"q": "chair"}, {"lat": get_latitude_north_of_amman(9), "lng": AMMAN_LNG}, True),
        ({"q": "chair"}, {"lat": get_latitude_north_of_amman(11), "lng": AMMAN_LNG}, False),
    ],
)
def test_alert_agrees_with_browse(
    seller, buyer, create_listing, get_alerted_ids, filters, fields, is_expected
):
    buyer.post("/saved-searches", json=filters)

    listing = create_listing(seller, **fields)

    assert get_alerted_ids(buyer) == ([listing["id"]] if is_expected else [])
    assert bool(browse_titles(buyer, **filters)) == is_expected


@pytest.mark.usefixtures("chair_search")
@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (61, 2)])
def test_search_alerts_at_most_once_an_hour(
    seller, buyer, create_listing, get_alerted_ids, open_session, elapsed_minutes, expected_count
):
    create_listing(seller)
    get_alerted_ids(buyer)
    earlier_time = SavedSearch.notified_at - timedelta(minutes=elapsed_minutes)
    with open_session() as session:
        session.execute(update(SavedSearch).values(notified_at=earlier_time))

    create_listing(seller)

    assert len(get_alerted_ids(buyer)) == expected_count


@pytest.mark.usefixtures("chair_search")
def test_listing_that_fits_two_searches_alerts_once(seller, buyer, create_listing, get_alerted_ids):
    buyer.post("/saved-searches", json={"category": "home"})

    listing = create_listing(seller)

    assert get_alerted_ids(buyer) == [listing["id"]]


@pytest.mark.usefixtures("chair_search")
def test_own_listing_does_not_alert(buyer, create_listing, get_alerted_ids):
    create_listing(buyer)

    assert get_alerted_ids(buyer) == []


@pytest.mark.usefixtures("chair_search")
def test_block_prevents_the_alert(seller, buyer, create_listing, create_block, get_alerted_ids):
    create_block(buyer, seller)
    create_listing(seller)

    assert get_alerted_ids(buyer) == []


@pytest.mark.usefixtures("chair_search")
def test_listing_reserved_before_the_job_does_not_alert(
    seller, buyer, create_listing, get_alerted_ids
):
    patch_listing(seller, create_listing(seller), status="reserved")

    assert get_alerted_ids(buyer) == []
