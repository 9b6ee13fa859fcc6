from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar, cast

from pydantic import TypeAdapter

from sayso.core.runtime import Runtime

Value = TypeVar("Value")


@dataclass(frozen=True)
class ReadThroughCache(Generic[Value]):
    """A Redis cache that serves stale values while their source raises `source_error`."""

    name: str
    entry_adapter: TypeAdapter[tuple[datetime, Value]]
    max_age: timedelta
    source_error: type[Exception]
    # When Redis deletes an entry. `max_age` is measured on the runtime's clock instead.
    retention: timedelta = timedelta(days=7)
    # After a failure no key is fetched for this long, so that a hung source stalls few requests.
    retry_delay: timedelta = timedelta(0)

    def load_values(
        self,
        runtime: Runtime,
        keys: Collection[str],
        fetch_values: Callable[[list[str]], Mapping[str, Value]],
    ) -> dict[str, Value]:
        """Return values by key. A key is absent if it was never cached and its fetch failed."""
        now = runtime.clock.get_time()
        entries = self._read_entries(runtime, keys)
        values = {key: value for key, (_, value) in entries.items()}
        fresh_keys = {key for key, (at, _) in entries.items() if now - at < self.max_age}
        outdated_keys = [key for key in keys if key not in fresh_keys]
        if not outdated_keys or self._is_waiting_to_retry(runtime, now):
            return values
        try:
            fetched_values = fetch_values(outdated_keys)
        except self.source_error:
            self._delay_retry(runtime)
            return values
        self._write_entries(runtime, fetched_values, now)
        return {**values, **fetched_values}

    def _delay_retry(self, runtime: Runtime) -> None:
        if self.retry_delay:
            retry_at = runtime.clock.get_time() + self.retry_delay
            runtime.redis.set(f"retry-at:{self.name}", retry_at.isoformat(), ex=self.retention)

    def _is_waiting_to_retry(self, runtime: Runtime, now: datetime) -> bool:
        retry_at = cast(str | None, runtime.redis.get(f"retry-at:{self.name}"))
        return retry_at is not None and now < datetime.fromisoformat(retry_at)

    def _read_entries(
        self, runtime: Runtime, keys: Collection[str]
    ) -> dict[str, tuple[datetime, Value]]:
        texts = cast(list[str | None], runtime.redis.mget([f"{self.name}:{key}" for key in keys]))
        return {
            key: self.entry_adapter.validate_json(text)
            for key, text in zip(keys, texts, strict=True)
            if text
        }

    def _write_entries(self, runtime: Runtime, values: Mapping[str, Value], now: datetime) -> None:
        with runtime.redis.pipeline(transaction=False) as pipeline:
            for key, value in values.items():
                entry = self.entry_adapter.dump_json((now, value))
                pipeline.set(f"{self.name}:{key}", entry, ex=self.retention)
            pipeline.execute()
