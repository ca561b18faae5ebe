"""The wording of notifications, in each language."""

from typing import NamedTuple

from basta.accounts.models import Language
from basta.notifications.models import Notification, NotificationKind

FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"


class NotificationText(NamedTuple):
    title: str
    body: str


DELETED_MEMBER_NAMES: dict[Language, str] = {"en": "Deleted member", "ar": "عضو محذوف"}

TEMPLATES: dict[Language, dict[NotificationKind, tuple[str, str]]] = {
    "en": {
        "message": ("{actor}", "New message"),
        "reserved": ("Listing reserved", "“{subject}” has been reserved."),
        "completed": ("Listing completed", "“{subject}” is no longer available."),
        "offer_received": ("New offer", "{actor} made an offer on “{subject}”."),
        "offer_accepted": ("Offer accepted", "{actor} accepted your offer on “{subject}”."),
        "offer_declined": ("Offer declined", "{actor} declined your offer on “{subject}”."),
        "offer_countered": ("Counter-offer", "{actor} sent a counter-offer on “{subject}”."),
        "offer_withdrawn": ("Offer withdrawn", "{actor} withdrew their offer on “{subject}”."),
        "offer_cancelled": ("Offer cancelled", "The offer on “{subject}” no longer stands."),
        "offer_completed": ("Deal completed", "{actor} marked the deal for “{subject}” completed."),
        "deal_confirmation": ("Confirm your deal", "Did you get “{subject}” from {actor}?"),
        "review_received": ("New review", "{actor} reviewed your deal for “{subject}”."),
        "match": ("New swap match", "“{body}” could be a swap for your “{subject}”."),
        "saved_search": ("New for your saved search", "“{subject}” was just posted nearby."),
        "content_removed": (
            "Content removed",
            "A moderator removed “{subject}” because it broke the community rules.",
        ),
        "suspension_lifted": ("Welcome back", "Your account is no longer suspended."),
    },
    "ar": {
        "message": ("{actor}", "رسالة جديدة"),
        "reserved": ("غرض محجوز", "تم حجز «{subject}»."),
        "completed": ("لم يعد متوفرًا", "تم بيع الغرض «{subject}» أو مقايضته."),
        "offer_received": ("عرض جديد", "وصلك عرض من {actor} على «{subject}»."),
        "offer_accepted": ("قُبل عرضك", "وصلتك موافقة {actor} على عرضك بخصوص «{subject}»."),
        "offer_declined": ("رُفض عرضك", "وصلك اعتذار من {actor} عن عرضك على «{subject}»."),
        "offer_countered": ("عرض بديل", "وصلك عرض بديل من {actor} على «{subject}»."),
        "offer_withdrawn": ("سُحب العرض", "سُحب عرض {actor} على «{subject}»."),
        "offer_cancelled": ("أُلغي العرض", "لم يعد العرض على «{subject}» ساريًا."),
        "offer_completed": ("تمّت الصفقة", "تمّت صفقة «{subject}» مع {actor}."),
        "deal_confirmation": ("تأكيد الصفقة", "هل استلمت «{subject}» من {actor}؟"),
        "review_received": ("تقييم جديد", "وصلك تقييم من {actor} عن صفقة «{subject}»."),
        "match": ("فرصة مقايضة جديدة", "قد تناسبك مقايضة «{subject}» بـ«{body}»."),
        "saved_search": ("جديد في بحثك المحفوظ", "إعلان جديد بالقرب منك: «{subject}»."),
        "content_removed": (
            "أُزيل محتوى",
            "أزال أحد المشرفين «{subject}» بسبب مخالفة قواعد المجتمع.",
        ),
        "suspension_lifted": ("أهلًا بعودتك", "رُفع الإيقاف عن حسابك."),
    },
}


def render_text(notification: Notification, language: Language) -> NotificationText:
    actor = notification.actor
    deleted_name = DELETED_MEMBER_NAMES[language]
    actor_name = actor.display_name if actor and not actor.deleted_at else deleted_name
    if notification.kind == "message" and notification.body:
        return NotificationText(actor_name, notification.body)
    title, body = TEMPLATES[language][notification.kind]
    return NotificationText(
        title.format(actor=actor_name),
        body.format(
            actor=isolate_text(actor_name),
            subject=isolate_text(notification.subject),
            body=isolate_text(notification.body),
        ),
    )


def isolate_text(text: str) -> str:
    """Keep the direction of a member's `text` from reordering the sentence around it."""
    return f"{FIRST_STRONG_ISOLATE}{text}{POP_DIRECTIONAL_ISOLATE}"
