from basta.accounts.models import Preferences
from basta.notifications import models
from basta.notifications.schemas import Notification
from basta.notifications.texts import render_text


def serialize_notification(
    notification: models.Notification, preferences: Preferences
) -> Notification:
    text = render_text(notification, preferences.language)
    return Notification(
        id=notification.id,
        user_id=notification.user_id,
        kind=notification.kind,
        target_id=notification.target_id,
        title=text.title,
        body=text.body,
        read=notification.is_read,
        should_alert=is_alert_enabled(notification.kind, preferences),
        created_at=notification.created_at,
    )


def is_alert_enabled(kind: models.NotificationKind, preferences: Preferences) -> bool:
    if kind in ("content_removed", "suspension_lifted"):
        return True
    if kind == "message" or kind.startswith("offer_"):
        return preferences.notify_messages
    return preferences.notify_listings
