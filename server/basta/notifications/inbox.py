"""Lists a member's notifications and tracks which are read."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session, joinedload

from basta.accounts.models import User
from basta.core.errors import NotFoundError
from basta.core.pagination import PageOfRows, PageQuery, load_page
from basta.notifications.models import Notification
from basta.notifications.schemas import NOTIFICATION_READ, UnreadNotificationCount


def list_notifications(session: Session, user: User, query: PageQuery) -> PageOfRows[Notification]:
    statement = (
        select(Notification)
        .where(Notification.user_id == user.id)
        .options(joinedload(Notification.actor))
    )
    return load_page(session, statement, query, Notification.created_at, Notification.id)


def count_unread_notifications(session: Session, user: User) -> int:
    return session.scalars(
        select(func.count()).where(Notification.user_id == user.id, ~Notification.is_read)
    ).one()


def mark_notification_read(session: Session, user: User, notification_id: UUID) -> None:
    notification = session.get(Notification, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError("Notification")
    mark_notifications_read(session, user, Notification.id == notification_id)


def mark_message_notification_read(session: Session, user: User, conversation_id: UUID) -> None:
    mark_notifications_read(
        session, user, Notification.kind == "message", Notification.target_id == conversation_id
    )


def mark_notifications_read(session: Session, user: User, *conditions: ColumnElement[bool]) -> None:
    """Mark the member's notifications that meet `conditions`, and tell their devices."""
    changed_ids = session.scalars(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.is_read, *conditions)
        .values(is_read=True)
        .returning(Notification.id)
    ).all()
    if changed_ids:
        payload = UnreadNotificationCount(unread_count=count_unread_notifications(session, user))
        NOTIFICATION_READ.emit_to_user(session, user.id, payload)
