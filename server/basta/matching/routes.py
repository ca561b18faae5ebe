from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.matching import service
from basta.matching.schemas import MatchesQuery, SwapMatchPage
from basta.matching.serializers import serialize_match

blueprint = APIBlueprint("matching", __name__)


@blueprint.get("/matches")
@blueprint.input(MatchesQuery, location="query")
@blueprint.output(SwapMatchPage)
def list_matches(query_data: MatchesQuery) -> SwapMatchPage:
    """List the swap matches of the member's listings, mutual matches first."""
    user = get_current_user()
    matches = service.list_matches(get_session(), user, query_data.listing_id)
    items = [serialize_match(match, user) for match in matches]
    return SwapMatchPage(items=items, next_cursor=None)
