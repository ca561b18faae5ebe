"""Rate limits, counted in Redis, or in this process while Redis is unavailable."""

import hashlib
import logging
import math
import time
from collections.abc import Callable
from dataclasses import dataclass

from flask import Flask, current_app
from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter

from basta.core.config import Settings, get_redis_options
from basta.core.dependencies import get_dependencies
from basta.core.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """`name` is a plural noun, such as "new listings". `code` is the error code of a refusal."""

    name: str
    rate: RateLimitItem
    code: str = "rate_limited"


@dataclass(frozen=True)
class RateLimiters:
    primary: RateLimiter
    fallback: RateLimiter


def register_rate_limits(app: Flask, settings: Settings) -> None:
    fallback = FixedWindowRateLimiter(MemoryStorage())
    primary = fallback
    if settings.redis_url:
        storage = RedisStorage(settings.redis_url, wrap_exceptions=True, **get_redis_options())
        primary = FixedWindowRateLimiter(storage)
    app.extensions["rate_limiters"] = RateLimiters(primary, fallback)


def consume_rate_limit(limit: RateLimit, *subject: object) -> None:
    """Count one use by `subject`, such as a member ID, and raise a 429 error past the limit."""
    _enforce_limit(limit, subject, lambda limiter, key: limiter.hit(limit.rate, key))


def check_rate_limit(limit: RateLimit, *subject: object) -> None:
    """Raise a 429 error if `subject` has no uses left, without counting one."""
    _enforce_limit(limit, subject, lambda limiter, key: limiter.test(limit.rate, key))


def _enforce_limit(
    limit: RateLimit, subject: tuple[object, ...], is_allowed: Callable[[RateLimiter, str], bool]
) -> None:
    if not get_dependencies().settings.ratelimit_enabled:
        return
    # The digest keeps e-mail and IP addresses out of Redis in plain text.
    key = hashlib.sha256(repr((limit.name, *map(str, subject))).encode()).hexdigest()

    def enforce_with(limiter: RateLimiter) -> None:
        if is_allowed(limiter, key):
            return
        reset_time = limiter.get_window_stats(limit.rate, key).reset_time
        raise ApiError(
            429,
            limit.code,
            f"Too many {limit.name}: the limit is {limit.rate}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )

    limiters: RateLimiters = current_app.extensions["rate_limiters"]
    try:
        enforce_with(limiters.primary)
    except StorageError:
        logger.warning("Redis is unavailable; counting rate limits in this process")
        enforce_with(limiters.fallback)
