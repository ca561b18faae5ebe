import json
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from dev.api_client import HttpClient
from dev.databases import SERVER_DIRECTORY
from dev.network import find_free_port
from dev.polling import wait_until
from tests.cluster.members import build_message


def test_members_on_different_processes_chat(seller, buyer, conversation_id):
    seller_socket = seller.connect_socket()

    buyer.connect_socket().emit_event("message:send", build_message(conversation_id, "مرحبًا"))

    assert seller_socket.receive_event("message:new")[1]["text"] == "مرحبًا"


def test_worker_sends_a_notification_to_an_open_socket(seller, buyer, conversation_id):
    seller_socket = seller.connect_socket()

    buyer.connect_socket().emit_event("message:send", build_message(conversation_id, "Hello"))

    assert conversation_id in json.dumps(seller_socket.receive_event("notification:new"))


def test_sign_out_closes_a_socket_on_the_other_process(cluster, seller):
    socket = seller.connect_socket(cluster.api_urls[1])

    HttpClient(cluster.api_urls[0], seller.refresh_token).send_request("POST", "/auth/logout")

    with pytest.raises(ConnectionResetError):
        socket.receive_event("message:new")


def test_oversized_frame_closes_the_socket(buyer, conversation_id):
    socket = buyer.connect_socket()

    socket.emit_event("message:send", build_message(conversation_id, "a" * 70_000))

    with pytest.raises(ConnectionError):
        socket.receive_event("message:ack", "message:error")


def test_processes_share_rate_limits(cluster, seller):
    statuses = [
        HttpClient(api_url)
        .send_request("POST", "/auth/forgot", json={"email": seller.email})
        .status_code
        for api_url in cluster.api_urls * 3
    ]

    assert [status == 429 for status in statuses] == [False] * 5 + [True]


def test_request_in_progress_finishes_during_shutdown(cluster, seller):
    api = cluster.apis[0]
    with (
        psycopg.connect(cluster.environment["DATABASE_URL"]) as connection,
        ThreadPoolExecutor() as pool,
    ):
        connection.execute("SELECT 1 FROM users WHERE email = %s FOR UPDATE", [seller.email])
        response = pool.submit(seller.http.send_request, "PATCH", "/account", json={"radiusKm": 5})
        waiting_query = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        wait_until(lambda: connection.execute(waiting_query).rowcount, "the request is blocked")
        api.process.send_signal(signal.SIGTERM)
        wait_until(lambda: "Handling signal: term" in api.log_path.read_text(), "shutdown begins")
        connection.rollback()

        assert (response.result().status_code, api.process.wait(timeout=30)) == (200, 0)


def test_access_log_is_json_with_the_request_id(cluster, seller):
    request_id = seller.http.send_request("GET", "/account").headers["X-Request-Id"]

    lines = cluster.apis[0].log_path.read_text().splitlines()

    [entry] = [json.loads(line) for line in lines if request_id in line]
    assert (entry["message"], entry["status"]) == ("GET /account", 200)


def test_logs_hold_no_address_or_message_text(cluster, seller, buyer, conversation_id):
    buyer.connect_socket().emit_event(
        "message:send", build_message(conversation_id, "private text")
    )
    wait_until(seller.list_notifications, "the notification arrives")

    logs = "".join(process.log_path.read_text() for process in cluster.processes)

    assert [text for text in (seller.email, buyer.email, "private text") if text in logs] == []


def test_gunicorn_stops_when_a_setting_is_missing(cluster):
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind", f"127.0.0.1:{find_free_port()}"],
        cwd=SERVER_DIRECTORY,
        env=cluster.environment | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert (result.returncode != 0, "SECRET_KEY: Field required" in result.stderr) == (True, True)
