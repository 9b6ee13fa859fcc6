"""Aggregates of hypothetical outcomes. A win is a net R above 0."""

import uuid
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from sayso.engine import Setup
from sayso.signals.models import CandidateOutcome, Signal, SignalState

# A rate from fewer results is mostly chance, so none is reported.
MIN_SAMPLE_SIZE = 30
CONFIDENCE_BIN_EDGES = (0.0, 0.40, 0.45, 0.50, 0.55, 1.0)


class DecisionGroup(StrEnum):
    APPROVED = "approved"
    SKIPPED = "skipped"
    EXPIRED = "expired"


@dataclass(frozen=True)
class OutcomeTotals:
    sample_size: int = 0
    win_count: int = 0
    total_net_r: float = 0
    total_confidence: float = 0

    @property
    def win_rate(self) -> float | None:
        return self._compute_mean(self.win_count)

    @property
    def mean_net_r(self) -> float | None:
        return self._compute_mean(self.total_net_r)

    @property
    def mean_confidence(self) -> float | None:
        return self._compute_mean(self.total_confidence)

    def _compute_mean(self, total: float) -> float | None:
        return round(total / self.sample_size, 4) if self.sample_size >= MIN_SAMPLE_SIZE else None


TOTAL_COLUMNS: tuple[ColumnElement[Any], ...] = (
    func.count(),
    func.count().filter(CandidateOutcome.net_r > 0),
    func.sum(CandidateOutcome.net_r),
    func.sum(CandidateOutcome.confidence),
)
HAS_ENDED = CandidateOutcome.net_r.is_not(None)


def load_setup_totals(session: Session) -> dict[Setup, OutcomeTotals]:
    rows = session.execute(
        select(CandidateOutcome.setup, *TOTAL_COLUMNS)
        .where(HAS_ENDED, ~CandidateOutcome.is_recheck)
        .group_by(CandidateOutcome.setup)
    )
    totals_by_setup = {setup: OutcomeTotals(*totals) for setup, *totals in rows}
    return dict.fromkeys(Setup, OutcomeTotals()) | totals_by_setup


def load_confidence_totals(session: Session) -> list[OutcomeTotals]:
    """Return the totals of each interval between CONFIDENCE_BIN_EDGES."""
    inner_edges = CONFIDENCE_BIN_EDGES[1:-1]
    bin_index = func.width_bucket(CandidateOutcome.confidence, array(inner_edges))
    rows = session.execute(
        select(bin_index, *TOTAL_COLUMNS)
        .where(HAS_ENDED, ~CandidateOutcome.is_recheck)
        .group_by(bin_index)
    )
    totals_by_index = {index: OutcomeTotals(*totals) for index, *totals in rows}
    return [totals_by_index.get(index, OutcomeTotals()) for index in range(len(inner_edges) + 1)]


def load_decision_totals(
    session: Session, user_id: uuid.UUID
) -> dict[DecisionGroup, OutcomeTotals]:
    # FILLED and REJECTED follow an approval.
    group = case(
        (Signal.state == SignalState.SKIPPED, DecisionGroup.SKIPPED.value),
        (Signal.state == SignalState.EXPIRED, DecisionGroup.EXPIRED.value),
        else_=DecisionGroup.APPROVED.value,
    )
    rows = session.execute(
        select(group, *TOTAL_COLUMNS)
        .join_from(Signal, CandidateOutcome, CandidateOutcome.candidate_id == Signal.candidate_id)
        .where(Signal.user_id == user_id, Signal.state != SignalState.PENDING, HAS_ENDED)
        .group_by(group)
    )
    totals_by_group = {DecisionGroup(name): OutcomeTotals(*totals) for name, *totals in rows}
    return dict.fromkeys(DecisionGroup, OutcomeTotals()) | totals_by_group
