from datetime import timedelta
from typing import get_args
from uuid import uuid4

import pytest
import time_machine

from basta.accounts.models import Preferences, User
from basta.core.clock import get_current_time
from basta.notifications.erasure import erase_member_data
from basta.notifications.models import NotificationKind
from basta.notifications.service import notify_member
from basta.notifications.tasks import delete_expired_notifications
from tests.support.notifications import list_notifications


@pytest.fixture
def notify_buyer(buyer, seller, open_session, run_jobs):
    """Notifies `buyer`, and returns their newest notification, or None."""

    def notify(kind="reserved", subject="Chair", actor=seller):
        with open_session() as session:
            notify_member(
                session,
                user_id=buyer.user_id,
                kind=kind,
                target_id=uuid4(),
                actor=session.get(User, actor.user_id),
                subject=subject,
            )
        run_jobs()
        return next(iter(list_notifications(buyer)), None)

    return notify


@pytest.fixture
def set_preference(buyer, open_session):
    def set_value(name, value):
        with open_session() as session:
            setattr(session.get(Preferences, buyer.user_id), name, value)

    return set_value


def get_unread_count(member):
    return member.get("/notifications/unread-count").json["unreadCount"]


def test_new_notification_reaches_the_socket(buyer, notify_buyer):
    socket = buyer.connect_socket()

    notification = notify_buyer()

    assert socket.get_payloads("notification:new") == [notification]


def test_subject_is_isolated_text(notify_buyer):
    assert notify_buyer(subject="{actor}")["body"] == "“\u2068{actor}\u2069” has been reserved."


def test_every_kind_follows_a_change_of_language(buyer, notify_buyer, set_preference):
    english_bodies = {notify_buyer(kind)["body"] for kind in get_args(NotificationKind)}

    set_preference("language", "ar")

    arabic_bodies = {item["body"] for item in list_notifications(buyer)}
    assert len(arabic_bodies - english_bodies) == len(get_args(NotificationKind))


@pytest.mark.parametrize(
    ("disabled_toggle", "kind", "should_alert"),
    [
        ("notify_messages", "message", False),
        ("notify_messages", "offer_received", False),
        ("notify_messages", "reserved", True),
        ("notify_listings", "reserved", False),
        ("notify_listings", "saved_search", False),
        ("notify_listings", "message", True),
        ("notify_listings", "content_removed", True),
    ],
)
def test_toggle_suppresses_the_alert_and_keeps_the_row(
    buyer, notify_buyer, set_preference, disabled_toggle, kind, should_alert
):
    set_preference(disabled_toggle, False)

    assert notify_buyer(kind)["shouldAlert"] == should_alert
    assert get_unread_count(buyer) == 1


def test_blocked_actor_notifies_nobody(buyer, seller, notify_buyer, create_block):
    create_block(buyer, seller)

    assert notify_buyer() is None


def test_marking_one_leaves_the_others_unread(buyer, notify_buyer):
    notify_buyer()
    notification = notify_buyer()

    buyer.post(f"/notifications/{notification['id']}/read")

    assert [item["read"] for item in list_notifications(buyer)] == [True, False]


def test_marking_all_tells_the_other_devices(buyer, notify_buyer, add_device):
    notify_buyer()
    notify_buyer()
    socket = add_device(buyer).connect_socket()

    buyer.post("/notifications/read")

    assert get_unread_count(buyer) == 0
    assert socket.get_payloads("notification:read") == [{"unreadCount": 0}]


def test_another_member_can_neither_list_nor_mark(buyer, stranger, notify_buyer):
    notification = notify_buyer()

    assert list_notifications(stranger) == []
    assert stranger.post(f"/notifications/{notification['id']}/read").status_code == 404
    stranger.post("/notifications/read")
    assert get_unread_count(buyer) == 1


def test_cursor_pages_newest_first(buyer, notify_buyer):
    ids = [notify_buyer()["id"] for _ in range(3)]

    first = buyer.get("/notifications?pageSize=2").json
    second = buyer.get("/notifications", query_string={"cursor": first["nextCursor"]}).json

    assert [item["id"] for item in first["items"] + second["items"]] == ids[::-1]


def test_list_statement_count_is_constant(buyer, notify_buyer, create_member, count_statements):
    notify_buyer()
    initial_count = count_statements(lambda: list_notifications(buyer))
    for _ in range(3):
        notify_buyer(actor=create_member())

    assert count_statements(lambda: list_notifications(buyer)) == initial_count


@pytest.mark.parametrize(("age_days", "remaining_count"), [(89, 1), (91, 0)])
def test_notifications_are_kept_for_90_days(
    buyer, notify_buyer, open_session, age_days, remaining_count
):
    notify_buyer()

    later = get_current_time() + timedelta(days=age_days)
    with time_machine.travel(later), open_session() as session:
        delete_expired_notifications(session)

    assert len(list_notifications(buyer)) == remaining_count


def test_erasure_removes_the_name_and_words_from_others_notifications(
    seller, buyer, buyer_chat, run_jobs, open_session
):
    buyer_chat.send_text("This is Omar")
    run_jobs()

    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    [notification] = list_notifications(seller)
    assert (notification["title"], notification["body"]) == ("Deleted member", "New message")


def test_erasure_deletes_the_members_notifications(buyer, notify_buyer, open_session):
    notify_buyer()

    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    assert list_notifications(buyer) == []


def test_notification_names_its_recipient(buyer, notify_buyer):
    assert notify_buyer()["userId"] == buyer.id
