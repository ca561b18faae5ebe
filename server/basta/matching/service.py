"""The Swap matches list, computed on request."""

from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy import Select, literal, select, union_all
from sqlalchemy.orm import Session, joinedload

from basta.accounts.models import User
from basta.listings.errors import ListingUnavailableError
from basta.listings.models import Listing
from basta.listings.schemas import CARD_LOADER_OPTIONS
from basta.matching.candidates import select_candidates
from basta.matching.matches import Match, build_match
from basta.matching.wants import parse_wants

MAX_OWN_LISTING_COUNT = 20
MAX_CANDIDATE_COUNT = 100
MAX_MATCH_COUNT = 50


def list_matches(session: Session, user: User, listing_id: UUID | None) -> list[Match]:
    """Return the best matches of one of the member's listings, or of the newest ones."""
    own_listings = {
        listing.id: listing for listing in _load_own_listings(session, user, listing_id)
    }
    matches = [
        match
        for own_listing_id, other_listing in _load_pairs(session, user, own_listings.values())
        if (match := build_match(own_listings[own_listing_id], other_listing))
    ]
    best_matches = sorted(matches, key=lambda match: match.sort_key)[:MAX_MATCH_COUNT]
    _load_covers_and_owners(session, [match.other_listing.id for match in best_matches])
    return best_matches


def _load_own_listings(session: Session, user: User, listing_id: UUID | None) -> Sequence[Listing]:
    query = (
        select(Listing)
        .where(Listing.owner_id == user.id, Listing.status == "active", Listing.type != "sale")
        .order_by(Listing.created_at.desc())
        .limit(MAX_OWN_LISTING_COUNT)
        .options(*CARD_LOADER_OPTIONS)
    )
    if listing_id is not None:
        if session.scalar(select(Listing.owner_id).filter_by(id=listing_id)) != user.id:
            raise ListingUnavailableError
        query = query.where(Listing.id == listing_id)
    return session.scalars(query).all()


def _load_pairs(
    session: Session, user: User, own_listings: Iterable[Listing]
) -> Iterable[tuple[UUID, Listing]]:
    """Return each candidate with the ID of the own listing whose wants it may fit."""
    queries = [query for listing in own_listings for query in _select_pairs(listing, user)]
    if not queries:
        return []
    pairs = union_all(*queries).subquery()
    return session.execute(
        select(pairs.c.own_listing_id, Listing)
        .join(pairs, pairs.c.id == Listing.id)
        .order_by(Listing.created_at.desc(), pairs.c.own_listing_id)
    ).unique()


def _select_pairs(own_listing: Listing, user: User) -> Iterator[Select[UUID, UUID]]:
    """Yield one query per group of candidates, so that one group cannot crowd out another."""
    alternatives = parse_wants(own_listing.wants or "").alternatives
    specific_alternatives = [item for item in alternatives if not item.is_wildcard]
    wildcard_alternatives = [item for item in alternatives if item.is_wildcard]
    for group in filter(None, (specific_alternatives, wildcard_alternatives)):
        yield (
            select_candidates(own_listing, user.radius_km, group)
            .add_columns(literal(own_listing.id).label("own_listing_id"))
            .order_by(Listing.created_at.desc())
            .limit(MAX_CANDIDATE_COUNT)
        )


def _load_covers_and_owners(session: Session, listing_ids: list[UUID]) -> None:
    """Fill in the relationships of listings that the session already holds."""
    session.scalars(
        select(Listing)
        .where(Listing.id.in_(listing_ids))
        .options(*CARD_LOADER_OPTIONS, joinedload(Listing.owner))
    ).all()
