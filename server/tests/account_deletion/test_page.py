import pytest

from tests.support.accounts import EMAIL, PASSWORD, post_registration


def submit_page(guest, email=EMAIL, password=PASSWORD):
    return guest.post("/delete-account", data={"email": email, "password": password})


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_attributes"),
    [
        ("", "ar-JO,ar;q=0.9,en;q=0.8", 'lang="ar" dir="rtl"'),
        ("", "fr", 'lang="en" dir="ltr"'),
        ("?language=ar", "en", 'lang="ar" dir="rtl"'),
    ],
)
def test_page_is_in_the_visitors_language(guest, query, accept_language, expected_attributes):
    response = guest.get(f"/delete-account{query}", headers={"Accept-Language": accept_language})

    assert f"<html {expected_attributes}>" in response.text


def test_correct_password_deletes_the_account(guest, member):
    response = submit_page(guest, email=f" {EMAIL.upper()}")

    assert "Your account is deleted" in response.text
    assert member.get("/account").status_code == 401


def test_wrong_password_deletes_nothing(guest, member):
    response = submit_page(guest, password="wrong")

    assert "The e-mail or password is wrong." in response.text
    assert member.get("/account").status_code == 200


def test_typed_address_is_kept_as_text(guest):
    response = submit_page(guest, email='"><b>layla')

    assert 'value="&#34;&gt;&lt;b&gt;layla"' in response.text


def test_page_shares_the_sign_in_limit(guest, member):
    for _ in range(10):
        submit_page(guest, password="wrong")

    response = submit_page(guest)

    assert response.status_code == 429
    assert "Too many wrong attempts" in response.text


def test_suspended_member_can_delete_their_account(guest, suspended_member):
    assert "Your account is deleted" in submit_page(guest).text


def test_suspended_address_cannot_register_again(guest, suspended_member):
    submit_page(guest)

    assert post_registration(guest).json["code"] == "email_taken"
