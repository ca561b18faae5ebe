from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from basta.core.clock import get_current_time
from basta.core.models import Base, CreationTime, PrimaryKey, constrain_to_literal

Language = Literal["ar", "en"]
Theme = Literal["light", "dark", "system"]

MIN_RADIUS_KM = 1
MAX_RADIUS_KM = 50
DEFAULT_RADIUS_KM = 10


class User(Base):
    """A member. Deletion erases the personal columns and keeps the row for others' history."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(f"radius_km BETWEEN {MIN_RADIUS_KM} AND {MAX_RADIUS_KM}", name="radius"),
        CheckConstraint("(home_lat IS NULL) = (home_lng IS NULL)", name="home_point"),
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email"),
        Index("ix_users_home_point", "home_lat", "home_lng"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    display_name: Mapped[str]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # Set when a suspended member is deleted, so that the address cannot register again.
    banned_email_digest: Mapped[str | None] = mapped_column(unique=True)
    avatar_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    home_label: Mapped[str | None]
    home_country_code: Mapped[str | None]
    radius_km: Mapped[float] = mapped_column(default=DEFAULT_RADIUS_KM)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    is_moderator: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    preferences: Mapped["Preferences"] = relationship(cascade="all, delete-orphan")

    @property
    def rating_average(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 1) if self.rating_count else None


class Preferences(Base):
    __tablename__ = "preferences"
    __table_args__ = (
        constrain_to_literal("language", Language),
        constrain_to_literal("theme", Theme),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    language: Mapped[Language] = mapped_column(default="en")
    theme: Mapped[Theme] = mapped_column(default="system")
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_listings: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # The position of the newest refresh token in the session's chain, and when it was issued.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[CreationTime]


class ResetCode(Base):
    """A member's newest password reset code."""

    __tablename__ = "reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it when its session is revoked."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    login_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("login_sessions.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_members"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
