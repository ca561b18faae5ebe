from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.moderation.erasure import erase_member_data
from basta.moderation.tasks import delete_expired_snapshots
from tests.support.moderation import post_report
from tests.support.requests import run_concurrently


def test_moderator_sees_who_reported_whom_and_why(moderator, buyer, seller):
    post_report(buyer, "user", seller.id, details="Asked for a deposit")

    [report] = moderator.get("/moderation/reports").json["items"]

    assert (report["reporter"]["id"], report["reportedMember"]["id"]) == (buyer.id, seller.id)
    assert (report["reason"], report["details"]) == ("scam", "Asked for a deposit")


def test_snapshot_survives_an_edit(moderator, seller, listing, listing_report):
    seller.patch(f"/listings/{listing['id']}", json={"title": "Something harmless"})

    assert moderator.get(listing_report).json["snapshot"]["title"] == "Blue reading chair"


def test_snapshot_survives_a_deletion(moderator, seller, listing, listing_report):
    assert seller.delete(f"/listings/{listing['id']}").status_code == 204

    photos = moderator.get(listing_report).json["snapshot"]["photos"]
    assert [photo["url"] for photo in photos] == listing["photoUrls"]


def test_listing_snapshot_holds_no_point(moderator, listing_report):
    snapshot = moderator.get(listing_report).json["snapshot"]

    assert (snapshot["lat"], snapshot["lng"]) == (None, None)


def test_message_can_be_reported_across_a_block(moderator, seller, buyer_chat, create_report):
    ack = buyer_chat.send_text("Send the money first")
    seller.post("/blocks", json={"userId": buyer_chat.member.id})

    path = create_report(seller, "message", ack["id"])

    assert moderator.get(path).json["snapshot"]["text"] == "Send the money first"


def test_another_member_cannot_report_a_private_message(stranger, buyer_chat):
    assert post_report(stranger, "message", buyer_chat.send_text()["id"]).status_code == 404


def test_simultaneous_repeats_create_one_report(buyer, seller):
    responses = run_concurrently(*[partial(post_report, buyer, "user", seller.id)] * 5)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize("target_type", ["listing", "message", "user"])
def test_unknown_target_is_not_found(buyer, target_type):
    assert post_report(buyer, target_type, str(uuid4())).status_code == 404


def test_member_cannot_report_their_own_listing(seller, listing):
    response = post_report(seller, "listing", listing["id"])

    assert response.json["fieldErrors"] == {"targetId": "invalid"}


@pytest.mark.parametrize(
    "fields", [{"reason": "  "}, {"reason": "a\x00"}, {"details": "a" * 1001}, {"targetType": "x"}]
)
def test_invalid_report_names_its_field(buyer, seller, fields):
    response = post_report(buyer, "user", seller.id, **fields)

    assert response.json["fieldErrors"].keys() == fields.keys()


def test_thirty_first_report_in_an_hour_is_refused(buyer, seller):
    statuses = [post_report(buyer, "user", seller.id).status_code for _ in range(31)]

    assert statuses == [201] * 30 + [429]


def test_moderator_loads_a_reported_private_photo(moderator, photo_report):
    [photo] = moderator.get(photo_report).json["snapshot"]["photos"]

    assert moderator.get(photo["url"]).content_type == "image/jpeg"


def test_member_cannot_load_a_snapshot_photo(moderator, stranger, photo_report):
    [photo] = moderator.get(photo_report).json["snapshot"]["photos"]

    assert stranger.get(photo["url"]).status_code == 403


def test_moderator_cannot_load_an_unreported_private_photo(
    moderator, buyer_chat, private_photo_url, listing_report
):
    buyer_chat.send_message(kind="photo", photoUrl=private_photo_url)
    file_name = private_photo_url.rpartition("/")[2]

    assert moderator.get(private_photo_url).status_code == 404
    assert moderator.get(f"{listing_report}/photos/{file_name}").status_code == 404


def test_moderator_cannot_read_the_conversation_of_a_reported_message(
    moderator, conversation, photo_report
):
    assert moderator.get(f"/conversations/{conversation['id']}/messages").status_code == 404


def test_report_about_a_moderator_is_hidden_from_them(moderator, buyer, create_report):
    path = create_report(buyer, "user", moderator.id)

    assert moderator.get("/moderation/reports").json["items"] == []
    assert moderator.post(f"{path}/dismiss").status_code == 404


@pytest.mark.parametrize(
    ("is_closed", "age_days", "is_kept"), [(True, 89, True), (True, 91, False), (False, 91, True)]
)
def test_snapshot_is_deleted_90_days_after_closing(
    moderator, listing_report, open_session, is_closed, age_days, is_kept
):
    if is_closed:
        moderator.post(f"{listing_report}/dismiss")

    later = get_current_time() + timedelta(days=age_days)
    with time_machine.travel(later), open_session() as session:
        delete_expired_snapshots(session)

    assert (moderator.get(listing_report).json["snapshot"] is not None) == is_kept


def test_erasure_removes_photos_pins_and_the_name_from_snapshots(
    moderator, seller, buyer, buyer_chat, photo_report, create_report, open_session
):
    create_report(seller, "message", buyer_chat.send_message(kind="location", lat=1, lng=2)["id"])
    create_report(seller, "user", buyer.id)

    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    snapshots = [item["snapshot"] for item in moderator.get("/moderation/reports").json["items"]]
    assert [(item["photos"], item["lat"], item["title"]) for item in snapshots] == [
        ([], None, None)
    ] * 3


def test_receipt_names_the_reporter(buyer, seller):
    assert post_report(buyer, "user", seller.id).json["reporterId"] == buyer.id


def test_snapshot_of_an_offer_shows_its_items(moderator, swap_offer, offer_report):
    snapshot = moderator.get(offer_report).json["snapshot"]

    assert snapshot["text"] == "Blue reading chair\nFilm camera"
    assert snapshot["photos"] == [swap_offer["buyerItems"][0]["photo"]]
