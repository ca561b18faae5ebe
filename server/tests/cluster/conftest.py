"""Two API processes, a worker and beat, with their own Redis, SMTP and S3 servers on loopback."""

import os
import sys
from functools import partial

import boto3
import pytest
from aiosmtpd.controller import Controller

from dev import databases
from dev.local_cluster import LocalCluster
from dev.managed_process import ManagedProcess
from dev.network import find_free_port, is_port_open
from tests.cluster.members import ClusterMember

BUCKET = "basta"


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.recipients = []
        self.controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    def start_server(self):
        if self.controller is None:
            self.controller = Controller(self, hostname="127.0.0.1", port=self.port)
            self.controller.start()

    def stop_server(self):
        self.controller.stop()
        self.controller = None


class S3Server:
    def __init__(self, log_path):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        command = [sys.executable, "-m", "moto.server", "-H", "127.0.0.1", "-p", str(port)]
        self.process = ManagedProcess(command, os.environ, log_path, partial(is_port_open, port))
        self.client = boto3.client(
            "s3",
            endpoint_url=self.url,
            region_name="us-east-1",
            aws_access_key_id="test",
            aws_secret_access_key="test",
        )

    def start_server(self):
        self.process.start_process()
        self.client.create_bucket(Bucket=BUCKET)


@pytest.fixture(scope="session")
def smtp_server():
    server = SmtpServer()
    server.start_server()
    yield server
    server.stop_server()


@pytest.fixture(scope="session")
def s3_server(tmp_path_factory):
    server = S3Server(tmp_path_factory.mktemp("s3") / "s3.log")
    yield server
    server.process.stop_process()


@pytest.fixture(scope="session")
def shared_cluster(tmp_path_factory, smtp_server, s3_server):
    settings = {
        "MAIL_PORT": str(smtp_server.port),
        "S3_BUCKET": BUCKET,
        "S3_ENDPOINT_URL": s3_server.url,
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
    }
    with databases.create_temporary_database() as database_url:
        databases.migrate_database(database_url)
        work_directory = tmp_path_factory.mktemp("cluster")
        with LocalCluster(database_url, work_directory, api_count=2, settings=settings) as cluster:
            yield cluster


@pytest.fixture
def cluster(shared_cluster, smtp_server, s3_server):
    """The cluster, with whatever an earlier test stopped running again."""
    smtp_server.start_server()
    s3_server.start_server()
    shared_cluster.start_processes()
    return shared_cluster


@pytest.fixture
def seller(cluster):
    return ClusterMember(cluster.api_urls[0])


@pytest.fixture
def buyer(cluster):
    return ClusterMember(cluster.api_urls[1])


@pytest.fixture
def conversation_id(seller, buyer):
    return buyer.open_conversation(seller.publish_listing())
