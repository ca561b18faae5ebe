from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select

from basta.accounts.blocks import exclude_blocked
from basta.accounts.models import User
from basta.listings.models import Listing


def exclude_hidden_owners(
    owner_id_column: SQLColumnExpression[UUID], viewer_id: UUID
) -> ColumnElement[bool]:
    """Select listings whose owner is not suspended and has no block with `viewer_id`."""
    suspended_ids = select(User.id).where(User.suspended_at.is_not(None)).correlate(None)
    return exclude_blocked(owner_id_column, viewer_id) & owner_id_column.not_in(suspended_ids)


def filter_browsable(viewer_id: UUID) -> ColumnElement[bool]:
    """Select the listings that `viewer_id` could find in Browse, at any distance."""
    return (Listing.status == "active") & exclude_hidden_owners(Listing.owner_id, viewer_id)
