from uuid import uuid4

import pytest


@pytest.fixture
def listing(seller, create_listing):
    return create_listing(seller)


@pytest.fixture
def start_chat(create_conversation):
    """Opens a conversation and sends a message, which makes the member a contact."""

    def start(member, listing):
        conversation = create_conversation(member, listing)
        member.connect_socket().emit(
            "message:send",
            {
                "clientId": uuid4().hex,
                "conversationId": conversation["id"],
                "kind": "text",
                "text": "Is it available?",
            },
        )
        return conversation

    return start
