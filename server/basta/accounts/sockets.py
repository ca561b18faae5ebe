"""Authenticates sockets when they connect, and again on each event."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from pydantic import ValidationError
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session

from basta.accounts.authentication import SESSION_CLAIM, find_session_user
from basta.accounts.models import LoginSession, SocketConnection, User
from basta.core.clock import get_current_time
from basta.core.database import open_transaction
from basta.core.error_handlers import convert_exception
from basta.core.errors import ApiError, UnauthorizedError, convert_validation_error
from basta.core.realtime import get_socket_id, get_socketio, get_user_room
from basta.core.schemas import Schema

Payload = TypeVar("Payload", bound=Schema)
EventHandler = Callable[[Session, User, Payload], None]
ErrorHandler = Callable[[object, ApiError], None]

EXPIRY_CHECK_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class ClientEvent(Generic[Payload]):
    payload_schema: type[Payload]
    handler: EventHandler[Payload]
    error_handler: ErrorHandler | None


@dataclass(frozen=True)
class SocketIdentity:
    login_session_id: UUID
    expires_at: datetime


client_events: dict[str, ClientEvent[Any]] = {}
# The sockets of this process, by socket ID.
socket_identities: dict[str, SocketIdentity] = {}


def socket_event(
    name: str, payload_schema: type[Payload], *, on_error: ErrorHandler | None = None
) -> Callable[[EventHandler[Payload]], EventHandler[Payload]]:
    """Register `handler(session, user, payload)`, which runs in one transaction.

    `on_error(raw_payload, error)` runs after the rollback of a refused or failed event.
    """

    def register_handler(handler: EventHandler[Payload]) -> EventHandler[Payload]:
        client_events[name] = ClientEvent(payload_schema, handler, on_error)
        return handler

    return register_handler


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    for name, event in client_events.items():
        socketio.on_event(name, partial(handle_client_event, event))


def handle_connect(auth: object) -> None:
    """Refuse with the error code as the message: `unauthorized` tells the app to refresh."""
    try:
        with open_transaction() as session:
            login_session, expires_at = authenticate_socket(session, auth)
            session.add(
                SocketConnection(
                    socket_id=get_socket_id(),
                    login_session_id=login_session.id,
                    expires_at=expires_at,
                )
            )
    except Exception as error:
        raise ConnectionRefusedError(convert_exception(error).code) from error
    socket_identities[get_socket_id()] = SocketIdentity(login_session.id, expires_at)
    join_room(get_user_room(login_session.user_id))
    start_expiry_checks()


def authenticate_socket(session: Session, auth: object) -> tuple[LoginSession, datetime]:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError
    claims = decode_token(token)
    login_session = session.get(
        LoginSession, UUID(claims[SESSION_CLAIM]), with_for_update={"read": True}
    )
    if claims["type"] != "access" or login_session is None:
        raise UnauthorizedError
    return login_session, datetime.fromtimestamp(claims["exp"], UTC)


def handle_disconnect(_reason: str) -> None:
    socket_identities.pop(get_socket_id(), None)
    # A row that cannot be deleted now is removed after `expires_at`, by the periodic cleanup.
    with suppress(OperationalError, PoolTimeoutError), open_transaction() as session:
        session.execute(
            delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id())
        )


def handle_client_event(event: ClientEvent[Any], raw_payload: object = None, *_: object) -> None:
    try:
        with open_transaction() as session:
            user = get_socket_user(session)
            event.handler(session, user, parse_payload(event.payload_schema, raw_payload))
    except UnauthorizedError:
        close_socket(get_socket_id())
    except Exception as error:
        api_error = convert_exception(error)
        if event.error_handler:
            event.error_handler(raw_payload, api_error)


def get_socket_user(session: Session) -> User:
    identity = socket_identities.get(get_socket_id())
    if identity is None or identity.expires_at <= get_current_time():
        raise UnauthorizedError
    user = find_session_user(session, identity.login_session_id)
    if user is None:
        raise UnauthorizedError
    return user


def parse_payload(payload_schema: type[Payload], raw_payload: object) -> Payload:
    try:
        return payload_schema.model_validate(raw_payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def close_socket(socket_id: str) -> None:
    """Close a socket of any API process."""
    get_socketio().server.disconnect(socket_id)


def close_expired_sockets() -> None:
    now = get_current_time()
    for socket_id, identity in list(socket_identities.items()):
        if identity.expires_at <= now:
            socket_identities.pop(socket_id, None)
            close_socket(socket_id)


def start_expiry_checks() -> None:
    """Start this process's background task, on the first connection."""
    if "socket_expiry_task" not in current_app.extensions:
        app: Flask = current_app._get_current_object()  # type: ignore[attr-defined]
        app.extensions["socket_expiry_task"] = get_socketio().start_background_task(
            run_expiry_checks, app
        )


def run_expiry_checks(app: Flask) -> None:
    with app.app_context():
        while True:
            get_socketio().sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
            close_expired_sockets()
