from functools import partial

import pytest
from sqlalchemy import select

from basta.accounts import authentication
from basta.accounts.models import User
from basta.core.job_outbox import Job, run_job
from basta.listings.models import Listing
from basta.media.models import Upload
from tests.support.accounts import EMAIL, post_login, post_registration
from tests.support.chat import ChatClient
from tests.support.listings import get_listing_status
from tests.support.offers import accept_offer, get_offer, make_offer
from tests.support.requests import run_concurrently


def test_deletion_signs_out_every_device(member, add_device):
    tablet = add_device(member)
    socket = tablet.connect_socket()

    assert member.delete("/account").status_code == 204

    assert member.get("/account").status_code == tablet.get("/account").status_code == 401
    assert not socket.is_connected()


def test_deleted_member_cannot_sign_in(guest, member):
    member.delete("/account")

    assert post_login(guest).json["code"] == "invalid_credentials"


def test_address_can_register_again(guest, member):
    member.delete("/account")

    assert post_registration(guest).json["user"]["id"] != member.id


def test_listings_are_archived(member, create_listing, open_session):
    listing = create_listing(member)

    member.delete("/account")

    with open_session() as session:
        assert session.get(Listing, listing["id"]).status == "archived"


def test_text_stays_in_the_chat_from_a_deleted_member(
    member, seller, create_listing, create_conversation
):
    conversation = create_conversation(member, create_listing(seller))
    ChatClient(member, conversation["id"]).send_text("See you at six")

    member.delete("/account")

    chat = ChatClient(seller, conversation["id"])
    assert [message["text"] for message in chat.get_messages()] == ["See you at six"]
    assert chat.get_conversation()["otherMember"]["displayName"] == "Deleted member"


def test_accepted_offer_releases_the_other_members_listing(
    member, seller, create_listing, create_conversation
):
    listing = create_listing(seller)
    offer = accept_offer(seller, make_offer(member, create_conversation(member, listing)))

    member.delete("/account")

    assert get_offer(seller, offer)["status"] == "cancelled"
    assert get_listing_status(seller, listing) == "active"


def test_other_members_are_untouched(member, seller):
    account = seller.get("/account").json

    member.delete("/account")

    assert seller.get("/account").json == account


def test_listing_published_during_the_deletion_is_archived(
    member, seller, create_listing, open_session, run_jobs
):
    listing = create_listing(seller)
    member.delete("/account")
    with open_session() as session:
        session.get(Listing, listing["id"]).owner = session.get(User, member.user_id)

    run_jobs()

    with open_session() as session:
        assert session.get(Listing, listing["id"]).status == "archived"


def test_pending_reset_email_is_not_sent(guest, member, run_jobs, dependencies):
    guest.post("/auth/forgot", json={"email": EMAIL})

    member.delete("/account")
    run_jobs()

    assert dependencies.mailer.emails == []


def test_upload_that_finishes_after_the_deletion_is_erased(
    member, create_upload, open_session, run_jobs
):
    member.delete("/account")
    with open_session() as session:
        run_job(session, session.scalar(select(Job.id).order_by(Job.retry_at).limit(1)))
    create_upload(member)

    run_jobs()

    with open_session() as session:
        assert session.scalars(select(Upload)).all() == []


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/listings"), ("POST", "/saved-searches"), ("PATCH", "/account")]
)
def test_request_that_the_deletion_overtakes_is_refused(
    member, add_device, create_upload, monkeypatch, method, path
):
    tablet = add_device(member)
    # Valid for each of the routes.
    body = {
        "title": "Chair",
        "category": "home",
        "condition": "good",
        "type": "exchange",
        "wants": "A lamp",
        "photoUrls": [create_upload(member)],
        "displayName": "Zumurrud",
    }

    def find_user_before_deletion(session, login_session_id):
        monkeypatch.undo()
        user = authentication.find_session_user(session, login_session_id)
        run_concurrently(partial(tablet.delete, "/account"))
        return user

    monkeypatch.setattr(authentication, "find_session_user", find_user_before_deletion)

    assert member.send_request(method, path, json=body).status_code == 401
