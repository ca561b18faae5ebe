import os
import subprocess
import sys

from dev.databases import SERVER_DIRECTORY
from dev.demo.data import load_demo_file
from dev.demo.seed import seed_empty_database
from dev.network import find_free_port


def test_unreachable_database_gives_one_sentence_without_the_password():
    address = f"127.0.0.1:{find_free_port()}/basta"

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": f"postgresql://user:secret@{address}"},
        capture_output=True,
        text=True,
    )

    assert result.stderr == (
        f"Cannot connect to PostgreSQL at postgresql://user:***@{address}: "
        "start it, or set DATABASE_URL to your server's address and login.\n"
    )


def test_demo_member_signs_in_to_a_full_page_of_listings(app, guest):
    accounts = load_demo_file("accounts")
    seed_empty_database(app)

    credentials = {"email": accounts["members"][0]["email"], "password": accounts["password"]}
    access_token = guest.post("/auth/login", json=credentials).json["accessToken"]
    page = guest.get("/listings", headers={"Authorization": f"Bearer {access_token}"}).json

    assert len(page["items"]) == 30


def test_database_with_a_member_is_not_seeded(app, seller):
    seed_empty_database(app)

    assert seller.get("/listings").json["items"] == []
