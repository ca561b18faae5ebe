import pytest

from tests.support.listings import patch_listing


@pytest.mark.parametrize(
    ("initial_status", "next_status"),
    [
        ("active", "reserved"),
        ("active", "completed"),
        ("reserved", "active"),
        ("reserved", "completed"),
    ],
)
def test_valid_transition_changes_the_status(seller, listing, initial_status, next_status):
    patch_listing(seller, listing, status=initial_status)

    assert patch_listing(seller, listing, status=next_status).json["status"] == next_status


@pytest.mark.parametrize(
    ("initial_status", "next_status"),
    [("completed", "active"), ("completed", "reserved"), ("active", "archived")],
)
def test_invalid_transition_is_a_conflict(seller, listing, initial_status, next_status):
    patch_listing(seller, listing, status=initial_status)

    response = patch_listing(seller, listing, status=next_status)

    assert (response.status_code, response.json["code"]) == (409, "invalid_status_transition")


def test_repeated_status_change_changes_nothing(seller, listing):
    completed_listing = patch_listing(seller, listing, status="completed").json

    assert patch_listing(seller, listing, status="completed").json == completed_listing


def test_counterparty_must_have_chatted(seller, stranger, listing):
    response = patch_listing(seller, listing, status="reserved", counterpartyId=stranger.id)

    assert response.json["fieldErrors"] == {"counterpartyId": "invalid"}


@pytest.mark.parametrize(("status", "keeps_counterparty"), [("completed", True), ("active", False)])
def test_counterparty_is_kept_on_completion_and_cleared_on_release(
    seller, buyer, listing, start_chat, status, keeps_counterparty
):
    start_chat(buyer, listing)
    patch_listing(seller, listing, status="reserved", counterpartyId=buyer.id)

    counterparty_id = patch_listing(seller, listing, status=status).json["counterpartyId"]

    assert counterparty_id == (buyer.id if keeps_counterparty else None)


def test_completing_with_a_null_counterparty_clears_it(seller, buyer, listing, start_chat):
    start_chat(buyer, listing)
    patch_listing(seller, listing, status="reserved", counterpartyId=buyer.id)

    response = patch_listing(seller, listing, status="completed", counterpartyId=None)

    assert response.json["counterpartyId"] is None
