"""The candidate is NVDA at $100 with a stop at $96, proposed on Tuesday 12 January at 10:30."""

from datetime import date, datetime
from functools import partial

import pytest

from sayso.core.clock import NEW_YORK
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import Bar
from sayso.signals.candidates import build_open_outcome
from sayso.signals.outcomes import apply_bars, follow_outcomes, list_open_trades
from sayso.signals.records import load_engine_record
from tests.factories.signals import create_candidate


def build_time(day, hour, minute):
    return datetime(2027, 1, day, hour, minute, tzinfo=NEW_YORK)


def build_bar(day, hour, minute, price, low=None):
    return Bar(build_time(day, hour, minute), price, price, low or price, low or price, 1000)


@pytest.fixture
def bars(fake_broker):
    fake_broker.market_source.minute_bars["NVDA"] = [build_bar(12, 10, 33, 100)]
    return fake_broker.market_source.minute_bars["NVDA"]


@pytest.fixture
def follow_until(runtime, session, clock, bars):
    outcome = build_open_outcome(create_candidate(session))
    session.add(outcome)
    session.commit()

    def run_job(day, hour, minute):
        clock.set_time(build_time(day, hour, minute))
        follow_outcomes(runtime)
        session.refresh(outcome)
        return outcome

    return run_job


def test_trade_ends_at_its_stop(bars, follow_until):
    bars.append(build_bar(12, 11, 0, 97, low=95))

    outcome = follow_until(12, 12, 0)

    assert (outcome.reason, outcome.exit_price) == ("stop", 96)
    assert outcome.net_r == pytest.approx(-1.0098)


def test_trade_stays_open_before_its_fifth_close(bars, follow_until):
    bars.append(build_bar(15, 15, 59, 108))

    assert follow_until(15, 17, 0).net_r is None


def test_trade_ends_at_its_fifth_close_across_several_runs(bars, follow_until):
    bars.extend([build_bar(14, 12, 0, 102), build_bar(18, 15, 59, 104), build_bar(19, 9, 30, 90)])
    follow_until(14, 13, 0)

    outcome = follow_until(19, 12, 0)

    assert (outcome.reason, outcome.fill_price, outcome.exit_price) == ("fifth_close", 100, 104)


def test_holiday_is_not_a_holding_day(fake_broker, bars, follow_until):
    fake_broker.market_source.holidays.add(date(2027, 1, 18))
    bars.append(build_bar(19, 15, 59, 103))

    assert follow_until(19, 17, 0).exited_at == build_time(19, 16, 0)


def test_extended_hours_bar_does_not_trigger_the_stop(bars, follow_until):
    bars.append(build_bar(12, 17, 0, 90))

    assert follow_until(13, 12, 0).reason is None


def test_split_is_not_a_gap_through_the_stop(fake_broker, clock, bars, follow_until):
    follow_until(12, 17, 0)
    clock.set_time(build_time(13, 8, 0))
    fake_broker.apply_split("NVDA", new_rate=4)
    bars.append(build_bar(13, 9, 30, 25.5))

    outcome = follow_until(13, 12, 0)

    assert (outcome.reason, outcome.last_price) == (None, 102)


def test_bars_missed_in_an_outage_are_applied_later(fake_broker, bars, follow_until):
    bars.append(build_bar(12, 11, 0, 97, low=95))
    fake_broker.add_fault("unreachable", "market_data", count=None)
    with pytest.raises(MarketDataError):
        follow_until(12, 12, 0)
    fake_broker.clear_faults()

    assert follow_until(13, 12, 0).reason == "stop"


def test_symbol_that_never_trades_is_abandoned_without_a_result(bars, follow_until):
    bars.clear()

    outcome = follow_until(19, 12, 0)

    assert (outcome.next_bar_at, outcome.net_r) == (None, None)


def test_stopped_trade_joins_the_record_after_its_fifth_close(runtime, session, bars, follow_until):
    bars.append(build_bar(12, 11, 0, 97, low=95))
    sample_sizes = []

    for day in [15, 18]:
        follow_until(day, 17, 0)
        totals = load_engine_record(runtime, session).totals_by_setup["opening_volume"]
        sample_sizes.append(totals.sample_size)

    assert sample_sizes == [0, 1]


def test_result_is_kept_when_an_earlier_run_finishes_during_it(
    runtime, fake_broker, bars, follow_until
):
    earlier_time = build_time(12, 12, 0)
    earlier_trades = list_open_trades(runtime, earlier_time)
    earlier_run = partial(apply_bars, runtime, earlier_trades[0], list(bars), earlier_time)
    fake_broker.call_before("get_bars", earlier_run)

    assert follow_until(19, 12, 0).reason == "fifth_close"
