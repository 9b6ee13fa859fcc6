from collections.abc import Collection
from datetime import date, datetime
from typing import Protocol

from sayso.core.errors import ServiceUnavailableError
from sayso.market_data.types import Bar, CorporateActions, Snapshot, Timeframe, TradingDay


class MarketDataError(ServiceUnavailableError):
    """The provider was unreachable, refused the request or sent an invalid response."""

    code = "market_data_unavailable"
    message = "Market data is unavailable right now. Try again in a moment."


class MarketDataProvider(Protocol):
    """Thread-safe. Ranges include both ends, and a symbol without data is absent from a result."""

    def get_trading_days(self, start: date, end: date) -> list[TradingDay]: ...

    def get_bars(
        self, symbols: Collection[str], timeframe: Timeframe, start: datetime, end: datetime
    ) -> dict[str, list[Bar]]:
        """Bars that start in the range, oldest first.

        They include extended hours and can include the unfinished bar.
        """

    def get_snapshots(self, symbols: Collection[str]) -> dict[str, Snapshot]: ...

    def get_corporate_actions(
        self, symbols: Collection[str], start: date, end: date
    ) -> CorporateActions: ...
