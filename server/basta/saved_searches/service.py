from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from basta.accounts.locking import lock_active_member
from basta.accounts.models import User
from basta.core.errors import ApiError, InvalidFieldsError, NotFoundError
from basta.listings.filters import get_viewer_currency
from basta.listings.nearby import resolve_point
from basta.listings.schemas import ListingFilters
from basta.saved_searches.models import SavedSearch
from basta.search.word_forms import extract_words

MAX_SAVED_SEARCH_COUNT = 20


def list_saved_searches(session: Session, user: User) -> Sequence[SavedSearch]:
    return session.scalars(
        select(SavedSearch).filter_by(user_id=user.id).order_by(SavedSearch.created_at.desc())
    ).all()


def save_search(session: Session, user: User, filters: ListingFilters) -> SavedSearch:
    """Save `filters`, or return the member's saved search that has the same ones."""
    _validate_filters(filters)
    currency = None
    if filters.max_price is not None:
        currency = filters.currency or get_viewer_currency(user, resolve_point(user, None, None))
    columns = {
        "user_id": user.id,
        "q": filters.q,
        "category": filters.category,
        "type": filters.type,
        "max_price": filters.max_price,
        "currency": currency,
    }

    # The lock on the member keeps simultaneous requests from passing both checks.
    lock_active_member(session, user)
    if existing_search := session.scalar(select(SavedSearch).filter_by(**columns)):
        return existing_search
    if len(list_saved_searches(session, user)) >= MAX_SAVED_SEARCH_COUNT:
        message = f"A member can have at most {MAX_SAVED_SEARCH_COUNT} saved searches"
        raise ApiError(422, "saved_search_limit_reached", message)

    saved_search = SavedSearch(**columns)
    session.add(saved_search)
    session.flush()
    return saved_search


def delete_saved_search(session: Session, user: User, search_id: UUID) -> None:
    deleted_id = session.scalar(
        delete(SavedSearch).filter_by(id=search_id, user_id=user.id).returning(SavedSearch.id)
    )
    if deleted_id is None:
        raise NotFoundError("Saved search")


def _validate_filters(filters: ListingFilters) -> None:
    if filters.q and not extract_words(filters.q):
        raise ApiError(422, "search_without_words", "q must contain a letter or a digit")
    if not (filters.q or filters.category or filters.type or filters.max_price is not None):
        raise InvalidFieldsError(
            {"q": "required"}, "One of q, category, type, maxPrice is required"
        )
