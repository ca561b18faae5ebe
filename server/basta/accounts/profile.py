"""A member's changes to their own name, avatar, home and preferences."""

from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts.locking import lock_active_member
from basta.accounts.models import Preferences, User
from basta.accounts.schemas import UpdateAccountRequest, UpdatePreferencesRequest
from basta.core.clock import get_current_time
from basta.core.errors import InvalidFieldsError
from basta.media.service import get_own_uploads
from basta.places.gazetteer import find_nearest_place


def update_account(session: Session, user: User, changes: UpdateAccountRequest) -> User:
    lock_active_member(session, user)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.radius_km is not None:
        user.radius_km = changes.radius_km
    if "avatar_url" in changes.model_fields_set:
        user.avatar_id = get_avatar_id(session, user, changes.avatar_url)
    if changes.home_lat is not None or changes.home_lng is not None:
        move_home(user, changes.home_lat, changes.home_lng)
    if changes.home_label is not None:
        user.home_label = changes.home_label
    if not user.home_label:
        user.home_label = find_default_home_label(user)
    session.flush()
    return user


def get_avatar_id(session: Session, user: User, avatar_url: str | None) -> UUID | None:
    if avatar_url is None:
        return None
    [upload] = get_own_uploads(session, user.id, [avatar_url], "avatar", field_name="avatarUrl")
    return upload.id


def move_home(user: User, lat: float | None, lng: float | None) -> None:
    if lat is None or lng is None:
        raise InvalidFieldsError({"homeLat" if lat is None else "homeLng": "required"})
    if (lat, lng) != (user.home_lat, user.home_lng):
        user.home_lat, user.home_lng, user.home_label = lat, lng, None
        user.home_country_code = find_nearest_place(lat, lng).country_code


def find_default_home_label(user: User) -> str | None:
    if user.home_lat is None or user.home_lng is None:
        return None
    place = find_nearest_place(user.home_lat, user.home_lng)
    return place.name_ar if user.preferences.language == "ar" else place.name


def update_preferences(
    session: Session, user: User, changes: UpdatePreferencesRequest
) -> Preferences:
    """A home label that the member has not edited follows the language."""
    has_default_label = user.home_label == find_default_home_label(user)
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user.preferences, name, value)
    if has_default_label:
        user.home_label = find_default_home_label(user)
    user.preferences.updated_at = get_current_time()
    session.flush()
    return user.preferences
