"""The rate limits of registration, sign-in and password reset."""

import limits

from basta.core.rate_limits import RateLimit, check_rate_limit, consume_rate_limit

FAILED_SIGN_INS = RateLimit(
    "failed sign-ins for one address", limits.parse("10 per 15 minutes"), "too_many_sign_ins"
)
# Mobile carriers put many members behind one IP address.
FAILED_SIGN_INS_PER_IP = RateLimit(
    "failed sign-ins from one IP address", limits.parse("300 per 15 minutes"), "too_many_sign_ins"
)
REGISTRATIONS_PER_IP = RateLimit(
    "registrations from one IP address", limits.parse("100/hour"), "too_many_registrations"
)
RESET_EMAILS = RateLimit(
    "reset e-mails to one address", limits.parse("5/hour"), "too_many_reset_emails"
)
RESET_EMAILS_PER_IP = RateLimit(
    "reset e-mails from one IP address", limits.parse("100/hour"), "too_many_reset_emails"
)


def check_sign_in_limits(email: str | None, ip_address: str | None) -> None:
    check_rate_limit(FAILED_SIGN_INS, email, ip_address)
    check_rate_limit(FAILED_SIGN_INS_PER_IP, ip_address)


def count_failed_sign_in(email: str | None, ip_address: str | None) -> None:
    consume_rate_limit(FAILED_SIGN_INS, email, ip_address)
    consume_rate_limit(FAILED_SIGN_INS_PER_IP, ip_address)
