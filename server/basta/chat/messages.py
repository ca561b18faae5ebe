"""Stores messages exactly once and in order, and removes their content."""

from dataclasses import replace
from uuid import UUID

import limits
from psycopg.errors import UniqueViolation
from sqlalchemy import Uuid, bindparam, delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from basta.accounts.blocks import MemberBlockedError
from basta.accounts.models import Block, User
from basta.chat.conversations import get_member_conversation
from basta.chat.models import Conversation, Message
from basta.chat.receipts import emit_unread_update
from basta.chat.schemas import MESSAGE_NEW, MESSAGE_UPDATE, SendMessageRequest
from basta.chat.serializers import serialize_message
from basta.core.clock import get_current_time
from basta.core.errors import ApiError
from basta.core.rate_limits import RateLimit, consume_rate_limit
from basta.media.models import UploadGrant
from basta.media.service import get_own_uploads, grant_access
from basta.notifications.service import delete_message_notification

MESSAGE_LIMIT = RateLimit("messages", limits.parse("120/minute"))

SENDER_ID = bindparam("sender_id", type_=Uuid())
RECIPIENT_ID = bindparam("recipient_id", type_=Uuid())
SELECT_SEND_CHECKS = select(
    select(Message.id)
    .where(Message.sender_id == SENDER_ID, Message.client_id == bindparam("client_id"))
    .scalar_subquery()
    .label("duplicate_id"),
    exists()
    .where(
        Block.blocker_id.in_([SENDER_ID, RECIPIENT_ID]),
        Block.blocked_id.in_([SENDER_ID, RECIPIENT_ID]),
    )
    .label("is_blocked"),
    (User.deleted_at.is_(None) & User.suspended_at.is_(None)).label("is_recipient_active"),
).where(User.id == RECIPIENT_ID)


class MemberUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "member_unavailable", "This member is no longer available")


class ClientIdConflictError(ApiError):
    def __init__(self, client_id: str) -> None:
        super().__init__(409, "client_id_conflict", f"clientId {client_id} is already in use")


def send_message(session: Session, sender: User, request: SendMessageRequest) -> Message:
    """Store the message, or return the one that already has its `client_id`."""
    conversation = get_member_conversation(session, sender, request.conversation_id, lock=True)
    if duplicate := check_message(session, conversation, sender, request.client_id):
        return duplicate

    recipient_id = conversation.get_other_member_id(sender.id)
    upload = None
    if request.photo_url is not None:
        [upload] = get_own_uploads(session, sender.id, [request.photo_url], "message", "photoUrl")
        grant_access(session, upload, recipient_id)
    message = Message(
        sender_id=sender.id,
        client_id=request.client_id,
        kind=request.kind,
        text=request.text,
        upload=upload,
        lat=request.lat,
        lng=request.lng,
    )
    append_message(session, conversation, message)
    return message


def append_offer_message(
    session: Session, conversation: Conversation, sender: User, offer_id: UUID, client_id: str
) -> Message:
    """Show an offer in the conversation. It counts as unread and creates no notification."""
    conversation = get_member_conversation(session, sender, conversation.id, lock=True)
    if check_message(session, conversation, sender, client_id):
        raise ClientIdConflictError(client_id)
    message = Message(
        sender_id=sender.id, client_id=client_id, kind="offer", offer_id=offer_id, upload=None
    )
    append_message(session, conversation, message)
    return message


def check_message(
    session: Session, conversation: Conversation, sender: User, client_id: str
) -> Message | None:
    """Return the stored message if this is a retry; otherwise raise unless sending is allowed.

    A retry succeeds even after a block, because its message has already been delivered.
    """
    recipient_id = conversation.get_other_member_id(sender.id)
    checks = session.execute(
        SELECT_SEND_CHECKS,
        {"sender_id": sender.id, "recipient_id": recipient_id, "client_id": client_id},
    ).one()
    if checks.duplicate_id:
        duplicate = session.get_one(Message, checks.duplicate_id)
        if duplicate.conversation_id != conversation.id:
            raise ClientIdConflictError(client_id)
        return duplicate
    if checks.is_blocked:
        raise MemberBlockedError
    if not checks.is_recipient_active:
        raise MemberUnavailableError
    consume_rate_limit(MESSAGE_LIMIT, sender.id)
    return None


def append_message(session: Session, conversation: Conversation, message: Message) -> None:
    """Give `message` the next sequence number of the locked `conversation`, and deliver it."""
    recipient_id = conversation.get_other_member_id(message.sender_id)
    read_state = conversation.get_read_state(recipient_id)
    conversation.set_read_state(
        recipient_id, replace(read_state, unread_count=read_state.unread_count + 1)
    )
    conversation.last_sequence_number += 1
    conversation.last_activity_at = get_current_time()
    message.conversation_id = conversation.id
    message.sequence_number = conversation.last_sequence_number
    message.sent_at = conversation.last_activity_at
    insert_message(session, message)

    payload = serialize_message(message)
    MESSAGE_NEW.emit_to_user(session, recipient_id, payload)
    MESSAGE_NEW.emit_to_user(session, message.sender_id, payload)
    emit_unread_update(session, conversation, recipient_id)


def insert_message(session: Session, message: Message) -> None:
    """Insert `message`. A send into another conversation can take its `client_id` first."""
    client_id = message.client_id
    session.add(message)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ClientIdConflictError(client_id) from error
        raise


def remove_message(session: Session, message: Message) -> None:
    """Erase the content of `message` for both members, and its preview in a notification."""
    conversation = session.get_one(
        Conversation, message.conversation_id, with_for_update={"key_share": True}
    )
    recipient_id = conversation.get_other_member_id(message.sender_id)
    session.execute(
        delete(UploadGrant).filter_by(upload_id=message.upload_id, user_id=recipient_id)
    )
    message.is_removed = True
    message.text = message.upload = message.lat = message.lng = message.offer_id = None
    session.flush()

    delete_message_notification(session, recipient_id, conversation.id)
    payload = serialize_message(message)
    MESSAGE_UPDATE.emit_to_user(session, recipient_id, payload)
    MESSAGE_UPDATE.emit_to_user(session, message.sender_id, payload)
