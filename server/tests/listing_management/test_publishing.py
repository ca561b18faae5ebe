from functools import partial

import pytest

from tests.support.listings import browse_titles
from tests.support.locations import AMMAN_LAT, AMMAN_LNG
from tests.support.requests import run_concurrently


@pytest.fixture
def post_listing(seller, create_upload):
    body = {
        "title": "Blue reading chair",
        "category": "home",
        "condition": "good",
        "type": "sale",
        "priceMinor": 150000,
        "photoUrls": [create_upload(seller)],
    }
    return lambda **fields: seller.post("/listings", json=body | fields)


def test_new_listing_is_active(post_listing):
    response = post_listing()

    assert (response.status_code, response.json["status"]) == (201, "active")


def test_photos_keep_their_order(post_listing, seller, create_upload):
    photo_urls = [create_upload(seller) for _ in range(6)]

    assert post_listing(photoUrls=photo_urls).json["photoUrls"] == photo_urls


def test_point_defaults_to_the_home(post_listing):
    listing = post_listing().json

    assert (listing["lat"], listing["lng"]) == (AMMAN_LAT, AMMAN_LNG)


def test_currency_defaults_to_that_of_the_point(post_listing):
    assert post_listing(lat=30.04, lng=31.24).json["currency"] == "EGP"


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "🚲" * 80},
        {"title": "'; DROP TABLE listings; --"},
        {"description": "عندي iPhone 13 للبيع\n\nنظيف"},
        {"priceMinor": 0},
        {"priceMinor": 25_000_000_000, "currency": "IQD"},
    ],
)
def test_valid_value_is_stored_unchanged(post_listing, seller, fields):
    listing = seller.get(f"/listings/{post_listing(**fields).json['id']}").json

    assert {name: listing[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": "   "}, {"title": "too_short"}),
        ({"title": "x" * 81}, {"title": "too_long"}),
        ({"description": "x" * 1001}, {"description": "too_long"}),
        ({"category": "cars"}, {"category": "invalid"}),
        ({"priceMinor": None}, {"priceMinor": "required"}),
        ({"priceMinor": -1}, {"priceMinor": "too_small"}),
        ({"priceMinor": 1.5}, {"priceMinor": "invalid"}),
        ({"priceMinor": True}, {"priceMinor": "invalid"}),
        ({"currency": "ABC"}, {"currency": "invalid"}),
        ({"type": "exchange", "wants": " "}, {"wants": "required"}),
        ({"type": "both", "priceMinor": None}, {"priceMinor": "required", "wants": "required"}),
        ({"type": "both", "wants": "x" * 201}, {"wants": "too_long"}),
        ({"photoUrls": []}, {"photoUrls": "too_short"}),
        ({"photoUrls": ["/media/a.jpg"] * 7}, {"photoUrls": "too_long"}),
        ({"photoUrls": ["/media/a.jpg"]}, {"photoUrls": "upload_not_found"}),
        ({"lng": 35}, {"lat": "required"}),
    ],
)
def test_invalid_field_is_named(post_listing, fields, expected_errors):
    response = post_listing(**fields)

    assert (response.status_code, response.json["fieldErrors"]) == (422, expected_errors)


def test_exchange_listing_has_no_price(post_listing):
    assert post_listing(type="exchange", wants="A lamp", priceMinor=5).json["priceMinor"] is None


def test_sale_listing_has_no_wants(post_listing):
    assert post_listing(type="sale", wants="A lamp").json["wants"] is None


def test_photo_of_another_member_is_refused(post_listing, buyer, create_upload):
    response = post_listing(photoUrls=[create_upload(buyer)])

    assert response.json["fieldErrors"] == {"photoUrls": "upload_not_found"}


def test_retry_returns_the_first_listing(post_listing):
    listing = post_listing(clientId="draft-1").json

    response = post_listing(clientId="draft-1")

    assert (response.status_code, response.json) == (200, listing)


def test_simultaneous_retries_create_one_listing(post_listing, seller):
    responses = run_concurrently(*[partial(post_listing, clientId="draft-1")] * 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert len(browse_titles(seller)) == 1


def test_client_id_is_scoped_to_its_member(post_listing, buyer, create_listing):
    create_listing(buyer, clientId="draft-1")

    assert post_listing(clientId="draft-1").status_code == 201


def test_101st_listing_of_a_day_is_refused(post_listing):
    assert {post_listing().status_code for _ in range(100)} == {201}

    response = post_listing()

    assert (response.status_code, response.json["code"]) == (429, "listing_limit_reached")
