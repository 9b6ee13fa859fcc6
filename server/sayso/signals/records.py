"""Aggregates of hypothetical outcomes. A win is a net R above 0."""

import uuid
from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from functools import partial
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Integer, and_, cast, exists, func, or_, select
from sqlalchemy.orm import Session, aliased

from sayso.core.cache import read_through_cache
from sayso.core.runtime import Runtime
from sayso.engine import Setup
from sayso.signals.models import CandidateOutcome, Signal, SignalState
from sayso.signals.withdrawal import TIMEOUT_REASON

# A rate from fewer results is mostly chance, so none is reported.
MIN_SAMPLE_SIZE = 30

ENGINE_RECORD_KEY = "engine_record"
CACHE_LIFETIME = timedelta(hours=12)


class DecisionGroup(StrEnum):
    APPROVED = "approved"
    SKIPPED = "skipped"
    EXPIRED = "expired"


DECISION_GROUP_BY_STATE = {
    SignalState.APPROVED: DecisionGroup.APPROVED,
    SignalState.FILLED: DecisionGroup.APPROVED,
    SignalState.REJECTED: DecisionGroup.APPROVED,
    SignalState.SKIPPED: DecisionGroup.SKIPPED,
    SignalState.EXPIRED: DecisionGroup.EXPIRED,
}


@dataclass(frozen=True)
class OutcomeTotals:
    sample_size: int = 0
    win_count: int = 0
    total_net_r: float = 0

    def __add__(self, other: "OutcomeTotals") -> "OutcomeTotals":
        return OutcomeTotals(
            self.sample_size + other.sample_size,
            self.win_count + other.win_count,
            self.total_net_r + other.total_net_r,
        )

    @property
    def win_rate(self) -> float | None:
        return self.compute_mean(self.win_count)

    @property
    def mean_net_r(self) -> float | None:
        return self.compute_mean(self.total_net_r)

    def compute_mean(self, total: float) -> float | None:
        return round(total / self.sample_size, 4) if self.sample_size >= MIN_SAMPLE_SIZE else None


@dataclass(frozen=True)
class EngineRecord:
    """The outcomes of all candidates that the scan selected."""

    totals_by_setup: dict[Setup, OutcomeTotals]
    # By whole percent, as the confidence was shown to users.
    totals_by_confidence_percent: dict[int, OutcomeTotals]


DecisionTotals = dict[DecisionGroup, OutcomeTotals]

ENGINE_RECORD_ADAPTER = TypeAdapter(EngineRecord)
DECISION_TOTALS_ADAPTER = TypeAdapter(DecisionTotals)

TOTAL_COLUMNS: tuple[ColumnElement[Any], ...] = (
    func.count(),
    func.count().filter(CandidateOutcome.net_r > 0),
    func.sum(CandidateOutcome.net_r),
)
# A trade counts only after its fifth close. Losses end early, at their stop, and gains never do,
# so counting each trade as it ends would understate the win rate.
IS_FINAL = and_(CandidateOutcome.net_r.is_not(None), CandidateOutcome.next_bar_at.is_(None))


def load_engine_record(runtime: Runtime, session: Session) -> EngineRecord:
    compute_record = partial(compute_engine_record, session)
    return read_through_cache(
        runtime.redis, ENGINE_RECORD_KEY, ENGINE_RECORD_ADAPTER, compute_record, CACHE_LIFETIME
    )


def refresh_engine_record(runtime: Runtime) -> None:
    with runtime.session_factory() as session:
        record_json = ENGINE_RECORD_ADAPTER.dump_json(compute_engine_record(session))
    runtime.redis.set(ENGINE_RECORD_KEY, record_json, ex=CACHE_LIFETIME)


def compute_engine_record(session: Session) -> EngineRecord:
    confidence_percent = cast(CandidateOutcome.confidence * 100, Integer)
    rows = session.execute(
        select(CandidateOutcome.setup, confidence_percent, *TOTAL_COLUMNS)
        .where(IS_FINAL, ~CandidateOutcome.is_recheck)
        .group_by(CandidateOutcome.setup, confidence_percent)
    )
    totals_by_setup = dict.fromkeys(Setup, OutcomeTotals())
    totals_by_percent: defaultdict[int, OutcomeTotals] = defaultdict(OutcomeTotals)
    for setup, percent, *totals in rows:
        totals_by_setup[setup] += OutcomeTotals(*totals)
        totals_by_percent[percent] += OutcomeTotals(*totals)
    return EngineRecord(totals_by_setup, dict(totals_by_percent))


def load_decision_totals(
    runtime: Runtime, session: Session, user_id: uuid.UUID, engine_record: EngineRecord
) -> DecisionTotals:
    # The totals change only when outcomes become final, which also changes this count.
    final_count = sum(totals.sample_size for totals in engine_record.totals_by_setup.values())
    key = f"decision_totals:{user_id}:{final_count}"
    compute_totals = partial(compute_decision_totals, session, user_id)
    return read_through_cache(
        runtime.redis, key, DECISION_TOTALS_ADAPTER, compute_totals, CACHE_LIFETIME
    )


def compute_decision_totals(session: Session, user_id: uuid.UUID) -> DecisionTotals:
    rows = session.execute(
        select(Signal.state, *TOTAL_COLUMNS)
        .join_from(Signal, CandidateOutcome, CandidateOutcome.candidate_id == Signal.candidate_id)
        .where(
            Signal.user_id == user_id,
            Signal.state != SignalState.PENDING,
            ~match_superseded_signals(user_id),
            IS_FINAL,
        )
        .group_by(Signal.state)
    )
    totals_by_group = dict.fromkeys(DecisionGroup, OutcomeTotals())
    for state, *totals in rows:
        totals_by_group[DECISION_GROUP_BY_STATE[state]] += OutcomeTotals(*totals)
    return totals_by_group


def match_superseded_signals(user_id: uuid.UUID) -> ColumnElement[bool]:
    """Match the signals that connecting or a mode switch withdrew and proposed again."""
    other_signal = aliased(Signal)
    is_repeated = exists().where(
        other_signal.user_id == user_id,
        other_signal.trading_date == Signal.trading_date,
        other_signal.candidate_id == Signal.candidate_id,
        other_signal.connection_id != Signal.connection_id,
    )
    return and_(
        Signal.state == SignalState.EXPIRED,
        Signal.reason.is_not(None),
        Signal.reason != TIMEOUT_REASON,
        or_(Signal.connection_id.is_(None), is_repeated),
    )
