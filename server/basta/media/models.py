from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal

UploadPurpose = Literal["listing", "avatar", "message"]


class Upload(Base):
    """A stored photo and its thumbnail. The storage keys derive from `id`."""

    __tablename__ = "uploads"
    __table_args__ = (constrain_to_literal("purpose", UploadPurpose),)

    id: Mapped[PrimaryKey]
    # No foreign key: `users.avatar_id` refers to this table, and user rows are never deleted.
    owner_id: Mapped[UUID] = mapped_column(index=True)
    purpose: Mapped[UploadPurpose]
    width: Mapped[int]
    height: Mapped[int]
    placeholder: Mapped[str]
    created_at: Mapped[CreationTime]

    @property
    def is_private(self) -> bool:
        return self.purpose == "message"


class UploadGrant(Base):
    """Let a member other than the owner load a private upload."""

    __tablename__ = "upload_grants"

    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
