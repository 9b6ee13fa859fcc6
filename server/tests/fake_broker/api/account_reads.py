from datetime import datetime, timedelta
from itertools import dropwhile

from tests.fake_broker.api.messages import Request
from tests.fake_broker.api.trading_format import (
    format_account,
    format_fill_activity,
    format_order,
    format_position,
)
from tests.fake_broker.book import AccountBook
from tests.fake_broker.errors import NotFoundError
from tests.fake_broker.state import Order

HISTORY_INTERVAL = timedelta(minutes=5)


def get_account(book: AccountBook, request: Request) -> dict:
    return format_account(book)


def get_portfolio_history(book: AccountBook, request: Request) -> dict:
    session = book.market.list_started_sessions()[-1]
    interval_count = (session.closes_at - session.opens_at) // HISTORY_INTERVAL
    times = [session.opens_at + index * HISTORY_INTERVAL for index in range(interval_count + 1)]
    values = [float(round(book.compute_equity(at), 2)) for at in times if at <= book.now]
    padding = [None] * (len(times) - len(values))
    base_value = float(book.account.last_equity)
    return {
        "timestamp": [int(at.timestamp()) for at in times],
        "equity": values + padding,
        "profit_loss": [value - base_value for value in values] + padding,
        "profit_loss_pct": [value / base_value - 1 if base_value else 0 for value in values]
        + padding,
        "base_value": base_value,
        "timeframe": "5Min",
    }


def list_activities(book: AccountBook, request: Request) -> list[dict]:
    params = request.params
    executions = sorted(book.account.executions, key=lambda execution: execution.at)
    if "after" in params:
        after = datetime.fromisoformat(params["after"])
        executions = [execution for execution in executions if execution.at > after]
    page = _select_page(executions, params, "page_token", int(params.get("page_size", 100)))
    return [format_fill_activity(execution) for execution in page]


def list_positions(book: AccountBook, request: Request) -> list[dict]:
    return [format_position(book, symbol) for symbol in book.account.positions]


def list_orders(book: AccountBook, request: Request) -> list[dict]:
    params = request.params
    status = params.get("status", "open")
    orders = [order for order in book.account.orders.values() if _is_listed(book, order, status)]
    page = _select_page(orders, params, "before_order_id", min(500, int(params.get("limit", 50))))
    return [format_order(book, order) for order in page]


def get_order(book: AccountBook, request: Request) -> dict:
    is_nested = request.params.get("nested") == "true"
    return format_order(book, find_order(book, request.last_segment), is_nested=is_nested)


def get_order_by_client_id(book: AccountBook, request: Request) -> dict:
    client_order_id = request.params.get("client_order_id")
    orders = book.account.find_orders(client_order_id=client_order_id)
    if not orders:
        raise NotFoundError(f"order not found for {client_order_id}")
    return format_order(book, orders[0], is_nested=book.switches.client_id_lookup_includes_legs)


def find_order(book: AccountBook, order_id: str) -> Order:
    if order_id not in book.account.orders:
        raise NotFoundError(f"order not found for {order_id}")
    return book.account.orders[order_id]


def _is_listed(book: AccountBook, order: Order, status: str) -> bool:
    if status != "open":
        return status == "all" or not order.is_open
    if not order.is_open or not order.parent_id:
        return order.is_open
    if order.is_held:
        return book.switches.open_list_includes_held_legs
    return book.switches.open_list_includes_active_legs


def _select_page(rows: list, params: dict[str, str], cursor_name: str, page_size: int) -> list:
    if params.get("direction", "desc") == "desc":
        rows = rows[::-1]
    if cursor_name in params:
        rows = list(dropwhile(lambda row: row.id != params[cursor_name], rows))[1:]
    return rows[:page_size]
