from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.chat.models import Conversation, Message
from basta.chat.previews import build_preview
from basta.core.job_outbox import job
from basta.notifications.service import find_recipient, upsert_message_notification


@job
def notify_of_unread_message(session: Session, conversation_id: UUID, sender_id: UUID) -> None:
    """Notify the other member of the sender's newest unread message, if there still is one."""
    # The lock keeps a simultaneous `message:read` from leaving the notification unread.
    conversation = session.get_one(Conversation, conversation_id, with_for_update={"read": True})
    recipient_id = conversation.get_other_member_id(sender_id)
    message = session.scalar(
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.sender_id == sender_id,
            Message.sequence_number
            > conversation.get_read_state(recipient_id).read_sequence_number,
            Message.kind != "offer",
            ~Message.is_removed,
        )
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    if message and (recipient := find_recipient(session, recipient_id, sender_id)):
        upsert_message_notification(
            session,
            recipient,
            conversation_id=conversation_id,
            sender_id=sender_id,
            preview=build_preview(message, recipient.preferences.language),
            sent_at=message.sent_at,
        )
