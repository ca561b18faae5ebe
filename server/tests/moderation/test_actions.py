from functools import partial

import pytest

from tests.support.accounts import EMAIL, PASSWORD, post_registration
from tests.support.listings import get_listing_status
from tests.support.notifications import get_notification_kinds
from tests.support.offers import accept_offer, get_offer, make_offer
from tests.support.requests import run_concurrently

ACTIONS = ["dismiss", "remove-content", "suspend-member"]


def list_items(member, path):
    return member.get(path).json["items"]


@pytest.mark.parametrize("path", ["reports", "suspensions", "audit-log"])
def test_member_cannot_read_moderation_lists(stranger, path):
    assert stranger.get(f"/moderation/{path}").status_code == 403


def test_reporter_cannot_read_the_report(buyer, listing_report):
    assert buyer.get(listing_report).status_code == 403


@pytest.mark.parametrize("action", ACTIONS)
def test_member_cannot_act_on_a_report(moderator, stranger, listing_report, action):
    assert stranger.post(f"{listing_report}/{action}").status_code == 403
    assert moderator.get(listing_report).json["status"] == "open"


def test_member_cannot_lift_a_suspension(moderator, seller, stranger, listing_report):
    moderator.post(f"{listing_report}/suspend-member")

    assert stranger.delete(f"/moderation/suspensions/{seller.id}").status_code == 403


@pytest.mark.parametrize(
    ("action", "status"), list(zip(ACTIONS, ["dismissed", "actioned", "actioned"], strict=True))
)
def test_action_closes_the_report(moderator, listing_report, action, status):
    report = moderator.post(f"{listing_report}/{action}").json

    assert report["status"] == status
    assert list_items(moderator, "/moderation/reports") == []
    assert list_items(moderator, "/moderation/reports?status=closed") == [report]


@pytest.mark.parametrize("action", ACTIONS)
def test_simultaneous_actions_take_effect_once(moderator, listing_report, action):
    responses = run_concurrently(*[partial(moderator.post, f"{listing_report}/{action}")] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(list_items(moderator, "/moderation/audit-log")) == 1


def test_dismissing_keeps_the_listing(moderator, buyer, listing_report):
    moderator.post(f"{listing_report}/dismiss")

    assert len(list_items(buyer, "/listings")) == 1


def test_removed_listing_leaves_browse(moderator, buyer, listing_report):
    moderator.post(f"{listing_report}/remove-content")

    assert list_items(buyer, "/listings") == []


def test_removed_listing_loses_its_photo_in_conversations(moderator, buyer_chat, listing_report):
    moderator.post(f"{listing_report}/remove-content")

    listing = buyer_chat.get_conversation()["listing"]
    assert (listing["status"], listing["photo"]) == ("archived", None)


def test_removal_closes_the_other_reports_on_the_target(
    moderator, stranger, listing, listing_report, create_report
):
    other_report = create_report(stranger, "listing", listing["id"])

    moderator.post(f"{listing_report}/remove-content")

    assert moderator.get(other_report).json["status"] == "actioned"


def test_removal_notifies_the_author(moderator, seller, listing_report, run_jobs):
    moderator.post(f"{listing_report}/remove-content")
    run_jobs()

    [notification] = list_items(seller, "/notifications")
    assert notification["kind"] == "content_removed"
    assert "Blue reading chair" in notification["body"]


def test_removed_message_disappears_for_both_members(
    moderator, seller, buyer_chat, seller_chat, create_report, run_jobs
):
    report = create_report(seller, "message", buyer_chat.send_text("An insult")["id"])
    run_jobs()

    moderator.post(f"{report}/remove-content")

    [message] = seller_chat.get_messages()
    assert (message["isRemoved"], message["text"]) == (True, None)
    assert seller_chat.get_payloads("message:update") == [message]
    assert buyer_chat.get_payloads("message:update") == [message]
    assert list_items(seller, "/notifications") == []


def test_recipient_cannot_load_a_removed_photo(moderator, seller, photo_report, private_photo_url):
    moderator.post(f"{photo_report}/remove-content")

    assert seller.get(private_photo_url).status_code == 404


def test_removal_on_a_member_report_clears_the_avatar(
    moderator, seller, buyer, create_upload, create_report
):
    seller.patch("/account", json={"avatarUrl": create_upload(seller, "avatar")})
    path = create_report(buyer, "user", seller.id)

    report = moderator.post(f"{path}/remove-content").json

    assert report["reportedMember"]["avatarUrl"] is None
    assert len(report["snapshot"]["photos"]) == 1


def test_suspension_signs_the_member_out(moderator, seller, listing_report):
    socket = seller.connect_socket()

    moderator.post(f"{listing_report}/suspend-member")

    assert seller.get("/conversations").status_code == 401
    assert not socket.is_connected()


def test_suspension_hides_listings_until_it_is_lifted(moderator, seller, buyer, listing_report):
    moderator.post(f"{listing_report}/suspend-member")
    assert list_items(buyer, "/listings") == []

    moderator.delete(f"/moderation/suspensions/{seller.id}")
    assert len(list_items(buyer, "/listings")) == 1


def test_suspended_member_is_listed(moderator, seller, listing_report):
    moderator.post(f"{listing_report}/suspend-member")

    [suspension] = list_items(moderator, "/moderation/suspensions")
    assert suspension["member"]["id"] == seller.id


def test_suspended_member_gets_an_email_in_their_language(
    moderator, buyer, create_member, create_report, run_jobs, dependencies
):
    member = create_member(language="ar", email="member@example.com")

    moderator.post(f"{create_report(buyer, 'user', member.id)}/suspend-member")
    run_jobs()

    [email] = dependencies.mailer.emails
    assert (email.recipient, email.subject) == ("member@example.com", "تم إيقاف حسابك في بسطة")
    assert dependencies.settings.operator_email in email.body


def test_lifting_cancels_a_suspension_email_that_was_not_yet_sent(
    moderator, seller, listing_report, run_jobs, dependencies
):
    moderator.post(f"{listing_report}/suspend-member")
    moderator.delete(f"/moderation/suspensions/{seller.id}")
    run_jobs()

    subjects = [email.subject for email in dependencies.mailer.emails]
    assert subjects == ["Your Basta account is active again"]


def test_moderator_cannot_be_suspended(moderator, buyer, create_member, create_report):
    report = create_report(buyer, "user", create_member(is_moderator=True).id)

    assert moderator.post(f"{report}/suspend-member").json["code"] == "member_is_moderator"


def test_lifting_needs_a_suspension(moderator, seller):
    assert moderator.delete(f"/moderation/suspensions/{seller.id}").status_code == 404


def test_audit_log_names_each_action_moderator_and_member(moderator, seller, listing_report):
    moderator.post(f"{listing_report}/remove-content")
    moderator.post(f"{listing_report}/suspend-member")
    moderator.delete(f"/moderation/suspensions/{seller.id}")

    entries = list_items(moderator, "/moderation/audit-log")

    assert [
        (item["action"], item["moderator"]["id"], item["member"]["id"]) for item in entries
    ] == [
        (action, moderator.id, seller.id)
        for action in ("suspension_lifted", "member_suspended", "content_removed")
    ]


@pytest.mark.parametrize("path", ["reports?status=closed", "suspensions", "audit-log"])
def test_list_statement_count_is_constant(
    moderator, create_member, create_listing, create_report, count_statements, path
):
    def suspend_new_member():
        report = create_report(create_member(), "listing", create_listing(create_member())["id"])
        moderator.post(f"{report}/suspend-member")

    suspend_new_member()
    initial_count = count_statements(lambda: moderator.get(f"/moderation/{path}"))
    for _ in range(3):
        suspend_new_member()

    assert count_statements(lambda: moderator.get(f"/moderation/{path}")) == initial_count


def test_removed_listing_loses_its_photo_in_an_open_conversation(
    moderator, buyer_chat, listing_report
):
    moderator.post(f"{listing_report}/remove-content")

    assert [event["listing"]["photo"] for event in buyer_chat.get_payloads("listing:update")] == [
        None
    ]


def test_removed_listing_loses_its_photo_in_offers(moderator, buyer, conversation, listing_report):
    offer = make_offer(buyer, conversation)

    moderator.post(f"{listing_report}/remove-content")

    assert get_offer(buyer, offer)["sellerItem"]["photo"] is None


def test_listing_that_its_owner_archived_loses_its_photo(
    moderator, seller, listing, buyer_chat, listing_report
):
    seller.delete(f"/listings/{listing['id']}")

    moderator.post(f"{listing_report}/remove-content")

    assert buyer_chat.get_payloads("listing:update")[-1]["listing"]["photo"] is None


def test_lifting_the_suspension_of_a_deleted_member_lets_the_address_register(
    guest, moderator, suspended_member
):
    guest.post("/delete-account", data={"email": EMAIL, "password": PASSWORD})

    moderator.delete(f"/moderation/suspensions/{suspended_member.id}")

    assert post_registration(guest).status_code == 201


def test_text_of_a_removed_listing_is_in_no_response_to_another_member(
    moderator, seller, buyer, create_listing, create_conversation, create_report, run_jobs
):
    buyer.post("/saved-searches", json={"q": "rifle"})
    create_listing(buyer, type="exchange", title="Chair", wants="anything")
    listing = create_listing(
        seller, type="both", title="Rifle", description="Rifle, new", wants="A chair or a Rifle"
    )
    conversation = create_conversation(buyer, listing)
    run_jobs()
    accept_offer(seller, make_offer(buyer, conversation))
    run_jobs()
    assert {"match", "saved_search", "offer_accepted"} <= set(get_notification_kinds(buyer))
    paths = [
        "/notifications",
        "/conversations",
        f"/conversations/{conversation['id']}/offers",
        f"/listings/{listing['id']}",
    ]
    assert all("Rifle" in buyer.get(path).text for path in paths)

    moderator.post(f"{create_report(buyer, 'listing', listing['id'])}/remove-content")
    run_jobs()

    assert [path for path in paths if "Rifle" in buyer.get(path).text] == []


def test_removing_the_card_of_a_pending_offer_invalidates_it(
    moderator, seller, swap_offer, offer_report
):
    moderator.post(f"{offer_report}/remove-content")

    assert get_offer(seller, swap_offer)["status"] == "invalidated"


def test_removing_the_card_of_an_accepted_offer_releases_its_listings(
    moderator, seller, swap_offer, offer_report
):
    accept_offer(seller, swap_offer)

    moderator.post(f"{offer_report}/remove-content")

    assert get_listing_status(seller, {"id": swap_offer["sellerItem"]["listingId"]}) == "active"
