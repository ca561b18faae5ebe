from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from basta.core.clock import get_current_time
from basta.core.worker import periodic_task
from basta.notifications.models import Notification

NOTIFICATION_RETENTION = timedelta(days=90)


@periodic_task(timedelta(hours=6))
def delete_expired_notifications(session: Session) -> None:
    cutoff = get_current_time() - NOTIFICATION_RETENTION
    session.execute(delete(Notification).where(Notification.created_at < cutoff))
