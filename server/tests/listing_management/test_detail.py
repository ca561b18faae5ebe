from uuid import uuid4

import pytest

from basta.core.geo import Point
from basta.listings.public_point import compute_public_point
from tests.support.listings import patch_listing
from tests.support.locations import AMMAN_LAT, AMMAN_LNG


def get_detail(member, listing):
    return member.get(f"/listings/{listing['id']}")


def test_owner_gets_the_exact_point(seller, listing):
    detail = get_detail(seller, listing).json

    assert (detail["lat"], detail["lng"]) == (AMMAN_LAT, AMMAN_LNG)


def test_other_member_gets_the_public_point(buyer, listing):
    detail = get_detail(buyer, listing).json

    assert (detail["lat"], detail["lng"]) == compute_public_point(Point(AMMAN_LAT, AMMAN_LNG))


def test_detail_has_no_email_address(buyer, listing):
    assert "@example.com" not in get_detail(buyer, listing).text


def test_unknown_listing_is_unavailable(buyer):
    response = get_detail(buyer, {"id": uuid4()})

    assert (response.status_code, response.json["code"]) == (404, "listing_unavailable")


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_inactive_listing_is_visible_only_to_those_involved(
    seller, buyer, stranger, listing, create_conversation, status
):
    create_conversation(buyer, listing)
    patch_listing(seller, listing, status=status)

    responses = [get_detail(member, listing) for member in (seller, buyer, stranger)]

    assert [response.status_code for response in responses] == [200, 200, 404]


def test_block_hides_the_listing(seller, buyer, listing, create_block):
    create_block(seller, buyer)

    assert get_detail(buyer, listing).status_code == 404


def test_counterparty_is_hidden_from_other_contacts(seller, buyer, stranger, listing, start_chat):
    start_chat(buyer, listing)
    start_chat(stranger, listing)
    patch_listing(seller, listing, status="reserved", counterpartyId=buyer.id)

    details = [get_detail(member, listing).json for member in (seller, buyer, stranger)]

    assert [detail["counterpartyId"] for detail in details] == [buyer.id, buyer.id, None]


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("GET", "/contacts")]
)
def test_only_the_owner_manages_a_listing(seller, buyer, listing, method, suffix):
    path = f"/listings/{listing['id']}{suffix}"

    response = buyer.send_request(method, path, json={"status": "completed"})

    assert response.status_code == 403
    assert get_detail(seller, listing).json == listing
