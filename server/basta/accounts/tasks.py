from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from basta.accounts.models import LoginSession, ResetCode, SocketConnection
from basta.core.authentication import REFRESH_TOKEN_LIFETIME
from basta.core.clock import get_current_time
from basta.core.worker import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_credentials(session: Session) -> None:
    """Delete expired login sessions, reset codes, and the socket rows that a crash left behind."""
    now = get_current_time()
    session.execute(
        delete(LoginSession).where(LoginSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
    )
    session.execute(delete(ResetCode).where(ResetCode.expires_at < now))
    session.execute(delete(SocketConnection).where(SocketConnection.expires_at < now))
