"""One-line summaries of messages, for notifications."""

from basta.accounts.models import Language
from basta.chat.models import Message, MessageKind

MAX_PREVIEW_LENGTH = 140

KIND_LABELS: dict[Language, dict[MessageKind, str]] = {
    "en": {"text": "Message", "photo": "Photo", "location": "Shared a location", "offer": "Offer"},
    "ar": {"text": "رسالة", "photo": "صورة", "location": "موقع على الخريطة", "offer": "عرض"},
}


def build_preview(message: Message, language: Language) -> str:
    if message.text is None:
        return KIND_LABELS[language][message.kind]
    line = " ".join(message.text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"
