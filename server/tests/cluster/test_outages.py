"""A dependency is down: requests still answer, and deferred work arrives after recovery.

The clients' 30 s timeout is what fails a request that waits for the dependency.
"""

import signal
from functools import partial

import psycopg
import pytest

from dev.polling import wait_until
from tests.cluster.members import build_message

OUTAGES = {
    "redis stopped": lambda cluster: cluster.redis.stop_process(),
    "redis unresponsive": lambda cluster: cluster.redis.send_signal(signal.SIGSTOP),
    "worker stopped": lambda cluster: cluster.worker.stop_process(),
}


@pytest.fixture(params=OUTAGES)
def start_outage(request, cluster):
    return partial(OUTAGES[request.param], cluster)


def test_message_is_acknowledged_during_an_outage_and_notified_after(
    cluster, start_outage, seller, buyer, conversation_id
):
    socket = buyer.connect_socket()
    start_outage()

    socket.emit_event("message:send", build_message(conversation_id, "Hello"))
    event_name, _ = socket.receive_event("message:ack", "message:error")
    cluster.start_processes()

    notifications = wait_until(seller.list_notifications, "the notification arrives")
    assert (event_name, len(notifications)) == ("message:ack", 1)


def test_reset_is_accepted_during_an_outage_and_mailed_after(
    cluster, start_outage, smtp_server, seller
):
    start_outage()

    response = seller.http.send_request("POST", "/auth/forgot", json={"email": seller.email})
    cluster.start_processes()

    wait_until(lambda: seller.email in smtp_server.recipients, "the e-mail arrives")
    assert (response.ok, smtp_server.recipients.count(seller.email)) == (True, 1)


def test_email_arrives_after_the_smtp_server_recovers(cluster, smtp_server, seller):
    smtp_server.stop_server()
    log_offset = len(cluster.worker.log_path.read_text())

    response = seller.http.send_request("POST", "/auth/forgot", json={"email": seller.email})
    wait_until(
        lambda: "ConnectionRefusedError" in cluster.worker.log_path.read_text()[log_offset:],
        "the first attempt fails",
    )
    smtp_server.start_server()

    wait_until(lambda: seller.email in smtp_server.recipients, "the e-mail arrives")
    assert (response.ok, smtp_server.recipients.count(seller.email)) == (True, 1)


def test_upload_fails_clearly_while_storage_is_down(s3_server, seller):
    s3_server.process.stop_process()

    response = seller.upload_photo()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_failed_upload_leaves_no_photo_that_a_listing_could_use(cluster, s3_server, seller):
    s3_server.process.stop_process()
    member_id = seller.http.fetch_json("GET", "/account")["id"]

    seller.upload_photo()

    with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
        query = "SELECT id FROM uploads WHERE owner_id = %s"
        assert connection.execute(query, [member_id]).fetchall() == []


def test_sockets_are_closed_after_a_redis_outage_so_that_apps_catch_up(cluster, seller):
    socket = seller.connect_socket()

    cluster.redis.stop_process()
    cluster.redis.start_process()

    with pytest.raises(ConnectionResetError):
        socket.receive_event("message:new")
