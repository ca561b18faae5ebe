"""The Socket.IO server, and the events that it sends."""

from typing import Generic, TypeVar
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from sqlalchemy.orm import Session

from basta.core.config import Settings, get_redis_options
from basta.core.database import run_after_commit
from basta.core.request_body import MAX_PAYLOAD_BYTES
from basta.core.schemas import Schema
from basta.core.socket_queue import RecoveringRedisManager

Payload = TypeVar("Payload", bound=Schema)

server_event_schemas: dict[str, type[Schema]] = {}


class ServerEvent(Generic[Payload]):
    """An event that the server sends. Declaring one adds its payload to the API document."""

    def __init__(self, name: str, payload_schema: type[Payload]) -> None:
        self.name = name
        server_event_schemas[name] = payload_schema

    def emit_to_user(self, session: Session, user_id: UUID, payload: Payload) -> None:
        """Send `payload` to every socket of the member, after the commit."""
        data = payload.model_dump(mode="json")
        room = get_user_room(user_id)
        run_after_commit(session, lambda: get_socketio().emit(self.name, data, to=room))

    def emit_to_sender(self, payload: Payload) -> None:
        """Send `payload` now to the socket whose event is being handled, without Redis."""
        data = payload.model_dump(mode="json")
        get_socketio().emit(self.name, data, to=get_socket_id(), ignore_queue=True)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def create_socketio(app: Flask, settings: Settings) -> SocketIO:
    manager = None
    if settings.redis_url:
        manager = RecoveringRedisManager(settings.redis_url, redis_options=get_redis_options())
    return SocketIO(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=manager,
        transports=["websocket"],
        max_http_buffer_size=MAX_PAYLOAD_BYTES,
        # Concurrent handlers would store one socket's messages out of order.
        async_handlers=False,
        # Sockets authenticate by token, not by cookie, so the origin proves nothing.
        cors_allowed_origins=[],
        manage_session=False,
    )
