from uuid import UUID

from basta.accounts.member_summary import MemberSummary
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.schemas import ListingCard


class MatchesQuery(Schema):
    listing_id: UUID | None = None


class SwapMatch(ResponseSchema):
    own_listing: ListingCard
    other_listing: ListingCard
    other_member: MemberSummary
    is_mutual: bool
    # The words of the viewer's wants that the other item fits.
    matched_wants: str
    other_wants: str


class SwapMatchPage(Page[SwapMatch]):
    pass
