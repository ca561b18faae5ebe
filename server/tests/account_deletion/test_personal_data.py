"""Has a member use every feature, then searches the whole database and storage for their data."""

import pytest
from sqlalchemy import text

from basta.account_deletion.service import ERASURES
from basta.core.features import import_feature_modules
from basta.core.models import Base
from basta.media import erasure as media_erasure
from tests.support.accounts import EMAIL
from tests.support.chat import ChatClient
from tests.support.deals import get_deal, post_review
from tests.support.listings import update_listing
from tests.support.media import upload_photo
from tests.support.moderation import post_report
from tests.support.offers import accept_offer, make_offer

PERSONAL_VALUES = {
    "name": "Zumurrud",
    "email": EMAIL,
    "password hash": "$argon2id$",
    "home latitude": "31.9512345",
    "home longitude": "35.9254321",
    "home label": "Behind the bakery",
    "listing latitude": "31.9567891",
    "pin latitude": "31.9598765",
    "push token": "token-of-her-phone",
    "saved search": "wheelchair",
    "review": "Lovely neighbour",
}


def report_content(reporter, target_type, target_id):
    assert post_report(reporter, target_type, target_id).status_code == 201


@pytest.fixture
def active_member(guest, member, seller, stranger, create_listing, create_conversation, run_jobs):
    member.patch("/account", json={"avatarUrl": upload_photo(member, "avatar")})
    member.put("/account/push-token", json={"token": PERSONAL_VALUES["push token"]})
    member.post("/saved-searches", json={"q": PERSONAL_VALUES["saved search"]})
    guest.post("/auth/forgot", json={"email": EMAIL})
    upload_photo(member, "listing")

    own_listing = create_listing(
        member, type="both", lat=31.9567891, lng=35.93, photoUrls=[upload_photo(member, "listing")]
    )
    other_listing = create_listing(seller, type="both")
    member.put(f"/favorites/{other_listing['id']}")
    conversation = create_conversation(member, other_listing)
    chat = ChatClient(member, conversation["id"])
    photo = chat.send_message(kind="photo", photoUrl=upload_photo(member, "message"))
    pin = chat.send_message(kind="location", lat=31.9598765, lng=35.93)
    chat.send_text()

    report_content(seller, "listing", own_listing["id"])
    report_content(seller, "message", photo["id"])
    report_content(seller, "message", pin["id"])
    report_content(seller, "user", member.id)

    accept_offer(seller, make_offer(member, conversation, own_listing))
    update_listing(seller, other_listing, status="completed")
    deal = get_deal(member, conversation)
    member.post(f"/deals/{deal['id']}/confirm")
    post_review(member, deal, text=PERSONAL_VALUES["review"])
    member.post("/blocks", json={"userId": stranger.id})
    run_jobs()
    return member


@pytest.fixture
def find_tables(open_session):
    """`find_tables(value)` returns the names of the tables with a row whose text holds `value`."""

    def find(value):
        with open_session() as session:
            return {
                name
                for name in Base.metadata.tables
                if session.scalar(
                    text(
                        f"SELECT count(*) FROM {name} AS item WHERE strpos(item::text, :value) > 0"
                    ),
                    {"value": value},
                )
            }

    return find


def test_no_table_holds_personal_data(active_member, find_tables):
    assert [name for name, value in PERSONAL_VALUES.items() if not find_tables(value)] == []

    active_member.delete("/account")

    assert [name for name, value in PERSONAL_VALUES.items() if find_tables(value)] == []


def test_only_shared_history_refers_to_the_member(active_member, find_tables, run_jobs):
    active_member.delete("/account")
    run_jobs()

    shared_tables = {"conversations", "deals", "listings", "messages", "offers", "reports"}
    assert find_tables(active_member.id) - shared_tables == {"users", "preferences"}


def test_every_photo_file_is_removed(active_member, run_jobs, tmp_path):
    assert len(list(tmp_path.rglob("*.jpg"))) == 8

    active_member.delete("/account")
    run_jobs()

    assert list(tmp_path.rglob("*.jpg")) == []


def test_other_member_no_longer_reads_the_name(active_member, seller, run_jobs):
    paths = ("/notifications", "/conversations", f"/members/{seller.id}/reviews")
    assert all(PERSONAL_VALUES["name"] in seller.get(path).text for path in paths)

    active_member.delete("/account")
    run_jobs()

    assert not any(PERSONAL_VALUES["name"] in seller.get(path).text for path in paths)


def test_every_features_erasure_is_called():
    erasures = {module.erase_member_data for module in import_feature_modules("erasure")}

    assert erasures == {*ERASURES, media_erasure.erase_member_data}
