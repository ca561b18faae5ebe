from uuid import uuid4

import pytest

from basta.accounts.models import User
from basta.favorites import service
from basta.favorites.erasure import erase_member_data
from tests.support.listings import patch_listing


@pytest.fixture
def favorite(seller, buyer, create_listing):
    listing = create_listing(seller)
    assert buyer.put(f"/favorites/{listing['id']}").status_code == 204
    return listing


def get_favorite_ids(member):
    """Returns the IDs, after checking that both endpoints agree."""
    ids = [item["id"] for item in member.get("/favorites").json["items"]]
    assert sorted(member.get("/favorites/ids").json["listingIds"]) == sorted(ids)
    return ids


def test_adding_twice_gives_one_favorite(buyer, favorite):
    buyer.put(f"/favorites/{favorite['id']}")

    assert get_favorite_ids(buyer) == [favorite["id"]]


def test_favorite_can_be_removed(buyer, favorite):
    buyer.delete(f"/favorites/{favorite['id']}")

    assert get_favorite_ids(buyer) == []


def test_pages_follow_the_order_of_adding(seller, buyer, create_listing):
    listings = [create_listing(seller) for _ in range(2)]
    for listing in reversed(listings):
        buyer.put(f"/favorites/{listing['id']}")

    first_page = buyer.get("/favorites?pageSize=1").json
    second_page = buyer.get("/favorites", query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [listing["id"] for listing in listings]


def test_other_member_can_neither_read_nor_remove_a_favorite(buyer, stranger, favorite):
    stranger.delete(f"/favorites/{favorite['id']}")

    assert (get_favorite_ids(stranger), get_favorite_ids(buyer)) == ([], [favorite["id"]])


def test_favorite_is_hidden_while_its_listing_is_reserved(seller, buyer, favorite):
    patch_listing(seller, favorite, status="reserved")
    assert get_favorite_ids(buyer) == []

    patch_listing(seller, favorite, status="active")
    assert get_favorite_ids(buyer) == [favorite["id"]]


def test_favorite_does_not_prevent_deleting_its_listing(seller, buyer, favorite):
    assert seller.delete(f"/listings/{favorite['id']}").status_code == 204
    assert get_favorite_ids(buyer) == []


@pytest.mark.usefixtures("favorite")
def test_block_hides_a_favorite(seller, buyer, create_block):
    create_block(seller, buyer)

    assert get_favorite_ids(buyer) == []


def test_unknown_listing_is_refused(buyer):
    assert buyer.put(f"/favorites/{uuid4()}").json["code"] == "listing_unavailable"


@pytest.mark.usefixtures("favorite")
def test_favorite_past_the_limit_is_refused(seller, buyer, create_listing, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVORITE_COUNT", 1)

    response = buyer.put(f"/favorites/{create_listing(seller)['id']}")

    assert (response.status_code, response.json["code"]) == (422, "favorite_limit_reached")


@pytest.mark.usefixtures("favorite")
def test_erasure_deletes_favorites(buyer, open_session):
    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    assert get_favorite_ids(buyer) == []


@pytest.mark.usefixtures("favorite")
def test_statement_count_is_constant(buyer, create_member, create_listing, count_statements):
    initial_count = count_statements(lambda: get_favorite_ids(buyer))
    for _ in range(3):
        buyer.put(f"/favorites/{create_listing(create_member())['id']}")

    assert count_statements(lambda: get_favorite_ids(buyer)) == initial_count
