from dev.network import find_free_port


def test_health_answers_without_a_token(guest):
    assert guest.get("/health").json == {"status": "ok"}


def test_readiness_needs_no_redis_when_none_is_configured(guest):
    assert guest.get("/ready").status_code == 200


def test_readiness_fails_while_redis_is_unreachable(guest, dependencies, monkeypatch):
    monkeypatch.setattr(dependencies.settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")

    response = guest.get("/ready")

    assert (response.status_code, response.json["message"]) == (503, "Redis is unavailable")
