import pytest

from tests.support.listings import patch_listing

pytestmark = pytest.mark.usefixtures("camera")


def get_matches(member, **parameters):
    return member.get("/matches", query_string=parameters).json["items"]


def get_matched_titles(member, **parameters):
    return [match["otherListing"]["title"] for match in get_matches(member, **parameters)]


def test_mutual_match_explains_both_sides(seller, buyer, create_swap):
    create_swap(seller, "كرسي قراءة", "كاميرا فيلم أو لمبادير")

    [match] = get_matches(buyer)

    assert match["isMutual"]
    assert (match["matchedWants"], match["otherWants"]) == ("A chair", "كاميرا فيلم أو لمبادير")


def test_matches_are_ranked_by_mutuality_then_wildcards_then_distance(seller, buyer, create_swap):
    create_swap(seller, "Near mutual chair", "camera", distance_km=4)
    create_swap(seller, "Far mutual chair", "camera", distance_km=8)
    create_swap(seller, "Chair for anything", "anything", distance_km=2)
    create_swap(seller, "One-way chair", "guitar")

    assert get_matched_titles(buyer) == [
        "Near mutual chair",
        "Far mutual chair",
        "Chair for anything",
        "One-way chair",
    ]


def test_item_that_only_a_wildcard_accepts_ranks_last(seller, stranger, buyer, camera, create_swap):
    patch_listing(buyer, camera, wants="A chair, or anything")
    create_swap(seller, "Chair", "guitar", distance_km=5)
    create_swap(stranger, "Radio", "guitar")

    assert get_matched_titles(buyer) == ["Chair", "Radio"]


@pytest.mark.parametrize(
    ("wants", "title", "category"),
    [
        ("books", "Harry Potter", "books"),
        ("Samsung", "شاشة سامسونج", "other"),
        ("humidifiers", "Humidifier", "home"),
    ],
)
def test_candidate_query_keeps_items_without_the_named_goods(
    seller, buyer, camera, create_swap, wants, title, category
):
    patch_listing(buyer, camera, wants=wants)
    create_swap(seller, title, "camera", category=category)

    assert get_matched_titles(buyer) == [title]


def test_wants_with_no_words_match_nothing(seller, buyer, camera, create_swap):
    patch_listing(buyer, camera, wants="🚲")
    create_swap(seller, "Chair", "camera")

    assert get_matches(buyer) == []


def test_only_the_radius_of_the_viewer_applies(buyer, create_member, create_swap):
    neighbour = create_member(radius_km=1)
    create_swap(neighbour, "Near chair", "camera", distance_km=9)
    create_swap(neighbour, "Far chair", "camera", distance_km=11)

    assert get_matched_titles(buyer) == ["Near chair"]


def test_sale_listing_is_no_match(seller, buyer, create_listing):
    create_listing(seller, title="Chair", type="sale")

    assert get_matches(buyer) == []


def test_own_listing_is_no_match(buyer, create_swap):
    create_swap(buyer, "Chair", "camera")

    assert get_matches(buyer) == []


def test_reserved_listing_leaves_the_matches_of_both_members(seller, buyer, create_swap):
    patch_listing(seller, create_swap(seller, "Chair", "camera"), status="reserved")

    assert (get_matches(buyer), get_matches(seller)) == ([], [])


def test_block_hides_the_match(seller, buyer, create_swap, create_block):
    create_swap(seller, "Chair", "camera")
    create_block(seller, buyer)

    assert get_matches(buyer) == []


def test_listing_id_selects_the_matches_of_one_listing(seller, buyer, camera, create_swap):
    create_swap(buyer, "Guitar", "lamp")
    create_swap(seller, "Lamp", "guitar")
    create_swap(seller, "Chair", "camera")

    assert get_matched_titles(buyer, listingId=camera["id"]) == ["Chair"]


def test_matches_of_another_member_cannot_be_read(stranger, camera):
    assert stranger.get("/matches", query_string={"listingId": camera["id"]}).status_code == 404


def test_statement_count_is_constant(buyer, create_member, create_swap, count_statements):
    create_swap(create_member(), "Chair", "camera")
    initial_count = count_statements(lambda: get_matches(buyer))
    for _ in range(3):
        create_swap(buyer, "Guitar", "chair")
        create_swap(create_member(), "Chair", "camera")

    assert count_statements(lambda: get_matches(buyer)) == initial_count
