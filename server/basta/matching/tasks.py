"""Notifications for new mutual matches."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from basta.accounts.models import MAX_RADIUS_KM
from basta.core.job_outbox import enqueue_job, job
from basta.listings.models import Listing
from basta.matching.candidates import select_candidates
from basta.matching.matches import Match, build_match
from basta.matching.models import NotifiedMatch
from basta.matching.wants import parse_wants
from basta.notifications.service import notify_member

# A listing that accepts anything has every nearby swap listing as a candidate.
MAX_CANDIDATE_COUNT = 1000


def enqueue_match_notifications(session: Session, listing: Listing) -> None:
    if listing.status == "active" and listing.type != "sale":
        enqueue_job(session, notify_new_matches, listing.id)


@job
def notify_new_matches(session: Session, listing_id: UUID) -> None:
    """Notify the owners on both sides, each at most once however many matches are new."""
    listing = session.get(Listing, listing_id)
    if listing is None or listing.status != "active" or listing.owner.suspended_at:
        return
    pairs = [
        (own_listing, other_listing)
        for match in _find_mutual_matches(session, listing)
        for own_listing, other_listing in (
            (match.own_listing, match.other_listing),
            (match.other_listing, match.own_listing),
        )
        if match.distance_km <= own_listing.owner.radius_km
    ]
    new_pair_ids = _record_pairs(session, [(own.id, other.id) for own, other in pairs])
    notified_member_ids = set()
    for own_listing, other_listing in pairs:
        is_new = (own_listing.id, other_listing.id) in new_pair_ids
        if is_new and own_listing.owner_id not in notified_member_ids:
            notified_member_ids.add(own_listing.owner_id)
            notify_member(
                session,
                user_id=own_listing.owner_id,
                kind="match",
                target_id=own_listing.id,
                actor=other_listing.owner,
                subject=own_listing.title,
                body=other_listing.title,
            )


def _find_mutual_matches(session: Session, listing: Listing) -> list[Match]:
    alternatives = parse_wants(listing.wants or "").alternatives
    candidate_ids = (
        select_candidates(listing, MAX_RADIUS_KM, alternatives)
        .order_by(Listing.created_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
    )
    candidates = session.scalars(
        select(Listing).where(Listing.id.in_(candidate_ids)).options(joinedload(Listing.owner))
    )
    matches = [
        match
        for candidate in candidates
        if (match := build_match(listing, candidate)) and match.other_alternative
        # Every pair of members who both accept anything would otherwise be notified.
        if not (match.own_alternative.is_wildcard and match.other_alternative.is_wildcard)
    ]
    return sorted(matches, key=lambda match: match.sort_key)


def _record_pairs(session: Session, pair_ids: list[tuple[UUID, UUID]]) -> set[tuple[UUID, UUID]]:
    """Return the pairs that were not recorded before. A fixed order prevents deadlocks."""
    if not pair_ids:
        return set()
    rows = session.execute(
        insert(NotifiedMatch)
        .on_conflict_do_nothing()
        .returning(NotifiedMatch.listing_id, NotifiedMatch.other_listing_id),
        [{"listing_id": own, "other_listing_id": other} for own, other in sorted(pair_ids)],
    )
    return set(rows)
