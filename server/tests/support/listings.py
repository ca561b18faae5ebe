from uuid import uuid4

from basta.listings.models import Listing
from tests.support.locations import AMMAN_LAT, AMMAN_LNG


def build_listing_row(owner_id, **columns):
    """Builds a sale listing without photos, for tests that need more than the API's rate limit."""
    defaults = {
        "id": uuid4(),
        "title": "Blue reading chair",
        "description": "",
        "category": "home",
        "condition": "good",
        "type": "sale",
        "price_minor": 45000,
        "currency": "JOD",
        "lat": AMMAN_LAT,
        "lng": AMMAN_LNG,
    }
    return Listing(owner_id=owner_id, **defaults | columns)


def browse_listings(member, **parameters):
    response = member.get("/listings", query_string=parameters)
    assert response.status_code == 200, response.json
    return response.json


def browse_titles(member, **parameters):
    return [item["title"] for item in browse_listings(member, **parameters)["items"]]


def patch_listing(member, listing, **fields):
    return member.patch(f"/listings/{listing['id']}", json=fields)


def update_listing(owner, listing, **fields):
    response = patch_listing(owner, listing, **fields)
    assert response.status_code == 200, response.json


def get_listing_status(owner, listing):
    return owner.get(f"/listings/{listing['id']}").json["status"]
