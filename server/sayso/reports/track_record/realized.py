import uuid
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.core.money import round_to_cents
from sayso.core.trading_mode import TradingMode
from sayso.reports.track_record.schemas import RealizedRecord
from sayso.trading.enums import PositionState
from sayso.trading.models import Position

ZERO = Decimal(0)


def load_realized_records(session: Session, user_id: uuid.UUID) -> list[RealizedRecord]:
    """Return one record per mode."""
    is_gain, is_loss = Position.realized_pl > ZERO, Position.realized_pl < ZERO
    rows = session.execute(
        select(
            Position.mode,
            func.count().label("trade_count"),
            func.count().filter(is_gain).label("win_count"),
            func.count().filter(is_loss).label("loss_count"),
            func.coalesce(func.sum(Position.realized_pl).filter(is_gain), ZERO).label("total_gain"),
            func.coalesce(func.sum(Position.realized_pl).filter(is_loss), ZERO).label("total_loss"),
        )
        .where(
            Position.user_id == user_id,
            Position.state == PositionState.CLOSED,
            # A position that was handed over to the user has no known result.
            Position.realized_pl.is_not(None),
        )
        .group_by(Position.mode)
    )
    record_by_mode = {
        row.mode: RealizedRecord(
            mode=row.mode,
            trade_count=row.trade_count,
            win_count=row.win_count,
            loss_count=row.loss_count,
            realized_pl=round_to_cents(row.total_gain + row.total_loss),
            win_rate=round(row.win_count / row.trade_count, 4),
            average_gain=compute_average(row.total_gain, row.win_count),
            average_loss=compute_average(row.total_loss, row.loss_count),
        )
        for row in rows
    }
    return [
        record_by_mode.get(mode) or RealizedRecord(mode=mode, realized_pl=ZERO)
        for mode in TradingMode
    ]


def compute_average(total: Decimal, count: int) -> Decimal | None:
    return round_to_cents(total / count) if count else None
