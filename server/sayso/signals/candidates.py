import uuid
from dataclasses import asdict
from datetime import datetime

from pydantic_core import to_jsonable_python
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.engine import EngineCandidate
from sayso.market_data.price_history import PricePoint
from sayso.signals.models import Candidate, CandidateOutcome


def store_candidate(
    session: Session,
    engine_candidate: EngineCandidate,
    chart: list[PricePoint],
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
            chart_points=to_jsonable_python(chart),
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
