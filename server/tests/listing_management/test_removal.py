import pytest

from basta.accounts.models import User
from basta.listing_management.erasure import erase_member_data
from tests.support.listings import patch_listing


def test_listing_without_conversations_is_deleted(seller, listing):
    path = f"/listings/{listing['id']}"

    assert seller.delete(path).status_code == 204
    assert seller.get(path).status_code == 404


@pytest.mark.parametrize("status", ["active", "reserved", "completed"])
def test_listing_with_a_conversation_is_archived(seller, buyer, listing, start_chat, status):
    path = f"/listings/{listing['id']}"
    start_chat(buyer, listing)
    patch_listing(seller, listing, status=status)

    seller.delete(path)

    assert buyer.get(path).json["status"] == "archived"


def test_deleting_an_archived_listing_succeeds(seller, buyer, listing, start_chat):
    start_chat(buyer, listing)

    responses = [seller.delete(f"/listings/{listing['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_archived_listing_cannot_become_active(seller, buyer, listing, start_chat):
    start_chat(buyer, listing)
    seller.delete(f"/listings/{listing['id']}")

    assert patch_listing(seller, listing, status="active").status_code == 409


@pytest.fixture
def erased_listing(seller, listing, open_session):
    with open_session() as session:
        erase_member_data(session, session.get(User, seller.user_id))
    return seller.get(f"/listings/{listing['id']}").json


def test_erasure_archives_the_listing(erased_listing):
    assert erased_listing["status"] == "archived"


def test_erasure_removes_the_photos(erased_listing):
    assert (erased_listing["photo"], erased_listing["photos"]) == (None, [])


def test_erasure_replaces_the_exact_point(listing, erased_listing):
    assert erased_listing["lat"] == listing["publicLat"]
    assert erased_listing["lng"] == listing["publicLng"]
