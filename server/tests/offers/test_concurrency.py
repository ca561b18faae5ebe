"""Requests that race on real PostgreSQL. A deadlock would surface as a 503 response."""

from functools import partial
from random import Random

import pytest

from basta.listings.status import lock_listings
from basta.offers import locking
from tests.support.listings import get_listing_status, patch_listing
from tests.support.offers import (
    accept_offer,
    assert_offer_invariants,
    get_offer,
    make_offer,
    post_counter,
    post_decision,
    post_offer,
)
from tests.support.requests import run_concurrently

repeat_race = pytest.mark.usefixtures("race_number")


@pytest.fixture(params=range(5))
def race_number(request):
    """Repeats a test, because the order of its threads differs between runs."""
    return request.param


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


@repeat_race
def test_one_of_many_accepts_on_a_listing_wins(seller, chair, create_member, create_conversation):
    buyers = [create_member() for _ in range(4)]
    offers = [make_offer(buyer, create_conversation(buyer, chair)) for buyer in buyers]

    responses = run_concurrently(
        *(partial(post_decision, seller, offer, "accept") for offer in offers)
    )

    assert get_status_codes(responses) == [200, 409, 409, 409]


@repeat_race
def test_one_of_two_mirrored_swaps_wins(
    seller, buyer, chair, camera, pending_swap, create_conversation
):
    mirrored_swap = make_offer(seller, create_conversation(seller, camera), chair)

    responses = run_concurrently(
        partial(post_decision, seller, pending_swap, "accept"),
        partial(post_decision, buyer, mirrored_swap, "accept"),
    )

    assert get_status_codes(responses) == [200, 409]


@repeat_race
def test_either_accept_or_withdraw_wins(seller, buyer, pending_swap):
    responses = run_concurrently(
        partial(post_decision, seller, pending_swap, "accept"),
        partial(post_decision, buyer, pending_swap, "withdraw"),
    )

    assert get_status_codes(responses) == [200, 409]


def test_simultaneous_retries_create_one_offer(buyer, conversation):
    responses = run_concurrently(*[partial(post_offer, buyer, conversation, clientId="retry")] * 5)

    assert get_status_codes(responses) == [201] * 5
    assert len({response.json["id"] for response in responses}) == 1


@repeat_race
def test_offer_that_races_a_block_does_not_stay_open(seller, buyer, conversation):
    responses = run_concurrently(
        partial(post_offer, buyer, conversation),
        partial(seller.post, "/blocks", json={"userId": buyer.id}),
    )

    offers = buyer.get(f"/conversations/{conversation['id']}/offers").json["items"]
    assert max(get_status_codes(responses)) < 500
    assert [offer["status"] for offer in offers] in ([], ["invalidated"])


@repeat_race
def test_both_owners_completing_at_once_record_one_deal(
    seller, buyer, chair, camera, accepted_swap
):
    responses = run_concurrently(
        partial(patch_listing, seller, chair, status="completed"),
        partial(patch_listing, buyer, camera, status="completed"),
    )

    assert get_status_codes(responses) == [200, 200]
    assert buyer.get(f"/members/{seller.id}").json["completedDealCount"] == 1


def test_edit_locks_the_listings_of_an_offer_accepted_while_it_waited(
    seller, buyer, chair, camera, pending_swap, monkeypatch
):
    locked_id_sets = []

    def lock_after_accept(session, listing_ids):
        if not locked_id_sets:
            run_concurrently(partial(accept_offer, seller, pending_swap))
        locked_id_sets.append({str(listing_id) for listing_id in listing_ids})
        return lock_listings(session, listing_ids)

    monkeypatch.setattr(locking, "lock_listings", lock_after_accept)

    patch_listing(buyer, camera, title="Broken camera")

    assert locked_id_sets == [{camera["id"]}, {camera["id"], chair["id"]}]
    assert get_offer(seller, pending_swap)["status"] == "cancelled"


@pytest.mark.parametrize("seed", range(8))
def test_mixed_requests_on_interlocking_swaps_keep_the_invariants(
    create_member, create_listing, create_conversation, open_session, seed
):
    members = [create_member() for _ in range(4)]
    listings = {
        member: [create_listing(member, type="both") for _ in range(2)] for member in members
    }
    accepts, other_actions = [], []
    for buyer in members:
        first_listing, second_listing = listings[buyer]
        other_actions += [
            partial(patch_listing, buyer, first_listing, title="Edited title"),
            partial(patch_listing, buyer, first_listing, status="active"),
            partial(patch_listing, buyer, second_listing, status="completed"),
            partial(buyer.delete, f"/listings/{second_listing['id']}"),
        ]
        for seller in (member for member in members if member is not buyer):
            conversation = create_conversation(buyer, listings[seller][0])
            offer = make_offer(buyer, conversation, *listings[buyer])
            accepts.append(partial(post_decision, seller, offer, "accept"))
            other_actions += [
                partial(post_decision, buyer, offer, "cancel"),
                partial(post_counter, seller, offer, second_listing),
                partial(seller.post, "/blocks", json={"userId": buyer.id}),
            ]
    random = Random(seed)

    for _ in range(3):
        responses = run_concurrently(*random.sample(accepts, 4), *random.sample(other_actions, 5))

        assert max(get_status_codes(responses)) < 500
        with open_session() as session:
            assert_offer_invariants(session)


@repeat_race
def test_deletion_that_races_a_block_and_an_accept_releases_the_listing(
    seller, buyer, chair, pending_swap
):
    responses = run_concurrently(
        partial(buyer.delete, "/account"),
        partial(seller.post, "/blocks", json={"userId": buyer.id}),
        partial(post_decision, seller, pending_swap, "accept"),
    )

    assert max(get_status_codes(responses)) < 500
    assert get_listing_status(seller, chair) == "active"


@repeat_race
def test_both_members_of_a_swap_can_delete_their_accounts_at_once(seller, buyer, accepted_swap):
    responses = run_concurrently(
        partial(buyer.delete, "/account"), partial(seller.delete, "/account")
    )

    assert get_status_codes(responses) == [204, 204]
