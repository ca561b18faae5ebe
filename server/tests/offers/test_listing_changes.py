import pytest

from tests.support.listings import get_listing_status, update_listing
from tests.support.notifications import get_notification_kinds
from tests.support.offers import accept_offer, get_offer, make_offer, post_decision
from tests.support.requests import get_refusal


def get_outcome(member, offer):
    current_offer = get_offer(member, offer)
    return current_offer["status"], current_offer["endReason"]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Red chair"},
        {"description": "One leg is loose"},
        {"condition": "fair"},
        {"priceMinor": 90000},
    ],
)
def test_material_edit_invalidates_a_pending_offer(seller, chair, pending_swap, fields):
    update_listing(seller, chair, **fields)

    assert get_outcome(seller, pending_swap) == ("invalidated", "listing_edited")


def test_edit_of_an_offered_listing_invalidates_a_pending_offer(buyer, camera, pending_swap):
    update_listing(buyer, camera, condition="fair")

    assert get_outcome(buyer, pending_swap) == ("invalidated", "listing_edited")


def test_saving_the_same_values_keeps_a_pending_offer(seller, chair, pending_swap):
    update_listing(seller, chair, title=chair["title"], photoUrls=chair["photoUrls"])

    assert get_outcome(seller, pending_swap) == ("pending", None)


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_listing_that_becomes_unavailable_invalidates_a_pending_offer(
    seller, chair, pending_swap, status
):
    update_listing(seller, chair, status=status)

    assert get_outcome(seller, pending_swap) == ("invalidated", "listing_unavailable")


def test_invalidation_notifies_the_other_member(seller, buyer, chair, pending_swap, run_jobs):
    update_listing(seller, chair, title="Red chair")
    run_jobs()

    assert "offer_cancelled" in get_notification_kinds(buyer)


def test_offer_survives_a_reservation_for_its_own_buyer(seller, buyer, chair, pending_swap):
    update_listing(seller, chair, status="reserved", counterpartyId=buyer.id)

    assert accept_offer(seller, pending_swap)["status"] == "accepted"


def test_deleting_an_offered_listing_invalidates_a_pending_offer(buyer, camera, pending_swap):
    buyer.delete(f"/listings/{camera['id']}")

    assert get_outcome(buyer, pending_swap) == ("invalidated", "listing_unavailable")


def test_offered_listing_is_archived_instead_of_deleted(buyer, camera, pending_swap):
    buyer.delete(f"/listings/{camera['id']}")

    assert get_listing_status(buyer, camera) == "archived"


def test_releasing_one_listing_cancels_the_accepted_offer(
    seller, buyer, chair, camera, accepted_swap
):
    update_listing(buyer, camera, status="active")

    assert get_outcome(seller, accepted_swap) == ("cancelled", "listing_released")
    assert get_listing_status(seller, chair) == "active"


def test_deleting_one_listing_cancels_the_accepted_offer(
    seller, buyer, chair, camera, accepted_swap
):
    seller.delete(f"/listings/{chair['id']}")

    assert get_outcome(buyer, accepted_swap) == ("cancelled", "listing_unavailable")
    assert get_listing_status(buyer, camera) == "active"


def test_material_edit_cancels_the_accepted_offer(seller, buyer, chair, camera, accepted_swap):
    update_listing(buyer, camera, condition="fair")

    assert get_outcome(seller, accepted_swap) == ("cancelled", "listing_edited")
    assert [get_listing_status(seller, chair), get_listing_status(buyer, camera)] == ["active"] * 2


def test_completing_with_another_member_cancels_the_accepted_offer(
    seller, buyer, stranger, chair, camera, pending_swap, create_conversation
):
    make_offer(stranger, create_conversation(stranger, chair))
    accept_offer(seller, pending_swap)

    update_listing(seller, chair, status="completed", counterpartyId=stranger.id)

    assert get_outcome(buyer, pending_swap) == ("cancelled", "listing_unavailable")
    assert get_listing_status(buyer, camera) == "active"


def test_completing_one_listing_leaves_the_other_to_its_owner(
    seller, buyer, chair, camera, accepted_swap
):
    update_listing(seller, chair, status="completed")

    offer = get_offer(buyer, accepted_swap)
    assert offer["status"] == "completed"
    assert not offer["sellerItem"]["isReserved"]
    assert offer["buyerItems"][0]["isReserved"]


def test_completing_one_listing_prompts_the_other_owner(
    seller, buyer, camera, accepted_swap, run_jobs
):
    update_listing(buyer, camera, status="completed")
    run_jobs()

    assert "offer_completed" in get_notification_kinds(seller)


def test_completing_the_last_listing_updates_the_offer_live(
    seller, buyer, chair, camera, accepted_swap
):
    update_listing(seller, chair, status="completed")
    socket = buyer.connect_socket()

    update_listing(buyer, camera, status="completed")

    [offer] = socket.get_payloads("offer:update")
    assert not offer["buyerItems"][0]["isReserved"]


def test_completed_offer_cannot_be_cancelled(seller, buyer, chair, accepted_swap):
    update_listing(seller, chair, status="completed")

    assert get_refusal(post_decision(buyer, accepted_swap, "cancel")) == (409, "offer_not_accepted")
