import uuid
from datetime import datetime
from decimal import Decimal

from sqlalchemy import func, or_, select, union
from sqlalchemy.orm import Session

from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.trading.enums import OPEN_ORDER_STATUSES, OrderRole, PositionState, ProtectionState
from sayso.trading.errors import PositionNotFoundError
from sayso.trading.models import Order, Position

IS_OPEN_POSITION = Position.state == PositionState.OPEN


def get_user_position(session: Session, user_id: uuid.UUID, position_id: uuid.UUID) -> Position:
    """Read the position's current row, even if `session` has loaded it before."""
    position = session.get(Position, position_id, populate_existing=True)
    if position is None or position.user_id != user_id:
        raise PositionNotFoundError
    return position


def list_open_positions(session: Session, user_id: uuid.UUID) -> list[Position]:
    """Return the open positions of both modes, newest first."""
    statement = select(Position).where(Position.user_id == user_id, IS_OPEN_POSITION)
    return list(session.scalars(statement.order_by(Position.opened_at.desc(), Position.symbol)))


def list_connected_ids(session: Session, user_id: uuid.UUID) -> list[uuid.UUID]:
    """Return the ids of the user's connections through which orders can be sent."""
    statement = select(BrokerConnection.id).where(
        BrokerConnection.user_id == user_id, BrokerConnection.status == ConnectionStatus.CONNECTED
    )
    return list(session.scalars(statement))


def find_entry_order(session: Session, signal_id: uuid.UUID) -> Order | None:
    return session.scalar(
        select(Order).where(Order.signal_id == signal_id, Order.role == OrderRole.ENTRY)
    )


def sum_purchase_costs(session: Session, connection_id: uuid.UUID, since: datetime) -> Decimal:
    """Return the cost of the entries that have had a fill later than `since`."""
    statement = select(func.sum(Order.filled_qty * Order.filled_avg_price)).where(
        Order.connection_id == connection_id, Order.role == OrderRole.ENTRY, Order.filled_at > since
    )
    return Decimal(session.scalar(statement) or 0)


def find_position_id(session: Session, signal_id: uuid.UUID) -> uuid.UUID | None:
    return session.scalar(select(Position.id).where(Position.signal_id == signal_id))


def list_held_symbols(session: Session) -> list[str]:
    return list(session.scalars(select(Position.symbol).where(IS_OPEN_POSITION).distinct()))


def list_unconfirmed_symbols(
    session: Session, connection_id: uuid.UUID, confirmed_since: datetime
) -> list[str]:
    """Return the symbols with a buy in flight, or with no stop seen since `confirmed_since`."""
    held_symbols = select(Position.symbol).where(
        Position.connection_id == connection_id,
        IS_OPEN_POSITION,
        or_(
            Position.protection_state != ProtectionState.PROTECTED,
            Position.stop_confirmed_at < confirmed_since,
        ),
    )
    ordered_symbols = select(Order.symbol).where(
        Order.connection_id == connection_id,
        Order.is_tracked,
        Order.role == OrderRole.ENTRY,
        Order.status.in_(OPEN_ORDER_STATUSES),
    )
    return sorted(session.scalars(union(held_symbols, ordered_symbols)))


def count_unprotected_positions(session: Session) -> int:
    """Count the positions without a stop in the accounts that are still linked."""
    statement = (
        select(func.count())
        .join_from(Position, BrokerConnection)
        .where(
            IS_OPEN_POSITION,
            Position.protection_state == ProtectionState.UNPROTECTED,
            BrokerConnection.status != ConnectionStatus.REVOKED,
        )
    )
    return session.execute(statement).scalar_one()


def find_oldest_stop_confirmation(session: Session) -> datetime | None:
    """Only the stops that reconciliation is meant to confirm at each pass are considered."""
    return session.scalar(
        select(func.min(Position.stop_confirmed_at))
        .join_from(Position, BrokerConnection)
        .where(
            IS_OPEN_POSITION,
            Position.protection_state == ProtectionState.PROTECTED,
            BrokerConnection.status == ConnectionStatus.CONNECTED,
        )
    )
