"""Turns a user's approval into one order. This is the only code that buys."""

import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.billing.live_access import require_live_trading
from sayso.broker.account_state import fetch_account_state
from sayso.broker.api_errors import (
    BrokerageNotConnectedError,
    BrokerageUnreachableError,
    LiveConfirmationRequiredError,
    ReconnectRequiredError,
)
from sayso.broker.connections import (
    create_trading_client,
    record_broker_error,
    record_broker_success,
    store_account_snapshot,
)
from sayso.broker.errors import BrokerError, BrokerUnauthorizedError
from sayso.broker.locking import lock_connection
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.broker.types import round_down_to_increment
from sayso.core.errors import BrokerageBusyError
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.market_data.calendar import get_market_status
from sayso.market_data.prices import fetch_prices
from sayso.signals.decisions import record_decision
from sayso.signals.errors import QuantityTooLargeError, SignalAlreadyDecidedError
from sayso.signals.log_events import format_share_count
from sayso.signals.models import Signal, SignalState
from sayso.signals.queries import get_user_signal
from sayso.signals.withdrawal import expire_signal_if_overdue, withdraw_signal
from sayso.trading import messages
from sayso.trading.announcements import add_signal_push
from sayso.trading.approval_rules import compute_max_quantity, find_withdrawal_reason
from sayso.trading.entry_submission import submit_entry
from sayso.trading.enums import OrderRole
from sayso.trading.errors import InsufficientCashError, OrderInProgressError, PriceUnavailableError
from sayso.trading.exposure import load_exposures
from sayso.trading.limits.blocks import BlockedError
from sayso.trading.limits.checks import find_approval_block
from sayso.trading.models import Order
from sayso.trading.orders import add_order
from sayso.trading.queries import find_entry_order, find_position_id, sum_purchase_costs
from sayso.trading.reconciliation.trade import CONFIRMATION_DELAY
from sayso.trading.schemas import ApprovalOutcome, ApprovalRequest
from sayso.users.models import User

# The app stops waiting after this long, and an order must not follow an error on screen.
MAX_REQUEST_AGE = timedelta(seconds=10)


def approve_signal(
    runtime: Runtime,
    user: User,
    signal_id: uuid.UUID,
    request: ApprovalRequest,
    requested_at: datetime,
) -> ApprovalOutcome:
    """Approve a signal. Repeating it, or approving too late, returns the signal as it is.

    An `ApiError` means that nothing was sent and the signal is unchanged.
    """
    with runtime.session_factory.begin() as session:
        signal = get_user_signal(session, user.id, signal_id)
        if signal.get_state_at(requested_at) is not SignalState.PENDING:
            return load_outcome(session, signal, requested_at)
    if signal.connection_id is None:
        raise BrokerageNotConnectedError

    with lock_connection(runtime, signal.connection_id) as session:
        signal = get_user_signal(session, user.id, signal_id)
        if signal.state is SignalState.PENDING:
            connection = session.get_one(BrokerConnection, signal.connection_id)
            check_request(runtime, session, user, signal, connection, request)
            deadline = requested_at + MAX_REQUEST_AGE
            requested_qty = request.qty or signal.qty
            if entry := claim_signal(runtime, session, signal, connection, requested_qty, deadline):
                submit_entry(runtime, session, connection, entry, deadline)
                return build_outcome(signal, entry, position_id=None)
        return load_outcome(session, signal, runtime.clock.get_time())


def check_request(
    runtime: Runtime,
    session: Session,
    user: User,
    signal: Signal,
    connection: BrokerConnection,
    request: ApprovalRequest,
) -> None:
    now = runtime.clock.get_time()
    if connection.status is ConnectionStatus.REVOKED:
        raise BrokerageNotConnectedError
    if connection.status is ConnectionStatus.ERROR:
        raise ReconnectRequiredError
    if request.qty and request.qty > signal.qty:
        raise QuantityTooLargeError(field="qty")
    if connection.mode is TradingMode.LIVE:
        require_live_trading(session, runtime.settings, user, now)
        if not request.live_confirmed:
            raise LiveConfirmationRequiredError
    if block := find_approval_block(session, signal, now):
        raise BlockedError(block)


def claim_signal(
    runtime: Runtime,
    session: Session,
    signal: Signal,
    connection: BrokerConnection,
    requested_qty: int,
    deadline: datetime,
) -> Order | None:
    """Check the market and the account, then commit the approval with its unsent order.

    Return None if the signal was withdrawn, here or by another request.
    """
    now = runtime.clock.get_time()
    exposure = load_exposures(session, [connection.id], now)[connection.id]
    recent_cost = sum_purchase_costs(session, connection.id, now - CONFIRMATION_DELAY)
    session.commit()
    price = refresh_account_and_fetch_price(runtime, session, connection, signal.symbol)
    market = get_market_status(runtime)
    now = market.at
    if not market.is_open:
        withdraw_signal(session, signal, messages.MARKET_CLOSED, now)
        return None
    if price is None:
        raise PriceUnavailableError
    if reason := find_withdrawal_reason(signal, price, connection, exposure):
        withdraw_signal(session, signal, reason, now)
        return None
    qty = min(requested_qty, compute_max_quantity(signal, price, connection, exposure))
    if qty == 0:
        raise InsufficientCashError
    # The reported cash can still include what a fill has just spent.
    if qty > compute_max_quantity(signal, price, connection, exposure, recent_cost):
        raise OrderInProgressError(messages.BALANCE_UPDATING)
    if now >= deadline:
        raise BrokerageBusyError

    if not record_decision(session, signal, SignalState.APPROVED, now, qty):
        return None
    if qty < requested_qty:
        announce_reduced_quantity(session, signal, requested_qty, now)
    stop_price = round_down_to_increment(signal.stop_price)
    entry = add_order(session, signal, OrderRole.ENTRY, qty, stop_price, now)
    entry.quoted_price = price
    connection.next_reconcile_at = now
    session.commit()
    return entry


def announce_reduced_quantity(
    session: Session, signal: Signal, requested_qty: int, now: datetime
) -> None:
    shares = format_share_count(signal.qty)
    signal.reason = messages.QUANTITY_REDUCED.format(requested_qty=requested_qty, shares=shares)
    title = f"Your {signal.symbol} order is for {shares}"
    add_signal_push(session, signal.user_id, signal.id, title, signal.reason, now)


def refresh_account_and_fetch_price(
    runtime: Runtime, session: Session, connection: BrokerConnection, symbol: str
) -> Decimal | None:
    """Make all four reads concurrently, so that they take one round trip."""
    with ThreadPoolExecutor() as executor:
        prices = executor.submit(fetch_prices, runtime, [symbol])
        try:
            account_state = fetch_account_state(create_trading_client(runtime, connection))
        except BrokerError as error:
            record_broker_error(session, connection, error, runtime.clock.get_time())
            session.commit()
            is_unauthorized = isinstance(error, BrokerUnauthorizedError)
            raise (
                ReconnectRequiredError if is_unauthorized else BrokerageUnreachableError
            ) from error
    now = runtime.clock.get_time()
    store_account_snapshot(connection, *account_state, now)
    record_broker_success(session, connection, now)
    session.commit()
    return prices.result().get(symbol)


def load_outcome(session: Session, signal: Signal, now: datetime) -> ApprovalOutcome:
    expire_signal_if_overdue(session, signal, now)
    session.refresh(signal)
    if signal.state is SignalState.SKIPPED:
        raise SignalAlreadyDecidedError("You have already skipped this proposal.")
    entry = find_entry_order(session, signal.id)
    return build_outcome(signal, entry, find_position_id(session, signal.id))


def build_outcome(
    signal: Signal, entry: Order | None, position_id: uuid.UUID | None
) -> ApprovalOutcome:
    return ApprovalOutcome(
        id=signal.id,
        state=signal.state,
        reason=signal.reason,
        qty=signal.qty,
        order_status=entry.status if entry else None,
        position_id=position_id,
    )
