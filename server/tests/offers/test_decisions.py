from uuid import UUID

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from basta.offers.models import Offer
from tests.support.listings import get_listing_status
from tests.support.notifications import get_notification_kinds
from tests.support.offers import accept_offer, get_offer, make_offer, post_decision
from tests.support.requests import get_refusal

DECISIONS = [
    ("seller", "accept", "accepted"),
    ("seller", "decline", "declined"),
    ("buyer", "withdraw", "withdrawn"),
]


@pytest.fixture
def competing_offer(stranger, chair, create_conversation):
    return make_offer(stranger, create_conversation(stranger, chair))


@pytest.mark.parametrize(("role", "action", "expected_status"), DECISIONS)
def test_decision_reaches_both_members_live(
    request, seller, buyer, pending_swap, role, action, expected_status
):
    sockets = [seller.connect_socket(), buyer.connect_socket()]

    response = post_decision(request.getfixturevalue(role), pending_swap, action)

    assert response.json["status"] == expected_status
    assert [socket.get_payloads("offer:update") for socket in sockets] == [[response.json]] * 2


@pytest.mark.parametrize(("role", "action", "expected_status"), DECISIONS)
def test_repeated_decision_succeeds_and_notifies_once(
    seller, buyer, pending_swap, run_jobs, role, action, expected_status
):
    actor, other_member = (seller, buyer) if role == "seller" else (buyer, seller)

    responses = [post_decision(actor, pending_swap, action) for _ in range(2)]
    run_jobs()

    assert [response.status_code for response in responses] == [200, 200]
    assert get_notification_kinds(other_member).count(f"offer_{expected_status}") == 1


@pytest.mark.parametrize(
    ("role", "action"), [("buyer", "accept"), ("buyer", "decline"), ("seller", "withdraw")]
)
def test_decision_of_the_wrong_member_is_forbidden(request, pending_swap, role, action):
    response = post_decision(request.getfixturevalue(role), pending_swap, action)

    assert get_refusal(response) == (403, "forbidden")


def test_accepting_reserves_every_listing(seller, buyer, chair, camera, accepted_swap):
    assert get_listing_status(seller, chair) == "reserved"
    assert get_listing_status(buyer, camera) == "reserved"


def test_accepting_sends_the_buyer_no_second_notification(buyer, accepted_swap, run_jobs):
    run_jobs()

    assert "reserved" not in get_notification_kinds(buyer)


def test_accepting_invalidates_other_offers_on_the_listing(
    seller, stranger, pending_swap, competing_offer, run_jobs
):
    accept_offer(seller, pending_swap)
    run_jobs()

    offer = get_offer(stranger, competing_offer)
    assert (offer["status"], offer["endReason"]) == ("invalidated", "listing_unavailable")
    assert "offer_cancelled" in get_notification_kinds(stranger)


def test_accepting_invalidates_other_offers_of_the_offered_listing(
    seller, buyer, stranger, camera, pending_swap, create_listing, create_conversation
):
    conversation = create_conversation(buyer, create_listing(stranger, type="exchange"))
    other_offer = make_offer(buyer, conversation, camera)

    accept_offer(seller, pending_swap)

    assert get_offer(stranger, other_offer)["status"] == "invalidated"


def test_second_accept_on_a_listing_names_the_cause(seller, pending_swap, competing_offer):
    accept_offer(seller, pending_swap)

    response = post_decision(seller, competing_offer, "accept")

    assert get_refusal(response) == (409, "offer_listing_unavailable")


def test_database_refuses_two_accepted_offers_on_a_listing(
    pending_swap, competing_offer, open_session
):
    offer_ids = [UUID(pending_swap["id"]), UUID(competing_offer["id"])]

    with (
        pytest.raises(IntegrityError, match="uq_offer_items_accepted_listing_id"),
        open_session() as session,
    ):
        session.execute(update(Offer).where(Offer.id.in_(offer_ids)).values(status="accepted"))


def test_withdrawn_offer_cannot_be_accepted(seller, buyer, pending_swap):
    post_decision(buyer, pending_swap, "withdraw")

    assert get_refusal(post_decision(seller, pending_swap, "accept")) == (409, "offer_not_pending")


def test_accepted_offer_cannot_be_withdrawn(buyer, accepted_swap):
    response = post_decision(buyer, accepted_swap, "withdraw")

    assert get_refusal(response) == (409, "offer_not_pending")


def test_pending_offer_cannot_be_cancelled(buyer, pending_swap):
    assert get_refusal(post_decision(buyer, pending_swap, "cancel")) == (409, "offer_not_accepted")


@pytest.mark.parametrize("role", ["seller", "buyer"])
def test_either_member_cancels_and_releases_the_listings(
    request, seller, buyer, chair, camera, accepted_swap, role
):
    response = post_decision(request.getfixturevalue(role), accepted_swap, "cancel")

    assert response.json["status"] == "cancelled"
    assert [get_listing_status(seller, chair), get_listing_status(buyer, camera)] == ["active"] * 2


def test_repeated_cancel_succeeds_and_notifies_once(seller, buyer, accepted_swap, run_jobs):
    responses = [post_decision(buyer, accepted_swap, "cancel") for _ in range(2)]
    run_jobs()

    assert [response.status_code for response in responses] == [200, 200]
    assert get_notification_kinds(seller).count("offer_cancelled") == 1


def test_late_repeat_of_a_cancel_keeps_a_newer_reservation(
    seller, buyer, chair, conversation, accepted_swap
):
    post_decision(buyer, accepted_swap, "cancel")
    accept_offer(seller, make_offer(buyer, conversation))

    post_decision(buyer, accepted_swap, "cancel")

    assert get_listing_status(seller, chair) == "reserved"
