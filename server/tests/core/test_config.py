import os
import secrets
import subprocess
import sys

import pytest

from basta.core.config import Settings
from dev.databases import SERVER_DIRECTORY

VALID_SETTINGS = {
    "DATABASE_URL": "postgresql://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": secrets.token_hex(32),
    "OPERATOR_EMAIL": "operator@example.com",
    "MAIL_SERVER": "127.0.0.1",
}


def import_production_entry(settings):
    return subprocess.run(
        [sys.executable, "-c", "import basta.production"],
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"], **settings},
        capture_output=True,
        text=True,
    )


def test_production_entry_loads_with_the_required_settings():
    assert import_production_entry(VALID_SETTINGS).returncode == 0


def test_production_entry_names_every_missing_setting():
    error_output = import_production_entry({}).stderr

    assert [name for name in VALID_SETTINGS if name not in error_output] == []


@pytest.mark.parametrize("secret_key", ["too-short-0123456789", "changeme" * 8])
def test_production_entry_refuses_a_weak_secret(secret_key):
    result = import_production_entry(VALID_SETTINGS | {"SECRET_KEY": secret_key})

    assert "SECRET_KEY: Value error, must be a random string" in result.stderr


def test_env_example_lists_every_setting():
    lines = (SERVER_DIRECTORY / ".env.example").read_text().splitlines()
    listed_names = {line.partition("=")[0].lower() for line in lines if "=" in line}

    assert listed_names == set(Settings.model_fields)
