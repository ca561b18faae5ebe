"""Removes the content that a report is about."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.models import Language
from basta.chat.messages import remove_message
from basta.chat.models import Conversation, Message
from basta.chat.previews import build_preview
from basta.listing_management.removal import remove_listing_content
from basta.moderation.models import Report
from basta.notifications.service import replace_listing_title
from basta.offers.decisions import end_removed_offer

AVATAR_LABELS: dict[Language, str] = {"en": "Profile photo", "ar": "الصورة الشخصية"}
REMOVED_LISTING_TITLES: dict[Language, str] = {"en": "Removed listing", "ar": "إعلان محذوف"}


def remove_target(session: Session, report: Report) -> str:
    """Return a short description of what was removed, in its author's language."""
    language = report.reported_user.preferences.language
    match report.target_type:
        case "listing":
            return remove_reported_listing(session, report, REMOVED_LISTING_TITLES[language])
        case "message":
            message = session.get_one(Message, report.target_id)
            preview = build_preview(message, language)
            if message.offer_id:
                end_removed_offer(session, message.offer_id)
            remove_message(session, message)
            return preview
        case "user":
            report.reported_user.avatar_id = None
            return AVATAR_LABELS[language]


def remove_reported_listing(session: Session, report: Report, replacement_title: str) -> str:
    """Return the reported title, which from now on only its author and moderators see."""
    title = (report.snapshot and report.snapshot.title) or replacement_title
    remove_listing_content(session, report.target_id, replacement_title)
    conversation_ids = session.scalars(
        select(Conversation.id).where(Conversation.listing_id == report.target_id)
    )
    replace_listing_title(
        session,
        target_ids=[report.target_id, *conversation_ids],
        owner_id=report.reported_user_id,
        title=title,
        replacement_title=replacement_title,
    )
    return title
