"""Current prices, and the rule for which of them may gate an order or move a stop."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import cast

from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.provider import MarketDataProvider
from sayso.market_data.types import Quote, Snapshot

LAST_PRICES_KEY = "last-prices"
MAX_PRICE_AGE = timedelta(seconds=60)

# A single exchange's spread can reach several percent on a liquid stock. This limit is half of
# the price tolerance at approval, so that a spread alone never withdraws a proposal.
MAX_SPREAD_FRACTION = Decimal("0.005")


@dataclass(frozen=True, slots=True)
class TrustedPrice:
    """The sides of a narrow quote, or a trade's price on both sides."""

    at: datetime
    bid_price: Decimal
    ask_price: Decimal


def select_trusted_price(snapshot: Snapshot, now: datetime) -> TrustedPrice | None:
    """Prefer a fresh, two-sided, narrow quote, then a fresh trade."""
    quote, trade = snapshot.quote, snapshot.trade
    if quote and now - quote.at <= MAX_PRICE_AGE and _has_narrow_spread(quote):
        return TrustedPrice(quote.at, quote.bid_price, quote.ask_price)
    if trade and now - trade.at <= MAX_PRICE_AGE and trade.price > 0:
        return TrustedPrice(trade.at, trade.price, trade.price)
    return None


def fetch_trusted_prices(
    provider: MarketDataProvider, symbols: Collection[str], now: datetime
) -> dict[str, TrustedPrice]:
    """Return prices by symbol, omitting symbols without a trustworthy one."""
    return {
        symbol: price
        for symbol, snapshot in provider.get_snapshots(symbols).items()
        if (price := select_trusted_price(snapshot, now))
    }


def fetch_prices(runtime: Runtime, symbols: Collection[str]) -> dict[str, Decimal]:
    """Return what a buy would pay, omitting symbols without a trustworthy price."""
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    prices = fetch_trusted_prices(provider, symbols, runtime.clock.get_time())
    return {symbol: price.ask_price for symbol, price in prices.items()}


def cache_prices(runtime: Runtime, prices: Mapping[str, Decimal]) -> None:
    if prices:
        runtime.redis.hset(
            LAST_PRICES_KEY, mapping={symbol: str(price) for symbol, price in prices.items()}
        )


def get_cached_prices(runtime: Runtime, symbols: Collection[str]) -> dict[str, Decimal]:
    """Return the last cached prices. They can be of any age, so they are for display only."""
    if not symbols:
        return {}
    values = cast(list[str | None], runtime.redis.hmget(LAST_PRICES_KEY, list(symbols)))
    return {symbol: Decimal(value) for symbol, value in zip(symbols, values, strict=True) if value}


def _has_narrow_spread(quote: Quote) -> bool:
    return 0 < quote.bid_price <= quote.ask_price <= quote.bid_price * (1 + MAX_SPREAD_FRACTION)
