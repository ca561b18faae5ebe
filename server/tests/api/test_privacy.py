"""Walks the API document as another member."""

import json

import pytest
from sqlalchemy import select, update

from basta.accounts.models import User
from basta.core.models import Base
from dev.export_openapi import OUTPUT_PATH

PATHS = json.loads(OUTPUT_PATH.read_text(encoding="utf-8"))["paths"]
PRIVATE_VALUES = ["private-address", "31.951357", "35.924681", "Private label"]
PRIVATE_RESOURCES = ["conversation_id", "offer_id", "deal_id", "notification_id", "search_id"]
# Valid for every route that takes a body, so that no request stops at validation.
REQUEST_BODY = {
    "clientId": "1",
    "kind": "price",
    "amountMinor": 1,
    "currency": "JOD",
    "rating": 1,
    "title": "Changed",
}


def read_all_responses(member, path_parameters):
    return {
        path: member.get(path.format(**path_parameters), query_string={"q": "chair"}).text
        for path, operations in PATHS.items()
        if "get" in operations
    }


def find_private_values(responses):
    return [
        (path, value)
        for path, text in responses.items()
        for value in PRIVATE_VALUES
        if value in text
    ]


def dump_tables(open_session):
    with open_session() as session:
        return {
            table.name: session.execute(select(table).order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }


def test_owner_reads_their_own_private_values(owner, path_parameters):
    found = find_private_values(read_all_responses(owner, path_parameters))

    assert {value for _, value in found} == set(PRIVATE_VALUES)


@pytest.mark.parametrize("is_moderator", [False, True])
def test_no_response_holds_another_members_address_or_exact_point(
    buyer, path_parameters, open_session, is_moderator
):
    with open_session() as session:
        session.execute(update(User).filter_by(id=buyer.user_id).values(is_moderator=is_moderator))

    assert find_private_values(read_all_responses(buyer, path_parameters)) == []


def test_stranger_reads_no_private_resource(stranger, path_parameters):
    statuses = {
        stranger.get(path.format(**path_parameters)).status_code
        for path, operations in PATHS.items()
        if "get" in operations and any(name in path for name in PRIVATE_RESOURCES)
    }

    assert statuses == {404}


def test_stranger_changes_no_resource_of_others(stranger, path_parameters, open_session):
    expected_tables = dump_tables(open_session)

    for path, operations in PATHS.items():
        if "{" in path and not path.startswith("/favorites"):
            for method in operations.keys() - {"get"}:
                stranger.send_request(method, path.format(**path_parameters), json=REQUEST_BODY)

    assert dump_tables(open_session) == expected_tables
