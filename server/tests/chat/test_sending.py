from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.messages import MESSAGE_LIMIT, send_message
from basta.chat.schemas import SendMessageRequest
from basta.core.rate_limits import consume_rate_limit
from tests.support.chat import ChatClient


def test_acknowledgement_names_the_stored_message(buyer_chat):
    ack = buyer_chat.send_text(clientId="first")

    [message] = buyer_chat.get_messages()
    assert ack == {name: message[name] for name in ack}
    assert (ack["clientId"], ack["sequenceNumber"]) == ("first", 1)


def test_message_reaches_every_device_of_both_members(buyer, buyer_chat, seller_chat, add_device):
    second_device = add_device(buyer).connect_socket()

    buyer_chat.send_text()

    messages = buyer_chat.get_messages()
    assert seller_chat.get_payloads("message:new") == messages
    assert second_device.get_payloads("message:new") == messages


def test_message_reaches_no_other_member(stranger, buyer_chat):
    socket = stranger.connect_socket()

    buyer_chat.send_text()

    assert socket.get_payloads("message:new") == []


def test_retry_after_a_lost_acknowledgement_gives_the_same_message(buyer_chat, seller_chat):
    first_ack = buyer_chat.send_text(clientId="retried")

    assert buyer_chat.send_text(clientId="retried") == first_ack
    assert len(seller_chat.get_payloads("message:new")) == 1
    assert seller_chat.get_conversation()["unreadCount"] == 1


def test_retry_of_a_stored_message_is_acknowledged_after_a_block(
    seller, buyer, buyer_chat, create_block
):
    first_ack = buyer_chat.send_text(clientId="retried")
    create_block(seller, buyer)

    assert buyer_chat.send_text(clientId="retried") == first_ack


def test_two_members_may_use_one_client_id(buyer_chat, seller_chat):
    buyer_chat.send_text(clientId="same")

    assert seller_chat.send_text(clientId="same")["sequenceNumber"] == 2


def test_client_id_of_another_conversation_is_refused(
    seller, buyer, buyer_chat, create_listing, create_conversation
):
    buyer_chat.send_text(clientId="same")
    other_chat = ChatClient(buyer, create_conversation(buyer, create_listing(seller))["id"])

    assert other_chat.send_text(clientId="same")["code"] == "client_id_conflict"


def test_client_id_taken_after_the_check_is_a_conflict(
    seller, buyer, buyer_chat, create_listing, create_conversation, monkeypatch
):
    buyer_chat.send_text(clientId="same")
    other_chat = ChatClient(buyer, create_conversation(buyer, create_listing(seller))["id"])
    monkeypatch.setattr("basta.chat.messages.check_message", lambda *_: None)

    assert other_chat.send_text(clientId="same")["code"] == "client_id_conflict"


def test_simultaneous_sends_and_retries_leave_no_gap_or_duplicate(
    seller, buyer, buyer_chat, open_session
):
    def send(index):
        sender = buyer if index % 2 else seller
        request = SendMessageRequest(
            client_id=str(index), conversation_id=buyer_chat.conversation_id, kind="text", text="Hi"
        )
        with open_session() as session:
            send_message(session, session.get(User, sender.user_id), request)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(send, sorted([*range(20)] * 2)))

    numbers = [message["sequenceNumber"] for message in buyer_chat.get_messages()]
    assert numbers == list(range(1, 21))
    assert buyer_chat.get_conversation()["unreadCount"] == 10


def test_failed_commit_is_neither_acknowledged_nor_delivered(buyer_chat, seller_chat):
    def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", fail_commit)
    try:
        answer = buyer_chat.send_text()
    finally:
        event.remove(Session, "before_commit", fail_commit)

    assert answer["code"] == "service_unavailable"
    assert seller_chat.get_payloads("message:new") == seller_chat.get_messages() == []


@pytest.mark.parametrize(
    "text", ["🙂" * 2000, "عندي iPhone 13 للبيع", "'; DROP TABLE messages; --", "a\n\n<b>{0}</b>"]
)
def test_text_is_stored_unchanged(buyer_chat, text):
    buyer_chat.send_text(text)

    assert buyer_chat.get_messages()[0]["text"] == text


def test_location_at_zero_is_stored(buyer_chat):
    buyer_chat.send_message(kind="location", lat=0, lng=0)

    [message] = buyer_chat.get_messages()
    assert (message["lat"], message["lng"]) == (0, 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "text"},
        {"kind": "text", "text": "   "},
        {"kind": "text", "text": "a" * 2001},
        {"kind": "text", "text": "a\x00b"},
        {"kind": "text", "text": "\ud800"},
        {"kind": "text", "text": 5},
        {"kind": "text", "text": "Hi", "lat": 1, "lng": 1},
        {"kind": "text", "text": "Hi", "conversationId": "not-a-uuid"},
        {"kind": "location", "lat": 1},
        {"kind": "location", "lat": 91, "lng": 0},
        {"kind": "location", "lat": float("nan"), "lng": 0},
        {"kind": "photo", "photoUrl": "https://example.com/a.jpg"},
        {"kind": "offer"},
    ],
)
def test_malformed_message_is_refused_and_stores_nothing(buyer_chat, fields):
    error = buyer_chat.send_message(clientId="bad", **fields)

    assert (error["clientId"], error["code"]) == ("bad", "validation_failed")
    assert buyer_chat.get_messages() == []


@pytest.mark.parametrize("payload", [None, "text", [], {"clientId": 5}, {"clientId": "\ud800"}])
def test_payload_without_a_client_id_is_refused_on_an_open_socket(buyer_chat, payload):
    buyer_chat.socket.emit("message:send", payload)

    [error] = buyer_chat.get_payloads("message:error")
    assert (error["clientId"], error["code"]) == (None, "validation_failed")
    assert buyer_chat.socket.is_connected()


def test_another_member_cannot_send(stranger, conversation, buyer_chat):
    assert ChatClient(stranger, conversation["id"]).send_text()["code"] == "not_found"
    assert buyer_chat.get_messages() == []


def test_unknown_conversation_is_refused(buyer):
    assert ChatClient(buyer, str(uuid4())).send_text()["code"] == "not_found"


def test_block_refuses_a_message_on_a_socket_that_was_already_open(
    seller, buyer, buyer_chat, seller_chat, create_block, run_jobs
):
    create_block(seller, buyer)

    error = buyer_chat.send_text()
    run_jobs()

    assert (error["code"], error["message"]) == ("member_blocked", "You can't message this member")
    assert seller_chat.get_messages() == seller.get("/notifications").json["items"] == []
    assert seller_chat.get_conversation()["unreadCount"] == 0


def test_blocker_cannot_send_either(seller, buyer, seller_chat, create_block):
    create_block(seller, buyer)

    assert seller_chat.send_text()["code"] == "member_blocked"


def test_suspended_member_receives_no_message(seller, buyer_chat, suspend_member):
    suspend_member(seller)

    assert buyer_chat.send_text()["code"] == "member_unavailable"


def test_message_past_120_in_a_minute_is_refused(app, buyer, buyer_chat):
    with app.app_context():
        for _ in range(119):
            consume_rate_limit(MESSAGE_LIMIT, buyer.user_id)

    assert buyer_chat.send_text()["sequenceNumber"] == 1
    assert buyer_chat.send_text()["code"] == "rate_limited"


def test_text_message_takes_at_most_seven_statements(buyer_chat, count_statements):
    assert count_statements(buyer_chat.send_text) <= 7
