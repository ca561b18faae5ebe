from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from basta.accounts.models import ResetCode
from basta.core.clock import get_current_time
from tests.support.accounts import (
    EMAIL,
    NEW_PASSWORD,
    build_member,
    extract_reset_code,
    post_login,
)

UNKNOWN_EMAIL = "nobody@example.com"
ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


def post_forgot(guest, email=EMAIL):
    return guest.post("/auth/forgot", json={"email": email})


def post_reset(guest, code, email=EMAIL, password=NEW_PASSWORD):
    return guest.post("/auth/reset", json={"email": email, "code": code, "password": password})


def alter_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)


@pytest.fixture
def request_code(guest, member, run_jobs, dependencies):
    def request():
        post_forgot(guest)
        run_jobs()
        return extract_reset_code(dependencies.mailer.emails[-1].body)

    return request


@pytest.fixture
def code(request_code):
    return request_code()


def test_code_replaces_the_password(guest, code):
    post_reset(guest, code)

    assert post_login(guest, password=NEW_PASSWORD).status_code == 200
    assert post_login(guest).status_code == 401


def test_reset_starts_a_new_session(app, guest, code):
    assert build_member(app, post_reset(guest, code).json).get("/account").status_code == 200


def test_reset_revokes_earlier_sessions(guest, member, code):
    socket = member.connect_socket()

    post_reset(guest, code)

    assert member.get("/account").status_code == 401
    assert not socket.is_connected()


@pytest.mark.parametrize(
    "retype_code",
    [
        lambda code: code.translate(ARABIC_DIGITS),
        lambda code: f" {code[:4]} {code[4:]}\n",
        lambda code: f"\u200f{code[:4]}-{code[4:]}",
    ],
    ids=["arabic_digits", "spaces", "direction_mark_and_hyphen"],
)
def test_code_is_accepted_however_it_was_typed(guest, code, retype_code):
    assert post_reset(guest, retype_code(code)).status_code == 200


def test_code_works_once(guest, code):
    post_reset(guest, code)

    assert post_reset(guest, code).json["fieldErrors"] == {"code": "invalid_reset_code"}


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 422)])
def test_code_lasts_ten_minutes(guest, code, minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        assert post_reset(guest, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(guest, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_reset(guest, alter_code(code))

    assert post_reset(guest, code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(guest, code, request_code):
    new_code = request_code()

    assert post_reset(guest, code).status_code == 422
    assert post_reset(guest, new_code).status_code == 200


def test_new_code_has_its_own_attempts(guest, code, request_code):
    for _ in range(5):
        post_reset(guest, alter_code(code))

    assert post_reset(guest, request_code()).status_code == 200


def test_short_password_does_not_use_up_the_code(guest, code):
    assert post_reset(guest, code, password="short").json["fieldErrors"] == {
        "password": "too_short"
    }
    assert post_reset(guest, code).status_code == 200


def test_code_does_not_reset_another_account(guest, code, create_member):
    create_member(email="omar@example.com")

    assert post_reset(guest, code, email="omar@example.com").status_code == 422


def test_code_is_not_stored_in_plain_text(code, open_session):
    with open_session() as session:
        assert code not in session.scalar(select(ResetCode.code_digest))


def test_reset_does_not_lift_a_suspension(guest, suspended_member, code):
    assert post_reset(guest, code).json["code"] == "account_suspended"


def test_unknown_address_gets_no_email(guest, run_jobs, dependencies):
    assert post_forgot(guest, UNKNOWN_EMAIL).status_code == 204
    run_jobs()

    assert dependencies.mailer.emails == []


def test_unknown_address_costs_the_same_statements(guest, member, count_statements):
    expected_count = count_statements(lambda: post_forgot(guest))

    assert count_statements(lambda: post_forgot(guest, UNKNOWN_EMAIL)) == expected_count


def test_unknown_address_gets_the_answer_of_a_wrong_code(guest, code):
    unknown = post_reset(guest, code, email=UNKNOWN_EMAIL)
    wrong = post_reset(guest, alter_code(code))

    assert (unknown.status_code, unknown.json) == (wrong.status_code, wrong.json)


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_address_gets_five_emails_an_hour(guest, member, email):
    statuses = [post_forgot(guest, email).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_ip_address_gets_a_hundred_emails_an_hour(guest):
    statuses = [post_forgot(guest, f"{index}@example.com").status_code for index in range(101)]

    assert statuses == [204] * 100 + [429]


def test_request_older_than_an_hour_is_dropped(guest, member, run_jobs, dependencies):
    post_forgot(guest)

    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        run_jobs()

    assert dependencies.mailer.emails == []
