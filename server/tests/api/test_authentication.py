"""Walks every route and socket event, so that a new one cannot be public by accident."""

import re
from uuid import uuid4

from sqlalchemy import delete

from basta.accounts.models import LoginSession
from basta.accounts.sockets import client_events

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /contact",
    "GET /delete-account",
    "POST /delete-account",
    "POST /auth/register",
    "POST /auth/login",
    "POST /auth/forgot",
    "POST /auth/reset",
    # Listing photos and avatars. The view authenticates requests for message photos.
    "GET /media/<uuid:upload_id>.jpg",
    "GET /media/thumbnails/<uuid:upload_id>.jpg",
}


def list_routes(app):
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def find_routes_that_admit(app, headers):
    return {
        f"{method} {rule}"
        for method, rule in list_routes(app)
        if app.test_client()
        .open(re.sub("<[^>]+>", str(uuid4()), rule), method=method, headers=headers)
        .status_code
        != 401
    }


def delete_login_sessions(open_session):
    """Unlike a real revocation this closes no socket, as when the closing message is lost."""
    with open_session() as session:
        session.execute(delete(LoginSession))


def test_only_the_public_routes_admit_a_guest(app):
    assert find_routes_that_admit(app, {}) == PUBLIC_ROUTES


def test_only_the_public_routes_admit_a_revoked_token(app, seller, open_session):
    delete_login_sessions(open_session)

    headers = {"Authorization": f"Bearer {seller.access_token}"}

    assert find_routes_that_admit(app, headers) == PUBLIC_ROUTES


def test_moderation_routes_refuse_an_ordinary_member(app, seller):
    statuses = {
        seller.send_request(method, re.sub("<[^>]+>", str(uuid4()), rule), json={}).status_code
        for method, rule in list_routes(app)
        if rule.startswith("/moderation")
    }

    assert statuses == {403}


def test_every_socket_event_closes_the_socket_of_a_revoked_session(app, seller, open_session):
    event_names = set(app.extensions["socketio"].server.handlers["/"]) - {"connect", "disconnect"}
    sockets = {name: seller.connect_socket() for name in event_names}
    delete_login_sessions(open_session)

    for name, socket in sockets.items():
        socket.emit(name, {})

    assert (
        {name for name, socket in sockets.items() if not socket.is_connected()}
        == set(client_events)
        == event_names
    )
