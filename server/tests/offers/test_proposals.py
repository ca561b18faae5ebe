from uuid import uuid4

import pytest

from tests.support.listings import update_listing
from tests.support.notifications import get_notification_kinds
from tests.support.offers import get_offer, make_offer, post_counter, post_decision, post_offer
from tests.support.requests import get_refusal


def test_price_offer_is_pending_with_its_amount(buyer, conversation):
    offer = make_offer(buyer, conversation, amountMinor=35500)

    assert (offer["kind"], offer["status"]) == ("price", "pending")
    assert (offer["amountMinor"], offer["currency"], offer["payer"]) == (35500, "JOD", "buyer")


def test_swap_offer_keeps_three_listings_in_order(buyer, conversation, create_listing):
    listings = [create_listing(buyer, title=title) for title in ("Lamp", "Bike", "Stool")]

    offer = make_offer(buyer, conversation, *listings)

    assert [item["title"] for item in offer["buyerItems"]] == ["Lamp", "Bike", "Stool"]


@pytest.mark.parametrize("payer", ["buyer", "seller"])
def test_swap_offer_adds_cash_in_either_direction(buyer, conversation, camera, payer):
    offer = make_offer(buyer, conversation, camera, amountMinor=10000, payer=payer)

    assert (offer["amountMinor"], offer["payer"]) == (10000, payer)


def test_seller_can_propose_a_swap_for_a_listing_of_the_buyer(seller, conversation, camera):
    offer = make_offer(seller, conversation, camera)

    assert offer["senderId"] == seller.id
    assert offer["buyerItems"][0]["listingId"] == camera["id"]


def test_offer_appears_as_a_message(seller, conversation, pending_swap):
    [message] = seller.get(f"/conversations/{conversation['id']}/messages").json["items"]

    assert (message["kind"], message["offerId"]) == ("offer", pending_swap["id"])


def test_offer_notifies_only_the_recipient(seller, buyer, pending_swap, run_jobs):
    run_jobs()

    assert get_notification_kinds(seller).count("offer_received") == 1
    assert "offer_received" not in get_notification_kinds(buyer)


def test_offer_keeps_the_title_and_photo_that_it_was_made_on(
    buyer, camera, pending_swap, create_upload
):
    update_listing(buyer, camera, title="Broken camera", photoUrls=[create_upload(buyer)])

    [item] = get_offer(buyer, pending_swap)["buyerItems"]
    assert (item["title"], item["photo"]["url"]) == ("Film camera", camera["photoUrls"][0])


def test_repeated_request_returns_the_same_offer(buyer, conversation):
    first = make_offer(buyer, conversation, clientId="retry")
    second = make_offer(buyer, conversation, clientId="retry")

    assert second == first
    assert len(buyer.get(f"/conversations/{conversation['id']}/messages").json["items"]) == 1


def test_second_offer_is_refused_while_one_is_pending(seller, conversation, pending_swap):
    assert get_refusal(post_offer(seller, conversation)) == (409, "offer_already_open")


def test_second_offer_is_refused_while_one_is_accepted(buyer, conversation, accepted_swap):
    assert get_refusal(post_offer(buyer, conversation)) == (409, "offer_already_open")


def test_new_offer_can_follow_a_declined_one(seller, buyer, conversation, pending_swap):
    post_decision(seller, pending_swap, "decline")

    assert post_offer(buyer, conversation).status_code == 201


def test_price_offer_is_refused_on_an_exchange_listing(seller, buyer, chair, conversation):
    update_listing(seller, chair, type="exchange", priceMinor=None)

    assert get_refusal(post_offer(buyer, conversation)) == (409, "offer_listing_changed")


def test_swap_offer_is_refused_on_a_sale_listing(seller, buyer, chair, camera, conversation):
    update_listing(seller, chair, type="sale", wants=None)

    assert get_refusal(post_offer(buyer, conversation, camera)) == (409, "offer_listing_changed")


def test_offer_in_another_currency_is_refused(buyer, conversation):
    response = post_offer(buyer, conversation, currency="USD")

    assert get_refusal(response) == (409, "offer_listing_changed")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"kind": "swap"}, {"listingIds": "required"}),
        ({"kind": "swap", "listingIds": [str(uuid4())] * 2}, {"listingIds": "invalid"}),
        (
            {"kind": "swap", "listingIds": [str(uuid4()) for _ in range(4)]},
            {"listingIds": "too_long"},
        ),
        ({"listingIds": [str(uuid4())]}, {"listingIds": "invalid"}),
        ({"payer": "seller"}, {"payer": "invalid"}),
        ({"amountMinor": -1}, {"amountMinor": "too_small"}),
        ({"amountMinor": 10**16}, {"amountMinor": "too_large"}),
        ({"amountMinor": 1.5}, {"amountMinor": "invalid"}),
    ],
)
def test_invalid_terms_name_the_field(buyer, conversation, fields, expected_errors):
    assert post_offer(buyer, conversation, **fields).json["fieldErrors"] == expected_errors


def test_listing_of_a_third_member_cannot_be_offered(buyer, stranger, conversation, create_listing):
    response = post_offer(buyer, conversation, create_listing(stranger))

    assert response.json["fieldErrors"] == {"listingIds": "offer_listing_unavailable"}


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_listing_that_is_not_active_cannot_be_offered(buyer, conversation, camera, status):
    update_listing(buyer, camera, status=status)

    response = post_offer(buyer, conversation, camera)

    assert get_refusal(response) == (409, "offer_listing_unavailable")


def test_offer_is_refused_on_a_listing_reserved_for_someone_else(
    seller, buyer, chair, conversation
):
    update_listing(seller, chair, status="reserved")

    assert get_refusal(post_offer(buyer, conversation)) == (409, "offer_listing_unavailable")


def test_listing_of_an_accepted_offer_cannot_be_offered_to_the_same_seller_again(
    seller, buyer, camera, accepted_swap, create_listing, create_conversation
):
    other_conversation = create_conversation(buyer, create_listing(seller, type="exchange"))

    response = post_offer(buyer, other_conversation, camera)

    assert get_refusal(response) == (409, "offer_listing_unavailable")


def test_offer_is_refused_across_a_block(seller, buyer, conversation, create_block):
    create_block(seller, buyer)

    assert get_refusal(post_offer(buyer, conversation)) == (403, "member_blocked")


def test_counter_replaces_the_pending_offer(seller, camera, pending_swap):
    counter = post_counter(seller, pending_swap, camera, amountMinor=10000).json

    assert (counter["status"], counter["senderId"]) == ("pending", seller.id)
    assert counter["counteredOfferId"] == pending_swap["id"]
    assert get_offer(seller, pending_swap)["status"] == "countered"


def test_counter_can_turn_a_swap_into_a_price(seller, pending_swap):
    assert post_counter(seller, pending_swap).json["kind"] == "price"


def test_counter_notifies_the_original_sender(seller, buyer, pending_swap, run_jobs):
    post_counter(seller, pending_swap)
    run_jobs()

    assert "offer_countered" in get_notification_kinds(buyer)


def test_repeated_counter_returns_the_same_offer(seller, pending_swap):
    first = post_counter(seller, pending_swap, clientId="retry")
    second = post_counter(seller, pending_swap, clientId="retry")

    assert (second.status_code, second.json["id"]) == (201, first.json["id"])


def test_refused_counter_leaves_the_original_pending(seller, pending_swap):
    post_counter(seller, pending_swap, currency="USD")

    assert get_offer(seller, pending_swap)["status"] == "pending"


def test_sender_cannot_counter_their_own_offer(buyer, pending_swap):
    assert get_refusal(post_counter(buyer, pending_swap)) == (403, "forbidden")


def test_withdrawn_offer_cannot_be_countered(seller, buyer, pending_swap):
    post_decision(buyer, pending_swap, "withdraw")

    assert get_refusal(post_counter(seller, pending_swap)) == (409, "offer_not_pending")
