"""Delivery marks, read marks, unread counts and typing. A block stops what the other sees."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from basta.accounts.blocks import is_blocked_between
from basta.accounts.models import User
from basta.chat.conversations import get_member_conversation
from basta.chat.expressions import SELECT_TOTAL_UNREAD_COUNT
from basta.chat.models import Conversation, Message
from basta.chat.schemas import (
    RECEIPT_UPDATE,
    TYPING_UPDATE,
    UNREAD_UPDATE,
    ReceiptUpdate,
    TypingUpdate,
    UnreadUpdate,
)
from basta.core.clock import get_current_time
from basta.notifications.inbox import mark_message_notification_read


def mark_delivered(
    session: Session, user: User, conversation_id: UUID, sequence_number: int
) -> None:
    conversation = get_member_conversation(session, user, conversation_id, lock=True)
    read_state = conversation.get_read_state(user.id)
    sequence_number = min(sequence_number, conversation.last_sequence_number)
    if sequence_number <= read_state.delivered_sequence_number or has_block(session, conversation):
        return
    conversation.set_read_state(
        user.id, replace(read_state, delivered_sequence_number=sequence_number)
    )
    emit_receipt_update(session, conversation, user.id)


def mark_read(session: Session, user: User, conversation_id: UUID, sequence_number: int) -> None:
    """Mark the messages up to `sequence_number` as read. Marks never move backwards."""
    conversation = get_member_conversation(session, user, conversation_id, lock=True)
    read_state = conversation.get_read_state(user.id)
    sequence_number = min(sequence_number, conversation.last_sequence_number)
    if sequence_number <= read_state.read_sequence_number:
        return

    is_received = (Message.conversation_id == conversation_id) & (Message.sender_id != user.id)
    unread_count = session.scalars(
        select(func.count()).where(is_received, Message.sequence_number > sequence_number)
    ).one()
    # Under a block the read mark stays behind, so a lower `sequence_number` gets this far.
    unread_count = min(unread_count, read_state.unread_count)
    read_state = replace(read_state, unread_count=unread_count)
    if has_block(session, conversation):
        conversation.set_read_state(user.id, read_state)
    else:
        is_newly_read = Message.sequence_number.between(
            read_state.read_sequence_number + 1, sequence_number
        )
        session.execute(
            update(Message).where(is_received, is_newly_read).values(read_at=get_current_time())
        )
        read_state = replace(
            read_state,
            read_sequence_number=sequence_number,
            delivered_sequence_number=max(sequence_number, read_state.delivered_sequence_number),
        )
        conversation.set_read_state(user.id, read_state)
        emit_receipt_update(session, conversation, user.id)

    emit_unread_update(session, conversation, user.id)
    if unread_count == 0:
        mark_message_notification_read(session, user, conversation_id)


def relay_typing(session: Session, user: User, conversation_id: UUID) -> None:
    conversation = get_member_conversation(session, user, conversation_id)
    if conversation.last_sequence_number > 0 and not has_block(session, conversation):
        payload = TypingUpdate(conversation_id=conversation_id)
        TYPING_UPDATE.emit_to_user(session, conversation.get_other_member_id(user.id), payload)


def count_unread_messages(session: Session, member_id: UUID) -> int:
    total: int = session.scalars(SELECT_TOTAL_UNREAD_COUNT, {"member_id": member_id}).one()
    return total


def has_block(session: Session, conversation: Conversation) -> bool:
    return is_blocked_between(session, conversation.seller_id, conversation.buyer_id)


def emit_unread_update(session: Session, conversation: Conversation, member_id: UUID) -> None:
    payload = UnreadUpdate(
        conversation_id=conversation.id,
        unread_count=conversation.get_read_state(member_id).unread_count,
        total_unread_count=count_unread_messages(session, member_id),
    )
    UNREAD_UPDATE.emit_to_user(session, member_id, payload)


def emit_receipt_update(session: Session, conversation: Conversation, reader_id: UUID) -> None:
    read_state = conversation.get_read_state(reader_id)
    payload = ReceiptUpdate(
        conversation_id=conversation.id,
        delivered_sequence_number=read_state.delivered_sequence_number,
        read_sequence_number=read_state.read_sequence_number,
    )
    RECEIPT_UPDATE.emit_to_user(session, conversation.get_other_member_id(reader_id), payload)
