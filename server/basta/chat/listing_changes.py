"""Tells the members who chat about a listing that it has changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.blocks import exclude_blocked
from basta.chat.models import Conversation
from basta.chat.schemas import LISTING_UPDATE, ConversationListingUpdate
from basta.chat.serializers import serialize_listing
from basta.listings.models import Listing, ListingStatus
from basta.notifications.service import notify_member


def announce_listing_change(
    session: Session,
    listing: Listing,
    previous_status: ListingStatus,
    unnotified_ids: Collection[UUID] = (),
) -> None:
    """Emit `listing:update`, and notify the buyers if the listing became reserved or completed.

    `unnotified_ids` are buyers who learn of it another way, as from an accepted offer.
    """
    conversations = session.scalars(
        select(Conversation).where(
            Conversation.listing_id == listing.id,
            exclude_blocked(Conversation.buyer_id, listing.owner_id),
        )
    ).all()
    for conversation in conversations:
        emit_listing_update(session, conversation, listing, conversation.buyer_id)
        if conversation.last_sequence_number > 0:
            emit_listing_update(session, conversation, listing, conversation.seller_id)

    if listing.status == previous_status or listing.status not in ("reserved", "completed"):
        return
    for conversation in conversations:
        if conversation.buyer_id not in unnotified_ids:
            notify_member(
                session,
                user_id=conversation.buyer_id,
                kind=listing.status,
                target_id=conversation.id,
                actor=listing.owner,
                subject=listing.title,
            )


def emit_listing_update(
    session: Session, conversation: Conversation, listing: Listing, member_id: UUID
) -> None:
    payload = ConversationListingUpdate(
        conversation_id=conversation.id, listing=serialize_listing(listing, member_id)
    )
    LISTING_UPDATE.emit_to_user(session, member_id, payload)
