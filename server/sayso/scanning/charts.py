"""The price line on a proposal's card."""

from collections.abc import Sequence
from decimal import Decimal

import numpy as np

from sayso.core.runtime import Runtime
from sayso.engine import EngineCandidate, SessionBars
from sayso.market_data.price_history import PricePoint, PriceRange, get_price_history


def load_charts(
    runtime: Runtime, candidates: Sequence[EngineCandidate], bars: SessionBars
) -> dict[str, list[PricePoint]]:
    """Return each symbol's last five sessions, ending at the entry price.

    A stop is a day's range away, so beside it a line of today's prices alone looks flat. That line
    is used only if the history is unavailable, which must not withhold the proposal.
    """
    symbols = [candidate.symbol for candidate in candidates]
    histories = get_price_history(runtime, symbols, PriceRange.WEEK)
    charts = {}
    for candidate in candidates:
        points = histories[candidate.symbol] or list_session_closes(bars, candidate.symbol)
        charts[candidate.symbol] = [
            *(point for point in points if point.at < candidate.triggered_at),
            PricePoint(candidate.triggered_at, candidate.entry_price),
        ]
    return charts


def list_session_closes(bars: SessionBars, symbol: str) -> list[PricePoint]:
    closes = bars.minutes.close[bars.minutes.symbols.index(symbol)]
    return [
        PricePoint(bars.get_bar_end(column), Decimal(f"{closes[column]:.2f}"))
        for column in np.flatnonzero(closes > 0).tolist()
    ]
