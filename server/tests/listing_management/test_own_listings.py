import pytest

from tests.support.listings import patch_listing


def get_own_page(member, **parameters):
    return member.get("/listings/mine", query_string=parameters).json


def get_contact_ids(member, listing):
    contacts = member.get(f"/listings/{listing['id']}/contacts").json["items"]
    return [contact["member"]["id"] for contact in contacts]


@pytest.mark.parametrize("status", ["active", "reserved", "completed"])
def test_segment_has_own_listings_of_its_status(seller, buyer, create_listing, status):
    for member in (seller, buyer):
        for title in ("active", "reserved", "completed"):
            patch_listing(member, create_listing(member, title=title), status=title)

    items = get_own_page(seller, status=status)["items"]

    assert [(item["title"], item["ownerId"]) for item in items] == [(status, seller.id)]


def test_cursor_leads_to_older_listings(seller, listing, create_listing):
    create_listing(seller)
    cursor = get_own_page(seller, pageSize=1)["nextCursor"]

    assert [item["id"] for item in get_own_page(seller, cursor=cursor)["items"]] == [listing["id"]]


def test_conversation_count_omits_empty_conversations(
    seller, buyer, stranger, listing, start_chat, create_conversation
):
    start_chat(buyer, listing)
    create_conversation(stranger, listing)

    assert get_own_page(seller)["items"][0]["conversationCount"] == 1


def test_contacts_omit_empty_conversations(
    seller, buyer, stranger, listing, start_chat, create_conversation
):
    start_chat(buyer, listing)
    create_conversation(stranger, listing)

    assert get_contact_ids(seller, listing) == [buyer.id]


def test_contacts_omit_blocked_members(seller, buyer, listing, start_chat, create_block):
    start_chat(buyer, listing)
    create_block(seller, buyer)

    assert get_contact_ids(seller, listing) == []


@pytest.mark.parametrize("path_template", ["/listings/mine", "/listings/{id}/contacts"])
def test_statement_count_is_constant(
    seller, listing, create_member, create_listing, start_chat, count_statements, path_template
):
    path = path_template.format(id=listing["id"])
    start_chat(create_member(), listing)
    initial_count = count_statements(lambda: seller.get(path))
    for _ in range(3):
        create_listing(seller)
        start_chat(create_member(), listing)

    assert count_statements(lambda: seller.get(path)) == initial_count


def test_contacts_omit_suspended_members(seller, buyer, listing, start_chat, suspend_member):
    start_chat(buyer, listing)

    suspend_member(buyer)

    assert get_contact_ids(seller, listing) == []
