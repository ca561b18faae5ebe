"""Reads a member's conversations and their messages."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from basta.accounts.models import User
from basta.chat.conversations import get_member_conversation
from basta.chat.expressions import (
    IS_BLOCKED_BY_MEMBER,
    IS_BUYER,
    IS_MEMBER,
    IS_SELLER,
    OTHER_MEMBER_ID,
)
from basta.chat.models import Conversation, Message
from basta.chat.schemas import MessageQuery
from basta.core.errors import NotFoundError
from basta.core.pagination import PageOfRows, PageQuery, select_page, split_page
from basta.listings.models import Listing


class ConversationDetails(NamedTuple):
    conversation: Conversation
    other_member: User
    last_message: Message | None
    is_blocked_by_viewer: bool


SELECT_LISTED_IDS = select(Conversation.id).where(
    IS_BUYER | (IS_SELLER & (Conversation.last_sequence_number > 0))
)
SELECT_DETAILS = (
    select(Conversation, User, Message, IS_BLOCKED_BY_MEMBER)
    .join_from(Conversation, User, User.id == OTHER_MEMBER_ID)
    .outerjoin(
        Message,
        (Message.conversation_id == Conversation.id)
        & (Message.sequence_number == Conversation.last_sequence_number),
    )
    .where(Conversation.id.in_(bindparam("ids", expanding=True)), IS_MEMBER)
    .order_by(Conversation.last_activity_at.desc(), Conversation.id.desc())
    .options(joinedload(Conversation.listing, innerjoin=True).joinedload(Listing.cover))
)


def list_conversations(
    session: Session, user: User, query: PageQuery
) -> PageOfRows[ConversationDetails]:
    """List by last activity. A seller does not see a conversation that has no message."""
    statement = select_page(
        SELECT_LISTED_IDS, query, Conversation.last_activity_at, Conversation.id
    )
    conversation_ids = list(session.scalars(statement, {"member_id": user.id}))
    return split_page(
        load_details(session, user, conversation_ids),
        query.page_size,
        lambda details: (details.conversation.last_activity_at, details.conversation.id),
    )


def get_conversation_details(
    session: Session, user: User, conversation_id: UUID
) -> ConversationDetails:
    rows = load_details(session, user, [conversation_id])
    if not rows:
        raise NotFoundError("Conversation")
    return rows[0]


def load_details(
    session: Session, user: User, conversation_ids: list[UUID]
) -> list[ConversationDetails]:
    rows = session.execute(SELECT_DETAILS, {"ids": conversation_ids, "member_id": user.id})
    return [ConversationDetails(*row) for row in rows]


def list_messages(
    session: Session, user: User, conversation_id: UUID, query: MessageQuery
) -> PageOfRows[Message]:
    """List newest first, or oldest first from `after_sequence_number`.

    The cursor is the last sequence number of the previous page, in either direction.
    """
    get_member_conversation(session, user, conversation_id)
    number = Message.sequence_number
    statement = select(Message).where(Message.conversation_id == conversation_id)
    if query.after_sequence_number is not None:
        start = int(query.cursor or query.after_sequence_number)
        statement = statement.where(number > start).order_by(number)
    elif query.cursor:
        statement = statement.where(number < int(query.cursor)).order_by(number.desc())
    else:
        statement = statement.order_by(number.desc())

    messages = session.scalars(statement.limit(query.page_size + 1)).all()
    page = messages[: query.page_size]
    return PageOfRows(page, str(page[-1].sequence_number) if len(messages) > len(page) else None)
