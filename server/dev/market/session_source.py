from abc import ABC, abstractmethod
from bisect import bisect_right
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal

from sayso.core.clock import get_new_york_date
from sayso.market_data.types import Bar, TradingDay
from tests.fake_broker.market_source import SettableMarket, aggregate_bars, floor_to_day

ONE_MINUTE = timedelta(minutes=1)
# Longer than any gap between two sessions.
SESSION_SEARCH_RANGE = timedelta(days=10)


class SessionSource(ABC):
    """A `MarketSource` of the fake broker that is built from whole sessions of minute bars."""

    def __init__(self) -> None:
        self.calendar = SettableMarket()

    @abstractmethod
    def get_session_bars(self, symbol: str, session_date: date) -> Sequence[Bar]: ...

    def get_trading_days(self, start: date, end: date) -> list[TradingDay]:
        return self.calendar.get_trading_days(start, end)

    def list_sessions(self, start: datetime, end: datetime) -> list[TradingDay]:
        return self.get_trading_days(get_new_york_date(start), get_new_york_date(end))

    def get_unfinished_session(self, at: datetime) -> TradingDay:
        sessions = self.list_sessions(at, at + SESSION_SEARCH_RANGE)
        return next(session for session in sessions if session.closes_at > at)

    def get_next_session(self, at: datetime) -> TradingDay:
        sessions = self.list_sessions(at, at + SESSION_SEARCH_RANGE)
        return next(session for session in sessions if session.opens_at > at)

    def get_minute_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]:
        return [
            bar
            for session in self.list_sessions(start, end)
            for bar in self.get_session_bars(symbol, session.date)
            if start <= bar.starts_at <= end
        ]

    def get_daily_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]:
        return [
            bar
            for session in self.list_sessions(start, end)
            if (bar := self.get_daily_bar(symbol, session.date)) and start <= bar.starts_at <= end
        ]

    def get_daily_bar(self, symbol: str, session_date: date) -> Bar | None:
        bars = aggregate_bars(self.get_session_bars(symbol, session_date), floor_to_day)
        return bars[0] if bars else None

    def get_price(self, symbol: str, at: datetime) -> Decimal | None:
        """Move from the current bar's open to its close, so that prices tick within a minute."""
        for session in reversed(self.list_sessions(at - SESSION_SEARCH_RANGE, at)):
            bars = self.get_session_bars(symbol, session.date)
            if started_count := bisect_right(bars, at, key=lambda bar: bar.starts_at):
                bar = bars[started_count - 1]
                progress = min(1, (at - bar.starts_at) / ONE_MINUTE)
                return round(Decimal(bar.open + (bar.close - bar.open) * progress), 2)
        return None
