from uuid import UUID

from apiflask import APIBlueprint

from basta.accounts.authentication import get_current_user
from basta.core.database import get_session
from basta.core.pagination import PageQuery
from basta.notifications import inbox
from basta.notifications.schemas import NotificationPage, UnreadNotificationCount
from basta.notifications.serializers import serialize_notification

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.input(PageQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(query_data: PageQuery) -> NotificationPage:
    """List the member's notifications, newest first, in the member's language."""
    user = get_current_user()
    page = inbox.list_notifications(get_session(), user, query_data)
    items = [serialize_notification(row, user.preferences) for row in page.rows]
    return NotificationPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/notifications/unread-count")
@blueprint.output(UnreadNotificationCount)
def count_unread_notifications() -> UnreadNotificationCount:
    """Count the member's unread notifications."""
    unread_count = inbox.count_unread_notifications(get_session(), get_current_user())
    return UnreadNotificationCount(unread_count=unread_count)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.output({}, status_code=204)
def mark_notification_read(notification_id: UUID) -> str:
    """Mark one notification as read."""
    inbox.mark_notification_read(get_session(), get_current_user(), notification_id)
    return ""


@blueprint.post("/notifications/read")
@blueprint.output({}, status_code=204)
def mark_all_notifications_read() -> str:
    """Mark all of the member's notifications as read."""
    inbox.mark_notifications_read(get_session(), get_current_user())
    return ""
