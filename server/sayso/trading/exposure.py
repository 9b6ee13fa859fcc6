"""What each account holds, is buying and has realised today. Sizing and limits read it."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal

from sqlalchemy import ARRAY, Uuid, any_, bindparam, literal, select
from sqlalchemy.orm import Session

from sayso.broker.models import BrokerConnection
from sayso.core.clock import get_new_york_date, get_new_york_midnight
from sayso.event_log.models import LogEvent, LogEventType
from sayso.trading.enums import OPEN_ORDER_STATUSES, OrderRole
from sayso.trading.models import Order, Position
from sayso.trading.queries import IS_OPEN_POSITION

ZERO = Decimal(0)


@dataclass(frozen=True)
class Exposure:
    # Held or being bought through the app.
    symbols: frozenset[str] = frozenset()
    in_flight_cost: Decimal = ZERO
    # The loss against entry prices if every stop filled at its price.
    open_risk: Decimal = ZERO
    realized_pl_today: Decimal = ZERO
    # The minimum of today's running total, so never above 0.
    lowest_realized_pl_today: Decimal = ZERO

    @property
    def open_position_count(self) -> int:
        """Includes entries in flight. An account has one position for each symbol."""
        return len(self.symbols)

    def compute_buying_power(self, cash: Decimal) -> Decimal:
        return max(cash - self.in_flight_cost, ZERO)

    def add_shares(self, symbol: str, risk: Decimal, in_flight_cost: Decimal = ZERO) -> "Exposure":
        return replace(
            self,
            symbols=self.symbols | {symbol},
            open_risk=self.open_risk + max(risk, ZERO),
            in_flight_cost=self.in_flight_cost + in_flight_cost,
        )

    def add_realized_pl(self, realized_pl: Decimal) -> "Exposure":
        total = self.realized_pl_today + realized_pl
        lowest_total = min(self.lowest_realized_pl_today, total)
        return replace(self, realized_pl_today=total, lowest_realized_pl_today=lowest_total)


NO_EXPOSURE = Exposure()


CONNECTION_IDS = any_(bindparam("connection_ids", type_=ARRAY(Uuid())))
UNFILLED_QTY = Order.qty - Order.filled_qty
OPEN_ENTRIES_QUERY = select(
    Order.connection_id,
    Order.symbol,
    (UNFILLED_QTY * (Order.quoted_price - Order.stop_price)).label("risk"),
    (UNFILLED_QTY * Order.quoted_price).label("cost"),
).where(
    Order.connection_id == CONNECTION_IDS,
    Order.is_tracked,
    Order.role == OrderRole.ENTRY,
    Order.status.in_(OPEN_ORDER_STATUSES),
)
OPEN_POSITIONS_QUERY = select(
    Position.connection_id,
    Position.symbol,
    (Position.qty * (Position.avg_entry - Position.stop_price)).label("risk"),
    literal(ZERO).label("cost"),
).where(Position.connection_id == CONNECTION_IDS, IS_OPEN_POSITION)
# One statement, so that a fill that is being recorded counts exactly once.
SHARES_QUERY = OPEN_ENTRIES_QUERY.union_all(OPEN_POSITIONS_QUERY)
# The log dates each part of an exit, whereas a position holds only its total.
SALES_QUERY = (
    select(BrokerConnection.id, LogEvent.realized_pl)
    .join(LogEvent, LogEvent.connection_id == BrokerConnection.id)
    .where(
        BrokerConnection.id == CONNECTION_IDS,
        # Implied by the join, but the log's index starts with these two columns.
        LogEvent.user_id == BrokerConnection.user_id,
        LogEvent.mode == BrokerConnection.mode,
        LogEvent.type == LogEventType.EXIT,
        LogEvent.at >= bindparam("since"),
    )
    .order_by(LogEvent.at, LogEvent.id)
)


def load_exposures(
    session: Session, connection_ids: Collection[uuid.UUID], now: datetime
) -> dict[uuid.UUID, Exposure]:
    """Return the exposure of every id in `connection_ids`, with two queries."""
    midnight = get_new_york_midnight(get_new_york_date(now))
    parameters = {"connection_ids": list(connection_ids), "since": midnight}
    exposures = dict.fromkeys(connection_ids, NO_EXPOSURE)
    for row in session.execute(SHARES_QUERY, parameters):
        exposure = exposures[row.connection_id]
        exposures[row.connection_id] = exposure.add_shares(row.symbol, row.risk, row.cost)
    for connection_id, realized_pl in session.execute(SALES_QUERY, parameters):
        exposures[connection_id] = exposures[connection_id].add_realized_pl(realized_pl or ZERO)
    return exposures
