"""The owner's view of their listings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from basta.accounts.blocks import exclude_blocked
from basta.accounts.models import User
from basta.chat.models import Conversation
from basta.core.pagination import (
    MAX_PAGE_SIZE,
    PageOfRows,
    select_page,
    split_page,
)
from basta.listing_management.access import check_ownership
from basta.listing_management.schemas import OwnListingsQuery
from basta.listings.models import Listing
from basta.listings.schemas import CARD_LOADER_OPTIONS

# The seller does not see a conversation until it has a message.
HAS_MESSAGES = Conversation.last_sequence_number > 0


def list_own_listings(
    session: Session, owner: User, query: OwnListingsQuery
) -> PageOfRows[tuple[Listing, int]]:
    """Return each listing with its number of conversations, newest first."""
    conversation_count = (
        select(func.count())
        .where(Conversation.listing_id == Listing.id, HAS_MESSAGES)
        .scalar_subquery()
    )
    statement = (
        select(Listing, conversation_count)
        .where(Listing.owner_id == owner.id, Listing.status == query.status)
        .options(*CARD_LOADER_OPTIONS)
    )
    rows = session.execute(select_page(statement, query, Listing.created_at, Listing.id)).all()
    return split_page(rows, query.page_size, lambda row: (row[0].created_at, row[0].id))


def list_contacts(session: Session, owner: User, listing_id: UUID) -> Sequence[tuple[User, UUID]]:
    """Return the members who chatted about the listing, each with the conversation's ID."""
    check_ownership(session, owner, listing_id)
    query = _select_contacts(owner.id, listing_id).order_by(Conversation.created_at.desc())
    return session.execute(query.limit(MAX_PAGE_SIZE)).all()


def is_contact(session: Session, listing: Listing, user_id: UUID) -> bool:
    query = _select_contacts(listing.owner_id, listing.id).where(User.id == user_id)
    return bool(session.scalar(select(query.exists())))


def _select_contacts(owner_id: UUID, listing_id: UUID) -> Select[User, UUID]:
    return (
        select(User, Conversation.id)
        .join(Conversation, Conversation.buyer_id == User.id)
        .where(
            Conversation.listing_id == listing_id,
            HAS_MESSAGES,
            User.deleted_at.is_(None),
            User.suspended_at.is_(None),
            exclude_blocked(User.id, owner_id),
        )
    )
