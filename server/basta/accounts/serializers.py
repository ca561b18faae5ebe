from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.authentication import create_access_token, create_refresh_token
from basta.accounts.models import Block, LoginSession, User
from basta.accounts.schemas import Account, AuthResponse, PreferencesResponse, TokenPair
from basta.media.urls import build_photo_url
from basta.places.countries import DEFAULT_COUNTRY_CODE, get_country_currency


def serialize_account(session: Session, user: User) -> Account:
    blocked_ids = session.scalars(select(Block.blocked_id).where(Block.blocker_id == user.id))
    push_tokens = session.scalars(
        select(LoginSession.push_token).where(LoginSession.user_id == user.id)
    )
    return Account(
        id=user.id,
        display_name=user.display_name,
        email=user.email or "",
        avatar_url=build_photo_url(user.avatar_id) if user.avatar_id else None,
        home_lat=user.home_lat,
        home_lng=user.home_lng,
        home_label=user.home_label,
        home_country_code=user.home_country_code,
        radius_km=user.radius_km,
        currency=get_country_currency(user.home_country_code or DEFAULT_COUNTRY_CODE),
        rating_average=user.rating_average,
        rating_count=user.rating_count,
        is_moderator=user.is_moderator,
        blocked_user_ids=list(blocked_ids),
        push_tokens=[push_token for push_token in push_tokens if push_token],
        preferences=PreferencesResponse.model_validate(user.preferences),
        created_at=user.created_at,
    )


def serialize_tokens(login_session: LoginSession) -> TokenPair:
    return TokenPair(
        access_token=create_access_token(login_session),
        refresh_token=create_refresh_token(login_session),
    )


def serialize_sign_in(session: Session, login_session: LoginSession) -> AuthResponse:
    return AuthResponse(
        access_token=create_access_token(login_session),
        refresh_token=create_refresh_token(login_session),
        user=serialize_account(session, session.get_one(User, login_session.user_id)),
    )
