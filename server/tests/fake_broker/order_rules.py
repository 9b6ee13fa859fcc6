"""The checks on a new or replacement order. Messages are Alpaca's wire values."""

from decimal import Decimal

from sayso.core.money import CENT
from tests.fake_broker.book import AccountBook
from tests.fake_broker.errors import (
    UNPROCESSABLE_CODE,
    ApiError,
    ForbiddenError,
    UnprocessableError,
)
from tests.fake_broker.state import Order


def validate_order(book: AccountBook, order: Order, leg_stop_price: Decimal | None) -> None:
    if book.account.is_trading_blocked:
        raise ForbiddenError("new orders are rejected by user request")
    _validate_client_order_id(book, order.client_order_id)
    if not book.market.is_tradable(order.symbol):
        raise UnprocessableError(f"asset {order.symbol} is not active")
    if order.type == "market" and book.market.is_halted(order.symbol):
        raise UnprocessableError(
            f'market order rejected due to trading halt on symbol: "{order.symbol}", '
            "please place a limit order instead"
        )
    if order.type == "limit":
        _validate_price("limit_price", order.limit_price)
    if order.type == "stop":
        _validate_stop_price(book, order.symbol, order.stop_price)
    if order.order_class:
        _validate_entry_with_leg(book, order, leg_stop_price)
    else:
        _validate_no_wash_trade(book, order)
    if order.side == "buy":
        _validate_buying_power(book, order)
    else:
        _validate_available_shares(book, order)


def validate_change(order: Order) -> None:
    if not order.is_open:
        raise UnprocessableError(f'order is already in "{order.status}" state')
    if order.status_before_change:
        raise UnprocessableError(f"order {order.status.replace('_', ' ')}")


def validate_replacement(book: AccountBook, order: Order, replacement: Order) -> None:
    _validate_client_order_id(book, replacement.client_order_id)
    validate_change(order)
    if book.account.is_pending_replacement(order):
        raise UnprocessableError("order chain not fully replaced")
    if order.status in ("accepted", "pending_new"):
        raise UnprocessableError(f"cannot replace order in {order.status} status")
    if order.parent_id and not book.switches.supports_leg_replacement:
        raise UnprocessableError("replacing oto orders is not supported")
    if order.parent_id and replacement.qty != order.remaining_qty:
        raise UnprocessableError("qty cannot be changed for advanced orders")
    if (replacement.qty, replacement.stop_price) == (order.remaining_qty, order.stop_price):
        raise UnprocessableError("order parameters are not changed")
    _validate_stop_price(book, order.symbol, replacement.stop_price)


def _validate_client_order_id(book: AccountBook, client_order_id: str) -> None:
    if book.account.find_orders(client_order_id=client_order_id):
        status_code = book.switches.duplicate_client_id_status_code
        raise ApiError(status_code, "client_order_id must be unique", code=UNPROCESSABLE_CODE)


def _validate_price(field_name: str, price: Decimal | None) -> None:
    if price is None or price <= 0:
        raise UnprocessableError(f"{field_name} must be > 0")
    if price != round(price, 2 if price >= 1 else 4):
        raise UnprocessableError(
            f"invalid {field_name} {price}. "
            "sub-penny increment does not fulfill minimum pricing criteria"
        )


def _validate_stop_price(book: AccountBook, symbol: str, stop_price: Decimal | None) -> None:
    _validate_price("stop_price", stop_price)
    market_price = book.market.get_price(symbol)
    if stop_price >= market_price:
        raise UnprocessableError(
            "stop price must be less than current price",
            market_price=str(market_price),
            stop_price=str(stop_price),
        )


def _validate_entry_with_leg(book: AccountBook, order: Order, stop_price: Decimal | None) -> None:
    if order.order_class != "oto":
        raise UnprocessableError(f"{order.order_class} orders require take_profit.limit_price")
    if stop_price is None:
        raise UnprocessableError("oto orders require stop_loss.stop_price")
    if order.time_in_force not in ("day", "gtc"):
        raise UnprocessableError('oto orders support only "day" or "gtc" time_in_force')
    if order.qty % 1:
        raise UnprocessableError("fractional orders must be simple orders")
    if order.side != "buy" or book.account.get_position_qty(order.symbol) < 0:
        raise UnprocessableError("oto orders must be entry orders")
    _validate_price("stop_price", stop_price)
    market_price = book.market.get_price(order.symbol)
    base_price = min(market_price, order.limit_price or market_price)
    if stop_price > base_price - CENT:
        raise UnprocessableError(
            "stop_loss.stop_price must be <= base_price - 0.01", base_price=str(base_price)
        )


def _validate_no_wash_trade(book: AccountBook, order: Order) -> None:
    for other in book.account.find_orders(symbol=order.symbol, is_open=True):
        if other.side == order.side:
            continue
        buy, sell = (order, other) if order.side == "buy" else (other, order)
        if buy.type == sell.type == "limit" and buy.limit_price < sell.limit_price:
            continue
        raise ForbiddenError(
            "potential wash trade detected. use complex orders", existing_order_id=other.id
        )


def _validate_buying_power(book: AccountBook, order: Order) -> None:
    cost = order.qty * (order.limit_price or book.market.get_price(order.symbol))
    buying_power = book.compute_buying_power()
    if cost > buying_power:
        raise ForbiddenError(
            "insufficient buying power", buying_power=str(buying_power), cost_basis=str(cost)
        )


def _validate_available_shares(book: AccountBook, order: Order) -> None:
    held_qty = book.account.get_position_qty(order.symbol)
    if held_qty <= 0:
        if order.position_intent == "sell_to_close" and book.switches.sell_to_close_prevents_short:
            raise UnprocessableError("position intent mismatch")
        return
    available_qty = book.compute_available_qty(order.symbol)
    if order.qty > available_qty:
        raise ForbiddenError(
            "insufficient qty available for order "
            f"(requested: {order.qty}, available: {available_qty})",
            available=str(available_qty),
            existing_qty=str(held_qty),
            held_for_orders=str(held_qty - available_qty),
            symbol=order.symbol,
        )
