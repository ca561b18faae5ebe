import pytest

from tests.support.deals import get_deal
from tests.support.listings import update_listing
from tests.support.offers import accept_offer, make_offer


@pytest.fixture
def create_deal(create_listing, create_conversation):
    """Completes a sale through an accepted offer."""

    def create(seller, buyer):
        listing = create_listing(seller)
        conversation = create_conversation(buyer, listing)
        accept_offer(seller, make_offer(buyer, conversation))
        update_listing(seller, listing, status="completed")
        return get_deal(buyer, conversation)

    return create


@pytest.fixture
def deal(create_deal, seller, buyer):
    return create_deal(seller, buyer)


@pytest.fixture
def unconfirmed_deal(create_listing, create_conversation, seller, buyer):
    """The seller names the buyer, whose offer was never accepted."""
    listing = create_listing(seller)
    conversation = create_conversation(buyer, listing)
    make_offer(buyer, conversation)
    update_listing(seller, listing, status="completed", counterpartyId=buyer.id)
    return get_deal(buyer, conversation)
