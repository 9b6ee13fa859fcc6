import uuid
from contextlib import suppress
from datetime import datetime, timedelta
from typing import cast

from redis import RedisError

from sayso.broker.errors import BrokerRateLimitedError
from sayso.broker.types import RateLimit
from sayso.core.runtime import Runtime

# Of Alpaca's 200 requests a minute for each account.
REQUESTS_RESERVED_FOR_WRITES = 50
PAUSE_RETENTION = timedelta(minutes=2)


class RequestBudget:
    """Pauses an account's reads, in every process, before they could crowd out an order."""

    def __init__(self, runtime: Runtime, connection_id: uuid.UUID) -> None:
        self._runtime = runtime
        self._key = f"broker-reads-paused-until:{connection_id}"

    def check_read(self) -> None:
        value = cast(str | None, self._runtime.redis.get(self._key))
        paused_until = datetime.fromisoformat(value) if value else None
        if paused_until and self._runtime.clock.get_time() < paused_until:
            raise BrokerRateLimitedError(paused_until)

    def record_rate_limit(self, rate_limit: RateLimit) -> None:
        if rate_limit.remaining_count <= REQUESTS_RESERVED_FOR_WRITES:
            # This follows an order's response, which a Redis outage must not turn into an error.
            with suppress(RedisError):
                self._runtime.redis.set(
                    self._key, rate_limit.reset_at.isoformat(), ex=PAUSE_RETENTION
                )
