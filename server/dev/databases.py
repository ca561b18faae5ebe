"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost/basta"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str, base_url: str | None = None) -> str:
    """Return the URL of another database on the server of `base_url`."""
    url = make_url(base_url or os.environ.get("TEST_DATABASE_URL") or get_database_url())
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "basta"


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = build_database_url("postgres", database_url)
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    database_url = build_database_url(f"basta_test_{secrets.token_hex(4)}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
