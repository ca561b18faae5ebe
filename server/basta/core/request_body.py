"""Limits request bodies, and keeps a slow client from holding a database connection."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import Flask, current_app, request

from basta.core.database import get_session, release_connection

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

MAX_PAYLOAD_BYTES = 64 * 1024


def accept_large_body(
    max_bytes: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Raise a view's body limit. The body is then read only after authentication."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_bytes
            release_connection(get_session())
            return view(*args, **kwargs)

        call_view.__dict__["accepts_large_body"] = True
        return call_view

    return decorate_view


def buffer_small_body() -> None:
    view = current_app.view_functions.get(request.endpoint or "")
    if not getattr(view, "accepts_large_body", False):
        request.get_data()


def register_body_limit(app: Flask) -> None:
    """Call it before `register_authentication`, whose query takes the connection."""
    app.config["MAX_CONTENT_LENGTH"] = MAX_PAYLOAD_BYTES
    app.before_request(buffer_small_body)
