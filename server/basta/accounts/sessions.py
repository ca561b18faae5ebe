"""Creates and revokes login sessions."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from basta.accounts.models import LoginSession, SocketConnection, User
from basta.accounts.sockets import close_socket
from basta.core.database import run_after_commit


def create_login_session(session: Session, user: User) -> LoginSession:
    login_session = LoginSession(user_id=user.id)
    session.add(login_session)
    session.flush()
    return login_session


def revoke_sessions(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching login sessions, and close their sockets after the commit."""
    # The lock makes a socket that is connecting now either visible below or refused.
    session_ids = session.scalars(
        select(LoginSession.id).where(*conditions).order_by(LoginSession.id).with_for_update()
    ).all()
    socket_ids = session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.login_session_id.in_(session_ids))
    ).all()
    session.execute(delete(LoginSession).where(LoginSession.id.in_(session_ids)))
    for socket_id in socket_ids:
        run_after_commit(session, partial(close_socket, socket_id))


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    revoke_sessions(session, LoginSession.user_id == user_id)
