"""The app's own records of one approved signal."""

import uuid
from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import and_, bindparam, select, union
from sqlalchemy.orm import Session

from sayso.broker.types import BrokerOrderStatus
from sayso.trading.enums import OrderRole, OrderStatus
from sayso.trading.models import Order, Position
from sayso.trading.queries import IS_OPEN_POSITION

# The brokerage's endpoints can disagree for about 10 s. What lasts this long is not read lag.
CONFIRMATION_DELAY = timedelta(seconds=15)

NOT_YET_WORKING_STATUSES = {BrokerOrderStatus.HELD, BrokerOrderStatus.PENDING_NEW}
# In these statuses a stop triggers, or will from the next open. Any other is not protection.
WORKING_STATUSES = {
    BrokerOrderStatus.NEW,
    BrokerOrderStatus.ACCEPTED,
    BrokerOrderStatus.PARTIALLY_FILLED,
    BrokerOrderStatus.PENDING_REPLACE,
    "calculated",
    "done_for_day",
    "stopped",
}


def is_working_stop(order: Order) -> bool:
    return (
        order.is_stop
        and order.is_open
        and order.broker_status in WORKING_STATUSES
        and not (order.cancel_requested_at or order.missing_since or order.is_obsolete)
    )


@dataclass(eq=False)
class Trade:
    entry: Order
    # Stops and market sells, oldest first.
    sells: list[Order]
    # None until the entry's first fill.
    position: Position | None

    @property
    def orders(self) -> list[Order]:
        return [self.entry, *self.sells]

    @property
    def open_position(self) -> Position | None:
        return self.position if self.position and self.position.is_open else None

    @property
    def open_sells(self) -> list[Order]:
        return [order for order in self.sells if order.is_open]

    @property
    def stops(self) -> list[Order]:
        return [order for order in self.sells if order.is_stop]

    @property
    def open_stops(self) -> list[Order]:
        return [order for order in self.stops if order.is_open]

    @property
    def working_stop(self) -> Order | None:
        """While a replacement is unconfirmed, this is still the order that it replaces."""
        return next(filter(is_working_stop, self.sells), None)

    @property
    def is_protected(self) -> bool:
        stop = self.working_stop
        return bool(stop and self.position and stop.unfilled_qty >= self.position.qty)

    @property
    def has_open_market_sell(self) -> bool:
        return any(order.role is OrderRole.MARKET_SELL for order in self.open_sells)

    @property
    def unknown_sell(self) -> Order | None:
        """A sell that the brokerage may or may not have received."""
        return next(
            (sell for sell in self.sells if sell.status is OrderStatus.PENDING_SUBMIT), None
        )

    def list_sells(self, role: OrderRole) -> list[Order]:
        return [order for order in self.sells if order.role is role]

    def find_last_rejection(self, *roles: OrderRole) -> Order | None:
        """Return the latest order in `roles` if the brokerage rejected it."""
        order = next((order for order in reversed(self.sells) if order.role in roles), None)
        return order if order and order.status is OrderStatus.REJECTED else None


ACTIVE_SIGNAL_IDS = union(
    select(Position.signal_id).where(Position.connection_id == bindparam("id"), IS_OPEN_POSITION),
    select(Order.signal_id).where(Order.connection_id == bindparam("id"), Order.is_tracked),
)
# Trailing leaves one behind at every step, and no decision depends on them.
IS_SUPERSEDED_STOP = and_(
    Order.role != OrderRole.ENTRY, Order.status == OrderStatus.REPLACED, Order.filled_qty == 0
)
ORDERS_QUERY = (
    select(Order)
    .where(Order.signal_id.in_(ACTIVE_SIGNAL_IDS), ~IS_SUPERSEDED_STOP)
    .order_by(Order.sequence_number)
)
POSITIONS_QUERY = select(Position).where(Position.signal_id.in_(ACTIVE_SIGNAL_IDS))


def load_trades(session: Session, connection_id: uuid.UUID) -> list[Trade]:
    """Load the trades that have an open position or a tracked order."""
    orders_by_signal_id = defaultdict(list)
    for order in session.scalars(ORDERS_QUERY, {"id": connection_id}):
        orders_by_signal_id[order.signal_id].append(order)
    positions = session.scalars(POSITIONS_QUERY, {"id": connection_id})
    position_by_signal_id = {position.signal_id: position for position in positions}
    return [
        Trade(entry, sells, position_by_signal_id.get(signal_id))
        for signal_id, (entry, *sells) in orders_by_signal_id.items()
    ]
