"""Replays the demo members' history, with the clock set back to the time of each action."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

import time_machine
from flask import Flask
from sqlalchemy import select

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.core.database import open_transaction
from dev.demo.data import load_demo_file
from dev.demo.market import DemoMarket
from dev.jobs import run_pending_jobs

MINUTES_SINCE_REGISTRATION = 300 * 24 * 60


def build_timeline(market: DemoMarket) -> list[tuple[int, Callable[[], None]]]:
    """Return pairs of minutes before now and an action, oldest first."""
    accounts, activity = load_demo_file("accounts"), load_demo_file("activity")
    timeline: list[tuple[int, Callable[[], None]]] = []
    for member in accounts["members"]:
        action = partial(market.register_member, member, accounts["password"])
        timeline.append((MINUTES_SINCE_REGISTRATION, action))
    for listing in load_demo_file("listings"):
        timeline.append((listing["minutesAgo"], partial(market.publish_listing, listing)))
    for script in activity["conversations"]:
        for step in script["steps"]:
            timeline.append((step["minutesAgo"], partial(market.perform_step, script, step)))
    timeline += [(0, partial(market.add_favorite, item)) for item in activity["favorites"]]
    timeline += [(0, partial(market.save_search, item)) for item in activity["savedSearches"]]
    return sorted(timeline, key=lambda entry: -entry[0])


def seed_empty_database(app: Flask) -> None:
    """Add the demo data if there are no members. `app` can serve no real sockets afterwards."""
    with app.app_context(), open_transaction() as session:
        if session.scalar(select(User.id).limit(1)):
            return
    print("Adding demo data...", flush=True)
    now = get_current_time()
    for minutes_ago, perform_action in build_timeline(DemoMarket(app)):
        with time_machine.travel(now - timedelta(minutes=minutes_ago)):
            perform_action()
            run_pending_jobs(app)


def describe_demo_logins() -> str:
    accounts = load_demo_file("accounts")
    lines = [
        f"  {member['email']}{' (moderator)' if member['isModerator'] else ''}"
        for member in accounts["members"]
    ]
    return "\n".join([f"Demo logins, all with the password {accounts['password']}:", *lines])
