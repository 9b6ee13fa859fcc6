from collections.abc import Collection
from decimal import Decimal

from sayso.core.runtime import Runtime
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.prices import fetch_trusted_prices


def fetch_bid_prices(runtime: Runtime, symbols: Collection[str]) -> dict[str, Decimal]:
    """Return what a sale would get, omitting symbols without a trustworthy price."""
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    prices = fetch_trusted_prices(provider, symbols, runtime.clock.get_time())
    return {symbol: price.bid_price for symbol, price in prices.items()}
