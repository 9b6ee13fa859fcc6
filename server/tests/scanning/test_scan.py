from datetime import time, timedelta
from decimal import Decimal
from functools import partial

import pytest

from sayso.market_data.calendar import get_market_status
from sayso.market_data.types import Bar
from sayso.scanning.engine_input import read_cached_bars
from sayso.scanning.queries import find_last_scan
from sayso.scanning.scan import run_scan
from sayso.signals.models import CandidateOutcome
from tests.support.clock import START_TIME
from tests.support.proposals import list_signals

pytestmark = pytest.mark.usefixtures("market")


def scan_for_symbols(runtime):
    return [candidate.symbol for candidate in run_scan(runtime)]


def list_scanned_closes(runtime, symbol):
    minutes = read_cached_bars(runtime, get_market_status(runtime).session).minutes
    return minutes.close[minutes.symbols.index(symbol)].tolist()


def test_breakout_becomes_a_signal_at_the_last_close(runtime, session, market, connection):
    market.script_breakout("NVDA")

    run_scan(runtime)

    [signal] = list_signals(session)
    assert signal.symbol == "NVDA"
    assert signal.entry_price == Decimal(str(market.get_bar("NVDA", minutes_ago=1).close))


def test_chart_spans_five_sessions_and_ends_at_the_entry(runtime, client, market):
    market.script_breakout("NVDA")

    run_scan(runtime)

    [signal] = client.get("/signals").json()["signals"]
    assert signal["chart"][0]["at"] == "2027-01-06T14:45:00Z"
    assert signal["chart"][-1] == {"at": "2027-01-12T15:30:00Z", "price": signal["entryPrice"]}


def test_chart_shows_today_when_the_history_is_unavailable(runtime, fake_broker, clock, market):
    clock.advance_time(minutes=-1)
    run_scan(runtime)
    clock.advance_time(minutes=1)
    market.script_breakout("NVDA")
    # The scan's first request is for the new bars, and its second for the history.
    add_fault = partial(fake_broker.add_fault, "unreachable", "get_bars", count=None)
    fake_broker.call_before("get_bars", partial(fake_broker.call_before, "get_bars", add_fault))

    [candidate] = run_scan(runtime)

    assert candidate.chart_points[0]["at"] == "2027-01-12T14:31:00Z"


def test_candidate_is_followed_even_if_no_user_receives_it(runtime, session, market):
    market.script_breakout("NVDA")

    [candidate] = run_scan(runtime)

    assert session.get(CandidateOutcome, candidate.id).next_bar_at == START_TIME


def test_scan_without_candidates_records_the_symbols_checked(runtime, session):
    assert run_scan(runtime) == []
    assert find_last_scan(session).symbol_count == 3


def test_second_scan_of_a_minute_does_nothing(runtime, fake_broker, clock):
    run_scan(runtime)
    fake_broker.requests.clear()
    clock.advance_time(seconds=5)

    run_scan(runtime)

    assert fake_broker.find_requests("get_bars") == []


def test_symbol_is_selected_once_a_day(runtime, clock, market):
    market.script_breakout("NVDA")
    run_scan(runtime)
    clock.advance_time(minutes=1)

    assert run_scan(runtime) == []


def test_later_scan_fetches_only_the_newest_bars(runtime, fake_broker, clock):
    run_scan(runtime)
    fake_broker.requests.clear()
    clock.advance_time(minutes=1)

    run_scan(runtime)

    [request] = fake_broker.find_requests("get_bars")
    assert request.params["start"].startswith("2027-01-12T15:28:00")


@pytest.mark.parametrize("is_cache_lost", [False, True])
def test_later_scan_sees_the_whole_session(runtime, clock, market, is_cache_lost):
    run_scan(runtime)
    clock.advance_time(minutes=1)
    if is_cache_lost:
        runtime.redis.flushdb()

    run_scan(runtime)

    expected_closes = [market.get_bar("NVDA", age).close for age in range(61, 0, -1)]
    assert list_scanned_closes(runtime, "NVDA") == expected_closes


def test_scan_reads_every_page_of_bars(runtime, fake_broker, market):
    fake_broker.switches.max_bar_page_size = 25
    market.script_breakout("NVDA")

    assert scan_for_symbols(runtime) == ["NVDA"]


def test_delayed_feed_gives_no_candidate(runtime, session, fake_broker, clock, market):
    market.script_breakout("NVDA")
    clock.advance_time(minutes=15)
    fake_broker.switches.bar_delay_seconds = 15 * 60

    assert run_scan(runtime) == []
    assert find_last_scan(session).symbol_count == 0


def test_bars_that_a_delayed_feed_missed_are_fetched_later(runtime, fake_broker, clock, market):
    fake_broker.switches.bar_delay_seconds = 15 * 60
    run_scan(runtime)
    fake_broker.switches.bar_delay_seconds = 0
    clock.advance_time(minutes=1)

    run_scan(runtime)

    expected_closes = [market.get_bar("NVDA", age).close for age in range(61, 0, -1)]
    assert list_scanned_closes(runtime, "NVDA") == expected_closes


def test_unfinished_bar_is_not_scanned(runtime, fake_broker, clock, market):
    fake_broker.switches.bars_include_unfinished_minute = True
    market.script_breakout("NVDA")
    clock.advance_time(seconds=-10)

    assert run_scan(runtime) == []


def test_missing_minutes_and_a_missing_symbol_do_not_stop_the_scan(runtime, session, market):
    market.script_breakout("NVDA")
    for minutes_ago in [9, 14, 19, 24, 29]:
        market.remove_bar("NVDA", minutes_ago)
    del market.source.minute_bars["AMD"]

    assert scan_for_symbols(runtime) == ["NVDA"]
    assert find_last_scan(session).symbol_count == 2


def test_sparse_symbol_is_skipped(runtime, market):
    market.script_breakout("AMD")
    market.script_breakout("NVDA")
    for minutes_ago in range(2, 56):
        market.remove_bar("AMD", minutes_ago)

    assert scan_for_symbols(runtime) == ["NVDA"]


def test_impossible_bar_of_one_symbol_does_not_stop_the_scan(runtime, market):
    market.script_breakout("NVDA")
    market.replace_bar("AMD", minutes_ago=1, low=0, close=1e9, volume=-5)

    assert scan_for_symbols(runtime) == ["NVDA"]


def test_pre_market_bar_is_not_part_of_the_opening_range(runtime, market):
    market.script_breakout("NVDA")
    market.add_bar("NVDA", Bar(START_TIME - timedelta(minutes=61), 900, 900, 900, 900, 1000))

    assert scan_for_symbols(runtime) == ["NVDA"]


def test_nothing_is_selected_in_the_last_15_minutes_of_a_half_day(runtime, clock, market):
    market.source.early_closes[market.today] = time(13)
    clock.advance_time(hours=2, minutes=15)
    market.script_breakout("NVDA")

    assert run_scan(runtime) == []


def test_closed_market_is_not_scanned(runtime, session, market):
    market.source.holidays.add(market.today)

    run_scan(runtime)

    assert find_last_scan(session) is None


def test_provider_outage_is_recorded_as_a_scan_of_no_symbols(runtime, session, fake_broker):
    fake_broker.add_fault("unreachable", "get_bars", count=None)

    assert run_scan(runtime) == []
    assert find_last_scan(session).symbol_count == 0


def test_breakout_during_an_outage_is_selected_a_minute_later(runtime, fake_broker, clock, market):
    market.script_breakout("NVDA")
    fake_broker.add_fault("unreachable", "get_bars", count=None)
    run_scan(runtime)
    fake_broker.clear_faults()
    clock.advance_time(minutes=1)

    assert scan_for_symbols(runtime) == ["NVDA"]
