"""The production entry on loopback, with a Redis server of its own, for tests and benchmarks."""

import os
import secrets
import sys
from collections.abc import Mapping
from functools import partial
from pathlib import Path
from typing import Self

import requests

from dev.managed_process import ManagedProcess
from dev.network import find_free_port, is_port_open


def is_api_ready(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/ready", timeout=5).ok
    except requests.RequestException:
        return False


class LocalCluster:
    """`settings` adds to or overrides the environment variables of the server processes."""

    def __init__(
        self,
        database_url: str,
        work_directory: Path,
        *,
        api_count: int,
        settings: Mapping[str, str] | None = None,
    ) -> None:
        redis_port = find_free_port()
        api_ports = [find_free_port() for _ in range(api_count)]
        self.work_directory = work_directory
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SECRET_KEY": secrets.token_hex(32),
            "OPERATOR_EMAIL": "operator@example.com",
            "MEDIA_DIRECTORY": str(work_directory / "media"),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(find_free_port()),
            "MAIL_SECURITY": "none",
            **(settings or {}),
        }
        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            self.environment,
            work_directory / "redis.log",
            partial(is_port_open, redis_port),
        )
        self.apis = [
            ManagedProcess(
                [sys.executable, "-m", "gunicorn", "--bind", f"127.0.0.1:{port}"],
                self.environment,
                work_directory / f"api-{index}.log",
                partial(is_api_ready, self.api_urls[index]),
            )
            for index, port in enumerate(api_ports)
        ]
        self.worker = self.define_celery_process("worker", "--concurrency", "2")
        self.beat = self.define_celery_process("beat", "--schedule", str(work_directory / "beat"))
        self.processes = [self.redis, self.worker, self.beat, *self.apis]

    def define_celery_process(self, name: str, *arguments: str) -> ManagedProcess:
        command = [
            sys.executable,
            "-m",
            "celery",
            "-A",
            "basta.production:celery",
            name,
            *arguments,
        ]
        return ManagedProcess(command, self.environment, self.work_directory / f"{name}.log")

    def start_processes(self) -> None:
        for process in self.processes:
            process.start_process()

    def stop_processes(self) -> None:
        for process in reversed(self.processes):
            process.stop_process()

    def __enter__(self) -> Self:
        try:
            self.start_processes()
        except BaseException:
            self.stop_processes()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop_processes()
