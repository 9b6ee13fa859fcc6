"""What happens to an account as time passes and prices move.

An account is advanced only when it is used, so a request costs the same with any number of them.
"""

from datetime import timedelta
from decimal import Decimal

from tests.fake_broker.book import AccountBook
from tests.fake_broker.state import Order

ONE_MINUTE = timedelta(minutes=1)


def advance_account(book: AccountBook) -> None:
    account = book.account
    for order in account.list_open_orders():
        _trigger_stop_from_bars(book, order)
    if account.last_equity_date != book.market.today:
        account.last_equity = book.compute_equity(book.market.previous_close_at)
        account.last_equity_date = book.market.today
        account.transfers_today = Decimal(0)
    for apply_step in (_complete_change, _expire_order, _route_order, _execute_order):
        for order in account.list_open_orders():
            # A step on one order can end another in its group.
            if order.is_open:
                apply_step(book, order)
    account.advanced_at = book.now


def _trigger_stop_from_bars(book: AccountBook, order: Order) -> None:
    """Fill a stop that the price crossed in the whole minutes since the previous advance."""
    start, end = book.account.advanced_at, min(book.now, order.expires_at) - ONE_MINUTE
    if start > end or order.type != "stop" or not order.is_executable:
        return
    market = book.market
    has_source_prices = not market.get_price_override(order.symbol, book.now)
    if not book.switches.triggers_stops or market.is_halted(order.symbol) or not has_source_prices:
        return
    for bar in market.source.get_minute_bars(order.symbol, start, end):
        if bar.low <= order.stop_price and market.is_open_at(bar.starts_at):
            price = min(order.stop_price, round(Decimal(bar.open), 4))
            book.fill_order(order, order.remaining_qty, price, bar.starts_at)
            return


def _complete_change(book: AccountBook, order: Order) -> None:
    if order.change_due_at is None or book.now < order.change_due_at:
        return
    if order.status == "pending_cancel":
        book.end_order(order, "canceled", order.change_due_at)
        return
    previous_status = order.status_before_change
    order.status, order.status_before_change, order.change_due_at = previous_status, None, None
    for replacement in book.account.find_orders(replaces=order.id, is_open=True):
        if book.switches.replace_outcome == "rejected":
            replacement.set_terminal_status("rejected", book.now)
            continue
        order.set_terminal_status("replaced", book.now)
        order.replaced_by = replacement.id
        replacement.set_open_status("held" if previous_status == "held" else "new")
        if order.parent_id or order.filled_qty:
            replacement.qty = min(replacement.qty, order.remaining_qty)
        if order.parent_id:
            book.account.orders[order.parent_id].leg_id = replacement.id


def _expire_order(book: AccountBook, order: Order) -> None:
    if book.now >= order.expires_at:
        status = book.switches.gtc_expiry_status if order.time_in_force == "gtc" else "expired"
        book.end_order(order, status, order.expires_at)


def _route_order(book: AccountBook, order: Order) -> None:
    is_waiting = order.status in ("accepted", "pending_new")
    if is_waiting and book.market.is_open and not book.account.is_pending_replacement(order):
        order.status = "new"


def _execute_order(book: AccountBook, order: Order) -> None:
    if not order.is_executable or not book.market.is_open or book.market.is_halted(order.symbol):
        return
    price = book.market.get_price(order.symbol)
    if price and _is_marketable(book, order, price):
        book.fill_order(order, order.remaining_qty, price, book.now)


def _is_marketable(book: AccountBook, order: Order, price: Decimal) -> bool:
    if order.type == "stop" and not order.filled_qty:
        return book.switches.triggers_stops and price <= order.stop_price
    if order.type == "limit":
        return price <= order.limit_price if order.side == "buy" else price >= order.limit_price
    return book.switches.fills_orders
