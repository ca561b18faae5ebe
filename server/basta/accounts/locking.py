from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.errors import UnauthorizedError


def lock_active_member(session: Session, user: User) -> None:
    """Serialize the member's writes, and refuse one that a deletion or suspension has overtaken."""
    session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at or user.suspended_at:
        raise UnauthorizedError
