from datetime import date, datetime, time, timedelta

import pandas as pd
import pytest

from dev.market.synthetic import (
    SYNTHETIC_SYMBOLS,
    BreakoutScript,
    generate_daily_bar,
    generate_minute_bars,
    list_setup_symbols,
)
from sayso.core.clock import NEW_YORK
from sayso.engine import DEFAULT_UNIVERSE, load_model, recheck_setup, scan_market
from sayso.engine.scan import scan_whole_session
from tests.support.synthetic_market import build_synthetic_context, build_synthetic_session

SESSION_DATE = date(2027, 1, 12)
TEN_O_CLOCK = datetime.combine(SESSION_DATE, time(10), NEW_YORK)
HOLIDAYS = (date(2026, 12, 25), date(2027, 1, 1))
# Four consecutive sessions cover every day of the cycle. These follow two holidays.
SESSION_DATES = [*pd.bdate_range("2027-01-04", periods=4).date, date(2026, 7, 15), date(2033, 3, 9)]


@pytest.mark.parametrize("scan_time", [time(9, 46), time(15, 44)], ids=str)
@pytest.mark.parametrize("session_date", SESSION_DATES, ids=str)
def test_shipped_model_selects_every_scripted_symbol(session_date, scan_time):
    scan_at = datetime.combine(session_date, scan_time, NEW_YORK)
    context = build_synthetic_context(session_date, HOLIDAYS)
    setup_symbols = list_setup_symbols(session_date)
    selected_symbols = []

    for index in range(0, len(setup_symbols), 3):
        symbols = setup_symbols[index : index + 3]
        scripts = [BreakoutScript(symbol, scan_at) for symbol in symbols]
        session = build_synthetic_session(scan_at, scripts)
        candidates = scan_market(session, context, load_model(), proposed_symbols=())
        selected_symbols += [candidate.symbol for candidate in candidates]

    assert sorted(selected_symbols) == sorted(setup_symbols)


@pytest.mark.parametrize("session_date", SESSION_DATES, ids=str)
def test_unscripted_day_has_no_candidate(session_date):
    session = build_synthetic_session(datetime.combine(session_date, time(16), NEW_YORK))
    context = build_synthetic_context(session_date, HOLIDAYS)

    assert scan_whole_session(session, context, load_model()) == []


@pytest.mark.parametrize("session_date", SESSION_DATES, ids=str)
def test_fifteen_symbols_have_a_setup_each_day(session_date):
    assert len(list_setup_symbols(session_date)) == 15


def test_scripts_spread_over_a_day_are_each_selected_at_their_minute():
    scripts = [
        BreakoutScript(symbol, TEN_O_CLOCK + timedelta(minutes=17 * index))
        for index, symbol in enumerate(list_setup_symbols(SESSION_DATE))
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


def test_symbol_is_selected_again_the_day_after_a_script():
    scripts = tuple(BreakoutScript("NVDA", TEN_O_CLOCK - timedelta(days=days)) for days in (1, 0))
    session = build_synthetic_session(TEN_O_CLOCK, scripts)
    context = build_synthetic_context(SESSION_DATE, scripts=scripts)

    [candidate] = scan_market(session, context, load_model(), proposed_symbols=())

    assert candidate.symbol == "NVDA"


def test_breakout_is_the_highest_price_of_five_scripted_sessions():
    dates = pd.bdate_range(end=SESSION_DATE, periods=5).date
    scripts = [BreakoutScript("NVDA", datetime.combine(day, time(10), NEW_YORK)) for day in dates]
    bars = [bar for day in dates for bar in generate_minute_bars("NVDA", day, scripts)]

    *earlier_bars, breakout_bar = (bar for bar in bars if bar.starts_at < TEN_O_CLOCK)

    assert breakout_bar.close > max(bar.high for bar in earlier_bars)


def test_daily_bar_includes_the_scripted_high():
    scripts = [BreakoutScript("NVDA", TEN_O_CLOCK)]
    bars = generate_minute_bars("NVDA", SESSION_DATE, scripts)

    assert generate_daily_bar("NVDA", SESSION_DATE, scripts).high == max(bar.high for bar in bars)


def test_day_after_a_script_opens_without_a_gap():
    symbols = list_setup_symbols(SESSION_DATE)
    scripts = [BreakoutScript(symbol, TEN_O_CLOCK) for symbol in symbols]

    closes = [generate_minute_bars(symbol, SESSION_DATE, scripts)[-1].close for symbol in symbols]

    assert [generate_daily_bar(symbol, date(2027, 1, 13)).open for symbol in symbols] == closes


def test_synthetic_symbols_are_in_the_default_universe():
    assert set(SYNTHETIC_SYMBOLS) <= set(DEFAULT_UNIVERSE)
