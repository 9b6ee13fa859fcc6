"""Rate limits, counted in Redis so that all API processes share them."""

import math
import time

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from sayso.core.errors import RateLimitedError


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage("redis://", connection_pool=redis.connection_pool)
        self._limiter = MovingWindowRateLimiter(storage)

    def enforce_limit(self, limit: str, action: str, subject: str) -> None:
        """Count one `action` by `subject`, and raise beyond `limit` (for example "10/minute")."""
        limit_item = parse(limit)
        if not self._limiter.hit(limit_item, action, subject):
            reset_time = self._limiter.get_window_stats(limit_item, action, subject).reset_time
            raise RateLimitedError(max(1, math.ceil(reset_time - time.time())))
