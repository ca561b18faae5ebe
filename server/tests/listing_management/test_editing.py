import pytest

from tests.support.listings import browse_titles, patch_listing


def test_edit_keeps_the_other_fields(seller, listing):
    edited_listing = patch_listing(seller, listing, title="Green chair").json

    changed_fields = {name for name in listing if listing[name] != edited_listing[name]}

    assert changed_fields == {"title", "updatedAt"}


def test_edit_with_the_same_values_changes_nothing(seller, listing):
    fields = {name: listing[name] for name in ("title", "photoUrls", "lat", "lng", "wants")}

    assert patch_listing(seller, listing, **fields).json == listing


def test_reordering_photos_changes_the_cover(seller, create_listing, create_upload):
    first_url, second_url = create_upload(seller), create_upload(seller)
    listing = create_listing(seller, photoUrls=[first_url, second_url])

    edited_listing = patch_listing(seller, listing, photoUrls=[second_url, first_url]).json

    assert edited_listing["photoUrls"] == [second_url, first_url]
    assert edited_listing["photo"]["url"] == second_url


def test_changing_to_exchange_clears_the_price(seller, listing):
    response = patch_listing(seller, listing, type="exchange", wants="A lamp")

    assert response.json["priceMinor"] is None


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"type": "both"}, {"wants": "required"}),
        ({"priceMinor": None}, {"priceMinor": "required"}),
        ({"lat": 30}, {"lng": "required"}),
        ({"photoUrls": []}, {"photoUrls": "too_short"}),
    ],
)
def test_edit_follows_the_rules_of_publishing(seller, listing, fields, expected_errors):
    assert patch_listing(seller, listing, **fields).json["fieldErrors"] == expected_errors


def test_refused_edit_changes_nothing(seller, listing):
    patch_listing(seller, listing, status="reserved", title="Green", photoUrls=["/media/a.jpg"])

    assert seller.get(f"/listings/{listing['id']}").json == listing


def test_moved_listing_leaves_its_old_area(seller, buyer, listing):
    patch_listing(seller, listing, lat=30.04, lng=31.24)

    assert browse_titles(buyer) == []


def test_completed_listing_cannot_be_edited(seller, listing):
    patch_listing(seller, listing, status="completed")

    response = patch_listing(seller, listing, title="Green chair")

    assert (response.status_code, response.json["code"]) == (409, "listing_closed")
