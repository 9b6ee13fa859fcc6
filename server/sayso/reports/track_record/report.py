import math
import uuid
from decimal import Decimal
from itertools import pairwise

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.core.trading_mode import TradingMode
from sayso.reports.track_record.schemas import (
    CalibrationBin,
    DecisionRecord,
    RealizedRecord,
    SetupRecord,
    TrackRecord,
)
from sayso.signals.records import (
    CONFIDENCE_BIN_EDGES,
    MIN_SAMPLE_SIZE,
    OutcomeTotals,
    load_confidence_totals,
    load_decision_totals,
    load_setup_totals,
)
from sayso.trading.enums import PositionState
from sayso.trading.models import Position
from sayso.users.models import User

Z_SCORE_95_PERCENT = 1.96


def build_track_record(session: Session, user: User) -> TrackRecord:
    return TrackRecord(
        active_mode=user.active_mode,
        min_sample_size=MIN_SAMPLE_SIZE,
        realized=load_realized_records(session, user.id),
        decisions=[
            DecisionRecord(decision=decision, record=totals)
            for decision, totals in load_decision_totals(session, user.id).items()
        ],
        setups=[
            SetupRecord(setup=setup, setup_name=setup.display_name, record=totals)
            for setup, totals in load_setup_totals(session).items()
        ],
        calibration=[
            build_calibration_bin(min_confidence, max_confidence, totals)
            for (min_confidence, max_confidence), totals in zip(
                pairwise(CONFIDENCE_BIN_EDGES), load_confidence_totals(session), strict=True
            )
        ],
    )


def load_realized_records(session: Session, user_id: uuid.UUID) -> list[RealizedRecord]:
    is_win, is_loss = Position.realized_pl > 0, Position.realized_pl < 0
    rows = session.execute(
        select(
            Position.mode,
            func.count().label("trade_count"),
            func.count().filter(is_win).label("win_count"),
            func.count().filter(is_loss).label("loss_count"),
            func.sum(Position.realized_pl).label("realized_pl"),
            func.round(func.count().filter(is_win) / func.count(), 4).label("win_rate"),
            func.round(func.avg(Position.realized_pl).filter(is_win), 2).label("average_gain"),
            func.round(func.avg(Position.realized_pl).filter(is_loss), 2).label("average_loss"),
        )
        .where(
            Position.user_id == user_id,
            Position.state == PositionState.CLOSED,
            # A position that was handed over to the user has no known result.
            Position.realized_pl.is_not(None),
        )
        .group_by(Position.mode)
    )
    record_by_mode = {row.mode: RealizedRecord.model_validate(row) for row in rows}
    return [
        record_by_mode.get(mode) or RealizedRecord(mode=mode, realized_pl=Decimal(0))
        for mode in TradingMode
    ]


def build_calibration_bin(
    min_confidence: float, max_confidence: float, totals: OutcomeTotals
) -> CalibrationBin:
    return CalibrationBin(
        min_confidence=min_confidence,
        max_confidence=max_confidence,
        mean_confidence=totals.mean_confidence,
        win_rate_margin=compute_win_rate_margin(totals),
        record=totals,
    )


def compute_win_rate_margin(totals: OutcomeTotals) -> float | None:
    if totals.win_rate is None:
        return None
    variance = totals.win_rate * (1 - totals.win_rate) / totals.sample_size
    return round(Z_SCORE_95_PERCENT * math.sqrt(variance), 4)
