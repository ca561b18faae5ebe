import unicodedata
from unittest.mock import patch

import pytest

from basta.accounts import credentials
from basta.accounts.hashing import password_context
from basta.accounts.limits import FAILED_SIGN_INS_PER_IP, count_failed_sign_in
from basta.accounts.models import User
from basta.core.rate_limits import consume_rate_limit
from tests.support.accounts import EMAIL, build_member, post_login, post_registration


def fail_sign_ins(guest, count, email=EMAIL):
    for _ in range(count):
        assert post_login(guest, email, "wrong").status_code == 401


def test_sign_in_gives_a_working_access_token(app, guest, member):
    assert build_member(app, post_login(guest).json).get("/account").json["id"] == member.id


def test_wrong_password_is_refused(guest, member):
    response = post_login(guest, password="wrong")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_address_gets_the_answer_of_a_wrong_password(guest, member):
    unknown = post_login(guest, email="nobody@example.com")
    wrong = post_login(guest, password="wrong")

    assert (unknown.status_code, unknown.json) == (wrong.status_code, wrong.json)


def test_unknown_address_costs_a_password_verification(guest):
    with patch.object(password_context, "dummy_verify") as dummy_verify:
        post_login(guest, email="nobody@example.com")

    dummy_verify.assert_called_once()


@pytest.mark.parametrize("password", ["س" * 100, " spaces kept ", "nul\x00inside", "😀" * 128])
def test_every_character_of_a_password_counts(guest, password):
    post_registration(guest, password=password)

    assert post_login(guest, password=password).status_code == 200
    assert post_login(guest, password=password[:-1] + "ش").status_code == 401


def test_composed_and_decomposed_letters_are_one_password(guest):
    post_registration(guest, password="أنا أحب عمّان")

    response = post_login(guest, password=unicodedata.normalize("NFD", "أنا أحب عمّان"))

    assert response.status_code == 200


def test_password_replaced_during_verification_is_refused(app, guest, member):
    def replace_password(*_):
        with app.extensions["engine"].begin() as connection:
            connection.execute(User.__table__.update().values(password_hash="replaced"))
        return True

    with patch.object(credentials, "verify_password", replace_password):
        assert post_login(guest).status_code == 401


def test_suspended_member_is_told_so(guest, suspended_member):
    response = post_login(guest)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_suspension_is_hidden_without_the_password(guest, suspended_member):
    assert post_login(guest, password="wrong").json["code"] == "invalid_credentials"


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_ten_failures_stop_sign_ins(guest, member, email):
    fail_sign_ins(guest, 10, email)

    response = post_login(guest, email)

    assert (response.status_code, response.json["code"]) == (429, "too_many_sign_ins")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_correct_guess_is_refused_if_parallel_guesses_reach_the_limit(guest, member):
    def verify_after_ten_failures(*_):
        for _ in range(10):
            count_failed_sign_in(EMAIL, "127.0.0.1")
        return True

    with patch.object(credentials, "verify_password", verify_after_ten_failures):
        assert post_login(guest).status_code == 429


def test_failures_elsewhere_do_not_lock_the_member_out(guest, member):
    fail_sign_ins(guest, 10)

    assert post_login(guest, ip_address="192.0.2.7").status_code == 200


def test_successful_sign_ins_are_not_counted(guest, member):
    assert {post_login(guest).status_code for _ in range(11)} == {200}


def test_failures_are_limited_per_ip_address(app, guest, member):
    with app.app_context():
        for _ in range(299):
            consume_rate_limit(FAILED_SIGN_INS_PER_IP, "127.0.0.1")
    fail_sign_ins(guest, 1, "nobody@example.com")

    assert post_login(guest).status_code == 429
