from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.notifications.models import Notification


def erase_member_data(session: Session, user: User) -> None:
    """Delete the member's notifications, and their name and words from everyone else's."""
    session.execute(delete(Notification).where(Notification.user_id == user.id))
    caused_by_member = update(Notification).where(Notification.actor_id == user.id)
    session.execute(caused_by_member.where(Notification.kind == "message").values(body=""))
    session.execute(caused_by_member.values(actor_id=None))
