from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.listings.schemas import ListingFilters
from basta.saved_searches import service
from basta.saved_searches.schemas import SavedSearchPage, SavedSearchSummary

blueprint = APIBlueprint("saved_searches", __name__)


@blueprint.get("/saved-searches")
@blueprint.output(SavedSearchPage)
def list_saved_searches() -> SavedSearchPage:
    """List all the member's saved searches, newest first."""
    searches = service.list_saved_searches(get_session(), get_current_user())
    items = [SavedSearchSummary.model_validate(search) for search in searches]
    return SavedSearchPage(items=items, next_cursor=None)


@blueprint.post("/saved-searches")
@blueprint.input(ListingFilters)
@blueprint.output(SavedSearchSummary)
def save_search(json_data: ListingFilters) -> SavedSearchSummary:
    """Save a search. Saving the same filters again returns the existing search."""
    search = service.save_search(get_session(), get_current_user(), json_data)
    return SavedSearchSummary.model_validate(search)


@blueprint.delete("/saved-searches/<uuid:search_id>")
@blueprint.output({}, status_code=204)
def delete_saved_search(search_id: UUID) -> str:
    """Delete one of the member's saved searches."""
    service.delete_saved_search(get_session(), get_current_user(), search_id)
    return ""
