from datetime import datetime

from sqlalchemy.orm import Session

from sayso.broker.connections import create_trading_client, record_broker_error
from sayso.broker.errors import (
    BrokerError,
    BrokerNotSentError,
    BrokerRefusedError,
    BrokerUnauthorizedError,
    RefusalReason,
)
from sayso.broker.models import BrokerConnection
from sayso.core.runtime import Runtime
from sayso.trading import messages
from sayso.trading.enums import OrderStatus
from sayso.trading.models import Order
from sayso.trading.orders import acknowledge_order, adopt_stop_leg, end_order, reject_signal
from sayso.trading.scheduling import request_reconciliation


def submit_entry(
    runtime: Runtime,
    session: Session,
    connection: BrokerConnection,
    entry: Order,
    deadline: datetime,
) -> None:
    """Send the committed `entry`, once and only before `deadline`. Nothing ever sends it again."""
    assert entry.stop_price
    try:
        if runtime.clock.get_time() >= deadline:
            raise BrokerNotSentError(f"deadline={deadline} passed before order {entry.id} was sent")
        report = create_trading_client(runtime, connection).submit_entry(
            symbol=entry.symbol,
            qty=entry.qty,
            stop_price=entry.stop_price,
            client_order_id=entry.client_order_id,
        )
    except BrokerError as error:
        record_submission_failure(session, connection, entry, error, runtime.clock.get_time())
    else:
        adopt_stop_leg(session, entry, report, runtime.clock.get_time())
        acknowledge_order(session, entry, report)
    if entry.is_open:
        request_reconciliation(session, connection.id, runtime.clock.get_time())


def record_submission_failure(
    session: Session, connection: BrokerConnection, entry: Order, error: BrokerError, now: datetime
) -> None:
    """Any failure not handled here leaves the outcome unknown, for reconciliation to look up."""
    if isinstance(error, BrokerNotSentError | BrokerUnauthorizedError):
        end_order(entry, OrderStatus.NOT_PLACED, now)
        reject_signal(session, entry, messages.ENTRY_NOT_SENT, now)
        record_broker_error(session, connection, error, now)
    elif (
        isinstance(error, BrokerRefusedError)
        and error.reason is not RefusalReason.DUPLICATE_CLIENT_ORDER_ID
    ):
        entry.refusal_reason = error.reason
        end_order(entry, OrderStatus.REJECTED, now)
        reject_signal(session, entry, messages.format_refusal(error), now)
