from datetime import date, datetime, time, timedelta
from itertools import pairwise

import pandas as pd
import pytest

from dev.market.synthetic import (
    SCRIPTABLE_SYMBOLS,
    SYNTHETIC_SYMBOLS,
    BreakoutScript,
    generate_daily_bar,
    generate_minute_bars,
)
from sayso.core.clock import NEW_YORK
from sayso.engine import DEFAULT_UNIVERSE, load_model, recheck_setup, scan_market
from sayso.engine.scan import scan_whole_session
from tests.support.synthetic_market import build_synthetic_context, build_synthetic_session

SESSION_DATE = date(2027, 1, 12)
TEN_O_CLOCK = datetime.combine(SESSION_DATE, time(10), NEW_YORK)
HOLIDAYS = (date(2026, 12, 25), date(2027, 1, 1))
# A whole cycle of setups that follows two holidays, a summer day and a distant year.
SESSION_DATES = [*pd.bdate_range("2027-01-04", periods=6).date, date(2026, 7, 15), date(2033, 3, 9)]


@pytest.mark.parametrize("scan_time", [time(9, 46), time(15, 44)], ids=str)
@pytest.mark.parametrize("session_date", SESSION_DATES, ids=str)
def test_shipped_model_selects_every_scripted_symbol(session_date, scan_time):
    scan_at = datetime.combine(session_date, scan_time, NEW_YORK)
    context = build_synthetic_context(session_date, HOLIDAYS)
    selected_symbols = []

    for index in range(0, len(SCRIPTABLE_SYMBOLS), 3):
        symbols = SCRIPTABLE_SYMBOLS[index : index + 3]
        scripts = [BreakoutScript(symbol, scan_at) for symbol in symbols]
        session = build_synthetic_session(scan_at, scripts)
        candidates = scan_market(session, context, load_model(), proposed_symbols=())
        selected_symbols += [candidate.symbol for candidate in candidates]

    assert sorted(selected_symbols) == sorted(SCRIPTABLE_SYMBOLS)


@pytest.mark.parametrize("session_date", SESSION_DATES, ids=str)
def test_unscripted_day_has_no_candidate(session_date):
    session = build_synthetic_session(datetime.combine(session_date, time(16), NEW_YORK))
    context = build_synthetic_context(session_date, HOLIDAYS)

    assert scan_whole_session(session, context, load_model()) == []


def test_twenty_scripts_in_a_day_are_each_selected_at_their_minute():
    scripts = [
        BreakoutScript(symbol, TEN_O_CLOCK + timedelta(minutes=17 * index))
        for index, symbol in enumerate(SCRIPTABLE_SYMBOLS[:20])
    ]
    session = build_synthetic_session(TEN_O_CLOCK.replace(hour=16), scripts)

    candidates = scan_whole_session(session, build_synthetic_context(SESSION_DATE), load_model())

    assert [BreakoutScript(item.symbol, item.triggered_at) for item in candidates] == scripts


def test_scripted_setup_still_holds_after_the_proposal_expires():
    now = TEN_O_CLOCK + timedelta(minutes=6)
    session = build_synthetic_session(now, [BreakoutScript("NVDA", TEN_O_CLOCK)])

    candidate = recheck_setup("NVDA", session, build_synthetic_context(SESSION_DATE), load_model())

    assert candidate.triggered_at == now


def test_script_leaves_earlier_bars_unchanged():
    bars = generate_minute_bars("NVDA", SESSION_DATE, [BreakoutScript("NVDA", TEN_O_CLOCK)])

    assert bars[:29] == generate_minute_bars("NVDA", SESSION_DATE)[:29]


def test_script_within_the_opening_range_is_refused():
    with pytest.raises(ValueError, match="not between 09:46 and 16:00"):
        BreakoutScript("NVDA", TEN_O_CLOCK - timedelta(minutes=15))


def test_each_day_opens_within_four_percent_of_the_previous_close():
    dates = pd.bdate_range("2026-12-01", periods=40).date
    bars = [generate_daily_bar("COIN", session_date) for session_date in dates]

    assert max(abs(bar.open / previous.close - 1) for previous, bar in pairwise(bars)) < 0.04


def test_synthetic_symbols_are_in_the_default_universe():
    assert set(SYNTHETIC_SYMBOLS) <= set(DEFAULT_UNIVERSE)
