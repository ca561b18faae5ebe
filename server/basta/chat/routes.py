from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.accounts.blocks import load_blocked_ids
from basta.chat import conversations, history, receipts
from basta.chat.schemas import (
    Conversation,
    ConversationPage,
    MessagePage,
    MessageQuery,
    OpenConversationRequest,
    UnreadTotal,
)
from basta.chat.serializers import serialize_conversation, serialize_message
from basta.core.database import get_session
from basta.core.pagination import PageQuery

blueprint = APIBlueprint("chat", __name__)


@blueprint.post("/conversations")
@blueprint.input(OpenConversationRequest)
@blueprint.output(Conversation)
def open_conversation(json_data: OpenConversationRequest) -> Conversation:
    """Return the member's conversation about a listing, creating it on first use."""
    session, user = get_session(), get_current_user()
    conversation = conversations.open_conversation(session, user, json_data.listing_id)
    details = history.get_conversation_details(session, user, conversation.id)
    return serialize_conversation(details, user.id, load_blocked_ids(session, user.id))


@blueprint.get("/conversations")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ConversationPage)
def list_conversations(query_data: PageQuery) -> ConversationPage:
    """List the member's conversations, most recently active first."""
    session, user = get_session(), get_current_user()
    page = history.list_conversations(session, user, query_data)
    blocked_ids = load_blocked_ids(session, user.id)
    items = [serialize_conversation(details, user.id, blocked_ids) for details in page.rows]
    return ConversationPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/conversations/unread-count")
@blueprint.output(UnreadTotal)
def count_unread_messages() -> UnreadTotal:
    """Count the member's unread messages in all conversations."""
    total = receipts.count_unread_messages(get_session(), get_current_user().id)
    return UnreadTotal(total_unread_count=total)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(Conversation)
def get_conversation(conversation_id: UUID) -> Conversation:
    """Return one of the member's conversations."""
    session, user = get_session(), get_current_user()
    details = history.get_conversation_details(session, user, conversation_id)
    return serialize_conversation(details, user.id, load_blocked_ids(session, user.id))


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query_data: MessageQuery) -> MessagePage:
    """List messages newest first, or oldest first from `afterSequenceNumber`."""
    page = history.list_messages(get_session(), get_current_user(), conversation_id, query_data)
    items = [serialize_message(message) for message in page.rows]
    return MessagePage(items=items, next_cursor=page.next_cursor)
