"""The entry points of the minute scan."""

from collections.abc import Collection
from decimal import Decimal

import numpy as np

from sayso.engine.bars import SessionBars
from sayso.engine.candidate import EngineCandidate
from sayso.engine.context import OPENING_RANGE_MINUTES, DailyContext
from sayso.engine.features import compute_features
from sayso.engine.model import ConfidenceModel
from sayso.engine.setups import SetupAnalysis, analyze_setups


def scan_market(
    session: SessionBars,
    context: DailyContext,
    model: ConfidenceModel,
    proposed_symbols: Collection[str],
) -> list[EngineCandidate]:
    column = session.minutes.column_count - 1
    if column < OPENING_RANGE_MINUTES:
        return []
    analysis = analyze_setups(session, context)
    rows = np.flatnonzero(analysis.is_active[:, column] & (column - analysis.breakout_columns < 3))
    new_rows = [row for row in rows if context.symbols[row] not in proposed_symbols]
    return [_build_candidate(session, analysis, model, row, column) for row in new_rows[:3]]


def recheck_setup(
    symbol: str, session: SessionBars, context: DailyContext, model: ConfidenceModel
) -> EngineCandidate | None:
    column = session.minutes.column_count - 1
    if column < OPENING_RANGE_MINUTES or symbol not in context.symbols:
        return None
    analysis = analyze_setups(session, context)
    row = context.symbols.index(symbol)
    if not analysis.is_active[row, column]:
        return None
    return _build_candidate(session, analysis, model, row, column)


def _build_candidate(
    session: SessionBars, analysis: SetupAnalysis, model: ConfidenceModel, row: int, column: int
) -> EngineCandidate:
    table = compute_features(analysis, np.array([row]), np.array([column]))
    features = {name: float(values[0]) for name, values in table.items() if np.isfinite(values[0])}
    symbol = analysis.context.symbols[row]
    headline = f"{symbol} broke above its opening high of ${features['opening_high']:,.2f}."
    return EngineCandidate(
        symbol=symbol,
        setup=analysis.get_setup(row),
        triggered_at=session.get_bar_end(column),
        entry_price=Decimal(f"{features['entry_price']:.2f}"),
        stop_price=Decimal(f"{features['stop_price']:.2f}"),
        confidence=model.base_rate,
        features=features,
        factors=(),
        headline=headline,
        reasoning=headline,
        model_version=model.version,
    )
