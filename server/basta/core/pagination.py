"""Keyset pagination, newest first."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import Annotated, Any, Generic, NamedTuple, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, true, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from basta.core.errors import InvalidFieldsError
from basta.core.schemas import ResponseSchema, Schema

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200

cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    page_size: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(ResponseSchema, Generic[Item]):
    """Subclass it, as in `class ListingPage(Page[ListingCard])`, to name it in the API document."""

    items: list[Item]
    next_cursor: str | None


class PageOfRows(NamedTuple, Generic[Item]):
    rows: Sequence[Item]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(cursor_adapter.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "invalid"}) from error


def filter_before_cursor(
    cursor: str | None,
    timestamp_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Select the rows that follow `cursor` when both columns are sorted in descending order."""
    if cursor is None:
        return true()
    timestamp, row_id = decode_cursor(cursor)
    return tuple_(timestamp_column, id_column) < tuple_(literal(timestamp), literal(row_id))


def split_page(
    rows: Sequence[Item], page_size: int, get_sort_key: Callable[[Item], tuple[datetime, UUID]]
) -> PageOfRows[Item]:
    """Split the result of a query with the limit `page_size + 1` into a page and its cursor."""
    if len(rows) <= page_size:
        return PageOfRows(rows, None)
    return PageOfRows(rows[:page_size], encode_cursor(*get_sort_key(rows[page_size - 1])))


def select_page(
    statement: Select[*Columns],
    query: PageQuery,
    timestamp_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
) -> Select[*Columns]:
    """Restrict `statement` to the page of `query` and one more row, which `split_page` removes."""
    return (
        statement.where(filter_before_cursor(query.cursor, timestamp_column, id_column))
        .order_by(timestamp_column.desc(), id_column.desc())
        .limit(query.page_size + 1)
    )


def load_page(
    session: Session,
    statement: Select[Item],
    query: PageQuery,
    timestamp_column: QueryableAttribute[Any],
    id_column: QueryableAttribute[UUID],
) -> PageOfRows[Item]:
    """Load one page of a statement that selects the model of both columns."""
    rows = session.scalars(select_page(statement, query, timestamp_column, id_column)).all()
    return split_page(rows, query.page_size, attrgetter(timestamp_column.key, id_column.key))
