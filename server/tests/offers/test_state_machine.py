"""Random sequences of every request that affects an offer, among three members."""

from uuid import uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from basta.offers.models import Offer
from tests.support.listings import patch_listing
from tests.support.offers import assert_offer_invariants, post_counter, post_decision, post_offer

MEMBER_COUNT = 3
LISTINGS_PER_MEMBER = 2

NEXT_STATUSES = {
    "pending": {"accepted", "declined", "countered", "withdrawn", "invalidated"},
    "accepted": {"completed", "cancelled"},
}

member_indexes = st.integers(0, MEMBER_COUNT - 1)
member_pairs = st.lists(member_indexes, min_size=2, max_size=2, unique=True)
listing_indexes = st.integers(0, LISTINGS_PER_MEMBER - 1)
offered_indexes = st.lists(listing_indexes, unique=True)
# Recent offers are the ones most likely to be open.
offer_ages = st.integers(0, 2)
has_offers = precondition(lambda machine: machine.offers)


class OfferMachine(RuleBasedStateMachine):
    def __init__(self, create_member, create_listing, open_session, delete_all_rows, seen_statuses):
        super().__init__()
        self.open_session = open_session
        self.delete_all_rows = delete_all_rows
        self.seen_statuses = seen_statuses
        self.members = [create_member() for _ in range(MEMBER_COUNT)]
        self.members_by_id = {member.id: member for member in self.members}
        self.listings = {
            member.id: [create_listing(member, type="both") for _ in range(LISTINGS_PER_MEMBER)]
            for member in self.members
        }
        self.offers = []
        self.statuses = {}

    def teardown(self):
        self.delete_all_rows()

    def select_offer(self, age):
        """Return a recent offer, its sender and its recipient."""
        offer = self.offers[-1 - age % len(self.offers)]
        [recipient_id] = {offer["sellerId"], offer["buyerId"]} - {offer["senderId"]}
        return offer, self.members_by_id[offer["senderId"]], self.members_by_id[recipient_id]

    def record_offer(self, response):
        assert response.status_code in (201, 403, 409, 422), response.json
        if response.status_code == 201:
            self.offers.append(response.json)

    @rule(pair=member_pairs, target_index=listing_indexes, indexes=offered_indexes)
    def make_offer(self, pair, target_index, indexes):
        seller, buyer = (self.members[index] for index in pair)
        listing = self.listings[seller.id][target_index]
        opened = buyer.post("/conversations", json={"listingId": listing["id"]})
        if opened.status_code < 300:
            offered = [self.listings[buyer.id][index] for index in indexes]
            self.record_offer(post_offer(buyer, opened.json, *offered))

    @has_offers
    @rule(age=offer_ages, indexes=offered_indexes)
    def counter(self, age, indexes):
        offer, _, recipient = self.select_offer(age)
        offered = [self.listings[offer["buyerId"]][index] for index in indexes]
        self.record_offer(post_counter(recipient, offer, *offered))

    @has_offers
    @rule(age=offer_ages)
    def accept(self, age):
        offer, _, recipient = self.select_offer(age)
        is_open = self.statuses[offer["id"]] in ("pending", "accepted")

        assert post_decision(recipient, offer, "accept").status_code == (200 if is_open else 409)

    @has_offers
    @rule(age=offer_ages, action=st.sampled_from(["cancel", "decline", "withdraw"]))
    def end_offer(self, age, action):
        offer, sender, recipient = self.select_offer(age)
        actor = recipient if action == "decline" else sender

        assert post_decision(actor, offer, action).status_code in (200, 409)

    @has_offers
    @rule(
        age=offer_ages,
        index=st.integers(0, LISTINGS_PER_MEMBER),
        change=st.sampled_from(
            ["completed", "active", "reserved", "reserve_for", "edit", "delete"]
        ),
    )
    def change_listing(self, age, index, change):
        offer, _, _ = self.select_offer(age)
        items = [offer["sellerItem"], *offer["buyerItems"]]
        item = items[index % len(items)]
        owner_id, other_id = offer["sellerId"], offer["buyerId"]
        if item is not offer["sellerItem"]:
            owner_id, other_id = other_id, owner_id
        owner, listing = self.members_by_id[owner_id], {"id": item["listingId"]}

        if change == "delete":
            response = owner.delete(f"/listings/{listing['id']}")
        elif change == "edit":
            response = patch_listing(owner, listing, title=uuid4().hex)
        elif change == "reserve_for":
            response = patch_listing(owner, listing, status="reserved", counterpartyId=other_id)
        else:
            response = patch_listing(owner, listing, status=change)

        assert response.status_code < 500

    @has_offers
    @rule(pair=member_pairs)
    def block_and_unblock(self, pair):
        blocker, blocked = (self.members[index] for index in pair)

        assert blocker.post("/blocks", json={"userId": blocked.id}).status_code < 300
        assert blocker.delete(f"/blocks/{blocked.id}").status_code < 300

    @invariant()
    def check_offers(self):
        with self.open_session() as session:
            assert_offer_invariants(session)
            statuses = {str(offer.id): offer.status for offer in session.scalars(select(Offer))}
        for offer_id, status in self.statuses.items():
            assert statuses[offer_id] in {status, *NEXT_STATUSES.get(status, ())}
        self.statuses = statuses
        self.seen_statuses.update(statuses.values())


def test_any_sequence_of_requests_keeps_the_invariants(
    create_member, create_listing, open_session, delete_all_rows
):
    seen_statuses = set()

    run_state_machine_as_test(
        lambda: OfferMachine(
            create_member, create_listing, open_session, delete_all_rows, seen_statuses
        ),
        settings=settings(max_examples=30, stateful_step_count=25),
    )

    assert seen_statuses == {"pending"}.union(*NEXT_STATUSES.values())
