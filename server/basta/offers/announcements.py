"""Tells the members of an offer that it changed."""

from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.realtime import ServerEvent
from basta.notifications.models import NotificationKind
from basta.notifications.service import notify_member
from basta.offers.models import Offer
from basta.offers.schemas import OfferResponse
from basta.offers.serializers import serialize_offer

OFFER_UPDATE = ServerEvent("offer:update", OfferResponse)


def emit_offer_update(session: Session, offer: Offer) -> None:
    payload = serialize_offer(offer)
    for member_id in offer.member_ids:
        OFFER_UPDATE.emit_to_user(session, member_id, payload)


def announce_offer(session: Session, offer: Offer, actor: User, kind: NotificationKind) -> None:
    """Update both members' screens, and notify the member who did not act."""
    emit_offer_update(session, offer)
    notify_offer_member(session, offer, offer.get_other_member_id(actor.id), kind, actor)


def notify_offer_member(
    session: Session, offer: Offer, user_id: UUID, kind: NotificationKind, actor: User | None
) -> None:
    notify_member(
        session,
        user_id=user_id,
        kind=kind,
        target_id=offer.conversation_id,
        actor=actor,
        subject=offer.items[0].title,
    )
