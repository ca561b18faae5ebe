"""Copies reported content, so that editing or deleting it does not erase the evidence."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.models import Conversation, Message
from basta.core.errors import NotFoundError
from basta.listings.models import Listing
from basta.moderation.models import Snapshot, SnapshotPhoto, TargetType
from basta.offers.models import Offer


class ReportedContent(NamedTuple):
    author_id: UUID
    snapshot: Snapshot


def capture_content(
    session: Session, reporter: User, target_type: TargetType, target_id: UUID
) -> ReportedContent:
    match target_type:
        case "listing":
            return capture_listing(session, target_id)
        case "message":
            return capture_message(session, reporter, target_id)
        case "user":
            return capture_member(session, target_id)


def capture_listing(session: Session, listing_id: UUID) -> ReportedContent:
    listing = session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError("Listing")
    snapshot = Snapshot(
        title=listing.title,
        text="\n\n".join(filter(None, [listing.description, listing.wants])) or None,
        photos=build_photos(photo.upload_id for photo in listing.photos),
    )
    return ReportedContent(listing.owner_id, snapshot)


def capture_message(session: Session, reporter: User, message_id: UUID) -> ReportedContent:
    """Only a participant can report a message, and so show it to a moderator."""
    message = session.get(Message, message_id)
    if message is None or message.is_removed:
        raise NotFoundError("Message")
    conversation = session.get_one(Conversation, message.conversation_id)
    if reporter.id not in (conversation.seller_id, conversation.buyer_id):
        raise NotFoundError("Message")
    if message.offer_id:
        return capture_offer(session.get_one(Offer, message.offer_id))
    snapshot = Snapshot(
        text=message.text,
        message_kind=message.kind,
        lat=message.lat,
        lng=message.lng,
        photos=build_photos([message.upload_id]),
    )
    return ReportedContent(message.sender_id, snapshot)


def capture_offer(offer: Offer) -> ReportedContent:
    """Keep the title of every item, and the photos of the sender's items."""
    sender_items = (item for item in offer.items if item.listing.owner_id == offer.sender_id)
    snapshot = Snapshot(
        text="\n".join(item.title for item in offer.items),
        message_kind="offer",
        photos=build_photos(item.photo_id for item in sender_items),
    )
    return ReportedContent(offer.sender_id, snapshot)


def capture_member(session: Session, member_id: UUID) -> ReportedContent:
    member = session.get(User, member_id)
    if member is None or member.deleted_at:
        raise NotFoundError("Member")
    snapshot = Snapshot(title=member.display_name, photos=build_photos([member.avatar_id]))
    return ReportedContent(member.id, snapshot)


def build_photos(upload_ids: Iterable[UUID | None]) -> list[SnapshotPhoto]:
    return [
        SnapshotPhoto(position=position, upload_id=upload_id)
        for position, upload_id in enumerate(upload_ids)
        if upload_id
    ]
