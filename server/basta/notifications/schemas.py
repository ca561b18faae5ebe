from datetime import datetime
from uuid import UUID

from basta.core.pagination import Page
from basta.core.realtime import ServerEvent
from basta.core.schemas import ResponseSchema
from basta.notifications import models


class Notification(ResponseSchema):
    id: UUID
    user_id: UUID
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
