import pytest


@pytest.fixture
def member(member):
    """The member with a password, given a name and a home that are easy to search for."""
    home = {"homeLat": 31.9512345, "homeLng": 35.9254321, "homeLabel": "Behind the bakery"}
    member.patch("/account", json={"displayName": "Zumurrud", **home})
    return member
