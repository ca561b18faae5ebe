import pytest

from tests.support.chat import ChatClient
from tests.support.moderation import post_report
from tests.support.offers import make_offer


@pytest.fixture
def moderator(create_member):
    return create_member("Hala", is_moderator=True)


@pytest.fixture
def create_report():
    """Reports a target, and returns the report's path for moderators."""

    def create(reporter, target_type, target_id):
        response = post_report(reporter, target_type, target_id)
        assert response.status_code == 201, response.json
        return f"/moderation/reports/{response.json['id']}"

    return create


@pytest.fixture
def listing_report(buyer, listing, create_report):
    return create_report(buyer, "listing", listing["id"])


@pytest.fixture
def photo_report(seller, buyer_chat, private_photo_url, create_report):
    ack = buyer_chat.send_message(kind="photo", photoUrl=private_photo_url)
    return create_report(seller, "message", ack["id"])


@pytest.fixture
def swap_offer(seller, buyer, create_listing, create_conversation):
    conversation = create_conversation(buyer, create_listing(seller, type="exchange"))
    return make_offer(buyer, conversation, create_listing(buyer, title="Film camera"))


@pytest.fixture
def offer_report(seller, swap_offer, create_report):
    [message] = ChatClient(seller, swap_offer["conversationId"]).get_messages()
    return create_report(seller, "message", message["id"])
