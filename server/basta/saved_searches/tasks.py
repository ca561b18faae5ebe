"""Alerts for new listings that fit a saved search."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Text, func, literal, or_, select
from sqlalchemy.orm import Session

from basta.accounts.models import MAX_RADIUS_KM, User
from basta.core.clock import get_current_time
from basta.core.job_outbox import job
from basta.listings.filters import LISTING_TYPES_BY_FILTER
from basta.listings.models import Listing
from basta.listings.nearby import filter_bounding_box, filter_within_radius
from basta.listings.visibility import exclude_hidden_owners
from basta.notifications.service import notify_member
from basta.saved_searches.models import SavedSearch
from basta.search.terms import build_search_query, match_search_query

ALERT_INTERVAL = timedelta(hours=1)


@job
def notify_saved_searches(session: Session, listing_id: UUID) -> None:
    """Notify each member once, however many of their searches the listing fits."""
    listing = session.get(Listing, listing_id)
    if listing is None or listing.status != "active" or listing.owner.suspended_at:
        return
    candidates = select_candidate_searches(listing)
    texts = session.scalars(candidates.with_only_columns(SavedSearch.q).distinct()).all()
    # The lock re-evaluates `notified_at`, so simultaneous jobs send one alert between them.
    searches = session.scalars(
        candidates.where(SavedSearch.q.in_(_find_fitting_texts(session, listing, texts)))
        .order_by(SavedSearch.id)
        .with_for_update(of=SavedSearch)
    ).all()
    for search in searches:
        search.notified_at = get_current_time()
    for user_id in {search.user_id for search in searches}:
        notify_member(
            session,
            user_id=user_id,
            kind="saved_search",
            target_id=listing.id,
            actor=listing.owner,
            subject=listing.title,
        )


def select_candidate_searches(listing: Listing) -> Select[SavedSearch]:
    """Select the searches that are due an alert and fit `listing` in all but their text."""
    type_filters = [
        name for name, types in LISTING_TYPES_BY_FILTER.items() if listing.type in types
    ]
    price_conditions: list[ColumnElement[bool]] = [SavedSearch.max_price.is_(None)]
    if listing.price_minor is not None:
        price_conditions.append(
            (SavedSearch.max_price >= listing.price_minor)
            & (SavedSearch.currency == listing.currency)
        )
    return (
        select(SavedSearch)
        .join(User)
        .where(
            filter_bounding_box(listing.public_point, MAX_RADIUS_KM, User.home_lat, User.home_lng),
            filter_within_radius(
                listing.public_point, User.radius_km, User.home_lat, User.home_lng
            ),
            User.id != listing.owner_id,
            exclude_hidden_owners(User.id, listing.owner_id),
            SavedSearch.category.is_(None) | (SavedSearch.category == listing.category),
            SavedSearch.type.is_(None) | SavedSearch.type.in_(type_filters),
            or_(*price_conditions),
            SavedSearch.notified_at.is_(None)
            | (SavedSearch.notified_at <= get_current_time() - ALERT_INTERVAL),
        )
    )


def _find_fitting_texts(session: Session, listing: Listing, texts: Sequence[str]) -> list[str]:
    """Return the search texts that find `listing`. Empty text finds every listing."""
    search_texts = [text for text in texts if text]
    queries = (
        func.unnest(
            literal(search_texts, ARRAY(Text)),
            literal([build_search_query(text) for text in search_texts], ARRAY(Text)),
        )
        .table_valued("text", "query")
        .render_derived()
    )
    is_fitting = match_search_query(listing.search_vector, queries.c.query)
    return ["", *session.scalars(select(queries.c.text).where(is_fitting))]
