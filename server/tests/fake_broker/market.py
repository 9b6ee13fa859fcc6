from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cached_property
from uuid import NAMESPACE_OID, uuid5

from sayso.core.clock import get_new_york_date
from sayso.market_data.types import Bar, Quote, Snapshot, Trade, TradingDay
from tests.fake_broker.market_source import MarketSource
from tests.fake_broker.state import MarketState

# Longer than any gap between two sessions.
CALENDAR_SEARCH_RANGE = timedelta(days=10)


@dataclass
class Market:
    """The market at the instant `now`: the source, with overrides and halts applied."""

    source: MarketSource
    state: MarketState
    now: datetime

    @cached_property
    def today(self) -> date:
        return get_new_york_date(self.now)

    @cached_property
    def is_open(self) -> bool:
        return self.is_open_at(self.now)

    def is_open_at(self, at: datetime) -> bool:
        day = get_new_york_date(at)
        return any(session.is_open_at(at) for session in self.source.get_trading_days(day, day))

    def get_unfinished_session(self) -> TradingDay | None:
        """The current session, or the next one while the market is closed."""
        days = self.source.get_trading_days(self.today, self.today + CALENDAR_SEARCH_RANGE)
        return next((day for day in days if day.closes_at > self.now), None)

    def list_started_sessions(self) -> list[TradingDay]:
        days = self.source.get_trading_days(self.today - CALENDAR_SEARCH_RANGE, self.today)
        return [day for day in days if day.opens_at <= self.now]

    @cached_property
    def previous_close_at(self) -> datetime:
        days = [day for day in self.list_started_sessions() if day.date < self.today]
        return days[-1].closes_at if days else self.now

    def get_asset_id(self, symbol: str) -> str:
        return str(uuid5(NAMESPACE_OID, self.state.original_symbols.get(symbol, symbol)))

    def is_tradable(self, symbol: str) -> bool:
        is_renamed = symbol in self.state.original_symbols.values()
        return not is_renamed and self.get_price(symbol) is not None

    def is_halted(self, symbol: str) -> bool:
        return symbol in self.state.halt_times

    def get_price_override(self, symbol: str, at: datetime) -> Decimal | None:
        overrides = reversed(self.state.price_overrides.get(symbol, []))
        return next((price for starts_at, price in overrides if starts_at <= at), None)

    def get_price(self, symbol: str, at: datetime | None = None) -> Decimal | None:
        at = at or self.now
        return self.get_price_override(symbol, at) or self.source.get_price(symbol, at)

    def get_snapshot(self, symbol: str) -> Snapshot | None:
        if symbol in self.state.snapshot_overrides:
            return self.state.snapshot_overrides[symbol]
        price = self.get_price(symbol)
        if price is None:
            return None
        at = self.state.halt_times.get(symbol) or self._last_trading_at
        return Snapshot(Quote(at, bid_price=price, ask_price=price), Trade(at, price))

    def adjust_for_splits(self, symbol: str, bars: list[Bar]) -> list[Bar]:
        for split in self.state.announced_splits:
            if split.symbol == symbol:
                bars = [
                    _scale_bar(bar, float(split.ratio))
                    if get_new_york_date(bar.starts_at) < split.ex_date
                    else bar
                    for bar in bars
                ]
        return bars

    @cached_property
    def _last_trading_at(self) -> datetime:
        sessions = self.list_started_sessions()
        return min(self.now, sessions[-1].closes_at) if sessions else self.now


def _scale_bar(bar: Bar, ratio: float) -> Bar:
    prices = {name: getattr(bar, name) / ratio for name in ("open", "high", "low", "close")}
    return replace(bar, volume=bar.volume * ratio, **prices)
