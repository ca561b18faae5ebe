"""Removes the content that a report is about."""

from sqlalchemy.orm import Session

from basta.accounts.models import Language
from basta.chat.messages import remove_message
from basta.chat.models import Message
from basta.chat.previews import build_preview
from basta.listing_management.removal import remove_listing_content
from basta.moderation.models import Report

AVATAR_LABELS: dict[Language, str] = {"en": "Profile photo", "ar": "الصورة الشخصية"}
LISTING_LABELS: dict[Language, str] = {"en": "Listing", "ar": "إعلان"}


def remove_target(session: Session, report: Report) -> str:
    """Return a short description of what was removed, in its author's language."""
    language = report.reported_user.preferences.language
    match report.target_type:
        case "listing":
            remove_listing_content(session, report.target_id)
            return (report.snapshot and report.snapshot.title) or LISTING_LABELS[language]
        case "message":
            message = session.get_one(Message, report.target_id)
            preview = build_preview(message, language)
            remove_message(session, message)
            return preview
        case "user":
            report.reported_user.avatar_id = None
            return AVATAR_LABELS[language]
