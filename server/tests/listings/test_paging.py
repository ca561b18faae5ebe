import pytest

from basta.core.clock import get_current_time
from basta.listings import browse
from tests.support.listings import browse_listings, browse_titles, build_listing_row, patch_listing

pytestmark = pytest.mark.parametrize("q", ["", "chair"])


@pytest.fixture
def listings(seller, create_listing):
    return [create_listing(seller, title=f"Chair {number}") for number in range(1, 6)]


def collect_ids(member, **parameters):
    page = browse_listings(member, **parameters)
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        ids += collect_ids(member, **parameters | {"cursor": page["nextCursor"]})
    return ids


@pytest.mark.usefixtures("listings")
def test_publishing_between_pages_repeats_nothing(seller, buyer, create_listing, q):
    cursor = browse_listings(buyer, q=q, pageSize=2)["nextCursor"]
    create_listing(seller, title="Chair 6")

    assert browse_titles(buyer, q=q, pageSize=2, cursor=cursor) == ["Chair 3", "Chair 2"]


def test_reserving_between_pages_skips_nothing(seller, buyer, listings, q):
    cursor = browse_listings(buyer, q=q, pageSize=2)["nextCursor"]
    patch_listing(seller, listings[3], status="reserved")

    assert browse_titles(buyer, q=q, pageSize=2, cursor=cursor) == ["Chair 3", "Chair 2"]


@pytest.mark.usefixtures("listings")
def test_page_number_selects_a_later_page(buyer, q):
    assert browse_titles(buyer, q=q, pageSize=2, page=2) == ["Chair 3", "Chair 2"]


@pytest.mark.usefixtures("listings")
def test_full_last_page_has_no_cursor(buyer, q):
    assert browse_listings(buyer, q=q, pageSize=5)["nextCursor"] is None


def test_listings_with_one_timestamp_appear_once_each(seller, buyer, open_session, q):
    created_at = get_current_time()
    rows = [build_listing_row(seller.user_id, created_at=created_at) for _ in range(7)]
    expected_ids = sorted((str(row.id) for row in rows), reverse=True)
    with open_session() as session:
        session.add_all(rows)

    assert collect_ids(buyer, q=q, pageSize=2) == expected_ids


def test_listings_older_than_the_recent_rows_are_found(buyer, listings, monkeypatch, q):
    monkeypatch.setattr(browse, "RECENT_ROW_COUNT", 2)

    assert collect_ids(buyer, q=q, pageSize=3) == [item["id"] for item in reversed(listings)]
