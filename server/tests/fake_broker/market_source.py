from collections.abc import Callable, Iterable
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from itertools import groupby
from typing import Protocol

from sayso.core.clock import NEW_YORK, get_new_york_date, get_new_york_midnight
from sayso.market_data.types import Bar, TradingDay


class MarketSource(Protocol):
    """The prices behind the fake. Ranges include both ends and select bars by start time.

    A source may know the future; the fake hides whatever is later than its clock.
    """

    def get_trading_days(self, start: date, end: date) -> list[TradingDay]: ...

    def get_minute_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]: ...

    def get_daily_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]:
        """A daily bar starts at midnight in New York."""

    def get_price(self, symbol: str, at: datetime) -> Decimal | None:
        """The last price at or before `at`, or None for an unknown symbol."""


def floor_to_day(at: datetime) -> datetime:
    return get_new_york_midnight(get_new_york_date(at))


def aggregate_bars(bars: Iterable[Bar], get_start: Callable[[datetime], datetime]) -> list[Bar]:
    aggregated_bars = []
    for starts_at, group in groupby(bars, key=lambda bar: get_start(bar.starts_at)):
        members = list(group)
        aggregated_bars.append(
            Bar(
                starts_at=starts_at,
                open=members[0].open,
                high=max(bar.high for bar in members),
                low=min(bar.low for bar in members),
                close=members[-1].close,
                volume=sum(bar.volume for bar in members),
            )
        )
    return aggregated_bars


class SettableMarket:
    """Open on weekdays from 09:30 to 16:00. A symbol without bars trades at `default_price`."""

    def __init__(self) -> None:
        self.default_price: Decimal | None = Decimal(100)
        self.holidays: set[date] = set()
        self.early_closes: dict[date, time] = {}
        self.minute_bars: dict[str, list[Bar]] = {}
        # A symbol that is absent here gets daily bars aggregated from its minute bars.
        self.daily_bars: dict[str, list[Bar]] = {}

    def get_trading_days(self, start: date, end: date) -> list[TradingDay]:
        days = (start + timedelta(days=offset) for offset in range((end - start).days + 1))
        return [
            TradingDay(
                date=day,
                opens_at=datetime.combine(day, time(9, 30), NEW_YORK).astimezone(UTC),
                closes_at=datetime.combine(
                    day, self.early_closes.get(day, time(16)), NEW_YORK
                ).astimezone(UTC),
            )
            for day in days
            if day.weekday() < 5 and day not in self.holidays
        ]

    def get_minute_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]:
        return [bar for bar in self.minute_bars.get(symbol, []) if start <= bar.starts_at <= end]

    def get_daily_bars(self, symbol: str, start: datetime, end: datetime) -> list[Bar]:
        bars = self.daily_bars.get(symbol) or aggregate_bars(
            self.minute_bars.get(symbol, []), floor_to_day
        )
        return [bar for bar in bars if start <= bar.starts_at <= end]

    def get_price(self, symbol: str, at: datetime) -> Decimal | None:
        for bar in reversed(self.minute_bars.get(symbol, [])):
            if bar.starts_at + timedelta(minutes=1) <= at:
                return round(Decimal(bar.close), 4)
        return self.default_price
