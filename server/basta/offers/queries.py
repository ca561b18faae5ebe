from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import Session, joinedload, selectinload

from basta.accounts.models import User
from basta.chat.conversations import get_member_conversation
from basta.core.errors import NotFoundError
from basta.core.pagination import PageOfRows, PageQuery, load_page
from basta.offers.models import Offer, OfferItem, OfferStatus


def select_offers() -> Select[Offer]:
    """Select offers with everything that `serialize_offer` reads."""
    return select(Offer).options(
        joinedload(Offer.conversation, innerjoin=True),
        selectinload(Offer.items).options(
            joinedload(OfferItem.listing, innerjoin=True), joinedload(OfferItem.photo)
        ),
    )


def filter_by_member(user_id: UUID) -> ColumnElement[bool]:
    return (Offer.sender_id == user_id) | (Offer.recipient_id == user_id)


def filter_by_listings(listing_ids: list[UUID], *statuses: OfferStatus) -> ColumnElement[bool]:
    """Select the offers with one of `statuses` that contain any of the listings."""
    offer_ids = select(OfferItem.offer_id).where(OfferItem.listing_id.in_(listing_ids))
    return Offer.id.in_(offer_ids) & Offer.status.in_(statuses)


def get_member_offer(session: Session, user: User, offer_id: UUID) -> Offer:
    offer = session.scalar(select_offers().where(Offer.id == offer_id, filter_by_member(user.id)))
    if offer is None:
        raise NotFoundError("Offer")
    return offer


def list_conversation_offers(
    session: Session, user: User, conversation_id: UUID, query: PageQuery
) -> PageOfRows[Offer]:
    conversation = get_member_conversation(session, user, conversation_id)
    statement = select_offers().where(Offer.conversation_id == conversation.id)
    return load_page(session, statement, query, Offer.created_at, Offer.id)


def is_listing_referenced(session: Session, listing_id: UUID) -> bool:
    return bool(session.scalar(select(exists().where(OfferItem.listing_id == listing_id))))


def can_view_through_offer(session: Session, listing_id: UUID, user_id: UUID) -> bool:
    member_items = (
        select(OfferItem)
        .join(Offer)
        .where(OfferItem.listing_id == listing_id, filter_by_member(user_id))
    )
    return bool(session.scalar(select(member_items.exists())))
