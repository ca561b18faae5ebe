from basta.accounts.models import User
from basta.offers.erasure import erase_member_data
from tests.support.listings import get_listing_status
from tests.support.moderation import block_member
from tests.support.notifications import get_notification_kinds
from tests.support.offers import get_offer, make_offer


def erase_offers(open_session, member):
    with open_session() as session:
        erase_member_data(session, session.get(User, member.user_id))


def test_block_invalidates_a_pending_offer(seller, buyer, pending_swap):
    block_member(seller, buyer)

    offer = get_offer(buyer, pending_swap)
    assert (offer["status"], offer["endReason"]) == ("invalidated", "member_unavailable")


def test_block_cancels_an_accepted_offer(seller, buyer, chair, camera, accepted_swap):
    block_member(buyer, seller)

    assert get_offer(seller, accepted_swap)["status"] == "cancelled"
    assert [get_listing_status(seller, chair), get_listing_status(buyer, camera)] == ["active"] * 2


def test_block_sends_no_notification(seller, buyer, pending_swap, run_jobs):
    block_member(seller, buyer)
    run_jobs()

    assert "offer_cancelled" not in get_notification_kinds(buyer)


def test_block_keeps_the_offers_of_other_members(
    seller, buyer, stranger, chair, pending_swap, create_conversation
):
    other_offer = make_offer(stranger, create_conversation(stranger, chair))

    block_member(seller, buyer)

    assert get_offer(stranger, other_offer)["status"] == "pending"


def test_erasure_releases_the_listing_of_the_other_member(
    seller, buyer, chair, accepted_swap, open_session
):
    erase_offers(open_session, buyer)

    assert get_offer(seller, accepted_swap)["status"] == "cancelled"
    assert get_listing_status(seller, chair) == "active"


def test_erasure_notifies_the_other_member(seller, buyer, pending_swap, open_session, run_jobs):
    erase_offers(open_session, buyer)
    run_jobs()

    assert "offer_cancelled" in get_notification_kinds(seller)


def test_erasure_removes_only_the_photos_of_that_member(
    seller, buyer, chair, pending_swap, open_session
):
    erase_offers(open_session, buyer)

    offer = get_offer(seller, pending_swap)
    assert offer["buyerItems"][0]["photo"] is None
    assert offer["sellerItem"]["photo"]["url"] == chair["photoUrls"][0]
