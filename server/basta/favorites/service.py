"""Favorites. One whose listing is not browsable is kept, and shown again when the listing is."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from basta.accounts.models import User
from basta.core.errors import ApiError
from basta.core.pagination import PageOfRows, PageQuery, load_page
from basta.favorites.models import Favorite
from basta.listings.errors import ListingUnavailableError
from basta.listings.models import Listing
from basta.listings.schemas import CARD_LOADER_OPTIONS
from basta.listings.visibility import filter_browsable

MAX_FAVORITE_COUNT = 500


def list_favorite_ids(session: Session, user: User) -> Sequence[UUID]:
    return session.scalars(
        select(Favorite.listing_id)
        .join(Favorite.listing)
        .where(Favorite.user_id == user.id, filter_browsable(user.id))
    ).all()


def list_favorites(session: Session, user: User, query: PageQuery) -> PageOfRows[Favorite]:
    statement = (
        select(Favorite)
        .join(Favorite.listing)
        .where(Favorite.user_id == user.id, filter_browsable(user.id))
        .options(contains_eager(Favorite.listing).options(*CARD_LOADER_OPTIONS))
    )
    return load_page(session, statement, query, Favorite.created_at, Favorite.listing_id)


def add_favorite(session: Session, user: User, listing_id: UUID) -> None:
    # FOR KEY SHARE keeps the listing from being deleted before the insert.
    is_browsable = session.scalar(
        select(Listing.id)
        .where(Listing.id == listing_id, filter_browsable(user.id))
        .with_for_update(read=True, key_share=True)
    )
    if not is_browsable:
        raise ListingUnavailableError
    if len({listing_id, *list_favorite_ids(session, user)}) > MAX_FAVORITE_COUNT:
        message = f"A member can have at most {MAX_FAVORITE_COUNT} favorites"
        raise ApiError(422, "favorite_limit_reached", message)
    session.execute(
        insert(Favorite).values(user_id=user.id, listing_id=listing_id).on_conflict_do_nothing()
    )


def remove_favorite(session: Session, user: User, listing_id: UUID) -> None:
    session.execute(delete(Favorite).filter_by(user_id=user.id, listing_id=listing_id))
