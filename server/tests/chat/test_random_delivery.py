"""Random sends, retries, reconnects and reads, compared with a list of what was sent."""

import random

import pytest

from tests.support.chat import ChatClient


@pytest.mark.parametrize("seed", range(3))
def test_history_and_unread_counts_match_what_was_sent(seller, buyer, conversation, seed):
    generator = random.Random(seed)
    chats = {member: ChatClient(member, conversation["id"]) for member in (seller, buyer)}
    read_marks = dict.fromkeys(chats, 0)
    sent_messages = []

    for step in range(80):
        member = generator.choice([seller, buyer])
        match generator.choice(["send", "send", "retry", "reconnect", "read"]):
            case "send":
                chats[member].send_text(clientId=str(step))
                sent_messages.append((member, str(step)))
            case "retry" if sent_messages:
                sender, client_id = generator.choice(sent_messages)
                chats[sender].send_text(clientId=client_id)
            case "reconnect":
                chats[member].socket.test_client.disconnect()
                chats[member] = ChatClient(member, conversation["id"])
            case "read":
                sequence_number = generator.randint(0, len(sent_messages))
                chats[member].emit("message:read", sequenceNumber=sequence_number)
                read_marks[member] = max(read_marks[member], sequence_number)

    for member, chat in chats.items():
        history = [(message["senderId"], message["clientId"]) for message in chat.get_messages()]
        assert history == [(sender.id, client_id) for sender, client_id in sent_messages]
        unread = [sender for sender, _ in sent_messages[read_marks[member] :] if sender != member]
        assert chat.get_conversation()["unreadCount"] == len(unread)
