from datetime import timedelta
from functools import partial

import time_machine

from basta.core.clock import get_current_time
from tests.support.accounts import post_with_token
from tests.support.members import Member
from tests.support.requests import run_concurrently


def refresh_tokens(guest, tokens):
    return post_with_token(guest, "/auth/refresh", tokens["refreshToken"])


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def test_access_token_expires_after_15_minutes(member):
    with travel_forward(minutes=16):
        assert member.get("/account").status_code == 401


def test_refresh_replaces_an_expired_access_token(app, guest, registration, member):
    with travel_forward(minutes=16):
        access_token = refresh_tokens(guest, registration).json["accessToken"]

        assert Member(app, member.user_id, access_token).get("/account").status_code == 200


def test_refresh_rotates_the_refresh_token(guest, registration):
    assert refresh_tokens(guest, registration).json["refreshToken"] != registration["refreshToken"]


def test_lost_refresh_response_yields_the_same_successor(guest, registration):
    lost_tokens = refresh_tokens(guest, registration).json

    with travel_forward(days=1):
        tokens = refresh_tokens(guest, registration).json

        assert tokens["refreshToken"] == lost_tokens["refreshToken"]
        assert refresh_tokens(guest, tokens).status_code == 200


def test_simultaneous_refreshes_share_one_successor(app, registration):
    responses = run_concurrently(
        *(partial(refresh_tokens, app.test_client(), registration) for _ in range(5))
    )

    assert len({response.json["refreshToken"] for response in responses}) == 1


def test_reuse_after_the_successor_was_used_revokes_the_session(guest, registration):
    newest_tokens = refresh_tokens(guest, refresh_tokens(guest, registration).json).json

    assert refresh_tokens(guest, registration).status_code == 401
    assert refresh_tokens(guest, newest_tokens).status_code == 401


def test_refresh_token_expires_after_60_days(guest, registration):
    with travel_forward(days=60, minutes=1):
        assert refresh_tokens(guest, registration).status_code == 401


def test_each_refresh_extends_the_session(guest, registration):
    with travel_forward(days=59):
        tokens = refresh_tokens(guest, registration).json

    with travel_forward(days=118):
        assert refresh_tokens(guest, tokens).status_code == 200


def test_access_token_cannot_refresh(guest, registration):
    assert post_with_token(guest, "/auth/refresh", registration["accessToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(app, registration, member):
    impostor = Member(app, member.user_id, registration["refreshToken"])

    assert impostor.get("/account").status_code == 401


def test_sign_out_revokes_both_tokens(guest, registration, member):
    response = post_with_token(guest, "/auth/logout", registration["refreshToken"])

    assert response.status_code == 204
    assert member.get("/account").status_code == 401
    assert refresh_tokens(guest, registration).status_code == 401


def test_sign_out_closes_the_socket(guest, registration, member):
    socket = member.connect_socket()

    post_with_token(guest, "/auth/logout", registration["refreshToken"])

    assert not socket.is_connected()


def test_sign_out_leaves_other_devices_signed_in(guest, registration, member, add_device):
    tablet = add_device(member)

    post_with_token(guest, "/auth/logout", registration["refreshToken"])

    assert tablet.get("/account").status_code == 200
