"""Every route requires an access token unless it is marked `@public`.

The accounts feature supplies the loader that checks a token's login session.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from flask import Flask, current_app, request
from flask_jwt_extended import JWTManager, get_jwt_identity, verify_jwt_in_request
from jwt import Key

from basta.core.config import Settings

View = TypeVar("View", bound=Callable[..., object])

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)

jwt_manager = JWTManager()


def public(view: View) -> View:
    """Exempt `view` from the access token check. It may verify a token itself."""
    view.__dict__["is_public"] = True
    return view


def is_public_view(view: object) -> bool:
    return getattr(view, "is_public", False)


def get_current_user_id() -> UUID:
    return UUID(get_jwt_identity())


def authenticate_request() -> None:
    if request.endpoint and not is_public_view(current_app.view_functions[request.endpoint]):
        verify_jwt_in_request()


def register_authentication(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        # Tokens never travel in cookies, so they need no random CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
        # Servers' clocks differ slightly, and one may verify a token that another just issued.
        JWT_DECODE_LEEWAY=timedelta(seconds=2),
    )
    jwt_manager.init_app(app)
    app.before_request(authenticate_request)
