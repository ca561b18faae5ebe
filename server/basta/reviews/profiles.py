"""What a member's profile shows to another member."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from basta.accounts.blocks import exclude_blocked
from basta.accounts.models import User
from basta.core.errors import ApiError
from basta.core.pagination import PageOfRows, PageQuery, load_page
from basta.listings.models import Listing
from basta.listings.schemas import CARD_LOADER_OPTIONS
from basta.reviews.models import Deal, Review


def get_visible_member(session: Session, viewer: User, member_id: UUID) -> User:
    """A blocked, suspended or deleted member is indistinguishable from one who never existed."""
    member = session.scalar(
        select(User).where(
            User.id == member_id,
            User.deleted_at.is_(None),
            User.suspended_at.is_(None),
            exclude_blocked(User.id, viewer.id),
        )
    )
    if member is None:
        raise ApiError(404, "profile_unavailable", "This profile is not available")
    return member


def count_completed_deals(session: Session, member: User) -> int:
    is_member = (Deal.seller_id == member.id) | (Deal.buyer_id == member.id)
    return session.scalars(select(func.count()).where(is_member, Deal.status == "confirmed")).one()


def count_active_listings(session: Session, member: User) -> int:
    return session.scalars(
        select(func.count()).where(Listing.owner_id == member.id, Listing.status == "active")
    ).one()


def list_active_listings(
    session: Session, viewer: User, member_id: UUID, query: PageQuery
) -> PageOfRows[Listing]:
    member = get_visible_member(session, viewer, member_id)
    statement = (
        select(Listing)
        .where(Listing.owner_id == member.id, Listing.status == "active")
        .options(*CARD_LOADER_OPTIONS)
    )
    return load_page(session, statement, query, Listing.created_at, Listing.id)


def list_received_reviews(
    session: Session, viewer: User, member_id: UUID, query: PageQuery
) -> PageOfRows[Review]:
    member = get_visible_member(session, viewer, member_id)
    statement = (
        select(Review)
        .join(Review.author)
        .where(
            Review.subject_id == member.id,
            User.suspended_at.is_(None),
            exclude_blocked(Review.author_id, viewer.id),
        )
        .options(contains_eager(Review.author))
    )
    return load_page(session, statement, query, Review.created_at, Review.id)
