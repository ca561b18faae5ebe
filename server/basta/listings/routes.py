from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.listings.browse import browse_listings
from basta.listings.nearby import resolve_point
from basta.listings.schemas import BrowseQuery, ListingPage
from basta.listings.serializers import serialize_card_from

blueprint = APIBlueprint("listings", __name__)


@blueprint.get("/listings")
@blueprint.input(BrowseQuery, location="query")
@blueprint.output(ListingPage)
def list_nearby_listings(query_data: BrowseQuery) -> ListingPage:
    """List the active listings within the radius, newest first."""
    viewer = get_current_user()
    center = resolve_point(viewer, query_data.lat, query_data.lng)
    page = browse_listings(get_session(), viewer, center, query_data)
    return ListingPage(
        items=[serialize_card_from(listing, center) for listing in page.rows],
        next_cursor=page.next_cursor,
    )
