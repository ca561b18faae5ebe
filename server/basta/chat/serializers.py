from uuid import UUID

from basta.accounts.member_summary import serialize_member
from basta.chat import schemas
from basta.chat.history import ConversationDetails
from basta.chat.models import Message
from basta.listings.models import Listing
from basta.media.serializers import serialize_photo


def serialize_message(message: Message) -> schemas.Message:
    photo = serialize_photo(message.upload) if message.upload else None
    return schemas.Message(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number,
        sender_id=message.sender_id,
        client_id=message.client_id,
        kind=message.kind,
        text=message.text,
        photo_url=photo.url if photo else None,
        photo=photo,
        lat=message.lat,
        lng=message.lng,
        offer_id=message.offer_id,
        is_removed=message.is_removed,
        sent_at=message.sent_at,
        read_at=message.read_at,
    )


def serialize_listing(listing: Listing, viewer_id: UUID) -> schemas.ConversationListing:
    is_reserved = listing.status == "reserved"
    return schemas.ConversationListing(
        id=listing.id,
        title=listing.title,
        type=listing.type,
        status=listing.status,
        price_minor=listing.price_minor,
        currency=listing.currency,
        photo=serialize_photo(listing.cover.upload) if listing.cover else None,
        is_reserved_for_viewer=is_reserved and listing.counterparty_id == viewer_id,
    )


def serialize_conversation(details: ConversationDetails, viewer_id: UUID) -> schemas.Conversation:
    conversation = details.conversation
    other_read_state = conversation.get_read_state(details.other_member.id)
    return schemas.Conversation(
        id=conversation.id,
        listing_id=conversation.listing_id,
        seller_id=conversation.seller_id,
        buyer_id=conversation.buyer_id,
        listing=serialize_listing(conversation.listing, viewer_id),
        other_member=serialize_member(details.other_member),
        last_message=serialize_message(details.last_message) if details.last_message else None,
        unread_count=conversation.get_read_state(viewer_id).unread_count,
        delivered_sequence_number=other_read_state.delivered_sequence_number,
        read_sequence_number=other_read_state.read_sequence_number,
        is_blocked_by_viewer=details.is_blocked_by_viewer,
    )
