from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum


class Timeframe(StrEnum):
    ONE_MINUTE = "1Min"
    FIFTEEN_MINUTES = "15Min"
    THIRTY_MINUTES = "30Min"
    ONE_DAY = "1Day"


@dataclass(frozen=True, slots=True)
class TradingDay:
    """One regular session. `date` is its New York date; the times are in UTC."""

    date: date
    opens_at: datetime
    closes_at: datetime

    def is_open_at(self, at: datetime) -> bool:
        return self.opens_at <= at < self.closes_at


@dataclass(frozen=True, slots=True)
class Bar:
    """A split-adjusted bar. A daily bar starts at midnight in New York.

    Prices are floats because bars feed NumPy and charts, not order amounts.
    """

    starts_at: datetime
    open: float
    high: float
    low: float
    close: float
    volume: float


@dataclass(frozen=True, slots=True)
class Quote:
    """A price of 0 means that the side has no quote."""

    at: datetime
    bid_price: Decimal
    ask_price: Decimal


@dataclass(frozen=True, slots=True)
class Trade:
    at: datetime
    price: Decimal


@dataclass(frozen=True, slots=True)
class Snapshot:
    """A symbol's latest quote and trade, of any age."""

    quote: Quote | None
    trade: Trade | None


@dataclass(frozen=True, slots=True)
class Split:
    symbol: str
    ex_date: date
    old_rate: Decimal
    new_rate: Decimal

    @property
    def ratio(self) -> Decimal:
        """Shares after the split for each share before it."""
        return self.new_rate / self.old_rate


@dataclass(frozen=True, slots=True)
class SymbolChange:
    old_symbol: str
    new_symbol: str
    process_date: date


@dataclass(frozen=True, slots=True)
class CorporateActions:
    splits: tuple[Split, ...] = ()
    symbol_changes: tuple[SymbolChange, ...] = ()
