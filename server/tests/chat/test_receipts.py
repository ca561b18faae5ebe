import pytest

from tests.support.chat import ChatClient


def get_marks(payload):
    return payload["deliveredSequenceNumber"], payload["readSequenceNumber"]


@pytest.fixture(autouse=True)
def five_messages(buyer_chat):
    for _ in range(5):
        buyer_chat.send_text()


def test_delivery_reaches_the_sender(buyer_chat, seller_chat):
    seller_chat.emit("message:delivered", sequenceNumber=2)

    assert get_marks(buyer_chat.get_payloads("receipt:update")[-1]) == (2, 0)
    assert get_marks(buyer_chat.get_conversation()) == (2, 0)


def test_reading_implies_delivery(buyer_chat, seller_chat):
    seller_chat.emit("message:read", sequenceNumber=3)

    assert get_marks(buyer_chat.get_payloads("receipt:update")[-1]) == (3, 3)


def test_reading_sets_the_read_time_up_to_the_mark(buyer_chat, seller_chat):
    seller_chat.emit("message:read", sequenceNumber=2)

    read_flags = [message["readAt"] is not None for message in buyer_chat.get_messages()]
    assert read_flags == [True, True, False, False, False]


def test_later_messages_stay_unread(seller_chat):
    seller_chat.emit("message:read", sequenceNumber=3)

    assert seller_chat.get_conversation()["unreadCount"] == 2


def test_reading_without_a_sequence_number_reads_everything(seller_chat):
    seller_chat.emit("message:read")

    assert seller_chat.get_conversation()["unreadCount"] == 0


@pytest.mark.parametrize("name", ["message:read", "message:delivered"])
def test_mark_never_moves_backwards(buyer_chat, seller_chat, name):
    seller_chat.emit("message:read", sequenceNumber=4)

    seller_chat.emit(name, sequenceNumber=1)

    assert get_marks(buyer_chat.get_conversation()) == (4, 4)


def test_mark_stops_at_the_last_message(buyer_chat, seller_chat):
    seller_chat.emit("message:read", sequenceNumber=99)

    assert get_marks(buyer_chat.get_conversation()) == (5, 5)


def test_read_five_then_receive_one_leaves_one_unread_on_every_device(
    seller, buyer_chat, seller_chat, add_device
):
    second_device = add_device(seller).connect_socket()

    seller_chat.emit("message:read", sequenceNumber=5)
    buyer_chat.send_text()

    for device in (seller_chat, second_device):
        assert [update["unreadCount"] for update in device.get_payloads("unread:update")] == [0, 1]


def test_total_adds_up_selling_and_buying(
    seller, stranger, seller_chat, create_listing, create_conversation
):
    purchase = create_conversation(seller, create_listing(stranger))

    ChatClient(stranger, purchase["id"]).send_text()

    assert seller_chat.get_payloads("unread:update")[-1]["totalUnreadCount"] == 6
    assert seller.get("/conversations/unread-count").json == {"totalUnreadCount": 6}


def test_own_messages_are_not_unread(buyer):
    assert buyer.get("/conversations/unread-count").json == {"totalUnreadCount": 0}


def test_typing_reaches_the_other_member_only(buyer_chat, seller_chat):
    buyer_chat.emit("typing:start")

    expected = {"conversationId": buyer_chat.conversation_id}
    assert seller_chat.get_payloads("typing:update") == [expected]
    assert buyer_chat.get_payloads("typing:update") == []


@pytest.mark.parametrize("name", ["message:read", "message:delivered", "typing:start"])
def test_block_stops_receipts_and_typing(buyer_chat, seller_chat, create_block, name):
    create_block(buyer_chat.member, seller_chat.member)

    seller_chat.emit(name, sequenceNumber=5)

    assert buyer_chat.get_payloads("receipt:update") == []
    assert buyer_chat.get_payloads("typing:update") == []
    assert get_marks(buyer_chat.get_conversation()) == (0, 0)


def test_reading_clears_the_unread_count_despite_a_block(seller, buyer, seller_chat, create_block):
    create_block(seller, buyer)

    seller_chat.emit("message:read", sequenceNumber=5)

    assert seller_chat.get_conversation()["unreadCount"] == 0


def test_earlier_read_mark_does_not_raise_the_unread_count_under_a_block(
    seller, buyer, seller_chat, create_block
):
    create_block(seller, buyer)
    seller_chat.emit("message:read", sequenceNumber=5)

    seller_chat.emit("message:read", sequenceNumber=2)

    assert seller_chat.get_conversation()["unreadCount"] == 0


@pytest.mark.parametrize("name", ["message:read", "message:delivered", "typing:start"])
def test_another_member_changes_nothing(stranger, buyer_chat, seller_chat, name):
    ChatClient(stranger, buyer_chat.conversation_id).emit(name, sequenceNumber=5)

    assert seller_chat.get_payloads("typing:update") == []
    assert get_marks(seller_chat.get_conversation()) == (0, 0)
    assert seller_chat.get_conversation()["unreadCount"] == 5
