"""A member's open conversation, driven over a socket as the app drives it."""

from uuid import uuid4


class ChatClient:
    def __init__(self, member, conversation_id):
        self.member = member
        self.conversation_id = conversation_id
        self.socket = member.connect_socket()
        self.get_payloads = self.socket.get_payloads

    def emit(self, name, **fields):
        self.socket.emit(name, {"conversationId": self.conversation_id, **fields})

    def send_message(self, **fields):
        """Return the `message:ack` or `message:error` that answers the message."""
        ack_count = len(self.get_payloads("message:ack"))
        self.emit("message:send", **{"clientId": uuid4().hex} | fields)
        acks = self.get_payloads("message:ack")
        return acks[-1] if len(acks) > ack_count else self.get_payloads("message:error")[-1]

    def send_text(self, text="Is it available?", **fields):
        return self.send_message(kind="text", text=text, **fields)

    def get_conversation(self):
        return self.member.get(f"/conversations/{self.conversation_id}").json

    def get_message_page(self, **query):
        path = f"/conversations/{self.conversation_id}/messages"
        return self.member.get(path, query_string=query).json

    def get_messages(self):
        """Return the messages, oldest first."""
        return self.get_message_page(afterSequenceNumber=0, pageSize=200)["items"]
