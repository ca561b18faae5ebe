"""The cost of a query must follow the listings nearby, not the size of the tables."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import event, insert, text

from basta.accounts.models import User
from basta.listings.models import Listing
from basta.saved_searches.models import SavedSearch
from basta.search.terms import build_search_vector

DISTANT_MEMBER_COUNT = 8000
SEQUENTIAL_SCAN = re.compile(r"Seq Scan on (listings|saved_searches|users)\b")


@pytest.fixture
def distant_market(open_session):
    """Members far from Amman, each with a saved search and a listing that fit the test's words."""
    users = [
        {"id": uuid4(), "email": f"{index}@example.com", "home_lat": -1 - index / 200}
        for index in range(DISTANT_MEMBER_COUNT)
    ]
    listings = [
        {"owner_id": user["id"], "lat": user["home_lat"], "public_lat": user["home_lat"]}
        for user in users
    ]
    insert_listings = insert(Listing).values(
        title="Chair",
        description="",
        search_vector=build_search_vector("Chair"),
        category="home",
        condition="good",
        type="exchange",
        wants="A lamp",
        currency="USD",
        lng=0,
        public_lng=0,
    )
    with open_session() as session:
        session.execute(insert(User).values(display_name="Member", home_lng=0), users)
        session.execute(insert_listings, listings)
        session.execute(
            insert(SavedSearch).values(q="lamp"), [{"user_id": user["id"]} for user in users]
        )
        session.execute(text("ANALYZE users, listings, saved_searches"))
    yield
    with open_session() as session:
        session.execute(text("TRUNCATE users, listings, saved_searches CASCADE"))


@pytest.fixture
def explain_queries(app):
    """`explain_queries(action)` returns the plan of each query that `action()` executes."""

    def explain(action):
        plans = []

        def record_plan(_connection, cursor, statement, parameters, *_):
            if statement.startswith(("SELECT", "WITH")):
                rows = cursor.connection.execute(f"EXPLAIN {statement}", parameters)
                plans.append("\n".join(line for (line,) in rows))

        event.listen(app.extensions["engine"], "before_cursor_execute", record_plan)
        try:
            action()
        finally:
            event.remove(app.extensions["engine"], "before_cursor_execute", record_plan)
        return plans

    return explain


@pytest.mark.usefixtures("distant_market")
def test_no_query_scans_a_table(seller, buyer, create_listing, run_jobs, explain_queries):
    def browse_match_and_alert():
        buyer.post("/saved-searches", json={"q": "lamp"})
        create_listing(seller, type="exchange", title="Lamp", wants="A chair, or anything")
        run_jobs()
        for path in ("/listings", "/listings?q=chair", "/listings?category=toys", "/matches"):
            assert seller.get(path).status_code == 200

    plans = explain_queries(browse_match_and_alert)

    assert any("ix_listings_active_point" in plan for plan in plans)
    assert [plan for plan in plans if SEQUENTIAL_SCAN.search(plan)] == []
