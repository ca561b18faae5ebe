"""Clients that retry and catch up as the app does, while parts of the cluster fail."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import chain, count, cycle

import psycopg
import pytest
from websocket import WebSocketException

from dev import databases
from dev.api_client import HttpClient, SocketClient
from dev.polling import wait_until
from tests.cluster.members import ClusterMember, build_message

# Each member stays below the limit of 120 messages a minute.
CONVERSATION_COUNT = 10
MESSAGES_PER_MEMBER = 105
MESSAGE_COUNT = CONVERSATION_COUNT * 2 * MESSAGES_PER_MEMBER


class RetryingClient:
    def __init__(self, api_urls, member, conversation_id):
        self.api_urls = cycle(api_urls)
        self.access_token = member.access_token
        self.conversation_id = conversation_id
        self.socket = None
        self.acks = []
        self.client_ids_by_sequence_number = {}

    def send_messages(self):
        for index in range(MESSAGES_PER_MEMBER):
            message = build_message(self.conversation_id, str(index))
            ack = wait_until(partial(self.attempt_send, message), "the ack arrives", 120)
            self.acks.append(ack)

    def attempt_send(self, message):
        try:
            self.socket = self.socket or SocketClient(next(self.api_urls), self.access_token, 10)
            self.socket.emit_event("message:send", message)
            while True:
                name, payload = self.socket.receive_event(
                    "message:new", "message:ack", "message:error"
                )
                if name != "message:new":
                    return payload if name == "message:ack" else None
                self.client_ids_by_sequence_number[payload["sequenceNumber"]] = payload["clientId"]
        except (OSError, WebSocketException):
            self.socket = None
            return None

    def catch_up(self):
        """Load what follows the first gap in the live messages, and return all client IDs."""
        received = self.client_ids_by_sequence_number
        http = HttpClient(next(self.api_urls), self.access_token)
        while True:
            first_gap = next(number for number in count(1) if number not in received)
            messages = http.fetch_json(
                "GET",
                f"/conversations/{self.conversation_id}/messages",
                params={"afterSequenceNumber": first_gap - 1},
            )["items"]
            if not messages:
                return received
            for message in messages:
                received.setdefault(message["sequenceNumber"], message["clientId"])


def create_client_pair(cluster):
    seller, buyer = (ClusterMember(api_url) for api_url in cluster.api_urls)
    conversation_id = buyer.open_conversation(seller.publish_listing())
    # The seller can use a conversation only once it has a message.
    first_message = build_message(conversation_id, "Is it available?")
    buyer_client = RetryingClient(cluster.api_urls[::-1], buyer, conversation_id)
    buyer_client.acks.append(buyer_client.attempt_send(first_message))
    return RetryingClient(cluster.api_urls, seller, conversation_id), buyer_client


def restart_process(process):
    process.stop_process()
    process.start_process()


def drop_database_connections(database_url):
    with databases.connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s",
            [databases.get_database_name(database_url)],
        )


def is_outbox_empty(cluster):
    with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
        return not connection.execute("SELECT 1 FROM job_outbox LIMIT 1").rowcount


@pytest.fixture(scope="module")
def client_pairs(shared_cluster, s3_server):
    """Pairs of clients that have sent all their messages through three kinds of failure."""
    cluster = shared_cluster
    s3_server.start_server()
    cluster.start_processes()
    pairs = [create_client_pair(cluster) for _ in range(CONVERSATION_COUNT)]
    clients = [client for pair in pairs for client in pair]
    faults = {
        0.1: partial(drop_database_connections, cluster.environment["DATABASE_URL"]),
        0.2: partial(restart_process, cluster.redis),
        0.4: partial(restart_process, cluster.apis[0]),
    }

    def has_reached(fraction):
        return sum(len(client.acks) for client in clients) >= fraction * MESSAGE_COUNT

    with ThreadPoolExecutor(len(clients)) as pool:
        futures = [pool.submit(client.send_messages) for client in clients]
        for fraction, inject_fault in faults.items():
            wait_until(partial(has_reached, fraction), f"{fraction:.0%} is acknowledged", 300)
            assert not has_reached(1), "The fault must happen while messages are being sent"
            inject_fault()
        for future in futures:
            future.result()
    wait_until(partial(is_outbox_empty, cluster), "the worker has run every job", 300)
    return pairs


def test_both_clients_converge_on_exactly_the_acknowledged_messages(client_pairs):
    for first, second in client_pairs:
        expected = {ack["sequenceNumber"]: ack["clientId"] for ack in first.acks + second.acks}

        assert first.catch_up() == second.catch_up() == expected


def test_sequence_numbers_have_no_gap_or_duplicate(client_pairs):
    for first, second in client_pairs:
        sequence_numbers = sorted(ack["sequenceNumber"] for ack in first.acks + second.acks)

        assert sequence_numbers == list(range(1, 2 * MESSAGES_PER_MEMBER + 2))


def test_messages_of_one_sender_keep_their_order(client_pairs):
    for client in chain.from_iterable(client_pairs):
        sequence_numbers = [ack["sequenceNumber"] for ack in client.acks]

        assert sequence_numbers == sorted(sequence_numbers)
