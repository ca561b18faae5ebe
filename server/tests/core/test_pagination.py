from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest


@pytest.mark.parametrize(
    "timestamp",
    ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2026-01-01T00:00:00+23:00"],
)
def test_cursor_with_an_extreme_time_gives_an_empty_page(seller, timestamp):
    cursor = urlsafe_b64encode(f'["{timestamp}", "{uuid4()}"]'.encode()).decode()

    response = seller.get("/notifications", query_string={"cursor": cursor})

    assert response.json == {"items": [], "nextCursor": None}
