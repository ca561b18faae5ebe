"""Registration, sign-in and password change."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from basta.accounts.hashing import compute_digest, hash_password, verify_password
from basta.accounts.limits import REGISTRATIONS_PER_IP, check_sign_in_limits, count_failed_sign_in
from basta.accounts.models import LoginSession, Preferences, ResetCode, User
from basta.accounts.schemas import ChangePasswordRequest, LoginRequest, RegisterRequest
from basta.accounts.sessions import create_login_session, revoke_sessions
from basta.core.errors import ApiError, InvalidFieldsError, UnauthorizedError
from basta.core.rate_limits import consume_rate_limit


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        message = "The e-mail address is already registered"
        super().__init__(409, "email_taken", message, field_errors={"email": "email_taken"})


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The e-mail address or password is incorrect")


def register_member(
    session: Session, form: RegisterRequest, ip_address: str | None
) -> LoginSession:
    consume_rate_limit(REGISTRATIONS_PER_IP, ip_address)
    user = User(
        display_name=form.display_name,
        email=form.email,
        password_hash=hash_password(session, form.password),
        preferences=Preferences(language=form.language),
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    if session.scalar(
        select(exists().where(User.banned_email_digest == compute_digest(form.email)))
    ):
        raise EmailTakenError
    return create_login_session(session, user)


def sign_in(session: Session, form: LoginRequest, ip_address: str | None) -> LoginSession:
    return admit_member(session, verify_credentials(session, form, ip_address))


def admit_member(session: Session, user: User) -> LoginSession:
    """Start a session for a member who has proved their identity, unless they are suspended."""
    if user.suspended_at is not None:
        raise ApiError(403, "account_suspended", "The account is suspended")
    return create_login_session(session, user)


def verify_credentials(session: Session, form: LoginRequest, ip_address: str | None) -> User:
    """Return the member, locked. An unknown address and a wrong password are indistinguishable."""
    password_hash = session.scalar(select(User.password_hash).where(User.email == form.email))
    if not attempt_password(session, form.password, password_hash, form.email, ip_address):
        raise InvalidCredentialsError
    user = lock_user_with_password(session, form.email, password_hash)
    if user is None:
        raise InvalidCredentialsError
    return user


def attempt_password(
    session: Session,
    password: str,
    password_hash: str | None,
    email: str | None,
    ip_address: str | None,
) -> bool:
    """Verify `password` within the sign-in limits of `email` and `ip_address`."""
    check_sign_in_limits(email, ip_address)
    if not verify_password(session, password, password_hash):
        count_failed_sign_in(email, ip_address)
        return False
    # Parallel guesses all pass the first check, and may have used up the limit since.
    check_sign_in_limits(email, ip_address)
    return True


def lock_user_with_password(
    session: Session, email: str | None, password_hash: str | None
) -> User | None:
    """Return None if the password was replaced, or the member deleted, while it was verified."""
    return session.scalar(
        select(User)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(key_share=True)
    )


def change_password(
    session: Session,
    user: User,
    form: ChangePasswordRequest,
    *,
    login_session_id: UUID,
    ip_address: str | None,
) -> None:
    """Replace the password, and revoke every session except `login_session_id`."""
    email, current_hash = user.email, user.password_hash
    if not attempt_password(session, form.current_password, current_hash, email, ip_address):
        raise InvalidFieldsError({"currentPassword": "incorrect_password"})
    new_hash = hash_password(session, form.new_password)
    if lock_user_with_password(session, email, current_hash) is None:
        raise UnauthorizedError
    user.password_hash = new_hash
    session.execute(delete(ResetCode).where(ResetCode.user_id == user.id))
    revoke_sessions(session, LoginSession.user_id == user.id, LoginSession.id != login_session_id)
