from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from pydantic import TypeAdapter
from redis import Redis

Value = TypeVar("Value")


def read_through_cache(
    redis: Redis,
    key: str,
    adapter: TypeAdapter[Value],
    compute_value: Callable[[], Value],
    lifetime: timedelta,
) -> Value:
    if cached_json := redis.get(key):
        return adapter.validate_json(cached_json)
    value = compute_value()
    # With nx, a slow reader cannot overwrite a newer value that was stored meanwhile.
    redis.set(key, adapter.dump_json(value), ex=lifetime, nx=True)
    return value
