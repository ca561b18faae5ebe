from functools import partial

import pytest

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.reviews.erasure import erase_member_data
from tests.support.deals import get_deal, get_profile, get_reviews, post_review
from tests.support.notifications import get_notification_kinds, list_notifications
from tests.support.requests import get_refusal, run_concurrently


def get_rating(viewer, member):
    profile = get_profile(viewer, member)
    return profile["ratingAverage"], profile["ratingCount"]


def test_each_member_reviews_the_other(seller, buyer, stranger, deal):
    post_review(buyer, deal, 5, text=" تعامل ممتاز ")
    post_review(seller, deal, 3)

    [seller_review], [buyer_review] = get_reviews(stranger, seller), get_reviews(stranger, buyer)
    assert (seller_review["author"]["id"], seller_review["text"]) == (buyer.id, "تعامل ممتاز")
    assert (buyer_review["author"]["id"], buyer_review["rating"]) == (seller.id, 3)


def test_deal_shows_each_member_their_own_rating(seller, buyer, deal):
    post_review(buyer, deal, 4)

    conversation = {"id": deal["conversationId"]}
    assert get_deal(buyer, conversation)["ownRating"] == 4
    assert get_deal(seller, conversation)["ownRating"] is None


def test_review_notifies_its_subject(seller, buyer, deal, run_jobs):
    post_review(buyer, deal)
    run_jobs()

    assert "review_received" in get_notification_kinds(seller)


def test_rating_is_the_average_of_the_reviews(seller, buyer, create_deal):
    for rating in (5, 5, 4):
        post_review(buyer, create_deal(seller, buyer), rating)

    assert get_rating(buyer, seller) == (4.7, 3)


def test_simultaneous_retries_count_once(seller, buyer, deal):
    responses = run_concurrently(*[partial(post_review, buyer, deal)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert get_rating(buyer, seller) == (5, 1)


def test_members_can_review_each_other_simultaneously(seller, buyer, deal):
    responses = run_concurrently(
        partial(post_review, buyer, deal), partial(post_review, seller, deal)
    )

    assert [response.status_code for response in responses] == [201, 201]


def test_second_review_is_refused(buyer, deal):
    post_review(buyer, deal, 5)

    assert get_refusal(post_review(buyer, deal, 1)) == (409, "deal_already_reviewed")


def test_stranger_cannot_review(stranger, deal):
    assert post_review(stranger, deal).status_code == 404


def test_unconfirmed_deal_cannot_be_reviewed(seller, unconfirmed_deal):
    assert get_refusal(post_review(seller, unconfirmed_deal)) == (409, "deal_not_confirmed")


@pytest.mark.parametrize(("answer", "expected_status_code"), [("confirm", 201), ("deny", 409)])
def test_answer_decides_whether_the_owner_can_review(
    seller, buyer, unconfirmed_deal, answer, expected_status_code
):
    buyer.post(f"/deals/{unconfirmed_deal['id']}/{answer}")

    assert post_review(seller, unconfirmed_deal).status_code == expected_status_code


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"rating": 0}, {"rating": "too_small"}),
        ({"rating": 6}, {"rating": "too_large"}),
        ({"rating": 4.5}, {"rating": "invalid"}),
        ({"text": "ن" * 501}, {"text": "too_long"}),
    ],
)
def test_invalid_review_names_the_field(buyer, deal, fields, expected_errors):
    assert post_review(buyer, deal, **fields).json["fieldErrors"] == expected_errors


def test_blocking_does_not_avoid_a_review(seller, buyer, stranger, deal, create_block):
    create_block(seller, buyer)

    post_review(buyer, deal, 1)

    assert get_rating(stranger, seller) == (1, 1)


def test_review_across_a_block_does_not_reach_its_subject(
    seller, buyer, deal, create_block, run_jobs
):
    create_block(seller, buyer)

    post_review(buyer, deal, 1)
    run_jobs()

    assert get_reviews(seller, seller) == []
    assert "review_received" not in get_notification_kinds(seller)


def test_deleted_member_cannot_be_reviewed(seller, buyer, deal, open_session):
    with open_session() as session:
        user = session.get(User, seller.user_id)
        user.email, user.deleted_at = None, get_current_time()

    assert get_refusal(post_review(buyer, deal)) == (403, "member_unavailable")


def test_erasure_removes_written_reviews_from_the_rating(
    seller, buyer, stranger, create_deal, open_session
):
    post_review(buyer, create_deal(seller, buyer), 1)
    post_review(stranger, create_deal(seller, stranger), 4)

    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    assert get_rating(stranger, seller) == (4, 1)
    assert [review["author"]["id"] for review in get_reviews(stranger, seller)] == [stranger.id]


def test_erasure_removes_received_reviews(seller, buyer, deal, open_session):
    post_review(buyer, deal)

    with open_session() as session:
        erase_member_data(session, session.get(User, seller.user_id))

    assert get_rating(buyer, seller) == (None, 0)
    assert get_reviews(buyer, seller) == []


def test_review_notification_names_the_listing(seller, buyer, deal, run_jobs):
    post_review(buyer, deal)
    run_jobs()

    [notification] = (item for item in list_notifications(seller) if item["title"] == "New review")
    assert "Blue reading chair" in notification["body"]
