from basta.accounts.member_summary import serialize_member
from basta.accounts.models import User
from basta.listings.serializers import serialize_card
from basta.matching.matches import Match
from basta.matching.schemas import SwapMatch


def serialize_match(match: Match, viewer: User) -> SwapMatch:
    return SwapMatch(
        own_listing=serialize_card(match.own_listing, viewer),
        other_listing=serialize_card(match.other_listing, viewer),
        other_member=serialize_member(match.other_listing.owner),
        is_mutual=match.other_alternative is not None,
        matched_wants=match.own_alternative.text,
        other_wants=match.other_listing.wants or "",
    )
