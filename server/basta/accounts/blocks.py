"""Queries on blocks. A block applies in both directions, whoever created it."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, SQLColumnExpression, exists, select, union_all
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
    return member_id_column.not_in(_select_blocked_ids(viewer_id))


def load_blocked_ids(session: Session, member_id: UUID) -> set[UUID]:
    """Return the IDs of the members who have a block with `member_id`."""
    return set(session.scalars(_select_blocked_ids(member_id)))


def _select_blocked_ids(member_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == member_id),
        select(Block.blocker_id).where(Block.blocked_id == member_id),
    )
