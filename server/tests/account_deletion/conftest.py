import pytest

from tests.support.accounts import build_member, post_registration


@pytest.fixture
def member(app, guest):
    """A member with a password and a home in Amman."""
    member = build_member(app, post_registration(guest, displayName="Zumurrud").json)
    home = {"homeLat": 31.9512345, "homeLng": 35.9254321, "homeLabel": "Behind the bakery"}
    member.patch("/account", json=home)
    return member
