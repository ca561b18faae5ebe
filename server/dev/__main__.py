"""The development server: it needs PostgreSQL only, runs jobs in process and prints e-mail."""

import argparse
import logging
import os
import shutil
import socket
from pathlib import Path

import psycopg
from flask import Flask
from flask_cors import CORS
from sqlalchemy import make_url
from werkzeug.serving import get_interface_ip, is_running_from_reloader, run_simple

from basta.app import create_app
from basta.core.storage import DiskStorage
from dev import databases
from dev.console_mailer import ConsoleMailer
from dev.demo.seed import describe_demo_logins, seed_empty_database
from dev.embedded_worker import start_embedded_worker
from dev.settings import build_settings, get_data_directory, load_secret_key


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and media first")
    parser.add_argument("--no-seed", action="store_true", help="add no demo data")
    parser.add_argument("--no-reload", action="store_true", help="ignore changes to the source")
    return parser.parse_args()


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    try:
        if should_reset:
            databases.drop_database(database_url)
            shutil.rmtree(get_data_directory(database_url), ignore_errors=True)
        databases.create_database(database_url)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: "
            "start it, or set DATABASE_URL to your server's address and login."
        ) from None
    databases.migrate_database(database_url)


def create_development_app(database_url: str) -> Flask:
    settings = build_settings(database_url, load_secret_key(get_data_directory(database_url)))
    mail_directory = os.environ.get("MAIL_DIRECTORY")
    app = create_app(
        settings,
        storage=DiskStorage(settings.media_directory),
        mailer=ConsoleMailer(Path(mail_directory) if mail_directory else None),
    )
    # The browser preview is served from another origin.
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    return app


def main() -> None:
    arguments = parse_arguments()
    database_url = databases.get_database_url()
    port = int(os.environ.get("API_PORT") or 8000)
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    if not is_running_from_reloader():
        prepare_database(database_url, should_reset=arguments.reset)
        if not arguments.no_seed:
            seed_empty_database(create_development_app(database_url))
            print(describe_demo_logins())
        lan_url = f"http://{get_interface_ip(socket.AF_INET)}:{port}"
        print(f"API: http://localhost:{port}, or {lan_url} on the LAN", flush=True)
    app = create_development_app(database_url)
    if arguments.no_reload or is_running_from_reloader():
        start_embedded_worker(app.extensions["celery"])
    # Werkzeug's debugger stays off: it would let anyone on the LAN run code.
    run_simple("0.0.0.0", port, app, threaded=True, use_reloader=not arguments.no_reload)


if __name__ == "__main__":
    main()
