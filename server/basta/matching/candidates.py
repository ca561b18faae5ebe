"""The indexed query that narrows the listings to those worth testing against a wants text."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, or_, select, true

from basta.listings.latitude_bands import filter_latitude_bands
from basta.listings.models import Listing
from basta.listings.nearby import filter_nearby
from basta.listings.visibility import filter_browsable
from basta.matching.items import CONCEPT_NAMES_BY_CATEGORY
from basta.matching.wants import Alternative
from basta.search.terms import build_concept_query, build_search_query, match_search_query


def select_candidates(
    listing: Listing, radius_km: float, alternatives: Sequence[Alternative]
) -> Select[UUID]:
    """Select other members' swap listings near `listing` that may fit one of `alternatives`."""
    band_filter = filter_latitude_bands(listing.public_point, radius_km, Listing.public_lat)
    return select(Listing.id).where(
        filter_browsable(listing.owner_id),
        filter_nearby(listing.public_point, radius_km),
        Listing.type != "sale",
        Listing.owner_id != listing.owner_id,
        or_(
            false(),
            *(_filter_alternative(alternative, band_filter) for alternative in alternatives),
        ),
    )


def _filter_alternative(
    alternative: Alternative, band_filter: ColumnElement[bool]
) -> ColumnElement[bool]:
    # The band joins text conditions only: alone, it would select the whole city from the index.
    def filter_text(query: str) -> ColumnElement[bool]:
        return match_search_query(Listing.search_vector, query) & band_filter

    if not alternative.goods:
        queries = [
            *map(build_concept_query, alternative.modifiers),
            *map(build_search_query, alternative.title_words),
        ]
        return and_(true(), *map(filter_text, queries))

    goods_names = {concept.name for goods in alternative.goods for concept in goods.walk_subtree()}
    categories = [
        category for category, name in CONCEPT_NAMES_BY_CATEGORY.items() if name in goods_names
    ]
    mentions_goods = filter_text(build_concept_query(alternative.goods))
    return mentions_goods | Listing.category.in_(categories) if categories else mentions_goods
