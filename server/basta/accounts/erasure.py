from sqlalchemy import delete
from sqlalchemy.orm import Session

from basta.accounts.hashing import compute_digest
from basta.accounts.models import ResetCode, User
from basta.accounts.sessions import revoke_user_sessions
from basta.core.clock import get_current_time

DELETED_MEMBER_NAME = "Deleted member"


def erase_member_data(session: Session, user: User) -> None:
    """Blank the member's row and revoke their sessions. The row stays for others' history."""
    session.refresh(user, with_for_update=True)
    if user.email is None:
        return
    if user.suspended_at is not None:
        user.banned_email_digest = compute_digest(user.email)
    user.deleted_at = get_current_time()
    user.display_name = DELETED_MEMBER_NAME
    user.email = user.password_hash = user.avatar_id = None
    user.home_lat = user.home_lng = user.home_label = user.home_country_code = None
    user.is_moderator = False
    session.execute(delete(ResetCode).where(ResetCode.user_id == user.id))
    revoke_user_sessions(session, user.id)
