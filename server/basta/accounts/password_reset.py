"""Password reset with a single-use code that is sent by e-mail."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from basta.accounts.credentials import admit_member
from basta.accounts.fields import RESET_CODE_LENGTH
from basta.accounts.hashing import compute_digest, hash_password
from basta.accounts.limits import FAILED_SIGN_INS_PER_IP, RESET_EMAILS, RESET_EMAILS_PER_IP
from basta.accounts.models import LoginSession, ResetCode, User
from basta.accounts.reset_email import build_reset_email
from basta.accounts.schemas import ResetPasswordRequest
from basta.accounts.sessions import revoke_user_sessions
from basta.core.clock import get_current_time
from basta.core.dependencies import get_dependencies
from basta.core.errors import ApiError
from basta.core.job_outbox import enqueue_job, job
from basta.core.rate_limits import check_rate_limit, consume_rate_limit

RESET_CODE_LIFETIME = timedelta(minutes=10)
MAX_RESET_ATTEMPTS = 5
# After a longer mail outage the member is no longer waiting, and the e-mail would only alarm them.
MAX_EMAIL_DELAY = timedelta(hours=1)


class InvalidResetCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            422,
            "validation_failed",
            f"The code is incorrect, used or expired, or has had {MAX_RESET_ATTEMPTS} attempts",
            field_errors={"code": "invalid_reset_code"},
            keeps_changes=True,
        )


def request_password_reset(session: Session, email: str, ip_address: str | None) -> None:
    """Queue the job for an unknown address too, so that the response time reveals nothing."""
    consume_rate_limit(RESET_EMAILS_PER_IP, ip_address)
    consume_rate_limit(RESET_EMAILS, email)
    user_id = session.scalar(select(User.id).where(User.email == email))
    enqueue_job(session, send_reset_code, user_id, get_current_time())


@job
def send_reset_code(session: Session, user_id: UUID | None, requested_at: datetime) -> None:
    """Replace the member's code and e-mail it. The code is never stored in plain text."""
    now = get_current_time()
    user = session.get(User, user_id) if user_id else None
    if user is None or user.email is None or now - requested_at > MAX_EMAIL_DELAY:
        return
    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}d}"
    session.merge(
        ResetCode(
            user_id=user.id,
            code_digest=compute_digest(code),
            attempt_count=0,
            expires_at=now + RESET_CODE_LIFETIME,
        )
    )
    session.flush()
    email = build_reset_email(user.email, user.preferences.language, code)
    get_dependencies().mailer.send_email(email)


def reset_password(
    session: Session, form: ResetPasswordRequest, ip_address: str | None
) -> LoginSession:
    """Replace the password, revoke every session, and start a new one."""
    check_rate_limit(FAILED_SIGN_INS_PER_IP, ip_address)
    password_hash = hash_password(session, form.password)
    user = session.scalar(
        select(User).where(User.email == form.email).with_for_update(key_share=True)
    )
    code_digest = count_reset_attempt(session, form.email)
    is_correct = hmac.compare_digest(code_digest or "", compute_digest(form.code))
    if user is None or not is_correct:
        consume_rate_limit(FAILED_SIGN_INS_PER_IP, ip_address)
        raise InvalidResetCodeError
    user.password_hash = password_hash
    session.execute(delete(ResetCode).where(ResetCode.user_id == user.id))
    revoke_user_sessions(session, user.id)
    return admit_member(session, user)


def count_reset_attempt(session: Session, email: str) -> str | None:
    """Return the digest of the address's code, if it has one that may still be tried."""
    return session.scalar(
        update(ResetCode)
        .where(
            ResetCode.user_id == select(User.id).where(User.email == email).scalar_subquery(),
            ResetCode.expires_at > get_current_time(),
            ResetCode.attempt_count < MAX_RESET_ATTEMPTS,
        )
        .values(attempt_count=ResetCode.attempt_count + 1)
        .returning(ResetCode.code_digest)
    )
