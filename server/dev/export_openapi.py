"""Writes openapi.json. With --check, fails if the file is stale instead."""

import argparse
import json
import secrets

from basta.accounts.sockets import client_events
from basta.app import create_app
from basta.core.openapi import build_openapi_document
from basta.core.storage import DiskStorage
from dev.console_mailer import ConsoleMailer
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.settings import build_settings

OUTPUT_PATH = SERVER_DIRECTORY / "openapi.json"


def render_document() -> str:
    settings = build_settings(DEFAULT_DATABASE_URL, secrets.token_hex(32))
    app = create_app(
        settings, storage=DiskStorage(settings.media_directory), mailer=ConsoleMailer()
    )
    event_schemas = {name: event.payload_schema for name, event in client_events.items()}
    document = build_openapi_document(app, event_schemas)
    return json.dumps(document, indent=2, sort_keys=True, ensure_ascii=False) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    if not parser.parse_args().check:
        OUTPUT_PATH.write_text(render_document(), encoding="utf-8")
    elif OUTPUT_PATH.read_text(encoding="utf-8") != render_document():
        raise SystemExit("server/openapi.json is stale: run `npm run generate`.")


if __name__ == "__main__":
    main()
