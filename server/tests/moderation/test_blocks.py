from uuid import uuid4

import pytest

from tests.support.moderation import block_member


def list_blocked_ids(member):
    return [item["member"]["id"] for item in member.get("/blocks").json["items"]]


def test_blocking_twice_lists_the_member_once(seller, buyer):
    statuses = [block_member(seller, buyer).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_blocked_ids(seller) == [buyer.id]


@pytest.mark.usefixtures("listing")
def test_block_hides_the_members_listings(seller, buyer):
    assert len(buyer.get("/listings").json["items"]) == 1

    block_member(buyer, seller)

    assert buyer.get("/listings").json["items"] == []


def test_unblocking_allows_messages_again(seller, buyer, buyer_chat):
    block_member(seller, buyer)

    seller.delete(f"/blocks/{buyer.id}")

    assert buyer_chat.send_text()["sequenceNumber"] == 1


def test_blocked_member_can_neither_list_nor_remove_the_block(seller, buyer, buyer_chat):
    block_member(seller, buyer)

    buyer.delete(f"/blocks/{seller.id}")

    assert list_blocked_ids(buyer) == []
    assert buyer_chat.send_text()["code"] == "member_blocked"


def test_member_cannot_block_themselves(buyer):
    assert block_member(buyer, buyer).json["fieldErrors"] == {"userId": "invalid"}


def test_unknown_member_cannot_be_blocked(buyer):
    assert buyer.post("/blocks", json={"userId": str(uuid4())}).status_code == 404


def test_cursor_pages_newest_first(buyer, seller, stranger):
    block_member(buyer, seller)
    block_member(buyer, stranger)

    first = buyer.get("/blocks?pageSize=1").json
    second = buyer.get("/blocks", query_string={"cursor": first["nextCursor"]}).json

    ids = [item["member"]["id"] for item in first["items"] + second["items"]]
    assert ids == [stranger.id, seller.id]


def test_list_statement_count_is_constant(buyer, seller, create_member, count_statements):
    block_member(buyer, seller)
    initial_count = count_statements(lambda: buyer.get("/blocks"))
    for _ in range(3):
        block_member(buyer, create_member())

    assert count_statements(lambda: buyer.get("/blocks")) == initial_count
