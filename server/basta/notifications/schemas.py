from datetime import datetime
from uuid import UUID

from basta.accounts.models import Preferences
from basta.core.pagination import Page
from basta.core.realtime import ServerEvent
from basta.core.schemas import ResponseSchema
from basta.notifications import models
from basta.notifications.texts import render_text


class Notification(ResponseSchema):
    id: UUID
    kind: models.NotificationKind
    target_id: UUID | None
    title: str
    body: str
    read: bool
    # False when the member's toggles suppress the banner and the system notification.
    should_alert: bool
    created_at: datetime


class NotificationPage(Page[Notification]):
    pass


class UnreadNotificationCount(ResponseSchema):
    unread_count: int


NOTIFICATION_NEW = ServerEvent("notification:new", Notification)
NOTIFICATION_READ = ServerEvent("notification:read", UnreadNotificationCount)


def serialize_notification(
    notification: models.Notification, preferences: Preferences
) -> Notification:
    text = render_text(notification, preferences.language)
    return Notification(
        id=notification.id,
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
