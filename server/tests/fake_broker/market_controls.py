from datetime import timedelta
from decimal import Decimal

from sayso.market_data.types import Quote, Snapshot, Split, SymbolChange, Trade
from tests.fake_broker import corporate_actions
from tests.fake_broker.core import BrokerCore

Number = Decimal | int | str


class MarketControls(BrokerCore):
    """On-demand market events."""

    def set_price(self, symbol: str, price: Number | None) -> None:
        """Pin the price, triggering any stop that it reaches. None follows the source again."""
        with self.open_market() as market:
            override = (market.now, None if price is None else Decimal(price))
            market.state.price_overrides.setdefault(symbol, []).append(override)
            market.state.snapshot_overrides.pop(symbol, None)

    def set_quote(
        self,
        symbol: str,
        *,
        bid_price: Number,
        ask_price: Number,
        trade_price: Number | None = None,
        age_seconds: float = 0,
    ) -> None:
        """Fix what market data reports until the next `set_price`. Executions are unaffected."""
        at = self.clock.get_time() - timedelta(seconds=age_seconds)
        self.state.market.snapshot_overrides[symbol] = Snapshot(
            Quote(at, Decimal(bid_price), Decimal(ask_price)),
            None if trade_price is None else Trade(at, Decimal(trade_price)),
        )

    def halt_symbol(self, symbol: str) -> None:
        with self.open_market() as market:
            market.state.halt_times[symbol] = market.now

    def resume_symbol(self, symbol: str) -> None:
        with self.open_market() as market:
            market.state.halt_times.pop(symbol, None)

    def apply_split(
        self,
        symbol: str,
        *,
        old_rate: Number = 1,
        new_rate: Number,
        stop_outcome: corporate_actions.SplitStopOutcome = "adjusted",
        is_announced: bool = True,
        adjusts_positions: bool = True,
    ) -> None:
        """Split now, with the current or next session as the ex-date."""
        with self.open_market() as market:
            ex_date = market.get_unfinished_session().date
            split = Split(symbol, ex_date, Decimal(old_rate), Decimal(new_rate))
            corporate_actions.split_price(market, split)
            if is_announced:
                market.state.announced_splits.append(split)
            for book in self.list_books():
                corporate_actions.split_stops(book, split, stop_outcome)
                if adjusts_positions:
                    corporate_actions.split_holdings(book, split)

    def change_symbol(self, old_symbol: str, new_symbol: str, *, is_announced: bool = True) -> None:
        with self.open_market() as market:
            change = SymbolChange(old_symbol, new_symbol, market.today)
            corporate_actions.rename_in_market(market, change)
            if is_announced:
                market.state.announced_symbol_changes.append(change)
            for book in self.list_books():
                corporate_actions.rename_in_account(book, change)
