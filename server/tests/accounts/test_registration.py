import json
from functools import partial

import pytest

from basta.accounts.limits import REGISTRATIONS_PER_IP
from basta.accounts.models import User
from basta.core.rate_limits import consume_rate_limit
from tests.support.accounts import EMAIL, post_login, post_registration
from tests.support.requests import run_concurrently


def test_registration_returns_an_account_without_a_home(guest):
    response = post_registration(guest)

    assert response.status_code == 201
    expected = {"displayName": "Layla", "email": EMAIL, "homeLat": None, "radiusKm": 10}
    assert expected.items() <= response.json["user"].items()


def test_registration_signs_the_member_in(member):
    assert member.get("/account").json["id"] == member.id


def test_registration_stores_the_language(guest):
    response = post_registration(guest, language="ar")

    assert response.json["user"]["preferences"]["language"] == "ar"


def test_password_is_stored_as_an_argon2id_hash(member, open_session):
    with open_session() as session:
        assert session.get(User, member.user_id).password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    "typed_email",
    ["Member7@Example.com ", "\u200fmember7@example.com\u200e", "member٧@example.com"],
)
def test_address_signs_in_however_it_was_typed(guest, typed_email):
    account = post_registration(guest, email=typed_email).json["user"]

    assert post_login(guest, email="member7@example.com").json["user"]["id"] == account["id"]


def test_address_registers_once_in_any_letter_case(guest, member):
    response = post_registration(guest, email=EMAIL.upper())

    assert response.status_code == 409
    assert response.json["fieldErrors"] == {"email": "email_taken"}


def test_simultaneous_registrations_create_one_account(app):
    responses = run_concurrently(*(partial(post_registration, app.test_client()) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("displayName", "   ", "too_short"),
        ("displayName", "ل" * 51, "too_long"),
        ("email", "layla", "invalid_email"),
        ("email", "layla@example.com\r\nBcc: omar@example.com", "invalid_email"),
        ("email", "layla\x00@example.com", "invalid_email"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 129, "too_long"),
        ("language", "fr", "invalid"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(guest, field_name, value, expected_code):
    response = post_registration(guest, **{field_name: value})

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {field_name: expected_code}


def test_password_with_a_lone_surrogate_is_refused(guest):
    body = json.dumps({"displayName": "Layla", "email": EMAIL, "password": "password\ud800"})

    response = guest.post("/auth/register", data=body, content_type="application/json")

    assert response.status_code in (400, 422)


def test_registrations_are_limited_per_ip_address(app, guest):
    with app.app_context():
        for _ in range(99):
            consume_rate_limit(REGISTRATIONS_PER_IP, "127.0.0.1")

    assert post_registration(guest).status_code == 201
    assert post_registration(guest, email="omar@example.com").json["code"] == (
        "too_many_registrations"
    )
