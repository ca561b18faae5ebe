import pytest
from flask import request

from basta.app import create_app


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1")]
)
def test_client_address_comes_only_from_trusted_proxies(
    dependencies, proxy_count, expected_address
):
    settings = dependencies.settings.model_copy(update={"trusted_proxy_count": proxy_count})
    app = create_app(settings, storage=dependencies.storage, mailer=dependencies.mailer)

    with app.test_client() as client:
        client.get("/unknown", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

        assert request.remote_addr == expected_address
