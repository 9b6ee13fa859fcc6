from dataclasses import replace
from decimal import Decimal

import numpy as np
import pytest

from sayso.engine import recheck_setup, scan_market
from sayso.engine.scan import scan_whole_session
from tests.factories.engine import (
    create_breakout_session,
    create_context,
    create_permissive_model,
    set_price,
    truncate_session,
)


def scan_after(minute_count, session):
    completed = truncate_session(session, minute_count)
    return scan_market(completed, create_context(), create_permissive_model(), set())


def recheck_after(minute_count, session, symbol="AAPL"):
    completed = truncate_session(session, minute_count)
    return recheck_setup(symbol, completed, create_context(), create_permissive_model())


@pytest.mark.parametrize(
    ("minute_count", "expected_count"), [(0, 0), (30, 0), (31, 1), (33, 1), (34, 0)]
)
def test_breakout_can_be_proposed_for_three_scans(minute_count, expected_count):
    assert len(scan_after(minute_count, create_breakout_session())) == expected_count


def test_symbol_without_the_latest_bar_is_not_proposed():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 31], np.nan)

    assert scan_after(32, session) == []


def test_fourth_simultaneous_breakout_waits_for_the_next_scan():
    symbols = ("AAPL", "AMD", "META", "NVDA")

    candidates = scan_whole_session(
        create_breakout_session(symbols), create_context(symbols), create_permissive_model()
    )

    assert [candidate.triggered_at.minute for candidate in candidates] == [1, 1, 1, 2]


def test_breakout_below_the_model_threshold_is_not_proposed():
    model = replace(create_permissive_model(), min_confidence=0.9)

    assert scan_whole_session(create_breakout_session(), create_context(), model) == []


def test_recheck_prices_the_candidate_at_the_latest_close():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 80:], 100.9)

    candidate = recheck_after(90, session)

    assert (candidate.entry_price, candidate.stop_price) == (Decimal("100.90"), Decimal("97.90"))


def test_recheck_finds_nothing_once_the_price_is_back_in_the_range():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 89:], 100.1)

    assert recheck_after(90, session) is None


def test_recheck_tolerates_one_missing_minute():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 89:], np.nan)

    assert f"{recheck_after(90, session).triggered_at:%H:%M}" == "10:59"


def test_recheck_finds_nothing_on_stale_bars():
    session = create_breakout_session()
    set_price(session.minutes, np.s_[0, 88:], np.nan)

    assert recheck_after(90, session) is None


def test_recheck_finds_nothing_in_the_last_15_minutes():
    assert recheck_after(375, create_breakout_session()) is None


def test_recheck_finds_nothing_for_a_symbol_outside_the_universe():
    assert recheck_after(90, create_breakout_session(), symbol="GME") is None
