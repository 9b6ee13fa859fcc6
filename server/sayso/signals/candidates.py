import uuid
from dataclasses import asdict
from datetime import datetime

import numpy as np
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.engine import EngineCandidate, SessionBars
from sayso.signals.models import Candidate, CandidateOutcome

MAX_CHART_POINT_COUNT = 60


def store_candidate(
    session: Session,
    engine_candidate: EngineCandidate,
    bars: SessionBars,
    now: datetime,
    *,
    is_recheck: bool,
) -> Candidate | None:
    """Store a candidate and start to follow its outcome. Return None if it is already stored."""
    candidate = session.scalar(
        insert(Candidate)
        .values(
            **asdict(engine_candidate),
            id=uuid.uuid4(),
            chart_points=sample_chart_points(bars, engine_candidate.symbol),
            is_recheck=is_recheck,
            trading_date=get_new_york_date(now),
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Candidate)
    )
    if candidate is not None:
        session.add(build_open_outcome(candidate))
    return candidate


def build_open_outcome(candidate: Candidate) -> CandidateOutcome:
    return CandidateOutcome(
        candidate_id=candidate.id,
        setup=candidate.setup,
        confidence=candidate.confidence,
        is_recheck=candidate.is_recheck,
        next_bar_at=candidate.triggered_at,
    )


def sample_chart_points(bars: SessionBars, symbol: str) -> list[dict[str, str]]:
    """Return evenly spaced closes of `symbol`, including its first and its last."""
    closes = bars.minutes.close[bars.minutes.symbols.index(symbol)]
    columns = np.flatnonzero(closes > 0)
    point_count = min(len(columns), MAX_CHART_POINT_COUNT)
    sampled_columns = columns[np.linspace(0, len(columns) - 1, point_count, dtype=int)]
    return [
        {"at": bars.get_bar_end(column).isoformat(), "price": f"{closes[column]:.2f}"}
        for column in sampled_columns.tolist()
    ]
