import uuid
from decimal import Decimal

from sayso.core.clock import get_new_york_date
from sayso.event_log.models import LogEventKind
from sayso.signals.models import SignalState
from sayso.trading.enums import ExitReason, OrderRole, OrderStatus, PositionState, ProtectionState
from sayso.trading.models import Order, Position
from sayso.trading.reconciliation.fill_recording import Fill, log_fill
from tests.factories.signals import create_signal
from tests.support.clock import START_TIME


def get_trade_columns(signal):
    return {
        "user_id": signal.user_id,
        "connection_id": signal.connection_id,
        "signal_id": signal.id,
        "mode": signal.mode,
        "symbol": signal.symbol,
        "qty": signal.qty,
        "stop_price": signal.stop_price,
    }


def create_entry_order(session, signal, **overrides):
    """Create the unfilled buy of `signal`, in the database only."""
    values = get_trade_columns(signal) | {
        "role": OrderRole.ENTRY,
        "quoted_price": signal.entry_price,
        "client_order_id": f"entry-{signal.id}",
        "submitted_at": signal.created_at,
        "status": OrderStatus.SUBMITTED,
    }
    order = Order(**values | overrides)
    session.add(order)
    session.commit()
    return order


def create_position(
    session, user, connection, *, signal=None, symbol="NVDA", opened_at=START_TIME, **overrides
):
    """Create an open position of 10 shares at $100 with a stop at $96, in the database only."""
    signal = signal or create_signal(
        session, user, connection, symbol=symbol, created_at=opened_at, state=SignalState.FILLED
    )
    create_entry_order(
        session,
        signal,
        status=OrderStatus.FILLED,
        filled_qty=signal.qty,
        filled_avg_price=signal.entry_price,
        ended_at=opened_at,
        has_stop_leg=True,
        is_tracked=False,
    )
    values = get_trade_columns(signal) | {
        "asset_id": str(uuid.uuid4()),
        "state": PositionState.OPEN,
        "avg_entry": signal.entry_price,
        "opened_at": opened_at,
        "last_price": signal.entry_price,
        "last_price_at": opened_at,
        "split_adjusted_through": get_new_york_date(opened_at),
        "initial_stop_price": signal.stop_price,
        "protective_exit_on": True,
        "highest_close": signal.entry_price,
        "protection_state": ProtectionState.PROTECTED,
        "stop_confirmed_at": opened_at,
    }
    position = Position(**values | overrides)
    session.add(position)
    session.commit()
    return position


def create_closed_position(session, user, connection, realized_pl, **overrides):
    """Create a position whose 10 shares were bought at $100 and sold for `realized_pl`."""
    values = {
        "state": PositionState.CLOSED,
        "qty": 0,
        "sold_qty": 10,
        "realized_pl": Decimal(realized_pl),
        "exit_price": 100 + Decimal(realized_pl) / 10,
        "exit_reason": ExitReason.CLOSED_BY_USER,
        "closed_at": START_TIME,
    }
    position = create_position(session, user, connection, **values | overrides)
    sale = Fill(10, position.exit_price, position.closed_at, f"fill:{position.id}")
    summary = f"Sold 10 {position.symbol}"
    log_fill(session, position, LogEventKind.SOLD, summary, "", sale, position.realized_pl)
    session.commit()
    return position
