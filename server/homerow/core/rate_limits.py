"""Rate limits, counted in memory or, with REDIS_URL, in Redis."""

import math
import time
from uuid import UUID

from flask import Flask, current_app, request
from limits import RateLimitItem, parse
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from homerow.accounts.access import find_request_user
from homerow.core.database import READ_METHODS
from homerow.core.rate_limit_storage import ExpiringMemoryStorage
from homerow.errors import ApiError

WRITES_PER_CALLER = parse("120/minute")
WRITES_PER_ADDRESS = parse("10000/minute")
REDIS_TIMEOUT_SECONDS = 1


def enforce_rate_limit(limit: RateLimitItem, scope: str, key: str, *, cost: int = 1) -> None:
    """Add cost to the counter of (scope, key), and raise a 429 ApiError when it is past limit.

    With cost=0, raise when the limit is used up, and count nothing.
    """
    for limiter in current_app.extensions["rate_limiters"]:
        try:
            if (
                limiter.hit(limit, scope, key, cost=cost)
                if cost
                else limiter.test(limit, scope, key)
            ):
                return
            reset_time = limiter.get_window_stats(limit, scope, key).reset_time
        except StorageError:
            # While Redis is unreachable, the next limiter counts in this process's memory.
            continue
        raise ApiError(
            429,
            "rate_limit_exceeded",
            f"Rate limit {scope} of {limit} is exceeded",
            retry_after_seconds=math.ceil(reset_time - time.time()),
        )


def enforce_address_limit(limit: RateLimitItem, scope: str) -> None:
    enforce_rate_limit(limit, scope, str(request.remote_addr))


def enforce_write_limits() -> None:
    if request.method in READ_METHODS:
        return
    user = find_request_user()
    if user and user.is_staff:
        return
    # The caller's limit comes first, so that one caller cannot use up a shared address's limit.
    if caller_id := user.id if user else request.headers.get("X-Device-Id", type=UUID):
        enforce_rate_limit(WRITES_PER_CALLER, "caller_writes", str(caller_id))
    enforce_address_limit(WRITES_PER_ADDRESS, "address_writes")


def register_rate_limits(app: Flask) -> None:
    limiters = [FixedWindowRateLimiter(ExpiringMemoryStorage())]
    if redis_url := app.config["REDIS_URL"]:
        redis_storage = RedisStorage(
            redis_url,
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        limiters.insert(0, FixedWindowRateLimiter(redis_storage))
    app.extensions["rate_limiters"] = limiters
    app.before_request(enforce_write_limits)
