from datetime import timedelta

import pytest
import time_machine
from flask_jwt_extended import create_refresh_token, decode_token
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from basta.accounts.sessions import revoke_user_sessions
from basta.accounts.sockets import close_expired_sockets
from basta.core.clock import get_current_time
from tests.support.members import connect_socket


def test_access_token_opens_a_socket(seller):
    assert seller.connect_socket().is_connected()


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "x"}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()


def test_refresh_token_opens_no_socket(app, seller):
    with app.app_context():
        claims = {"sid": decode_token(seller.access_token)["sid"]}
        refresh_token = create_refresh_token(seller.id, additional_claims=claims)

    assert not connect_socket(app, {"token": refresh_token}).is_connected()


def test_revoked_session_opens_no_socket(seller, open_session):
    with open_session() as session:
        revoke_user_sessions(session, seller.user_id)

    assert not seller.connect_socket().is_connected()


def test_revoking_a_session_closes_its_socket(seller, open_session):
    socket = seller.connect_socket()

    with open_session() as session:
        revoke_user_sessions(session, seller.user_id)

    assert not socket.is_connected()


def test_socket_closes_when_its_access_token_expires(app, seller):
    socket = seller.connect_socket()

    with time_machine.travel(get_current_time() + timedelta(minutes=16)), app.app_context():
        close_expired_sockets()

    assert not socket.is_connected()


def test_expired_socket_closes_while_the_connection_pool_is_exhausted(app, seller, monkeypatch):
    def raise_pool_timeout():
        raise PoolTimeoutError

    socket = seller.connect_socket()
    monkeypatch.setattr("basta.core.database.get_engine", raise_pool_timeout)

    with time_machine.travel(get_current_time() + timedelta(minutes=16)), app.app_context():
        close_expired_sockets()

    assert not socket.is_connected()
