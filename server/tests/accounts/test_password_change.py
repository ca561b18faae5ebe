from tests.support.accounts import EMAIL, NEW_PASSWORD, PASSWORD, extract_reset_code, post_login


def put_password(member, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return member.put("/account/password", json=body)


def test_change_replaces_the_password(guest, member):
    assert put_password(member).status_code == 204

    assert post_login(guest, password=NEW_PASSWORD).status_code == 200
    assert post_login(guest).status_code == 401


def test_change_revokes_only_the_other_sessions(member, add_device):
    tablet = add_device(member)

    put_password(member)

    assert member.get("/account").status_code == 200
    assert tablet.get("/account").status_code == 401


def test_wrong_current_password_is_a_field_error(member):
    response = put_password(member, current_password="wrong")

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"currentPassword": "incorrect_password"}


def test_short_new_password_is_a_field_error(member):
    response = put_password(member, new_password="short")

    assert response.json["fieldErrors"] == {"newPassword": "too_short"}


def test_wrong_current_passwords_count_as_failed_sign_ins(member):
    for _ in range(10):
        put_password(member, current_password="wrong")

    assert put_password(member).json["code"] == "too_many_sign_ins"


def test_change_invalidates_a_reset_code(guest, member, run_jobs, dependencies):
    guest.post("/auth/forgot", json={"email": EMAIL})
    run_jobs()
    code = extract_reset_code(dependencies.mailer.emails[0].body)

    put_password(member)

    body = {"email": EMAIL, "code": code, "password": PASSWORD}
    assert guest.post("/auth/reset", json=body).status_code == 422
