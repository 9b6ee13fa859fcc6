from decimal import Decimal

from tests.fake_broker import orders
from tests.fake_broker.market_controls import MarketControls, Number
from tests.fake_broker.network_controls import NetworkControls
from tests.fake_broker.state import Account, MarketState, Mode, Order, Rejection, generate_id
from tests.fake_broker.switches import Switches

DEFAULT_CASH = Decimal(100_000)


class FakeBroker(MarketControls, NetworkControls):
    """The fake, with its on-demand account and order events."""

    def create_account(self, mode: Mode = "paper", cash: Number = DEFAULT_CASH) -> Account:
        with self.lock:
            market = self.get_market()
            prefix = "PA" if mode == "paper" else "90"
            account = Account(
                account_number=f"{prefix}{len(self.state.accounts) + 1:08}",
                mode=str(mode),
                cash=Decimal(cash),
                last_equity=Decimal(cash),
                last_equity_date=market.today,
                advanced_at=market.now,
            )
            self.state.accounts[account.id] = account
            self.state.account_ids_by_token[account.access_token] = account.id
            return account

    def get_account(self, account_id: str) -> Account:
        with self.open_book(self.state.accounts[account_id]) as book:
            return book.account

    def revoke_tokens(self, account: Account) -> None:
        with self.lock:
            self.state.account_ids_by_token = {
                token: account_id
                for token, account_id in self.state.account_ids_by_token.items()
                if account_id != account.id
            }

    def transfer_cash(self, account: Account, amount: Number) -> None:
        with self.open_book(account):
            account.cash += Decimal(amount)
            if self.switches.last_equity_includes_transfers:
                account.last_equity += Decimal(amount)
            else:
                account.transfers_today += Decimal(amount)

    def reject_next_order(self, *fields: object, **named_fields: object) -> None:
        """Takes the fields of `Rejection`."""
        self.state.rejections.append(Rejection(*fields, **named_fields))

    def fill_order(
        self, order_id: str, qty: Number | None = None, price: Number | None = None
    ) -> Order:
        """Fill `qty` shares (default: the rest) at `price` (default: the market price)."""
        with self.open_book(self._find_owner(order_id)) as book:
            order = book.account.orders[order_id]
            fill_price = Decimal(price or book.market.get_price(order.symbol))
            book.fill_order(order, Decimal(qty or order.remaining_qty), fill_price, book.now)
            return order

    def fire_stop(self, account: Account, symbol: str, price: Number | None = None) -> Order:
        """Fill the symbol's working stop at `price` (default: its stop price)."""
        with self.open_book(account):
            stops = account.find_orders(symbol=symbol, type="stop", is_executable=True)
            if not stops:
                raise LookupError(f"Account {account.id} has no working stop for {symbol}")
            return self.fill_order(stops[0].id, price=price or stops[0].stop_price)

    def end_order(self, order_id: str, status: str = "canceled") -> Order:
        """Cancel, expire or reject an open order, as its owner or the brokerage would."""
        with self.open_book(self._find_owner(order_id)) as book:
            order = book.account.orders[order_id]
            if not order.is_open:
                raise ValueError(f"Order {order_id} is already {order.status}")
            book.end_order(order, status)
            return order

    def add_position(
        self, account: Account, symbol: str, qty: Number, price: Number | None = None
    ) -> None:
        """Add shares with no order or cash movement. A negative `qty` is a short."""
        with self.open_book(account) as book:
            entry_price = Decimal(price or book.market.get_price(symbol))
            book.change_position(symbol, Decimal(qty), entry_price)

    def submit_outside_order(
        self,
        account: Account,
        symbol: str,
        side: str,
        qty: Number,
        limit_price: Number | None = None,
    ) -> Order:
        with self.open_book(account) as book:
            order = Order(
                symbol=symbol,
                side=side,
                type="limit" if limit_price else "market",
                qty=Decimal(qty),
                limit_price=Decimal(limit_price) if limit_price else None,
                submitted_at=book.now,
                is_outside=True,
            )
            return orders.submit_order(book, order)

    def sell_outside(self, account: Account, symbol: str, qty: Number | None = None) -> Order:
        """Sell `qty` shares (default: all) as the owner would, cancelling orders in the way."""
        with self.open_book(account) as book:
            sell_qty = Decimal(qty or account.get_position_qty(symbol))
            for order in account.find_orders(symbol=symbol, is_open=True):
                lacks_shares = book.compute_available_qty(symbol) < sell_qty
                if order.is_open and (order.side == "buy" or lacks_shares):
                    book.end_order(order, "canceled")
            order = self.submit_outside_order(account, symbol, "sell", sell_qty)
            return self.fill_order(order.id) if order.is_open else order

    def replace_stop_outside(self, order_id: str, stop_price: Number) -> Order:
        with self.open_book(self._find_owner(order_id)) as book:
            replacement = orders.replace_order(
                book,
                book.account.orders[order_id],
                client_order_id=generate_id(),
                stop_price=Decimal(stop_price),
            )
            replacement.is_outside = True
            return replacement

    def reset_controls(self) -> None:
        """Undo every switch, fault and market override. Accounts are kept."""
        with self.lock:
            self.clear_faults()
            self.latency_seconds = 0
            self.state.rejections.clear()
            self.state.switches = Switches()
            self.state.market = MarketState()

    def _find_owner(self, order_id: str) -> Account:
        with self.lock:
            for account in self.state.accounts.values():
                if order_id in account.orders:
                    return account
        raise LookupError(f"No order has id {order_id}")
