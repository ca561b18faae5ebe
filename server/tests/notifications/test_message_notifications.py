from basta.accounts.models import Preferences
from tests.support.notifications import list_notifications


def test_message_notifies_the_recipient(seller, buyer_chat, seller_chat, run_jobs):
    buyer_chat.send_text("Is it available?")
    run_jobs()

    [notification] = list_notifications(seller)
    assert (notification["title"], notification["body"]) == ("Omar", "Is it available?")
    assert notification["targetId"] == buyer_chat.conversation_id
    assert seller_chat.get_payloads("notification:new") == [notification]


def test_sender_is_not_notified(buyer, buyer_chat, run_jobs):
    buyer_chat.send_text()
    run_jobs()

    assert list_notifications(buyer) == []


def test_unread_messages_collapse_into_one_notification(seller, buyer_chat, run_jobs):
    for text in ("One", "Two", "Three"):
        buyer_chat.send_text(text)
        run_jobs()

    assert [item["body"] for item in list_notifications(seller)] == ["Three"]


def test_retried_message_alerts_once(buyer_chat, seller_chat, run_jobs):
    for _ in range(2):
        buyer_chat.send_text(clientId="retried")
        run_jobs()

    assert len(seller_chat.get_payloads("notification:new")) == 1


def test_message_read_before_the_job_runs_notifies_nobody(
    seller, buyer_chat, seller_chat, run_jobs
):
    buyer_chat.send_text()
    seller_chat.emit("message:read", sequenceNumber=1)
    run_jobs()

    assert list_notifications(seller) == []


def test_reading_the_conversation_reads_its_notification(seller, buyer_chat, seller_chat, run_jobs):
    buyer_chat.send_text()
    run_jobs()

    seller_chat.emit("message:read", sequenceNumber=1)

    assert list_notifications(seller)[0]["read"]
    assert seller_chat.get_payloads("notification:read") == [{"unreadCount": 0}]


def test_new_message_makes_a_read_notification_unread(seller, buyer_chat, run_jobs):
    buyer_chat.send_text()
    run_jobs()
    seller.post("/notifications/read")

    buyer_chat.send_text()
    run_jobs()

    assert seller.get("/notifications/unread-count").json == {"unreadCount": 1}


def test_block_before_the_job_runs_stops_the_notification(
    seller, buyer, buyer_chat, create_block, run_jobs
):
    buyer_chat.send_text()
    create_block(seller, buyer)
    run_jobs()

    assert list_notifications(seller) == []


def test_long_text_is_shortened_to_one_line(seller, buyer_chat, run_jobs):
    buyer_chat.send_text("line\n" * 100)
    run_jobs()

    assert list_notifications(seller)[0]["body"] == "line " * 27 + "line…"


def test_pin_is_described_in_the_recipients_language(seller, buyer_chat, open_session, run_jobs):
    with open_session() as session:
        session.get(Preferences, seller.user_id).language = "ar"

    buyer_chat.send_message(kind="location", lat=31.9, lng=35.9)
    run_jobs()

    assert list_notifications(seller)[0]["body"] == "موقع على الخريطة"
