from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.messages import remove_message
from basta.chat.models import Message


def erase_member_data(session: Session, user: User) -> None:
    """Remove the member's photos and pins. Their text stays in the other member's history."""
    messages = session.scalars(
        select(Message)
        .where(
            Message.sender_id == user.id,
            Message.kind.in_(("photo", "location")),
            ~Message.is_removed,
        )
        .order_by(Message.conversation_id)
    ).all()
    for message in messages:
        remove_message(session, message)
