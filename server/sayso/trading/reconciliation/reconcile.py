"""One reconciliation pass: the only code that sells, moves a stop or records a fill."""

import math
import time
import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from sayso.billing.entitlements import get_capabilities
from sayso.broker.client import BrokerClient
from sayso.broker.connections import (
    announce_account_update,
    create_trading_client,
    record_broker_success,
    store_account_snapshot,
)
from sayso.broker.errors import BrokerError
from sayso.broker.locking import lock_connection
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.runtime import Runtime
from sayso.market_data.calendar import estimate_market_status
from sayso.trading.reconciliation.decisions import compute_reconciliation_actions
from sayso.trading.reconciliation.execution import ActionExecutor
from sayso.trading.reconciliation.failures import (
    Failure,
    attribute_failure,
    isolate_failures,
    record_failure,
)
from sayso.trading.reconciliation.observation import Observation
from sayso.trading.reconciliation.observing import observe_positions
from sayso.trading.reconciliation.order_recording import record_order_reading
from sayso.trading.reconciliation.polling import compute_poll_delay, compute_retry_delay
from sayso.trading.reconciliation.reading import OrderReading, read_account, read_order
from sayso.trading.reconciliation.trade import Trade
from sayso.trading.reconciliation.trade_recording import record_trade_reading
from sayso.trading.reconciliation.trailing import compute_trailing_stop_price
from sayso.trading.scheduling import schedule_reconciliation

# A refusal leads to another action in the same pass: a stop, then a close, a sell and an alert.
MAX_DECISION_ROUNDS = 6


def reconcile_connection(
    runtime: Runtime,
    connection_id: uuid.UUID,
    *,
    monotonic_deadline: float = math.inf,
    allows_trailing: bool = True,
) -> None:
    """Run one pass and schedule the next. Raises `BrokerageBusyError` without the lock.

    An unexpected exception is raised only after the account's other trades, the alerts and the
    schedule are committed.
    """
    with lock_connection(runtime, connection_id) as session:
        connection = session.get(BrokerConnection, connection_id)
        if connection is None or connection.status is not ConnectionStatus.CONNECTED:
            return

        def run_attempt(trades: Sequence[Trade]) -> None:
            timeout_seconds = monotonic_deadline - time.monotonic()
            client = create_trading_client(runtime, connection, timeout_seconds)
            session.commit()
            reconcile_trades(runtime, session, connection, client, trades, allows_trailing)

        trades, failures = isolate_failures(session, connection_id, run_attempt)
        session.commit()
        finish_pass(runtime, session, connection, trades, failures)
    for failure in failures:
        if not isinstance(failure.error, BrokerError):
            raise failure.error


def finish_pass(
    runtime: Runtime,
    session: Session,
    connection: BrokerConnection,
    trades: Sequence[Trade],
    failures: Sequence[Failure],
) -> None:
    market = estimate_market_status(runtime)
    for failure in failures:
        record_failure(session, connection, trades, failure, market)
    if failures:
        delay: timedelta | None = compute_retry_delay(trades, failures[-1].error, market.at)
    else:
        delay = compute_poll_delay(trades, market)
    schedule_reconciliation(session, connection, delay, market.at)


def reconcile_trades(
    runtime: Runtime,
    session: Session,
    connection: BrokerConnection,
    client: BrokerClient,
    trades: Sequence[Trade],
    allows_trailing: bool,
) -> None:
    """Each step commits before the next one calls out, so no transaction spans a request."""
    traded_qty = count_traded_shares(trades)

    # Entries come first and alone, so that a fill reaches the user after one round trip.
    for trade in trades:
        if trade.entry.is_tracked:
            with attribute_failure(trade):
                entry_reading = OrderReading(trade.entry, read_order(client, trade.entry))
                record_order_reading(session, trade, entry_reading, estimate_market_status(runtime))
                session.commit()

    account = read_account(runtime, client, trades)
    market = estimate_market_status(runtime)
    can_trail = allows_trailing and is_trailing_allowed(session, connection, trades, market.at)
    for reading in account.trades:
        with attribute_failure(reading.trade):
            record_trade_reading(session, reading, market)
    # Positions are locked before their connection everywhere, which prevents a deadlock.
    session.flush()
    record_broker_success(session, connection, market.at)
    session.commit()

    observations = observe_positions(runtime, client, account, market, can_trail)
    for trade in trades:
        executor = ActionExecutor(session, client, runtime.clock, trade)
        with attribute_failure(trade):
            execute_decisions(executor, connection, observations.get(trade), market.at)

    if count_traded_shares(trades) != traded_qty:
        balances = client.get_account()
        now = runtime.clock.get_time()
        store_account_snapshot(connection, balances, account.holdings, account.open_orders, now)
        announce_account_update(session, connection.user_id, now)


def execute_decisions(
    executor: ActionExecutor,
    connection: BrokerConnection,
    observation: Observation | None,
    now: datetime,
) -> None:
    for _ in range(MAX_DECISION_ROUNDS):
        actions = compute_reconciliation_actions(executor.trade, observation, now)
        if not actions or has_disconnected(executor.session, connection):
            return
        for action in actions:
            executor.execute_action(action)


def has_disconnected(session: Session, connection: BrokerConnection) -> bool:
    """Disconnect does not wait for a pass that is slow to finish."""
    session.refresh(connection, ["status"])
    session.commit()
    return connection.status is not ConnectionStatus.CONNECTED


def is_trailing_allowed(
    session: Session, connection: BrokerConnection, trades: Sequence[Trade], now: datetime
) -> bool:
    """Read the user's plan only if trailing would move a stop."""
    positions = [trade.open_position for trade in trades if trade.open_position]
    return (
        any(compute_trailing_stop_price(position) > position.stop_price for position in positions)
        and get_capabilities(session, connection.user_id, now).trailing
    )


def count_traded_shares(trades: Sequence[Trade]) -> int:
    sold_qty = sum(trade.position.sold_qty for trade in trades if trade.position)
    return sold_qty + sum(trade.entry.filled_qty for trade in trades)
