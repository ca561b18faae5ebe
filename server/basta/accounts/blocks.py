"""Queries on blocks. A block applies in both directions, whoever created it."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select, union_all
from sqlalchemy.orm import Session

from basta.accounts.models import Block
from basta.core.errors import ApiError


class MemberBlockedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "member_blocked", "You can't message this member")


def is_blocked_between(session: Session, first_id: UUID, second_id: UUID) -> bool:
    member_ids = (first_id, second_id)
    is_between = Block.blocker_id.in_(member_ids) & Block.blocked_id.in_(member_ids)
    return bool(session.scalar(select(exists().where(is_between))))


def exclude_blocked(
    member_id_column: SQLColumnExpression[UUID], viewer_id: UUID
) -> ColumnElement[bool]:
    """Select rows whose member has no block with `viewer_id`."""
    blocked_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )
    return member_id_column.not_in(blocked_ids)
