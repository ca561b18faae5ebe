"""The socket events that the app sends."""

from functools import partial

from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.accounts.sockets import socket_event
from basta.chat import messages, receipts
from basta.chat.schemas import (
    MESSAGE_ACK,
    MESSAGE_ERROR,
    MessageAck,
    MessageError,
    ReceiptRequest,
    SendMessageRequest,
    TypingRequest,
)
from basta.chat.tasks import notify_of_unread_message
from basta.core.database import run_after_commit
from basta.core.errors import ApiError
from basta.core.job_outbox import enqueue_job


def emit_message_error(raw_payload: object, error: ApiError) -> None:
    client_id = raw_payload.get("clientId") if isinstance(raw_payload, dict) else None
    is_text = isinstance(client_id, str) and client_id.isascii()
    MESSAGE_ERROR.emit_to_sender(
        MessageError(
            client_id=client_id if is_text else None, code=error.code, message=error.message
        )
    )


@socket_event("message:send", SendMessageRequest, on_error=emit_message_error)
def handle_message_send(session: Session, user: User, request: SendMessageRequest) -> None:
    message = messages.send_message(session, user, request)
    ack = MessageAck.model_validate(message)
    run_after_commit(session, partial(MESSAGE_ACK.emit_to_sender, ack))
    # Queued last, so that the broker never delays the acknowledgement. The job is idempotent.
    enqueue_job(session, notify_of_unread_message, message.conversation_id, user.id)


@socket_event("message:delivered", ReceiptRequest)
def handle_message_delivered(session: Session, user: User, request: ReceiptRequest) -> None:
    receipts.mark_delivered(session, user, request.conversation_id, request.sequence_number)


@socket_event("message:read", ReceiptRequest)
def handle_message_read(session: Session, user: User, request: ReceiptRequest) -> None:
    receipts.mark_read(session, user, request.conversation_id, request.sequence_number)


@socket_event("typing:start", TypingRequest)
def handle_typing_start(session: Session, user: User, request: TypingRequest) -> None:
    receipts.relay_typing(session, user, request.conversation_id)
