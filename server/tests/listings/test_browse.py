import pytest

from tests.support.listings import browse_listings, browse_titles, patch_listing
from tests.support.locations import AMMAN_LNG, get_latitude_north_of_amman


@pytest.fixture
def listing_5_km_away(seller, create_listing):
    return create_listing(seller, lat=get_latitude_north_of_amman(5), lng=AMMAN_LNG)


def test_card_has_the_rounded_distance(buyer, listing_5_km_away):
    [card] = browse_listings(buyer)["items"]

    assert (card["id"], card["distanceKm"]) == (listing_5_km_away["id"], 5)


@pytest.mark.usefixtures("listing_5_km_away")
def test_radius_parameter_excludes_farther_listings(buyer):
    assert browse_titles(buyer, radiusKm=3) == []


@pytest.mark.usefixtures("listing_5_km_away")
def test_radius_defaults_to_that_of_the_member(create_member):
    assert browse_titles(create_member(radius_km=3)) == []


def test_card_has_the_first_photo(seller, buyer, create_listing, create_upload):
    photo_urls = [create_upload(seller), create_upload(seller)]
    create_listing(seller, photoUrls=photo_urls)

    [card] = browse_listings(buyer)["items"]

    assert card["photo"]["url"] == photo_urls[0]


def test_newest_listing_is_first(seller, buyer, create_listing):
    for title in ("First", "Second", "Third"):
        create_listing(seller, title=title)

    assert browse_titles(buyer) == ["Third", "Second", "First"]


@pytest.mark.parametrize("status", ["reserved", "completed"])
def test_inactive_listing_is_hidden(seller, buyer, create_listing, status):
    patch_listing(seller, create_listing(seller), status=status)

    assert browse_titles(buyer) == []


def test_block_hides_listings_in_both_directions(seller, buyer, create_listing, create_block):
    create_listing(seller, title="Of the seller")
    create_listing(buyer, title="Of the buyer")
    create_block(seller, buyer)

    assert (browse_titles(seller), browse_titles(buyer)) == (["Of the seller"], ["Of the buyer"])


def test_listing_of_a_suspended_member_is_hidden(seller, buyer, create_listing, suspend_member):
    create_listing(seller)
    suspend_member(seller)

    assert browse_titles(buyer) == []


def test_category_filter_selects_one_category(seller, buyer, create_listing):
    create_listing(seller, title="Chair", category="home")
    create_listing(seller, title="Tyre", category="vehicles-parts")

    assert browse_titles(buyer, category="vehicles-parts") == ["Tyre"]


@pytest.mark.parametrize(
    ("type_filter", "expected_titles"),
    [("sale", ["both", "sale"]), ("exchange", ["both", "exchange"]), ("both", ["both"])],
)
def test_type_filter_includes_listings_of_both_types(
    seller, buyer, create_listing, type_filter, expected_titles
):
    for listing_type in ("sale", "exchange", "both"):
        create_listing(seller, title=listing_type, type=listing_type)

    assert browse_titles(buyer, type=type_filter) == expected_titles


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({"maxPrice": 1000}, ["At the limit", "Free"]),
        ({"maxPrice": 0}, ["Free"]),
        ({"maxPrice": 1000, "currency": "USD"}, ["In dollars"]),
    ],
)
def test_max_price_compares_one_currency(
    seller, buyer, create_listing, parameters, expected_titles
):
    create_listing(seller, title="Free", priceMinor=0)
    create_listing(seller, title="At the limit", priceMinor=1000)
    create_listing(seller, title="Above the limit", priceMinor=1001)
    create_listing(seller, title="In dollars", priceMinor=500, currency="USD")
    create_listing(seller, title="No price", type="exchange")

    assert browse_titles(buyer, **parameters) == expected_titles


@pytest.mark.parametrize(
    ("viewer_point", "listing_point"),
    [((-16.8, 179.99), (-16.8, -179.99)), ((0, 0), (0, 0)), ((90, 0), (89.97, 120))],
    ids=["antimeridian", "zero", "pole"],
)
def test_listing_is_found_at_the_edges_of_the_coordinates(
    seller, buyer, create_listing, viewer_point, listing_point
):
    create_listing(seller, title="Chair", lat=listing_point[0], lng=listing_point[1])

    assert browse_titles(buyer, lat=viewer_point[0], lng=viewer_point[1]) == ["Chair"]


@pytest.mark.parametrize(
    ("parameters", "expected_errors"),
    [
        ({"lat": "NaN", "lng": 0}, {"lat": "invalid"}),
        ({"lat": 91, "lng": 0}, {"lat": "too_large"}),
        ({"lat": 10}, {"lng": "required"}),
        ({"radiusKm": 51}, {"radiusKm": "too_large"}),
        ({"pageSize": 201}, {"pageSize": "too_large"}),
        ({"page": 0}, {"page": "too_small"}),
        ({"cursor": "not a cursor"}, {"cursor": "invalid"}),
        ({"maxPrice": 10**30}, {"maxPrice": "too_large"}),
        ({"q": "x" * 101}, {"q": "too_long"}),
        ({"q": "a\x00b"}, {"q": "invalid"}),
    ],
)
def test_invalid_parameter_is_named(buyer, parameters, expected_errors):
    response = buyer.get("/listings", query_string=parameters)

    assert (response.status_code, response.json["fieldErrors"]) == (422, expected_errors)


def test_member_without_a_home_must_give_a_point(create_member):
    response = create_member(home_lat=None, home_lng=None).get("/listings")

    assert response.json["fieldErrors"] == {"lat": "required", "lng": "required"}


@pytest.mark.parametrize("q", ["", "chair"])
def test_statement_count_is_constant(buyer, create_member, create_listing, count_statements, q):
    create_listing(create_member())
    initial_count = count_statements(lambda: browse_listings(buyer, q=q))
    for _ in range(4):
        create_listing(create_member())

    assert count_statements(lambda: browse_listings(buyer, q=q)) == initial_count
