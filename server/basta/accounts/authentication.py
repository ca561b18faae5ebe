"""Ties a token to its login session and member."""

from typing import Any
from uuid import UUID

import flask_jwt_extended
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from basta.accounts.models import LoginSession, User
from basta.core.authentication import REFRESH_TOKEN_LIFETIME, jwt_manager
from basta.core.database import get_session

SESSION_CLAIM = "sid"
GENERATION_CLAIM = "gen"

# Built once, because every request and socket event executes it.
SELECT_SESSION_USER = (
    select(User).join(LoginSession).where(LoginSession.id == bindparam("login_session_id"))
)


def find_session_user(session: Session, login_session_id: UUID) -> User | None:
    """Return the member, or None if the login session has been revoked."""
    return session.scalar(SELECT_SESSION_USER, {"login_session_id": login_session_id})


@jwt_manager.user_lookup_loader
def load_token_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return find_session_user(get_session(), UUID(claims[SESSION_CLAIM]))


def get_current_user() -> User:
    user: User = flask_jwt_extended.get_current_user()
    return user


def get_current_login_session_id() -> UUID:
    return UUID(flask_jwt_extended.get_jwt()[SESSION_CLAIM])


def create_access_token(login_session: LoginSession) -> str:
    access_token: str = flask_jwt_extended.create_access_token(
        str(login_session.user_id), additional_claims={SESSION_CLAIM: str(login_session.id)}
    )
    return access_token


def create_refresh_token(login_session: LoginSession) -> str:
    """Return the session's newest refresh token. The same row always gives the same token."""
    issued_at = login_session.refreshed_at
    claims = {
        SESSION_CLAIM: str(login_session.id),
        GENERATION_CLAIM: login_session.refresh_generation,
        "jti": f"{login_session.id}:{login_session.refresh_generation}",
        "iat": issued_at,
        "nbf": issued_at,
        "exp": issued_at + REFRESH_TOKEN_LIFETIME,
    }
    refresh_token: str = flask_jwt_extended.create_refresh_token(
        str(login_session.user_id), additional_claims=claims
    )
    return refresh_token


def get_current_refresh_generation() -> int:
    return int(flask_jwt_extended.get_jwt()[GENERATION_CLAIM])
