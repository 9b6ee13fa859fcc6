from dataclasses import replace
from datetime import date

import numpy as np
import pandas as pd
import pytest

from sayso.engine import (
    TradePlan,
    TradeProgress,
    advance_trade,
    build_daily_context,
    build_session_bars,
    load_model,
    scan_market,
)
from sayso.engine.scan import scan_whole_session
from sayso.training.backtest import backtest_model
from sayso.training.errors import HistoryError
from sayso.training.history import BAR_FIELDS, FULL_SESSION_MINUTES
from tests.factories.engine import create_permissive_model
from tests.factories.training import create_random_walk_history, list_minute_bars
from tests.fake_broker.market_source import aggregate_bars, floor_to_day


@pytest.fixture(scope="module")
def history():
    return create_random_walk_history(symbol_count=12)


@pytest.fixture(scope="module")
def minute_bars(history):
    return {symbol: list_minute_bars(history, symbol) for symbol in history.minutes.symbols}


def scan_recorded_session(history, index, model):
    return scan_whole_session(history.get_session(index), history.get_context(index), model)


def scan_minute_by_minute(history, minute_bars, index):
    """Feed the engine as the live scan does: from a provider's bars, one minute at a time."""
    symbols, day = history.minutes.symbols, history.get_session(index)
    daily_bars = {symbol: aggregate_bars(minute_bars[symbol], floor_to_day) for symbol in symbols}
    context = build_daily_context(symbols, history.session_dates[:index], daily_bars, minute_bars)
    todays_bars = {
        symbol: [bar for bar in bars if day.opens_at <= bar.starts_at < day.closes_at]
        for symbol, bars in minute_bars.items()
    }
    candidates = []
    for now in map(day.get_bar_end, range(FULL_SESSION_MINUTES)):
        session = build_session_bars(
            symbols, todays_bars, opens_at=day.opens_at, closes_at=day.closes_at, now=now
        )
        proposed_symbols = {candidate.symbol for candidate in candidates}
        candidates += scan_market(session, context, load_model(), proposed_symbols)
    return candidates


def replace_bars_from(history, first_column):
    other_minutes = create_random_walk_history(symbol_count=12, seed=1).minutes
    minutes = history.minutes.map_arrays(np.copy)
    for field in BAR_FIELDS:
        getattr(minutes, field)[:, first_column:] = getattr(other_minutes, field)[:, first_column:]
    return replace(history, minutes=minutes)


def test_replaying_a_day_minute_by_minute_gives_the_backtest_candidates(history, minute_bars):
    expected = scan_recorded_session(history, 55, load_model())

    assert len(expected) >= 2
    assert scan_minute_by_minute(history, minute_bars, 55) == expected


@pytest.mark.parametrize("index", [50, 52, 55])
def test_changing_future_bars_never_changes_a_past_candidate(history, index):
    model = create_permissive_model()
    candidates = scan_recorded_session(history, index, model)

    assert candidates
    for candidate in candidates:
        elapsed = candidate.triggered_at - history.get_session(index).opens_at
        changed = replace_bars_from(history, index * FULL_SESSION_MINUTES + elapsed.seconds // 60)
        assert candidate in scan_recorded_session(changed, index, model)


def test_backtest_result_equals_the_outcome_tracked_live(history, minute_bars):
    fifth_close_at = history.get_session(59).closes_at
    expected = []
    for candidate in scan_recorded_session(history, 55, load_model()):
        prices = float(candidate.entry_price), float(candidate.stop_price)
        plan = TradePlan(candidate.triggered_at, *prices, fifth_close_at)
        bars = minute_bars[candidate.symbol]
        expected.append(advance_trade(plan, TradeProgress(), bars, fifth_close_at).outcome.net_r)

    evaluation = backtest_model(history, load_model(), start=history.session_dates[55])

    assert evaluation.proposals["net_r"].tolist() == expected


def test_sessions_before_the_start_serve_only_as_history(history):
    evaluation = backtest_model(history, load_model(), start=date(2027, 3, 15))

    assert evaluation.random_entries["session_date"].min() == pd.Timestamp("2027-03-15")


def test_start_after_the_data_is_refused(history):
    with pytest.raises(HistoryError, match="after the last session, 2027-03-26"):
        backtest_model(history, load_model(), start=date(2028, 1, 1))
