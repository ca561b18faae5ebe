"""Creates notifications for the other features."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from basta.accounts.blocks import is_blocked_between
from basta.accounts.models import User
from basta.core.job_outbox import enqueue_job, job
from basta.notifications.models import IS_MESSAGE_KIND, Notification, NotificationKind
from basta.notifications.schemas import NOTIFICATION_NEW
from basta.notifications.serializers import serialize_notification


def notify_member(
    session: Session,
    *,
    user_id: UUID,
    kind: NotificationKind,
    target_id: UUID | None,
    actor: User | None = None,
    subject: str = "",
    body: str = "",
) -> None:
    """Queue a notification. It is dropped if `user_id` and `actor` have a block by then."""
    actor_id = actor.id if actor else None
    enqueue_job(session, create_notification, user_id, kind, target_id, actor_id, subject, body)


@job
def create_notification(
    session: Session,
    user_id: UUID,
    kind: NotificationKind,
    target_id: UUID | None,
    actor_id: UUID | None,
    subject: str,
    body: str,
) -> None:
    recipient = find_recipient(session, user_id, actor_id)
    if recipient is None:
        return
    notification = Notification(
        user_id=user_id,
        kind=kind,
        target_id=target_id,
        actor_id=actor_id,
        subject=subject,
        body=body,
    )
    session.add(notification)
    session.flush()
    emit_notification(session, recipient, notification)


def find_recipient(session: Session, user_id: UUID, actor_id: UUID | None) -> User | None:
    """Return the member, or None if they are deleted or have a block with `actor_id`."""
    if actor_id and is_blocked_between(session, user_id, actor_id):
        return None
    user = session.get_one(User, user_id, options=[joinedload(User.preferences)])
    return None if user.deleted_at else user


def upsert_message_notification(
    session: Session,
    recipient: User,
    *,
    conversation_id: UUID,
    sender_id: UUID,
    preview: str,
    sent_at: datetime,
) -> None:
    """Point the conversation's one notification at a message, unless it has one as recent."""
    changes = {"body": preview, "created_at": sent_at, "is_read": False}
    notification = session.scalar(
        insert(Notification)
        .values(
            user_id=recipient.id,
            kind="message",
            target_id=conversation_id,
            actor_id=sender_id,
            subject="",
            **changes,
        )
        .on_conflict_do_update(
            index_elements=["user_id", "target_id"],
            index_where=IS_MESSAGE_KIND,
            set_=changes,
            where=Notification.created_at < sent_at,
        )
        .returning(Notification)
    )
    if notification:
        emit_notification(session, recipient, notification)


def delete_message_notification(session: Session, user_id: UUID, conversation_id: UUID) -> None:
    session.execute(
        delete(Notification).where(
            Notification.user_id == user_id,
            Notification.target_id == conversation_id,
            IS_MESSAGE_KIND,
        )
    )


def replace_listing_title(
    session: Session,
    *,
    target_ids: Collection[UUID],
    owner_id: UUID,
    title: str,
    replacement_title: str,
) -> None:
    """Replace a title in the notifications about `target_ids`, and in others' swap matches."""
    session.execute(
        update(Notification)
        .where(Notification.target_id.in_(target_ids), Notification.kind != "message")
        .values(subject=replacement_title)
    )
    session.execute(
        update(Notification)
        .where(
            Notification.kind == "match",
            Notification.actor_id == owner_id,
            Notification.body == title,
        )
        .values(body=replacement_title)
    )


def emit_notification(session: Session, recipient: User, notification: Notification) -> None:
    payload = serialize_notification(notification, recipient.preferences)
    NOTIFICATION_NEW.emit_to_user(session, recipient.id, payload)
