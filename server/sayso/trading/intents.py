"""Requests that only store what the user wants. Reconciliation carries them out."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from decimal import Decimal

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_capabilities
from sayso.billing.errors import PlanRequiredError
from sayso.broker.locking import lock_connection
from sayso.broker.types import round_down_to_increment
from sayso.core.money import format_money
from sayso.core.runtime import Runtime
from sayso.market_data.calendar import get_market_status
from sayso.trading.announcements import announce_position_update
from sayso.trading.enums import ExitReason, OrderStatus, PositionAlert
from sayso.trading.errors import (
    InvalidStopPriceError,
    MarketClosedError,
    OrderInProgressError,
    PositionClosedError,
    PositionReadOnlyError,
    PriceUnavailableError,
)
from sayso.trading.models import Order, Position
from sayso.trading.positions import clear_close_request, release_position, set_close_request
from sayso.trading.queries import IS_OPEN_POSITION, get_user_position, list_connected_ids
from sayso.trading.quotes import fetch_bid_prices
from sayso.trading.scheduling import request_reconciliation

SALE_IN_PROGRESS_MESSAGE = "This position is already being sold."


def request_close(session: Session, position: Position, now: datetime) -> None:
    """Takes no connection lock, so that a close is accepted even while the brokerage hangs."""
    session.refresh(position, with_for_update={"key_share": True})
    require_managed_position(session, position)
    # A forced exit keeps its reason, unless a suspected split holds it back.
    if position.close_requested_at is None or position.alert is PositionAlert.SPLIT_SUSPECTED:
        set_close_request(position, ExitReason.CLOSED_BY_USER, now)
    submit_intent(session, position, now)


def cancel_close(runtime: Runtime, user_id: uuid.UUID, position_id: uuid.UUID) -> None:
    with lock_position(runtime, user_id, position_id) as (session, position):
        require_open_position(position)
        if position.close_requested_at and not position.can_cancel_close:
            raise OrderInProgressError(SALE_IN_PROGRESS_MESSAGE)
        clear_close_request(position)
        submit_intent(session, position, runtime.clock.get_time())


def set_protective_exit(session: Session, position: Position, is_on: bool, now: datetime) -> None:
    require_managed_position(session, position)
    if is_on and not get_capabilities(session, position.user_id, now).trailing:
        raise PlanRequiredError("Protective exits need the Trader Pro plan.")
    position.protective_exit_on = is_on
    submit_intent(session, position, now)


def request_stop_raise(
    runtime: Runtime, user_id: uuid.UUID, position_id: uuid.UUID, stop_price: Decimal
) -> None:
    with lock_position(runtime, user_id, position_id) as (session, position):
        require_managed_position(session, position)
        if position.close_requested_at:
            raise OrderInProgressError(SALE_IN_PROGRESS_MESSAGE)
        session.commit()
        check_stop_price(runtime, position, stop_price)
        position.target_stop_price = stop_price
        position.stop_change_message = None
        submit_intent(session, position, runtime.clock.get_time())


def check_stop_price(runtime: Runtime, position: Position, stop_price: Decimal) -> None:
    if stop_price != round_down_to_increment(stop_price):
        raise InvalidStopPriceError("Use at most two decimal places.", field="stopPrice")
    if stop_price <= position.stop_price:
        message = f"A stop only moves up. Enter more than {format_money(position.stop_price)}."
        raise InvalidStopPriceError(message, field="stopPrice")
    if not get_market_status(runtime).is_open:
        raise MarketClosedError
    bid_price = fetch_bid_prices(runtime, [position.symbol]).get(position.symbol)
    if bid_price is None:
        raise PriceUnavailableError
    if stop_price >= bid_price:
        message = f"Enter less than the current price of {format_money(bid_price)}."
        raise InvalidStopPriceError(message, field="stopPrice")


def stop_managing(runtime: Runtime, user_id: uuid.UUID, position_id: uuid.UUID) -> None:
    """Hand the shares and their stop over to the user. Nothing is sent, so no link is needed."""
    with lock_position(runtime, user_id, position_id) as (session, position):
        require_open_position(position)
        orders = session.scalars(
            select(Order).where(Order.signal_id == position.signal_id, Order.is_tracked)
        ).all()
        is_connected = position.connection_id in list_connected_ids(session, user_id)
        # An alert can mean that the order is stuck, and the user must be able to take over.
        if is_connected and not position.alert and any(map(is_in_flight, orders)):
            raise OrderInProgressError
        for order in orders:
            order.is_tracked = False
        release_position(session, position, runtime.clock.get_time())


def is_in_flight(order: Order) -> bool:
    is_changing = order.status is OrderStatus.PENDING_SUBMIT or order.cancel_requested_at
    return order.is_open and bool(is_changing or not order.is_stop)


def clear_position_intents(session: Session, connection_id: uuid.UUID) -> None:
    """Drop the queued closes and stop changes, so that a later reconnect sells nothing."""
    session.execute(
        update(Position)
        .where(Position.connection_id == connection_id, IS_OPEN_POSITION)
        .values(close_requested_at=None, close_reason=None, target_stop_price=None)
    )


@contextmanager
def lock_position(
    runtime: Runtime, user_id: uuid.UUID, position_id: uuid.UUID
) -> Iterator[tuple[Session, Position]]:
    """Yield the position while no reconciliation can be acting on an older copy of it."""
    with runtime.session_factory() as session:
        connection_id = get_user_position(session, user_id, position_id).connection_id
    with lock_connection(runtime, connection_id) as session:
        yield session, get_user_position(session, user_id, position_id)


def require_open_position(position: Position) -> None:
    if not position.is_open:
        raise PositionClosedError


def require_managed_position(session: Session, position: Position) -> None:
    require_open_position(position)
    if position.connection_id not in list_connected_ids(session, position.user_id):
        raise PositionReadOnlyError


def submit_intent(session: Session, position: Position, now: datetime) -> None:
    session.flush()
    announce_position_update(session, position, now)
    request_reconciliation(session, position.connection_id, now)
