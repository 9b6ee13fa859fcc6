"""Keeps the engine's input arrays in Redis, so that any process can run the next minute."""

import base64
import hashlib
import io
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import Any

import numpy as np

from sayso.core.runtime import Runtime

KEY_PREFIX = "scan_input"
CACHE_LIFETIME = timedelta(hours=12)


def build_cache_key(name: str, trading_date: date, symbols: Sequence[str]) -> str:
    # The arrays have a row per symbol, so another universe must not read them.
    universe_digest = hashlib.sha256(",".join(symbols).encode()).hexdigest()[:16]
    return f"{KEY_PREFIX}:{name}:{trading_date}:{universe_digest}"


def read_arrays(runtime: Runtime, key: str) -> dict[str, Any] | None:
    encoded_archive = runtime.redis.get(key)
    if encoded_archive is None:
        return None
    return dict(np.load(io.BytesIO(base64.b64decode(encoded_archive)), allow_pickle=False))


def write_arrays(runtime: Runtime, key: str, fields: Mapping[str, Any]) -> None:
    """Store the values of `fields` that are arrays."""
    arrays = {name: value for name, value in fields.items() if isinstance(value, np.ndarray)}
    archive = io.BytesIO()
    np.savez(archive, allow_pickle=False, **arrays)
    runtime.redis.set(key, base64.b64encode(archive.getvalue()), ex=CACHE_LIFETIME)
