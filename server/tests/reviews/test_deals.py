import pytest

from tests.support.deals import get_deal, get_profile
from tests.support.listings import update_listing
from tests.support.notifications import get_notification_kinds
from tests.support.offers import accept_offer, make_offer, post_decision
from tests.support.requests import get_refusal


@pytest.fixture
def chair(create_listing, seller):
    return create_listing(seller, type="both")


@pytest.fixture
def conversation(create_conversation, buyer, chair):
    return create_conversation(buyer, chair)


def post_answer(member, deal, answer):
    return member.post(f"/deals/{deal['id']}/{answer}")


def test_completing_an_accepted_offer_confirms_the_deal(deal):
    assert deal["status"] == "confirmed"


def test_accepted_offer_alone_is_no_deal(seller, buyer, conversation):
    accept_offer(seller, make_offer(buyer, conversation))

    assert get_deal(buyer, conversation) is None


def test_completing_without_naming_anyone_is_no_deal(seller, buyer, chair, conversation):
    make_offer(buyer, conversation)

    update_listing(seller, chair, status="completed")

    assert get_deal(buyer, conversation) is None


def test_cancelled_offer_does_not_confirm_a_deal(seller, buyer, chair, conversation):
    post_decision(buyer, accept_offer(seller, make_offer(buyer, conversation)), "cancel")

    update_listing(seller, chair, status="completed", counterpartyId=buyer.id)

    assert get_deal(buyer, conversation)["status"] == "unconfirmed"


def test_completing_the_offered_listing_confirms_the_deal(
    seller, buyer, conversation, create_listing
):
    camera = create_listing(buyer)
    accept_offer(seller, make_offer(buyer, conversation, camera))

    update_listing(buyer, camera, status="completed")

    assert get_deal(seller, conversation)["status"] == "confirmed"


def test_swap_counts_as_one_deal_for_each_member(
    seller, buyer, chair, conversation, create_listing
):
    camera = create_listing(buyer)
    accept_offer(seller, make_offer(buyer, conversation, camera))

    update_listing(buyer, camera, status="completed")
    update_listing(seller, chair, status="completed")

    assert get_profile(buyer, seller)["completedDealCount"] == 1
    assert get_profile(seller, buyer)["completedDealCount"] == 1


def test_named_member_is_asked_to_confirm(buyer, unconfirmed_deal, run_jobs):
    run_jobs()

    assert "deal_confirmation" in get_notification_kinds(buyer)


def test_unconfirmed_deal_is_not_counted(seller, buyer, unconfirmed_deal):
    assert get_profile(buyer, seller)["completedDealCount"] == 0


@pytest.mark.parametrize(
    ("answer", "expected_status"), [("confirm", "confirmed"), ("deny", "denied")]
)
def test_answer_reaches_the_owner_live(seller, buyer, unconfirmed_deal, answer, expected_status):
    socket = seller.connect_socket()

    post_answer(buyer, unconfirmed_deal, answer)

    assert [deal["status"] for deal in socket.get_payloads("deal:update")] == [expected_status]


def test_repeated_answer_succeeds(buyer, unconfirmed_deal):
    post_answer(buyer, unconfirmed_deal, "confirm")

    assert post_answer(buyer, unconfirmed_deal, "confirm").status_code == 200


def test_confirmed_deal_cannot_be_denied(buyer, deal):
    assert get_refusal(post_answer(buyer, deal, "deny")) == (409, "deal_already_answered")


def test_owner_cannot_confirm_their_own_claim(seller, unconfirmed_deal):
    assert get_refusal(post_answer(seller, unconfirmed_deal, "confirm")) == (403, "forbidden")


@pytest.mark.parametrize("answer", ["confirm", "deny"])
def test_stranger_cannot_answer(stranger, unconfirmed_deal, answer):
    assert post_answer(stranger, unconfirmed_deal, answer).status_code == 404


def test_stranger_cannot_read_a_deal(stranger, deal):
    assert stranger.get(f"/conversations/{deal['conversationId']}/deal").status_code == 404
