"""Opens conversations, and checks who may use one."""

from uuid import UUID

import limits
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from basta.accounts.blocks import MemberBlockedError, is_blocked_between
from basta.accounts.models import User
from basta.chat.expressions import IS_MEMBER
from basta.chat.models import Conversation
from basta.core.errors import ApiError, NotFoundError
from basta.core.rate_limits import RateLimit, consume_rate_limit
from basta.listings.errors import ListingUnavailableError
from basta.listings.status import lock_listings

NEW_CONVERSATION_LIMIT = RateLimit(
    "new conversations", limits.parse("60/hour"), "conversation_limit_reached"
)

SELECT_CONVERSATION = select(Conversation).where(Conversation.id == bindparam("id"), IS_MEMBER)
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


def open_conversation(session: Session, user: User, listing_id: UUID) -> Conversation:
    """Return the member's conversation about the listing, creating it on first use.

    Locks the listing, so that simultaneous opens create one row and a deletion sees it.
    """
    listing = next(iter(lock_listings(session, [listing_id])), None)
    if listing is None:
        raise ListingUnavailableError
    if listing.owner_id == user.id:
        raise ApiError(403, "own_listing", "You can't chat on your own listing")
    if is_blocked_between(session, user.id, listing.owner_id):
        raise MemberBlockedError

    conversation = session.scalar(
        select(Conversation).filter_by(listing_id=listing_id, buyer_id=user.id)
    )
    if conversation:
        return conversation
    if listing.status != "active" or listing.owner.suspended_at:
        raise ListingUnavailableError
    consume_rate_limit(NEW_CONVERSATION_LIMIT, user.id)
    conversation = Conversation(listing=listing, seller_id=listing.owner_id, buyer_id=user.id)
    session.add(conversation)
    session.flush()
    return conversation


def get_member_conversation(
    session: Session, user: User, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    """Raise a 404 error unless `user` is the seller or buyer. Lock any listings before `lock`."""
    statement = LOCK_CONVERSATION if lock else SELECT_CONVERSATION
    conversation = session.scalar(statement, {"id": conversation_id, "member_id": user.id})
    if conversation is None:
        raise NotFoundError("Conversation")
    return conversation
