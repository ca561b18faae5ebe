"""Requests and checks that the offer and review tests share."""

from uuid import uuid4

from sqlalchemy import select

from basta.offers.models import Offer


def build_terms(*offered_listings, **fields):
    """Build a swap of `offered_listings`, or a price offer without any."""
    return {
        "clientId": uuid4().hex,
        "kind": "swap" if offered_listings else "price",
        "listingIds": [listing["id"] for listing in offered_listings],
        "amountMinor": 0 if offered_listings else 40000,
        "currency": "JOD",
    } | fields


def post_offer(member, conversation, *offered_listings, **fields):
    terms = build_terms(*offered_listings, **fields)
    return member.post(f"/conversations/{conversation['id']}/offers", json=terms)


def make_offer(member, conversation, *offered_listings, **fields):
    response = post_offer(member, conversation, *offered_listings, **fields)
    assert response.status_code == 201, response.json
    return response.json


def post_counter(member, offer, *offered_listings, **fields):
    terms = build_terms(*offered_listings, **fields)
    return member.post(f"/offers/{offer['id']}/counter", json=terms)


def post_decision(member, offer, action):
    return member.post(f"/offers/{offer['id']}/{action}")


def accept_offer(member, offer):
    response = post_decision(member, offer, "accept")
    assert response.status_code == 200, response.json
    return response.json


def get_offer(member, offer):
    return member.get(f"/offers/{offer['id']}").json


def assert_offer_invariants(session):
    offers = session.scalars(select(Offer)).all()
    accepted_listing_ids = [
        listing_id
        for offer in offers
        if offer.status == "accepted"
        for listing_id in offer.listing_ids
    ]
    assert len(accepted_listing_ids) == len(set(accepted_listing_ids))

    for offer in offers:
        for item in offer.items:
            listing = item.listing
            other_member_id = offer.get_other_member_id(listing.owner_id)
            is_held = (listing.status, listing.counterparty_id) == ("reserved", other_member_id)
            if offer.status == "accepted":
                assert is_held
                assert item.title == listing.title
            if offer.status == "pending":
                assert listing.status == "active" or is_held
                assert listing.id not in accepted_listing_ids
                assert item.title == listing.title
