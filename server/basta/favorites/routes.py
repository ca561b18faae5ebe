from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.core.pagination import PageQuery
from basta.favorites import service
from basta.favorites.schemas import FavoriteIds
from basta.listings.schemas import ListingPage
from basta.listings.serializers import serialize_card

blueprint = APIBlueprint("favorites", __name__)


@blueprint.get("/favorites")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ListingPage)
def list_favorites(query_data: PageQuery) -> ListingPage:
    """List the member's favorites, most recently added first."""
    user = get_current_user()
    page = service.list_favorites(get_session(), user, query_data)
    return ListingPage(
        items=[serialize_card(favorite.listing, user) for favorite in page.rows],
        next_cursor=page.next_cursor,
    )


@blueprint.get("/favorites/ids")
@blueprint.output(FavoriteIds)
def list_favorite_ids() -> FavoriteIds:
    """List the listing IDs of all the member's favorites."""
    listing_ids = service.list_favorite_ids(get_session(), get_current_user())
    return FavoriteIds(listing_ids=list(listing_ids))


@blueprint.put("/favorites/<uuid:listing_id>")
@blueprint.output({}, status_code=204)
def add_favorite(listing_id: UUID) -> str:
    """Add a favorite. Repeating the request changes nothing."""
    service.add_favorite(get_session(), get_current_user(), listing_id)
    return ""


@blueprint.delete("/favorites/<uuid:listing_id>")
@blueprint.output({}, status_code=204)
def remove_favorite(listing_id: UUID) -> str:
    """Remove a favorite. Repeating the request changes nothing."""
    service.remove_favorite(get_session(), get_current_user(), listing_id)
    return ""
