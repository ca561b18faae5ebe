"""One app and one migrated database per test process. Tests commit; tables are emptied after."""

import secrets
from contextlib import contextmanager
from functools import partial
from uuid import uuid4

import hypothesis
import pytest
from sqlalchemy import event, text

from basta.accounts.authentication import create_access_token
from basta.accounts.models import Block, Preferences, User
from basta.accounts.sessions import create_login_session
from basta.accounts.sockets import socket_identities
from basta.app import create_app
from basta.core.clock import get_current_time
from basta.core.database import open_transaction
from basta.core.models import Base
from basta.core.storage import DiskStorage
from basta.media.models import Upload
from basta.media.urls import build_photo_url
from dev import databases
from dev.jobs import run_pending_jobs
from dev.settings import build_settings
from tests.support.accounts import build_member, post_registration
from tests.support.chat import ChatClient
from tests.support.locations import AMMAN_LAT, AMMAN_LNG
from tests.support.mail import RecordingMailer
from tests.support.media import upload_photo
from tests.support.members import Member

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory):
    with databases.create_temporary_database() as database_url:
        databases.migrate_database(database_url)
        with databases.connect_to_server(database_url) as connection:
            name = databases.get_database_name(database_url)
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        app = create_app(
            build_settings(database_url, secrets.token_hex(32)),
            storage=DiskStorage(tmp_path_factory.mktemp("media")),
            mailer=RecordingMailer(),
        )
        yield app
        app.extensions["engine"].dispose()


@pytest.fixture
def delete_all_rows(shared_app):
    def delete_rows():
        statements = [f"DELETE FROM {table.name}" for table in Base.metadata.sorted_tables]
        with shared_app.extensions["engine"].begin() as connection:
            connection.execute(text(";".join(reversed(statements))))

    return delete_rows


@pytest.fixture
def app(shared_app, tmp_path, delete_all_rows):
    dependencies = shared_app.extensions["dependencies"]
    dependencies.storage = DiskStorage(tmp_path / "media")
    dependencies.mailer = RecordingMailer()
    yield shared_app
    delete_all_rows()
    socket_identities.clear()
    shared_app.extensions["rate_limiters"].primary.storage.reset()


@pytest.fixture
def dependencies(app):
    """The app's `settings`, `storage` and `mailer`. A test may replace the last two."""
    return app.extensions["dependencies"]


@pytest.fixture
def guest(app):
    return app.test_client()


@pytest.fixture
def open_session(app):
    """`with open_session() as session:` commits at the end. Make no request inside the block."""

    @contextmanager
    def open_app_transaction():
        with app.app_context(), open_transaction() as session:
            yield session

    return open_app_transaction


@pytest.fixture
def create_member(app, open_session):
    """Creates a signed-in member who lives in Amman. Keyword arguments set `User` columns."""

    def create(display_name="Member", *, language="en", **columns):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "home_lat": AMMAN_LAT,
            "home_lng": AMMAN_LNG,
            "home_label": "Amman",
            "home_country_code": "JO",
        }
        with open_session() as session:
            preferences = Preferences(language=language)
            user = User(display_name=display_name, preferences=preferences, **defaults | columns)
            session.add(user)
            session.flush()
            return Member(app, user.id, create_access_token(create_login_session(session, user)))

    return create


@pytest.fixture
def add_device(app, open_session):
    """Signs a member in again, with a login session of its own."""

    def add(member):
        with open_session() as session:
            login_session = create_login_session(session, session.get(User, member.user_id))
            return Member(app, member.user_id, create_access_token(login_session))

    return add


@pytest.fixture
def seller(create_member):
    return create_member("Layla")


@pytest.fixture
def buyer(create_member):
    return create_member("Omar")


@pytest.fixture
def stranger(create_member):
    return create_member("Nour")


@pytest.fixture
def create_upload(open_session):
    """Creates an upload row without files, and returns its URL."""

    def create(member, purpose="listing"):
        with open_session() as session:
            upload = Upload(
                owner_id=member.user_id, purpose=purpose, width=800, height=600, placeholder=""
            )
            session.add(upload)
            session.flush()
            return build_photo_url(upload.id)

    return create


@pytest.fixture
def create_listing(create_upload):
    """Publishes a sale listing at the member's home. Keyword arguments set JSON fields."""

    def create(member, **fields):
        listing_type = fields.get("type", "sale")
        body = {
            "title": "Blue reading chair",
            "description": "",
            "category": "home",
            "condition": "good",
            "type": listing_type,
            "priceMinor": None if listing_type == "exchange" else 45000,
            "wants": None if listing_type == "sale" else "A film camera",
            "photoUrls": fields.get("photoUrls") or [create_upload(member)],
        }
        response = member.post("/listings", json=body | fields)
        assert response.status_code == 201, response.json
        return response.json

    return create


@pytest.fixture
def create_conversation():
    def create(member, listing):
        response = member.post("/conversations", json={"listingId": listing["id"]})
        assert response.status_code in (200, 201), response.json
        return response.json

    return create


@pytest.fixture
def create_block(open_session):
    """Creates the block row alone, without the side effects of `POST /blocks`."""

    def create(blocker, blocked):
        with open_session() as session:
            session.add(Block(blocker_id=blocker.user_id, blocked_id=blocked.user_id))

    return create


@pytest.fixture
def run_jobs(app):
    return partial(run_pending_jobs, app)


@pytest.fixture
def count_statements(app):
    """`count_statements(action)` returns how many SQL statements `action()` executes."""

    def count(action):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(app.extensions["engine"], "before_cursor_execute", record_statement)
        try:
            action()
        finally:
            event.remove(app.extensions["engine"], "before_cursor_execute", record_statement)
        return len(statements)

    return count


@pytest.fixture
def listing(seller, create_listing):
    return create_listing(seller)


@pytest.fixture
def conversation(buyer, listing, create_conversation):
    return create_conversation(buyer, listing)


@pytest.fixture
def buyer_chat(buyer, conversation):
    return ChatClient(buyer, conversation["id"])


@pytest.fixture
def seller_chat(seller, conversation):
    return ChatClient(seller, conversation["id"])


@pytest.fixture
def private_photo_url(buyer):
    return upload_photo(buyer, "message")


@pytest.fixture
def member(app, registration):
    """A member with `EMAIL` and `PASSWORD`, and no home."""
    return build_member(app, registration)


@pytest.fixture
def registration(guest):
    """The response body of the registration of `member`."""
    return post_registration(guest).json


@pytest.fixture
def suspend_member(open_session):
    """Sets the suspension time alone, without the side effects of a moderator's action."""

    def suspend(member):
        with open_session() as session:
            session.get(User, member.user_id).suspended_at = get_current_time()

    return suspend


@pytest.fixture
def suspended_member(member, suspend_member):
    suspend_member(member)
    return member
