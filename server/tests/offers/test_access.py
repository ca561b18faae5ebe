import pytest

from tests.support.offers import make_offer, post_counter, post_decision, post_offer


def get_offers(member, conversation, **query):
    return member.get(f"/conversations/{conversation['id']}/offers", query_string=query)


def test_stranger_cannot_read_an_offer(stranger, pending_swap):
    assert stranger.get(f"/offers/{pending_swap['id']}").status_code == 404


def test_stranger_cannot_list_offers(stranger, conversation):
    assert get_offers(stranger, conversation).status_code == 404


def test_stranger_cannot_make_an_offer_in_the_conversation(stranger, conversation):
    assert post_offer(stranger, conversation).status_code == 404


def test_stranger_cannot_counter(stranger, pending_swap):
    assert post_counter(stranger, pending_swap).status_code == 404


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw", "cancel"])
def test_stranger_cannot_decide(stranger, pending_swap, action):
    assert post_decision(stranger, pending_swap, action).status_code == 404


def test_stranger_receives_no_event(seller, stranger, pending_swap):
    socket = stranger.connect_socket()

    post_decision(seller, pending_swap, "accept")

    assert socket.get_payloads("offer:update") == []


def test_reserved_offered_listing_is_visible_only_through_the_offer(
    seller, stranger, camera, accepted_swap
):
    assert seller.get(f"/listings/{camera['id']}").status_code == 200
    assert stranger.get(f"/listings/{camera['id']}").status_code == 404


def test_offers_are_paged_newest_first(seller, conversation, pending_swap):
    counter = post_counter(seller, pending_swap).json

    first_page = get_offers(seller, conversation, pageSize=1).json
    second_page = get_offers(seller, conversation, cursor=first_page["nextCursor"]).json

    offers = first_page["items"] + second_page["items"]
    assert [offer["id"] for offer in offers] == [counter["id"], pending_swap["id"]]


def test_statement_count_does_not_grow_with_offers(
    buyer, conversation, create_listing, count_statements
):
    def add_offer():
        offer = make_offer(buyer, conversation, create_listing(buyer), create_listing(buyer))
        post_decision(buyer, offer, "withdraw")

    add_offer()
    expected_count = count_statements(lambda: get_offers(buyer, conversation))
    for _ in range(3):
        add_offer()

    assert count_statements(lambda: get_offers(buyer, conversation)) == expected_count
