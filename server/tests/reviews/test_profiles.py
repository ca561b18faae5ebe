import pytest

from basta.core.clock import get_current_time
from tests.support.deals import get_profile, get_reviews, post_review
from tests.support.listings import update_listing
from tests.support.requests import get_refusal

each_profile_path = pytest.mark.parametrize("suffix", ["", "/listings", "/reviews"])


def test_profile_has_only_public_fields(seller, buyer):
    assert set(get_profile(buyer, seller)) == {
        "id",
        "displayName",
        "avatarUrl",
        "ratingAverage",
        "ratingCount",
        "isDeleted",
        "createdAt",
        "completedDealCount",
        "activeListingCount",
    }


def test_profile_shows_only_active_listings(seller, buyer, create_listing):
    active_listing = create_listing(seller)
    update_listing(seller, create_listing(seller), status="reserved")

    listings = buyer.get(f"/members/{seller.id}/listings").json["items"]

    assert [listing["id"] for listing in listings] == [active_listing["id"]]
    assert get_profile(buyer, seller)["activeListingCount"] == 1


@each_profile_path
def test_block_hides_both_profiles(seller, buyer, create_block, suffix):
    create_block(seller, buyer)

    assert get_refusal(buyer.get(f"/members/{seller.id}{suffix}")) == (404, "profile_unavailable")
    assert get_refusal(seller.get(f"/members/{buyer.id}{suffix}")) == (404, "profile_unavailable")


@each_profile_path
def test_suspended_member_has_no_profile(buyer, create_member, suffix):
    member = create_member(suspended_at=get_current_time())

    assert buyer.get(f"/members/{member.id}{suffix}").status_code == 404


@each_profile_path
def test_deleted_member_has_no_profile(buyer, create_member, suffix):
    member = create_member(email=None, deleted_at=get_current_time())

    assert buyer.get(f"/members/{member.id}{suffix}").status_code == 404


def test_review_by_a_blocked_member_is_hidden(seller, buyer, stranger, deal, create_block):
    post_review(buyer, deal)

    create_block(stranger, buyer)

    assert get_reviews(stranger, seller) == []


def test_review_by_a_suspended_member_is_hidden(seller, buyer, stranger, deal, suspend_member):
    post_review(buyer, deal)

    suspend_member(buyer)

    assert get_reviews(stranger, seller) == []


def test_reviews_are_paged_newest_first(seller, buyer, create_deal):
    for rating in (1, 2, 3):
        post_review(buyer, create_deal(seller, buyer), rating)
    path = f"/members/{seller.id}/reviews"

    first_page = buyer.get(path, query_string={"pageSize": 2}).json
    second_page = buyer.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert [review["rating"] for review in first_page["items"] + second_page["items"]] == [3, 2, 1]


@each_profile_path
def test_statement_count_does_not_grow_with_results(
    seller, stranger, create_member, create_listing, create_deal, count_statements, suffix
):
    def add_listing_and_review():
        author = create_member()
        post_review(author, create_deal(seller, author))
        create_listing(seller)

    def request_profile():
        assert stranger.get(f"/members/{seller.id}{suffix}").status_code == 200

    add_listing_and_review()
    expected_count = count_statements(request_profile)
    for _ in range(3):
        add_listing_and_review()

    assert count_statements(request_profile) == expected_count
