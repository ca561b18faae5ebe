"""The Browse query. docs/product/search.md explains its two plans."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.geo import Point
from basta.core.pagination import PageOfRows, filter_before_cursor, split_page
from basta.listings.filters import LISTING_TYPES_BY_FILTER, get_viewer_currency
from basta.listings.latitude_bands import filter_latitude_bands
from basta.listings.models import Listing
from basta.listings.nearby import filter_nearby
from basta.listings.schemas import CARD_LOADER_OPTIONS, BrowseQuery
from basta.listings.visibility import exclude_hidden_owners
from basta.search.terms import build_search_query, match_search_query

RECENT_ROW_COUNT = 5000


def browse_listings(
    session: Session, viewer: User, center: Point, query: BrowseQuery
) -> PageOfRows[Listing]:
    """Return one page of the active listings around `center`, newest first."""
    if query.q:
        listings = _search_listings(session, viewer, center, query)
    else:
        active_rows = _select_active_rows(query).subquery()
        filters = _build_filters(active_rows, viewer, center, query)
        listings = _load_page(session, _select_page_ids(active_rows, query).where(*filters))
    return split_page(listings, query.page_size, lambda listing: (listing.created_at, listing.id))


def _search_listings(
    session: Session, viewer: User, center: Point, query: BrowseQuery
) -> Sequence[Listing]:
    search_query = build_search_query(query.q)
    if not search_query:
        return []

    def build_search_filters(rows: FromClause) -> list[ColumnElement[bool]]:
        text_filter = match_search_query(rows.c.search_vector, search_query)
        return [*_build_filters(rows, viewer, center, query), text_filter]

    # A common word fills the page from the newest rows, without collecting all of its matches.
    recent_rows = (
        _select_active_rows(query)
        .order_by(Listing.created_at.desc(), Listing.id.desc())
        .limit(RECENT_ROW_COUNT)
        .subquery()
    )
    recent_ids = _select_page_ids(recent_rows, query).where(*build_search_filters(recent_rows))
    listings = _load_page(session, recent_ids)
    if len(listings) > query.page_size:
        return listings

    # MATERIALIZED stops the planner from walking the whole time index in search of a rare word.
    active_rows = _select_active_rows(query).subquery()
    radius_km = query.radius_km or viewer.radius_km
    band_filter = filter_latitude_bands(center, radius_km, active_rows.c.public_lat)
    matches = (
        select(active_rows.c.id, active_rows.c.created_at)
        .where(*build_search_filters(active_rows), band_filter)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    return _load_page(session, _select_page_ids(matches, query))


def _select_active_rows(query: BrowseQuery) -> Select[Any]:
    return select(Listing.__table__).where(
        Listing.status == "active",
        filter_before_cursor(query.cursor, Listing.created_at, Listing.id),
    )


def _build_filters(
    rows: FromClause, viewer: User, center: Point, query: BrowseQuery
) -> list[ColumnElement[bool]]:
    radius_km = query.radius_km or viewer.radius_km
    filters = [
        filter_nearby(center, radius_km, rows.c.public_lat, rows.c.public_lng),
        exclude_hidden_owners(rows.c.owner_id, viewer.id),
    ]
    if query.category:
        filters.append(rows.c.category == query.category)
    if query.type:
        filters.append(rows.c.type.in_(LISTING_TYPES_BY_FILTER[query.type]))
    if query.max_price is not None:
        filters.append(rows.c.price_minor <= query.max_price)
        filters.append(rows.c.currency == (query.currency or get_viewer_currency(viewer, center)))
    return filters


def _select_page_ids(rows: FromClause, query: BrowseQuery) -> Select[UUID]:
    return (
        select(rows.c.id)
        .order_by(rows.c.created_at.desc(), rows.c.id.desc())
        .offset((query.page - 1) * query.page_size)
        .limit(query.page_size + 1)
    )


def _load_page(session: Session, page_ids: Select[UUID]) -> Sequence[Listing]:
    return session.scalars(
        select(Listing)
        .where(Listing.id.in_(page_ids))
        .order_by(Listing.created_at.desc(), Listing.id.desc())
        .options(*CARD_LOADER_OPTIONS)
    ).all()
