"""What each account holds, is buying and has realised today. Sizing and limits read it."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date, get_new_york_midnight
from sayso.core.database import match_any_id
from sayso.trading.enums import OrderRole, PositionState
from sayso.trading.models import Order, Position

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


def load_exposures(
    session: Session, connection_ids: Collection[uuid.UUID], now: datetime
) -> dict[uuid.UUID, Exposure]:
    """Return the exposure of every id in `connection_ids`, with three queries."""
    exposures: dict[uuid.UUID, Exposure] = defaultdict(Exposure)

    entries = select(Order).where(
        match_any_id(Order.connection_id, connection_ids),
        Order.is_tracked,
        Order.role == OrderRole.ENTRY,
    )
    for entry in session.scalars(entries):
        if entry.is_open and entry.quoted_price and entry.stop_price:
            exposures[entry.connection_id] = exposures[entry.connection_id].add_shares(
                entry.symbol,
                risk=entry.unfilled_qty * (entry.quoted_price - entry.stop_price),
                in_flight_cost=entry.unfilled_qty * entry.quoted_price,
            )

    is_selected = match_any_id(Position.connection_id, connection_ids)
    position_risk = (Position.avg_entry - Position.stop_price) * Position.qty
    open_positions = select(Position.connection_id, Position.symbol, position_risk).where(
        is_selected, Position.state == PositionState.OPEN
    )
    for connection_id, symbol, risk in session.execute(open_positions):
        exposures[connection_id] = exposures[connection_id].add_shares(symbol, risk)

    midnight = get_new_york_midnight(get_new_york_date(now))
    closed_positions = (
        select(Position.connection_id, Position.realized_pl)
        .where(is_selected, Position.state == PositionState.CLOSED, Position.closed_at >= midnight)
        .order_by(Position.closed_at)
    )
    for connection_id, realized_pl in session.execute(closed_positions):
        exposures[connection_id] = exposures[connection_id].add_realized_pl(realized_pl or ZERO)

    return dict.fromkeys(connection_ids, NO_EXPOSURE) | exposures
