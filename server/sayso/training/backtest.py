"""Replays recorded bars through the engine code of the live scan."""

from datetime import date

import pandas as pd

from sayso.engine.bars import ONE_MINUTE
from sayso.engine.model import ConfidenceModel
from sayso.engine.scan import scan_whole_session
from sayso.training.dataset import build_dataset, get_candidates, get_feature_table
from sayso.training.errors import HistoryError
from sayso.training.history import MarketHistory
from sayso.training.metrics import Evaluation
from sayso.training.trades import simulate_trade

PROPOSAL_COLUMNS = ["session_date", "symbol", "column", "setup", "net_r"]


def backtest_model(
    history: MarketHistory, model: ConfidenceModel, start: date = date.min
) -> Evaluation:
    """Evaluate the sessions from `start` on. Earlier sessions serve as history."""
    if start > history.session_dates[-1]:
        raise HistoryError(f"start={start} is after the last session, {history.session_dates[-1]}")
    dataset = build_dataset(history, start)
    candidates = get_candidates(dataset.breakouts)
    confidences = model.predict_confidence(get_feature_table(candidates))
    return Evaluation(
        candidates=candidates.assign(confidence=confidences, base_rate=model.base_rate),
        proposals=_replay_sessions(history, model, start).dropna(),
        random_entries=dataset.random_entries,
    )


def _replay_sessions(history: MarketHistory, model: ConfidenceModel, start: date) -> pd.DataFrame:
    records = []
    for index in history.iterate_session_indexes("Replaying", start):
        session = history.get_session(index)
        session_date = pd.Timestamp(history.session_dates[index])
        for candidate in scan_whole_session(session, history.get_context(index), model):
            row = history.minutes.symbols.index(candidate.symbol)
            column = (candidate.triggered_at - session.opens_at) // ONE_MINUTE - 1
            net_r = simulate_trade(history, row, index, column, float(candidate.stop_price))
            setup_name = candidate.setup.display_name
            records.append((session_date, candidate.symbol, column, setup_name, net_r))
    return pd.DataFrame(records, columns=PROPOSAL_COLUMNS)
