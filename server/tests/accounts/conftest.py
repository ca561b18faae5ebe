import pytest

from basta.accounts.models import User
from basta.core.clock import get_current_time
from tests.support.accounts import build_member, post_registration


@pytest.fixture
def registration(guest):
    """The response body of a registration with `EMAIL` and `PASSWORD`."""
    return post_registration(guest).json


@pytest.fixture
def member(app, registration):
    return build_member(app, registration)


@pytest.fixture
def suspended_member(member, open_session):
    with open_session() as session:
        session.get(User, member.user_id).suspended_at = get_current_time()
    return member
