"""The engine's entry points: the minute scan, its replay over a session, and "Check again"."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal

import numpy as np

from sayso.engine.bars import IntArray, SessionBars
from sayso.engine.candidate import EngineCandidate
from sayso.engine.context import OPENING_RANGE_MINUTES, DailyContext
from sayso.engine.factors import describe_factors
from sayso.engine.features import FeatureTable, compute_features
from sayso.engine.model import ConfidenceModel
from sayso.engine.reasoning import write_headline, write_reasoning
from sayso.engine.selection import select_symbols
from sayso.engine.setups import SetupAnalysis, analyze_setups

# A minute without a trade has no bar, which is common on a single-exchange feed.
RECHECK_WINDOW_MINUTES = 2


@dataclass(frozen=True)
class _ScoredPoints:
    analysis: SetupAnalysis
    rows: IntArray
    columns: IntArray
    features: FeatureTable
    confidences: list[float]


def scan_market(
    session: SessionBars,
    context: DailyContext,
    model: ConfidenceModel,
    proposed_symbols: Collection[str],
) -> list[EngineCandidate]:
    """The proposals of the latest minute, best first.

    `proposed_symbols` are those that earlier scans of this session selected.
    """
    latest_column = session.minutes.column_count - 1
    return _scan_from_column(latest_column, session, context, model, proposed_symbols)


def scan_whole_session(
    session: SessionBars, context: DailyContext, model: ConfidenceModel
) -> list[EngineCandidate]:
    """What `scan_market` proposes when it is called after each minute of `session`."""
    return _scan_from_column(0, session, context, model, proposed_symbols=())


def recheck_setup(
    symbol: str, session: SessionBars, context: DailyContext, model: ConfidenceModel
) -> EngineCandidate | None:
    """A candidate at the latest price, if the price is still above the setup's level.

    The user asked for this symbol, so selection does not apply. The confidence is recomputed.
    """
    if session.minutes.column_count <= OPENING_RANGE_MINUTES or symbol not in context.symbols:
        return None
    analysis = analyze_setups(session, context)
    row = context.symbols.index(symbol)
    column = np.flatnonzero(np.isfinite(analysis.valid_bars.close[row])).max(initial=0)
    is_recent = column >= session.minutes.column_count - RECHECK_WINDOW_MINUTES
    if not (is_recent and analysis.is_active[row, column]):
        return None
    points = _score_points(analysis, np.array([row]), np.array([column]), model)
    return _build_candidate(points, 0, session, model)


def _scan_from_column(
    first_column: int,
    session: SessionBars,
    context: DailyContext,
    model: ConfidenceModel,
    proposed_symbols: Collection[str],
) -> list[EngineCandidate]:
    if session.minutes.column_count <= OPENING_RANGE_MINUTES:
        return []
    analysis = analyze_setups(session, context)
    rows, columns = analysis.find_breakouts(first_column)
    points = _score_points(analysis, rows, columns, model)
    proposed_symbols = set(proposed_symbols)
    candidates = []
    for column in np.unique(columns):
        indexes = {context.symbols[rows[i]]: int(i) for i in np.flatnonzero(columns == column)}
        confidences = {symbol: points.confidences[index] for symbol, index in indexes.items()}
        for symbol in select_symbols(confidences, model.min_confidence, proposed_symbols):
            proposed_symbols.add(symbol)
            candidates.append(_build_candidate(points, indexes[symbol], session, model))
    return candidates


def _score_points(
    analysis: SetupAnalysis, rows: IntArray, columns: IntArray, model: ConfidenceModel
) -> _ScoredPoints:
    features = compute_features(analysis, rows, columns)
    confidences = model.predict_confidence(features).tolist()
    return _ScoredPoints(analysis, rows, columns, features, confidences)


def _build_candidate(
    points: _ScoredPoints, index: int, session: SessionBars, model: ConfidenceModel
) -> EngineCandidate:
    row = int(points.rows[index])
    setup = points.analysis.get_setup(row)
    features = {
        name: float(values[index])
        for name, values in points.features.items()
        if np.isfinite(values[index])
    }
    return EngineCandidate(
        symbol=session.minutes.symbols[row],
        setup=setup,
        triggered_at=session.get_bar_end(int(points.columns[index])),
        entry_price=Decimal(f"{features['entry_price']:.2f}"),
        stop_price=Decimal(f"{features['stop_price']:.2f}"),
        confidence=points.confidences[index],
        features=features,
        factors=describe_factors(features, model.compute_contributions(features)),
        headline=write_headline(setup, features),
        reasoning=write_reasoning(setup, features),
        model_version=model.version,
    )
