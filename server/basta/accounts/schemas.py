from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from basta.accounts.fields import (
    CurrentPassword,
    DisplayName,
    EmailAddress,
    NewPassword,
    ResetCodeText,
)
from basta.accounts.models import MAX_RADIUS_KM, MIN_RADIUS_KM, Language, Theme
from basta.core.fields import Latitude, Longitude, SingleLineText
from basta.core.schemas import ResponseSchema, Schema

MAX_HOME_LABEL_LENGTH = 80


class RegisterRequest(Schema):
    display_name: DisplayName
    email: EmailAddress
    password: NewPassword
    language: Language = "en"


class LoginRequest(Schema):
    email: EmailAddress
    password: CurrentPassword


class ForgotPasswordRequest(Schema):
    email: EmailAddress


class ResetPasswordRequest(Schema):
    email: EmailAddress
    code: ResetCodeText
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class UpdateAccountRequest(Schema):
    """Omitted and null fields keep their values, except that a null `avatarUrl` removes the avatar.

    `homeLabel` becomes the nearest place's name when it is empty, or omitted beside a new point.
    """

    display_name: DisplayName | None = None
    avatar_url: SingleLineText | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    home_label: Annotated[SingleLineText, Field(max_length=MAX_HOME_LABEL_LENGTH)] | None = None
    radius_km: float | None = Field(None, ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)


class UpdatePreferencesRequest(Schema):
    """Omitted fields keep their values, so that two devices can change different settings."""

    language: Language | None = None
    theme: Theme | None = None
    notify_messages: bool | None = None
    notify_listings: bool | None = None


class PushTokenRequest(Schema):
    token: str = Field(pattern=r"^[!-~]+$", max_length=2048)


class PreferencesResponse(ResponseSchema):
    user_id: UUID
    language: Language
    theme: Theme
    notify_messages: bool
    notify_listings: bool
    updated_at: datetime


class Account(ResponseSchema):
    """What a member sees of themselves. The home fields are null until they set a location."""

    id: UUID
    display_name: str
    email: str
    avatar_url: str | None
    home_lat: float | None
    home_lng: float | None
    home_label: str | None
    home_country_code: str | None
    radius_km: float
    currency: str
    rating_average: float | None
    rating_count: int
    is_moderator: bool
    blocked_user_ids: list[UUID]
    push_tokens: list[str]
    preferences: PreferencesResponse
    created_at: datetime


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class AuthResponse(TokenPair):
    user: Account


class OperatorContact(ResponseSchema):
    email: str
