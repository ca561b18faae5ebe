import pytest

from tests.support.chat import ChatClient


@pytest.fixture
def update_listing(seller, listing, buyer_chat, run_jobs):
    buyer_chat.send_text()

    def update(**fields):
        response = seller.patch(f"/listings/{listing['id']}", json=fields)
        assert response.status_code == 200, response.json
        run_jobs()

    return update


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_status_change_reaches_the_open_conversation(buyer_chat, update_listing, status):
    update_listing(status=status)

    assert buyer_chat.get_payloads("listing:update")[-1]["listing"]["status"] == status


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_status_change_notifies_the_buyer(buyer, conversation, update_listing, status):
    update_listing(status=status)

    [notification] = buyer.get("/notifications").json["items"]
    assert (notification["kind"], notification["targetId"]) == (status, conversation["id"])


def test_edit_updates_the_conversation_without_a_notification(buyer, buyer_chat, update_listing):
    update_listing(title="Green reading chair")

    [update] = buyer_chat.get_payloads("listing:update")
    assert update["listing"]["title"] == "Green reading chair"
    assert buyer.get("/notifications").json["items"] == []


def test_only_the_named_buyer_sees_the_reservation_as_theirs(
    buyer, stranger, listing, buyer_chat, update_listing, create_conversation
):
    stranger_chat = ChatClient(stranger, create_conversation(stranger, listing)["id"])

    update_listing(status="reserved", counterpartyId=buyer.id)

    assert buyer_chat.get_conversation()["listing"]["isReservedForViewer"]
    assert not stranger_chat.get_conversation()["listing"]["isReservedForViewer"]


def test_blocked_buyer_is_told_nothing(seller, buyer, buyer_chat, update_listing, create_block):
    create_block(seller, buyer)

    update_listing(status="reserved")

    assert buyer_chat.get_payloads("listing:update") == []
    assert buyer.get("/notifications").json["items"] == []
