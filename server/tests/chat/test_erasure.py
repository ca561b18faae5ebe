import pytest

from basta.accounts.models import User
from basta.chat.erasure import erase_member_data


@pytest.fixture
def erase_buyer(buyer, open_session):
    def erase():
        with open_session() as session:
            erase_member_data(session, session.get(User, buyer.user_id))

    return erase


def test_erasure_removes_pins_and_photos(buyer_chat, seller_chat, private_photo_url, erase_buyer):
    buyer_chat.send_message(kind="location", lat=31.9, lng=35.9)
    buyer_chat.send_message(kind="photo", photoUrl=private_photo_url)

    erase_buyer()

    contents = [(item["lat"], item["lng"], item["photo"]) for item in seller_chat.get_messages()]
    assert contents == [(None, None, None)] * 2


def test_erasure_keeps_text_and_the_other_members_pins(buyer_chat, seller_chat, erase_buyer):
    buyer_chat.send_text()
    seller_chat.send_message(kind="location", lat=31.9, lng=35.9)
    messages = seller_chat.get_messages()

    erase_buyer()

    assert seller_chat.get_messages() == messages
