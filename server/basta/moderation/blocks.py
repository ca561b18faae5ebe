"""Creates, lists and deletes blocks. Each feature enforces them, with `accounts.blocks`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from basta.accounts.models import Block, User
from basta.core.errors import InvalidFieldsError, NotFoundError
from basta.core.pagination import (
    PageOfRows,
    PageQuery,
    select_page,
    split_page,
)
from basta.offers.member_changes import cancel_offers_between


def block_member(session: Session, user: User, member_id: UUID) -> None:
    if member_id == user.id:
        raise InvalidFieldsError({"userId": "invalid"}, "userId must be another member")
    if session.get(User, member_id) is None:
        raise NotFoundError("Member")
    # This locks listings, which come before the members' rows in the lock order.
    cancel_offers_between(session, user.id, member_id)
    session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=member_id).on_conflict_do_nothing()
    )


def unblock_member(session: Session, user: User, member_id: UUID) -> None:
    session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=member_id))


def list_blocked_members(
    session: Session, user: User, query: PageQuery
) -> PageOfRows[tuple[User, datetime]]:
    statement = (
        select(User, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id)
    )
    rows = session.execute(select_page(statement, query, Block.created_at, Block.blocked_id)).all()
    return split_page(rows, query.page_size, lambda row: (row[1], row[0].id))
