import pytest

from tests.support.offers import accept_offer, make_offer


@pytest.fixture
def chair(create_listing, seller):
    return create_listing(seller, title="Blue reading chair", type="both")


@pytest.fixture
def camera(create_listing, buyer):
    return create_listing(buyer, title="Film camera", type="both")


@pytest.fixture
def conversation(create_conversation, buyer, chair):
    return create_conversation(buyer, chair)


@pytest.fixture
def pending_swap(buyer, conversation, camera):
    """The buyer offers the camera for the seller's chair."""
    return make_offer(buyer, conversation, camera)


@pytest.fixture
def accepted_swap(seller, pending_swap):
    return accept_offer(seller, pending_swap)
