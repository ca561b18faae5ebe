"""Development settings. Only DATABASE_URL and RATELIMIT_ENABLED are worth setting."""

import secrets
from pathlib import Path

from pydantic import SecretStr

from basta.core.config import Settings
from dev.databases import SERVER_DIRECTORY, get_database_name


def get_data_directory(database_url: str) -> Path:
    """Return the directory of the files that belong to one development database."""
    return SERVER_DIRECTORY / "var" / get_database_name(database_url)


def load_secret_key(data_directory: Path) -> str:
    """Return a key that is random, because the server listens on the LAN, and survives restarts."""
    path = data_directory / "secret-key"
    if not path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def build_settings(database_url: str, secret_key: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=None,
        secret_key=SecretStr(secret_key),
        operator_email="hello@example.com",
        media_directory=get_data_directory(database_url) / "media",
    )
