"""Records completed trades, and the buyer's answer where no offer proves the agreement."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.conversations import get_member_conversation
from basta.chat.models import Conversation
from basta.core.errors import ApiError, ForbiddenError, NotFoundError
from basta.core.realtime import ServerEvent
from basta.listings.models import Listing
from basta.notifications.service import notify_member
from basta.offers.models import Offer
from basta.offers.queries import filter_by_listings, filter_by_member
from basta.reviews.models import Deal, DealStatus
from basta.reviews.schemas import DealResponse
from basta.reviews.serializers import serialize_deal

DEAL_UPDATE = ServerEvent("deal:update", DealResponse)


def record_completion(session: Session, listing: Listing) -> None:
    """Call it after `handle_listing_change`. A listing with no counterparty makes no deal."""
    if listing.counterparty_id is None:
        return
    offer_conversations = session.scalars(
        select(Conversation)
        .join(Offer, Offer.conversation_id == Conversation.id)
        .where(
            filter_by_listings([listing.id], "completed"),
            filter_by_member(listing.counterparty_id),
        )
        .order_by(Offer.created_at.desc())
    )
    if conversation := offer_conversations.first():
        _insert_deal(session, conversation, "confirmed")
    else:
        _request_confirmation(session, listing)


def find_conversation_deal(session: Session, user: User, conversation_id: UUID) -> Deal | None:
    conversation = get_member_conversation(session, user, conversation_id)
    return session.scalar(select(Deal).where(Deal.conversation_id == conversation.id))


def answer_deal(session: Session, user: User, deal_id: UUID, status: DealStatus) -> Deal:
    """Confirm or deny a deal. Repeating the answer changes nothing."""
    deal = lock_member_deal(session, user, deal_id)
    if user.id != deal.buyer_id:
        raise ForbiddenError("Only the member whom the owner named can answer")
    if deal.status == "unconfirmed":
        deal.status = status
        emit_deal_update(session, deal)
    elif deal.status != status:
        raise ApiError(409, "deal_already_answered", f"The deal is already {deal.status}")
    return deal


def lock_member_deal(session: Session, user: User, deal_id: UUID) -> Deal:
    deal = session.get(Deal, deal_id, with_for_update={"key_share": True})
    if deal is None or user.id not in deal.member_ids:
        raise NotFoundError("Deal")
    return deal


def emit_deal_update(session: Session, deal: Deal) -> None:
    for member_id in deal.member_ids:
        DEAL_UPDATE.emit_to_user(session, member_id, serialize_deal(deal, member_id))


def _request_confirmation(session: Session, listing: Listing) -> None:
    conversation = session.scalar(
        select(Conversation).where(
            Conversation.listing_id == listing.id, Conversation.buyer_id == listing.counterparty_id
        )
    )
    if conversation and _insert_deal(session, conversation, "unconfirmed"):
        notify_member(
            session,
            user_id=conversation.buyer_id,
            kind="deal_confirmation",
            target_id=conversation.id,
            actor=listing.owner,
            subject=listing.title,
        )


def _insert_deal(session: Session, conversation: Conversation, status: DealStatus) -> Deal | None:
    """Return None if the conversation has a deal, as it does for the second listing of a swap."""
    deal = session.scalar(
        insert(Deal)
        .values(
            conversation_id=conversation.id,
            seller_id=conversation.seller_id,
            buyer_id=conversation.buyer_id,
            status=status,
        )
        .on_conflict_do_nothing(index_elements=[Deal.conversation_id])
        .returning(Deal)
    )
    if deal:
        emit_deal_update(session, deal)
    return deal
