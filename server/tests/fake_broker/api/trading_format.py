"""The Trading API's JSON bodies."""

from datetime import UTC, datetime
from decimal import Decimal

from tests.fake_broker.book import MARGIN_MULTIPLIER, AccountBook
from tests.fake_broker.state import Execution, Order

END_TIME_FIELDS_BY_STATUS = {
    "filled": "filled_at",
    "canceled": "canceled_at",
    "expired": "expired_at",
    "rejected": "failed_at",
    "replaced": "replaced_at",
}


def format_number(number: Decimal | int | None) -> str | None:
    return None if number is None else f"{round(Decimal(number), 9).normalize():f}"


def format_time(at: datetime) -> str:
    return at.astimezone(UTC).isoformat().replace("+00:00", "Z")


def format_account(book: AccountBook) -> dict:
    account = book.account
    market_values = book.list_market_values()
    long_value = sum(value for value in market_values if value > 0)
    non_marginable_power = account.cash - book.compute_open_buy_cost()
    if book.switches.non_marginable_power_exceeds_cash:
        non_marginable_power += Decimal(long_value) / 2
    return {
        "id": account.id,
        "account_number": account.account_number,
        "status": "ACTIVE",
        "currency": "USD",
        "equity": format_number(account.cash + sum(market_values)),
        "last_equity": format_number(account.last_equity),
        "cash": format_number(account.cash),
        "buying_power": format_number(book.compute_buying_power()),
        "non_marginable_buying_power": format_number(max(0, non_marginable_power)),
        "multiplier": str(MARGIN_MULTIPLIER),
        "long_market_value": format_number(long_value),
        "short_market_value": format_number(sum(market_values) - long_value),
        "intraday_adjustments": format_number(account.transfers_today),
        "shorting_enabled": True,
        "trading_blocked": False,
        "account_blocked": False,
        "transfers_blocked": False,
        "trade_suspended_by_user": account.is_trading_blocked,
    }


def format_order(book: AccountBook, order: Order, *, is_nested: bool = False) -> dict:
    leg = book.account.orders.get(order.leg_id) if is_nested else None
    default_intent = "buy_to_open" if order.side == "buy" else "sell_to_close"
    body = {
        "id": order.id,
        "client_order_id": order.client_order_id,
        "status": order.status,
        "symbol": order.symbol,
        "asset_id": book.market.get_asset_id(order.symbol),
        "asset_class": "us_equity",
        "side": order.side,
        "type": order.type,
        "order_type": order.type,
        "order_class": order.order_class,
        "time_in_force": order.time_in_force,
        "position_intent": order.position_intent or default_intent,
        "qty": format_number(order.qty),
        "notional": None,
        "filled_qty": format_number(order.filled_qty),
        "filled_avg_price": format_number(order.filled_avg_price),
        "limit_price": format_number(order.limit_price),
        "stop_price": format_number(order.stop_price),
        "created_at": format_time(order.submitted_at),
        "submitted_at": format_time(order.submitted_at),
        "updated_at": format_time(order.ended_at or order.submitted_at),
        "expires_at": format_time(order.expires_at),
        "replaced_by": order.replaced_by,
        "replaces": order.replaces,
        "extended_hours": False,
        "origin": "client",
        "legs": [format_order(book, leg)] if leg else None,
    }
    for status, field_name in END_TIME_FIELDS_BY_STATUS.items():
        body[field_name] = format_time(order.ended_at) if order.status == status else None
    if leg:
        # Alpaca documents this field only on an order that is read directly.
        del body["legs"][0]["expires_at"]
    if order.order_class:
        body["group_id"] = order.parent_id or order.id
        body["group_role"] = "stop_loss" if order.parent_id else "entry"
    return body


def format_position(book: AccountBook, symbol: str) -> dict:
    position = book.account.positions[symbol]
    price = book.get_position_price(symbol)
    previous_close = book.get_position_price(symbol, book.market.previous_close_at)
    return {
        "asset_id": book.market.get_asset_id(symbol),
        "symbol": symbol,
        "exchange": "NASDAQ",
        "asset_class": "us_equity",
        "asset_marginable": True,
        "side": "long" if position.qty > 0 else "short",
        "qty": format_number(position.qty),
        "qty_available": format_number(book.compute_available_qty(symbol)),
        "avg_entry_price": format_number(position.avg_entry_price),
        "cost_basis": format_number(position.qty * position.avg_entry_price),
        "current_price": format_number(price),
        "lastday_price": format_number(previous_close),
        "change_today": format_number(price / previous_close - 1),
        "market_value": format_number(position.qty * price),
        "unrealized_pl": format_number(position.qty * (price - position.avg_entry_price)),
        "unrealized_plpc": format_number(price / position.avg_entry_price - 1),
        "unrealized_intraday_pl": format_number(position.qty * (price - previous_close)),
        "unrealized_intraday_plpc": format_number(price / previous_close - 1),
    }


def format_fill_activity(execution: Execution) -> dict:
    return {
        "id": execution.id,
        "activity_type": "FILL",
        "type": "partial_fill" if execution.remaining_qty else "fill",
        "order_id": execution.order_id,
        "order_status": "partially_filled" if execution.remaining_qty else "filled",
        "symbol": execution.symbol,
        "side": execution.side,
        "qty": format_number(execution.qty),
        "price": format_number(execution.price),
        "cum_qty": format_number(execution.cumulative_qty),
        "leaves_qty": format_number(execution.remaining_qty),
        "transaction_time": format_time(execution.at),
    }
