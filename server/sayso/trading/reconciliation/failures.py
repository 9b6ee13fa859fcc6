"""Tells a failure of one trade from a failure of its account, and records either."""

import uuid
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

import structlog
from sqlalchemy.orm import Session

from sayso.broker.connections import record_broker_error
from sayso.broker.errors import BrokerError, BrokerNotSentError, BrokerUnauthorizedError
from sayso.broker.models import BrokerConnection
from sayso.market_data.calendar import MarketStatus
from sayso.trading.reconciliation.alerts import decide_outage_alert
from sayso.trading.reconciliation.protection_recording import set_alert, update_protection_state
from sayso.trading.reconciliation.trade import Trade, load_trades

logger = structlog.get_logger()


@dataclass(frozen=True)
class Failure:
    error: Exception
    # The trade that failed, or None if the whole account did.
    signal_id: uuid.UUID | None = None

    def affects_trade(self, trade: Trade) -> bool:
        return self.signal_id in (None, trade.entry.signal_id)


class TradeFailedError(Exception):
    def __init__(self, failure: Failure) -> None:
        super().__init__(f"Reconciliation failed for signal_id={failure.signal_id}")
        self.failure = failure


@contextmanager
def attribute_failure(trade: Trade) -> Iterator[None]:
    """Raise `TradeFailedError` for any error that the account's other trades may not share."""
    signal_id = trade.entry.signal_id
    try:
        yield
    except (BrokerNotSentError, BrokerUnauthorizedError):
        raise
    except Exception as error:
        raise TradeFailedError(Failure(error, signal_id)) from error


def isolate_failures(
    session: Session, connection_id: uuid.UUID, run_attempt: Callable[[Sequence[Trade]], None]
) -> tuple[list[Trade], list[Failure]]:
    """Call `run_attempt` with the connection's trades, and again without each one that fails."""
    failures: list[Failure] = []
    while True:
        trades = load_trades(session, connection_id)
        remaining_trades = [
            trade
            for trade in trades
            if not any(failure.affects_trade(trade) for failure in failures)
        ]
        try:
            if remaining_trades:
                run_attempt(remaining_trades)
        except TradeFailedError as error:
            failures.append(error.failure)
        except Exception as error:
            failures.append(Failure(error))
        else:
            return trades, failures
        session.rollback()


def record_failure(
    session: Session,
    connection: BrokerConnection,
    trades: Sequence[Trade],
    failure: Failure,
    market: MarketStatus,
) -> None:
    logger.warning("reconciliation_failed", connection_id=str(connection.id), failure=repr(failure))
    for trade in filter(failure.affects_trade, trades):
        if position := trade.open_position:
            if failure.signal_id:
                # The app shows no outage in this case, so a lasting failure has to raise an alert.
                position.unprotected_since = position.unprotected_since or market.at
            for action in decide_outage_alert(position, failure.error, market):
                set_alert(session, position, action.alert, market.at)
                update_protection_state(session, trade, market.at)
    if failure.signal_id is None and isinstance(failure.error, BrokerError):
        # Positions are locked before their connection everywhere, which prevents a deadlock.
        session.flush()
        record_broker_error(session, connection, failure.error, market.at)
