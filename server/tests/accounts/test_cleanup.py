from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from basta.accounts.models import LoginSession, ResetCode, SocketConnection
from basta.accounts.tasks import delete_expired_credentials
from basta.core.clock import get_current_time
from tests.support.accounts import EMAIL


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (ResetCode, timedelta(minutes=9), 1),
        (ResetCode, timedelta(minutes=11), 0),
        (SocketConnection, timedelta(minutes=14), 1),
        (SocketConnection, timedelta(minutes=16), 0),
        (LoginSession, timedelta(days=59), 1),
        (LoginSession, timedelta(days=61), 0),
    ],
)
def test_row_is_deleted_once_it_has_expired(
    guest, member, run_jobs, open_session, model, age, expected_count
):
    guest.post("/auth/forgot", json={"email": EMAIL})
    run_jobs()
    member.connect_socket()

    with time_machine.travel(get_current_time() + age), open_session() as session:
        delete_expired_credentials(session)

        assert session.scalar(select(func.count()).select_from(model)) == expected_count
