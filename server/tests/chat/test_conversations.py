from functools import partial
from uuid import uuid4

import pytest

from basta.chat.conversations import NEW_CONVERSATION_LIMIT
from basta.core.rate_limits import consume_rate_limit
from tests.support.chat import ChatClient
from tests.support.requests import run_concurrently


def open_conversation(member, listing):
    return member.post("/conversations", json={"listingId": listing["id"]})


def list_conversation_ids(member):
    return [item["id"] for item in member.get("/conversations").json["items"]]


def test_conversation_shows_the_listing_and_the_other_member(conversation, listing):
    assert conversation["listing"]["title"] == listing["title"]
    assert conversation["listing"]["photo"]["url"] == listing["photoUrls"][0]
    assert conversation["otherMember"]["displayName"] == "Layla"


def test_opening_again_returns_the_same_conversation(buyer, listing, conversation):
    assert open_conversation(buyer, listing).json["id"] == conversation["id"]


def test_ten_simultaneous_opens_create_one_conversation(buyer, listing):
    responses = run_concurrently(*[partial(open_conversation, buyer, listing)] * 10)

    assert {response.json["id"] for response in responses} == set(list_conversation_ids(buyer))
    assert len(list_conversation_ids(buyer)) == 1


def test_owner_cannot_chat_on_their_own_listing(seller, listing):
    response = open_conversation(seller, listing)

    assert (response.status_code, response.json["code"]) == (403, "own_listing")


def test_unknown_listing_is_unavailable(buyer):
    assert open_conversation(buyer, {"id": str(uuid4())}).json["code"] == "listing_unavailable"


def test_reserved_listing_takes_no_new_conversation(seller, stranger, listing):
    seller.patch(f"/listings/{listing['id']}", json={"status": "reserved"})

    assert open_conversation(stranger, listing).json["code"] == "listing_unavailable"


def test_reserved_listing_keeps_its_conversation(seller, buyer, listing, conversation):
    seller.patch(f"/listings/{listing['id']}", json={"status": "reserved"})

    assert open_conversation(buyer, listing).json["id"] == conversation["id"]


@pytest.mark.parametrize("is_seller_blocker", [True, False])
def test_block_refuses_opening(seller, buyer, listing, create_block, is_seller_blocker):
    create_block(*((seller, buyer) if is_seller_blocker else (buyer, seller)))

    response = open_conversation(buyer, listing)

    assert response.status_code == 403
    assert response.json == {"code": "member_blocked", "message": "You can't message this member"}


def test_only_the_blocker_sees_the_block(seller_chat, buyer_chat, create_block):
    create_block(seller_chat.member, buyer_chat.member)

    assert seller_chat.get_conversation()["isBlockedByViewer"]
    assert not buyer_chat.get_conversation()["isBlockedByViewer"]


def test_sixty_first_new_conversation_in_an_hour_is_refused(app, buyer, listing):
    with app.app_context():
        for _ in range(60):
            consume_rate_limit(NEW_CONVERSATION_LIMIT, buyer.user_id)

    response = open_conversation(buyer, listing)

    assert (response.status_code, response.json["code"]) == (429, "conversation_limit_reached")


def test_empty_conversation_is_listed_for_the_buyer_only(seller, buyer, conversation):
    assert list_conversation_ids(buyer) == [conversation["id"]]
    assert list_conversation_ids(seller) == []


def test_list_shows_the_last_message_and_the_unread_count(seller, buyer_chat):
    buyer_chat.send_text("Hello")
    buyer_chat.send_text("Is it available?")

    [item] = seller.get("/conversations").json["items"]

    assert (item["lastMessage"]["text"], item["unreadCount"]) == ("Is it available?", 2)


def test_new_message_moves_its_conversation_first(
    seller, buyer, buyer_chat, create_listing, create_conversation
):
    newer = create_conversation(buyer, create_listing(seller))

    buyer_chat.send_text()

    assert list_conversation_ids(buyer) == [buyer_chat.conversation_id, newer["id"]]


def test_cursor_pages_through_every_conversation(
    seller, buyer, create_listing, create_conversation
):
    ids = [create_conversation(buyer, create_listing(seller))["id"] for _ in range(3)]

    first = buyer.get("/conversations?pageSize=2").json
    second = buyer.get("/conversations", query_string={"cursor": first["nextCursor"]}).json

    assert [item["id"] for item in first["items"] + second["items"]] == ids[::-1]
    assert second["nextCursor"] is None


def test_list_statement_count_is_constant(
    seller, buyer_chat, listing, create_member, create_conversation, create_upload, count_statements
):
    buyer_chat.send_text()
    initial_count = count_statements(lambda: seller.get("/conversations"))
    for member in [create_member() for _ in range(3)]:
        chat = ChatClient(member, create_conversation(member, listing)["id"])
        chat.send_message(kind="photo", photoUrl=create_upload(member, "message"))

    assert count_statements(lambda: seller.get("/conversations")) == initial_count


@pytest.mark.parametrize("suffix", ["", "/messages"])
def test_another_member_cannot_read_a_conversation(stranger, conversation, suffix):
    assert stranger.get(f"/conversations/{conversation['id']}{suffix}").status_code == 404


def test_another_member_lists_no_conversation(stranger, buyer_chat):
    buyer_chat.send_text()

    assert list_conversation_ids(stranger) == []


def test_conversation_has_the_text_and_time_of_its_last_message(buyer_chat):
    ack = buyer_chat.send_text("Hello")

    conversation = buyer_chat.get_conversation()
    assert (conversation["lastMessageText"], conversation["lastMessageAt"]) == (
        "Hello",
        ack["sentAt"],
    )


def test_conversation_has_the_unread_count_of_each_member(buyer_chat):
    buyer_chat.send_text()

    conversation = buyer_chat.get_conversation()
    assert (conversation["unreadBySeller"], conversation["unreadByBuyer"]) == (1, 0)


def test_unread_count_reveals_no_reading_across_a_block(buyer_chat, seller_chat, create_block):
    buyer_chat.send_text()
    create_block(seller_chat.member, buyer_chat.member)
    expected_conversation = buyer_chat.get_conversation()

    seller_chat.emit("message:read")

    assert buyer_chat.get_conversation() == expected_conversation
