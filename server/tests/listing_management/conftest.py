import pytest

from tests.support.chat import ChatClient


@pytest.fixture
def start_chat(create_conversation):
    """Opens a conversation and sends a message, which makes the member a contact."""

    def start(member, listing):
        conversation = create_conversation(member, listing)
        ChatClient(member, conversation["id"]).send_text()
        return conversation

    return start
