from uuid import uuid4

import pytest


@pytest.fixture
def owner(create_member):
    """A member whose private values are easy to find in a response."""
    return create_member(
        "Layla",
        email="private-address@example.com",
        home_lat=31.951357,
        home_lng=35.924681,
        home_label="Private label",
        is_moderator=True,
    )


@pytest.fixture
def path_parameters(owner, buyer, create_listing, create_conversation, run_jobs):
    """Gives `owner` and `buyer` one of every resource, and returns the IDs by parameter name."""

    def post_json(member, path, **body):
        response = member.post(path, json=body)
        assert response.status_code < 300, response.json
        return response.json

    buyer_listing = create_listing(buyer, title="Film camera", type="both", wants="A chair")
    listing, sold_listing = (create_listing(owner, type="both") for _ in range(2))
    conversation = create_conversation(buyer, sold_listing)
    path = f"/conversations/{conversation['id']}"
    terms = {"kind": "price", "amountMinor": 1000, "currency": "JOD"}
    offer = post_json(buyer, f"{path}/offers", clientId=str(uuid4()), **terms)
    post_json(owner, f"/offers/{offer['id']}/accept")
    owner.patch(f"/listings/{sold_listing['id']}", json={"status": "completed"})
    deal = owner.get(f"{path}/deal").json["deal"]
    post_json(owner, f"/deals/{deal['id']}/reviews", rating=5)
    post_json(buyer, f"/deals/{deal['id']}/reviews", rating=4)
    buyer.put(f"/favorites/{listing['id']}")
    search = post_json(owner, "/saved-searches", q="camera")
    post_json(buyer, "/reports", targetType="listing", targetId=listing["id"], reason="other")
    post_json(owner, "/reports", targetType="listing", targetId=buyer_listing["id"], reason="other")
    run_jobs()
    return {
        "conversation_id": conversation["id"],
        "deal_id": deal["id"],
        "listing_id": listing["id"],
        "member_id": owner.id,
        "notification_id": owner.get("/notifications").json["items"][0]["id"],
        "offer_id": offer["id"],
        "report_id": owner.get("/moderation/reports").json["items"][0]["id"],
        "search_id": search["id"],
        "upload_id": listing["photoUrls"][0].removeprefix("/media/").removesuffix(".jpg"),
        "user_id": buyer.id,
    }
