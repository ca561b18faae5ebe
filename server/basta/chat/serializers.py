from collections.abc import Container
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


def serialize_conversation(
    details: ConversationDetails, viewer_id: UUID, blocked_ids: Container[UUID]
) -> schemas.Conversation:
    conversation, last_message = details.conversation, details.last_message
    other_read_state = conversation.get_read_state(details.other_member.id)
    unread_counts = {
        viewer_id: conversation.get_read_state(viewer_id).unread_count,
        # Across a block, the other member's count would serve as a read receipt.
        details.other_member.id: (
            0 if details.other_member.id in blocked_ids else other_read_state.unread_count
        ),
    }
    return schemas.Conversation(
        id=conversation.id,
        listing_id=conversation.listing_id,
        seller_id=conversation.seller_id,
        buyer_id=conversation.buyer_id,
        listing=serialize_listing(conversation.listing, viewer_id),
        other_member=serialize_member(details.other_member),
        last_message=serialize_message(last_message) if last_message else None,
        last_message_text=(last_message and last_message.text) or "",
        last_message_at=conversation.last_activity_at,
        unread_by_seller=unread_counts[conversation.seller_id],
        unread_by_buyer=unread_counts[conversation.buyer_id],
        unread_count=unread_counts[viewer_id],
        delivered_sequence_number=other_read_state.delivered_sequence_number,
        read_sequence_number=other_read_state.read_sequence_number,
        is_blocked_by_viewer=details.is_blocked_by_viewer,
    )
