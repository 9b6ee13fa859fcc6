"""Feeds prices of held and pending symbols to the app and to the order pipeline."""

from decimal import Decimal

from sayso.core.runtime import Runtime
from sayso.engine.bars import ONE_MINUTE
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.calendar import get_market_status
from sayso.market_data.prices import cache_prices, fetch_prices
from sayso.market_data.types import Timeframe
from sayso.notifications.socket_publishing import broadcast_prices
from sayso.signals.queries import list_pending_symbols
from sayso.trading.price_events import handle_prices, record_bar_closes
from sayso.trading.queries import list_held_symbols


def update_quotes(runtime: Runtime) -> None:
    """Fetch the quotes that any user needs with one request."""
    market = get_market_status(runtime)
    if not market.is_open:
        return
    with runtime.session_factory() as session:
        symbols = {*list_held_symbols(session), *list_pending_symbols(session, market.at)}
    if not symbols:
        return
    if prices := fetch_prices(runtime, symbols):
        with runtime.session_factory.begin() as session:
            handle_prices(session, prices, market.at)
        cache_prices(runtime, prices)
        broadcast_prices(runtime, prices)


def update_bar_closes(runtime: Runtime) -> None:
    """Record the last minute's closes for trailing. A held symbol may be outside the universe."""
    market = get_market_status(runtime)
    bar_start = market.at.replace(second=0, microsecond=0) - ONE_MINUTE
    if not market.session.is_open_at(bar_start):
        return
    with runtime.session_factory() as session:
        symbols = list_held_symbols(session)
    if not symbols:
        return
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    bars_by_symbol = provider.get_bars(symbols, Timeframe.ONE_MINUTE, bar_start, bar_start)
    closes = {
        symbol: Decimal(str(bar.close)) for symbol, bars in bars_by_symbol.items() for bar in bars
    }
    with runtime.session_factory.begin() as session:
        record_bar_closes(session, closes, market.at)
