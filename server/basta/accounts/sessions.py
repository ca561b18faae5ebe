"""Creates, rotates and revokes login sessions."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from basta.accounts.models import LoginSession, SocketConnection, User
from basta.accounts.sockets import close_socket
from basta.core.clock import get_current_time
from basta.core.database import run_after_commit
from basta.core.errors import ApiError, UnauthorizedError


def create_login_session(session: Session, user: User) -> LoginSession:
    login_session = LoginSession(user_id=user.id)
    session.add(login_session)
    session.flush()
    return login_session


def rotate_refresh_token(session: Session, login_session_id: UUID, generation: int) -> LoginSession:
    """Accept the refresh token of `generation`.

    The newest token gets a successor. The one before it gets that same successor again, because
    the first response may have been lost. An older token has been copied, and revokes the session.
    """
    login_session = session.get(LoginSession, login_session_id, with_for_update=True)
    if login_session is None:
        raise UnauthorizedError
    if generation == login_session.refresh_generation:
        login_session.refresh_generation += 1
        login_session.refreshed_at = get_current_time()
    elif generation != login_session.refresh_generation - 1:
        revoke_session(session, login_session_id)
        raise ApiError(401, "unauthorized", "The refresh token was reused", keeps_changes=True)
    return login_session


def set_push_token(session: Session, login_session_id: UUID, push_token: str) -> None:
    """Move `push_token` to this session: a device's token follows whoever signed in on it last."""
    session.execute(
        update(LoginSession).where(LoginSession.push_token == push_token).values(push_token=None)
    )
    session.execute(
        update(LoginSession)
        .where(LoginSession.id == login_session_id)
        .values(push_token=push_token)
    )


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


def revoke_session(session: Session, login_session_id: UUID) -> None:
    revoke_sessions(session, LoginSession.id == login_session_id)


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    revoke_sessions(session, LoginSession.user_id == user_id)
