"""Submitting, replacing and cancelling. `simulation` completes what these leave pending."""

from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from decimal import Decimal

from sayso.core.clock import NEW_YORK
from tests.fake_broker.book import AccountBook
from tests.fake_broker.order_rules import validate_change, validate_order, validate_replacement
from tests.fake_broker.state import Order, generate_id

GTC_LIFETIME = timedelta(days=90)
GTC_EXPIRY_TIME = time(16, 15)
PRE_MARKET_OPEN_TIME = time(4)


def submit_order(book: AccountBook, order: Order, leg_stop_price: Decimal | None = None) -> Order:
    validate_order(book, order, leg_stop_price)
    order.status = _get_initial_status(book)
    order.expires_at = _compute_expiry(book, order.time_in_force)
    book.account.orders[order.id] = order
    if order.order_class == "oto" and book.switches.stop_leg != "missing":
        leg = replace(
            order,
            id=generate_id(),
            client_order_id=generate_id(),
            side="sell",
            type="stop",
            status="held",
            position_intent="sell_to_close",
            limit_price=None,
            stop_price=leg_stop_price,
            parent_id=order.id,
        )
        book.account.orders[leg.id] = leg
        order.leg_id = leg.id
    return order


def replace_order(
    book: AccountBook,
    order: Order,
    *,
    client_order_id: str,
    stop_price: Decimal | None,
    qty: Decimal | None = None,
) -> Order:
    replacement = replace(
        order,
        id=generate_id(),
        client_order_id=client_order_id,
        status=_get_initial_status(book),
        stop_price=stop_price or order.stop_price,
        qty=qty or order.remaining_qty,
        filled_qty=Decimal(0),
        filled_avg_price=None,
        submitted_at=book.now,
        replaces=order.id,
    )
    validate_replacement(book, order, replacement)
    if book.switches.replace_restarts_gtc_period:
        replacement.expires_at = _compute_expiry(book, order.time_in_force)
    book.account.orders[replacement.id] = replacement
    _start_change(order, "pending_replace", _compute_replacement_time(book))
    return replacement


def cancel_order(book: AccountBook, order: Order) -> None:
    validate_change(order)
    due_at = book.now + timedelta(seconds=book.switches.cancel_delay_seconds)
    _start_change(order, "pending_cancel", due_at)


def _start_change(order: Order, status: str, due_at: datetime) -> None:
    order.status_before_change, order.status, order.change_due_at = order.status, status, due_at


def _get_initial_status(book: AccountBook) -> str:
    return "pending_new" if book.market.is_open else "accepted"


def _compute_expiry(book: AccountBook, time_in_force: str) -> datetime:
    if time_in_force == "gtc":
        expiry_date = book.market.today + GTC_LIFETIME
        return datetime.combine(expiry_date, GTC_EXPIRY_TIME, NEW_YORK).astimezone(UTC)
    session = book.market.get_unfinished_session()
    return session.closes_at if session else book.now


def _compute_replacement_time(book: AccountBook) -> datetime:
    due_at = book.now + timedelta(seconds=book.switches.replace_delay_seconds)
    session = book.market.get_unfinished_session()
    if session is None:
        return due_at
    return max(due_at, datetime.combine(session.date, PRE_MARKET_OPEN_TIME, NEW_YORK))
