import logging

from sqlalchemy.exc import OperationalError


def fail_health_check(app, monkeypatch, error):
    def raise_error():
        raise error

    raise_error.is_public = True
    monkeypatch.setitem(app.view_functions, "health.check_health", raise_error)
    return app.test_client().get("/health")


def test_unknown_path_is_a_json_error(guest):
    response = guest.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(guest):
    response = guest.delete("/health")

    assert (response.json["code"], "GET" in response.allow) == ("method_not_allowed", True)


def test_malformed_json_is_a_bad_request(guest):
    response = guest.post("/auth/login", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_deeply_nested_json_is_a_bad_request(guest):
    response = guest.post("/auth/login", data="[" * 50_000, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_json_body_over_the_limit_is_refused_with_the_limit(guest):
    response = guest.post("/auth/login", json={"email": "a" * 70_000})

    assert (response.status_code, response.json["message"]) == (
        413,
        "The request body exceeds 65536 bytes",
    )


def test_missing_fields_get_field_errors(guest):
    response = guest.post("/auth/login", json={})

    assert response.json["fieldErrors"] == {"email": "required", "password": "required"}


def test_malformed_token_is_unauthorized(guest):
    response = guest.get("/account", headers={"Authorization": "Bearer not-a-token"})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_database_outage_is_service_unavailable(app, monkeypatch):
    response = fail_health_check(app, monkeypatch, OperationalError("", None, OSError()))

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_unexpected_exception_reveals_no_detail(app, monkeypatch):
    response = fail_health_check(app, monkeypatch, KeyError("secret"))

    assert response.json == {"code": "internal_error", "message": "Internal server error"}


def test_access_log_names_the_route_without_the_query(seller, caplog):
    with caplog.at_level(logging.INFO, "basta.access"):
        seller.get("/places?q=amman&lat=31.9&lng=35.9")

    assert caplog.messages == ["GET /places"]
