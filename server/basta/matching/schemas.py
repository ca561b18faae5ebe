from uuid import UUID

from basta.accounts.member_summary import MemberSummary, serialize_member
from basta.accounts.models import User
from basta.core.pagination import Page
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.schemas import ListingCard, serialize_card
from basta.matching.matches import Match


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


def serialize_match(match: Match, viewer: User) -> SwapMatch:
    return SwapMatch(
        own_listing=serialize_card(match.own_listing, viewer),
        other_listing=serialize_card(match.other_listing, viewer),
        other_member=serialize_member(match.other_listing.owner),
        is_mutual=match.other_alternative is not None,
        matched_wants=match.own_alternative.text,
        other_wants=match.other_listing.wants or "",
    )
