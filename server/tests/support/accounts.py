"""Calls to the sign-in endpoints, for tests that need real credentials."""

import re
from uuid import UUID

from tests.support.members import Member

EMAIL = "layla@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


def post_registration(guest, **fields):
    body = {"displayName": "Layla", "email": EMAIL, "password": PASSWORD}
    return guest.post("/auth/register", json=body | fields)


def post_login(guest, email=EMAIL, password=PASSWORD, ip_address="127.0.0.1"):
    body = {"email": email, "password": password}
    return guest.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": ip_address})


def post_with_token(guest, path, token):
    return guest.post(path, headers={"Authorization": f"Bearer {token}"})


def build_member(app, auth_response):
    return Member(app, UUID(auth_response["user"]["id"]), auth_response["accessToken"])


def extract_reset_code(email_body):
    return re.search(r"\b[0-9]{8}\b", email_body).group()
