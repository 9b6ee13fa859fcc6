"""What new quotes and bars mean for open positions."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal

from sqlalchemy import Numeric, Text, Values, column, select, update, values
from sqlalchemy.orm import Session

from sayso.broker.models import BrokerConnection
from sayso.trading.models import Position
from sayso.trading.queries import IS_OPEN_POSITION
from sayso.trading.scheduling import request_reconciliations

# A close this far above the brokerage's last price is a bad bar or a reverse split.
MAX_CLOSE_TO_LAST_PRICE_RATIO = Decimal("1.2")


def handle_prices(session: Session, prices: Mapping[str, Decimal], now: datetime) -> None:
    """Reconcile at once the accounts in which a price has reached a stop."""
    if not prices:
        return
    price_table = build_price_table(prices)
    connection_ids = select(Position.connection_id).where(
        IS_OPEN_POSITION,
        Position.symbol == price_table.c.symbol,
        Position.stop_price >= price_table.c.price,
    )
    request_reconciliations(session, BrokerConnection.id.in_(connection_ids), now)


def record_bar_closes(session: Session, closes: Mapping[str, Decimal], now: datetime) -> None:
    """Store each position's highest bar close. Its next reconciliation trails the stop."""
    if not closes:
        return
    close_table = build_price_table(closes)
    # Waiting for a pass, which locks its positions in another order, could deadlock. A skipped
    # position misses one close, which can only leave its trailing stop a little lower.
    new_highs = (
        select(Position.id, close_table.c.price)
        .where(
            IS_OPEN_POSITION,
            Position.symbol == close_table.c.symbol,
            Position.opened_at <= now,
            Position.highest_close < close_table.c.price,
            Position.last_price * MAX_CLOSE_TO_LAST_PRICE_RATIO > close_table.c.price,
        )
        .with_for_update(of=Position, key_share=True, skip_locked=True)
        .cte("new_highs")
    )
    session.execute(
        update(Position)
        .where(Position.id == new_highs.c.id)
        .values(highest_close=new_highs.c.price)
        .execution_options(synchronize_session=False)
    )


def build_price_table(prices: Mapping[str, Decimal]) -> Values:
    table = values(column("symbol", Text()), column("price", Numeric()), name="prices")
    return table.data(list(prices.items()))
