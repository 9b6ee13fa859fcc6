from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from sayso.broker.types import BrokerFill, BrokerPosition
from sayso.market_data.calendar import MarketStatus
from sayso.market_data.types import Split
from sayso.trading.models import Position
from sayso.trading.reconciliation.holdings import count_available_shares, count_held_shares
from sayso.trading.reconciliation.outside_sales import count_recently_sold_shares
from sayso.trading.reconciliation.splits import SplitEvidence
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY, Trade
from sayso.trading.reconciliation.trailing import list_stop_price_options


@dataclass(frozen=True, kw_only=True)
class Observation:
    """An open position's records beside what one pass learned about it from outside."""

    trade: Trade
    position: Position
    market: MarketStatus
    # The account's whole holding, which includes shares that the user bought elsewhere.
    holding: BrokerPosition | None
    has_outside_buy_order: bool = False
    # Read only when a working stop may have to be cancelled.
    is_trading_blocked: bool = False
    announced_splits: Sequence[Split] = ()
    # A split that the position does not reflect.
    split_evidence: SplitEvidence | None = None
    # Executions in the symbol that the app did not cause. Read only when they can matter.
    outside_fills: Sequence[BrokerFill] = ()
    can_trail: bool = False
    # A fresh quote, read only when the stop is to be raised.
    bid_price: Decimal | None = None

    @property
    def now(self) -> datetime:
        return self.market.at

    @property
    def held_qty(self) -> int:
        """The app's own shares that the account still holds: the most that it may ever sell."""
        return min(self.position.qty, count_held_shares(self.holding))

    @property
    def available_qty(self) -> int:
        """The part of `held_qty` that no open order reserves."""
        return min(self.held_qty, count_available_shares(self.holding))

    @property
    def may_overstate_holding(self) -> bool:
        """Whether shares were sold elsewhere so recently that `holding` may still include them."""
        recently_sold_qty = count_recently_sold_shares(self.outside_fills, self.now)
        return count_held_shares(self.holding) - recently_sold_qty < self.held_qty

    @property
    def has_confirmed_shortfall(self) -> bool:
        return self.has_lasted(self.position.shortfall_since, CONFIRMATION_DELAY)

    @property
    def is_close_due(self) -> bool:
        return self.position.close_requested_at is not None and self.market.is_open

    @property
    def highest_allowed_stop_price(self) -> Decimal | None:
        """A stop is raised only while the market is open, and only to below a fresh quote."""
        if not self.market.is_open or self.bid_price is None:
            return None
        options = list_stop_price_options(self.position, self.can_trail)
        return max((price for price in options if price < self.bid_price), default=None)

    def has_lasted(self, started_at: datetime | None, duration: timedelta) -> bool:
        return started_at is not None and self.now - started_at >= duration

    def is_within(self, started_at: datetime | None, duration: timedelta) -> bool:
        return started_at is not None and self.now - started_at < duration

    def has_price_reached(self, stop_price: Decimal | None) -> bool:
        price = self.holding.current_price if self.holding else None
        return bool(price and stop_price and price <= stop_price)
