from collections.abc import Collection
from datetime import datetime, timedelta
from functools import partial

from pydantic import TypeAdapter

from sayso.core.clock import get_new_york_date
from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.cache import ReadThroughCache
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import CorporateActions

# Covers a position that stayed disconnected for longer than its stop's 90-day lifetime.
LOOKBACK_RANGE = timedelta(days=180)
LOOKAHEAD_RANGE = timedelta(days=7)

CORPORATE_ACTION_CACHE = ReadThroughCache(
    name="corporate-actions",
    entry_adapter=TypeAdapter(tuple[datetime, CorporateActions]),
    # Short, because the provider can publish a split after it has taken effect.
    max_age=timedelta(minutes=5),
    source_error=MarketDataError,
    # Every reconciliation reads this cache, so a hung provider would occupy all of its workers.
    retry_delay=timedelta(seconds=10),
)


def get_corporate_actions(
    runtime: Runtime, symbols: Collection[str]
) -> dict[str, CorporateActions]:
    """Return recent and upcoming actions by symbol. A symbol is absent while they are unknown."""
    return CORPORATE_ACTION_CACHE.load_values(runtime, symbols, partial(_fetch_actions, runtime))


def _fetch_actions(runtime: Runtime, symbols: list[str]) -> dict[str, CorporateActions]:
    today = get_new_york_date(runtime.clock.get_time())
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    actions = provider.get_corporate_actions(
        symbols, today - LOOKBACK_RANGE, today + LOOKAHEAD_RANGE
    )
    return {
        symbol: CorporateActions(
            tuple(split for split in actions.splits if split.symbol == symbol),
            tuple(change for change in actions.symbol_changes if change.old_symbol == symbol),
        )
        for symbol in symbols
    }
