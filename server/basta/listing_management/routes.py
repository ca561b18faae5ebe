from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.accounts.member_summary import serialize_member
from basta.core.database import get_session
from basta.listing_management import access, editing, publishing, queries, removal
from basta.listing_management.schemas import (
    ListingChanges,
    ListingContact,
    ListingContactPage,
    ListingDetail,
    NewListing,
    OwnListing,
    OwnListingPage,
    OwnListingsQuery,
)
from basta.listing_management.serializers import serialize_detail
from basta.listings.serializers import serialize_card

blueprint = APIBlueprint("listing_management", __name__)


@blueprint.post("/listings")
@blueprint.input(NewListing)
@blueprint.output(ListingDetail, status_code=201)
@blueprint.doc(responses={200: "The listing that an earlier request with this clientId created"})
def publish_listing(json_data: NewListing) -> tuple[ListingDetail, int]:
    """Publish a listing."""
    owner = get_current_user()
    listing, is_new = publishing.publish_listing(get_session(), owner, json_data)
    return serialize_detail(listing, owner), 201 if is_new else 200


@blueprint.get("/listings/mine")
@blueprint.input(OwnListingsQuery, location="query")
@blueprint.output(OwnListingPage)
def list_own_listings(query_data: OwnListingsQuery) -> OwnListingPage:
    """List the member's listings of one status, newest first."""
    page = queries.list_own_listings(get_session(), get_current_user(), query_data)
    items = [
        OwnListing(**dict(serialize_card(listing)), conversation_count=conversation_count)
        for listing, conversation_count in page.rows
    ]
    return OwnListingPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/listings/<uuid:listing_id>")
@blueprint.output(ListingDetail)
def get_listing(listing_id: UUID) -> ListingDetail:
    """Get one listing."""
    viewer = get_current_user()
    return serialize_detail(access.get_visible_listing(get_session(), viewer, listing_id), viewer)


@blueprint.patch("/listings/<uuid:listing_id>")
@blueprint.input(ListingChanges)
@blueprint.output(ListingDetail)
def update_listing(listing_id: UUID, json_data: ListingChanges) -> ListingDetail:
    """Edit a listing or change its status."""
    owner = get_current_user()
    listing = editing.update_listing(get_session(), owner, listing_id, json_data)
    return serialize_detail(listing, owner)


@blueprint.delete("/listings/<uuid:listing_id>")
@blueprint.output({}, status_code=204)
def delete_listing(listing_id: UUID) -> str:
    """Delete a listing, or archive it if a conversation or an offer refers to it."""
    removal.delete_own_listing(get_session(), get_current_user(), listing_id)
    return ""


@blueprint.get("/listings/<uuid:listing_id>/contacts")
@blueprint.output(ListingContactPage)
def list_contacts(listing_id: UUID) -> ListingContactPage:
    """List the members whom the owner can name when reserving or completing the listing."""
    contacts = queries.list_contacts(get_session(), get_current_user(), listing_id)
    items = [
        ListingContact(member=serialize_member(member), conversation_id=conversation_id)
        for member, conversation_id in contacts
    ]
    return ListingContactPage(items=items, next_cursor=None)
