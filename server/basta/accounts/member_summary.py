"""What one member may see of another."""

from datetime import datetime
from uuid import UUID

from basta.accounts.models import User
from basta.core.schemas import ResponseSchema
from basta.media.urls import build_thumbnail_url


class MemberSummary(ResponseSchema):
    id: UUID
    display_name: str
    avatar_url: str | None
    rating_average: float | None
    rating_count: int
    is_deleted: bool
    created_at: datetime


def serialize_member(user: User) -> MemberSummary:
    return MemberSummary(
        id=user.id,
        display_name=user.display_name,
        avatar_url=build_thumbnail_url(user.avatar_id) if user.avatar_id else None,
        rating_average=user.rating_average,
        rating_count=user.rating_count,
        is_deleted=user.deleted_at is not None,
        created_at=user.created_at,
    )
