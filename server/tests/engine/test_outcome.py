from datetime import UTC, datetime, timedelta

import pytest

from sayso.engine import OutcomeReason, TradePlan, TradeProgress, advance_trade
from sayso.market_data.types import Bar

PROPOSED_AT = datetime(2027, 1, 11, 15, 0, tzinfo=UTC)
FIFTH_CLOSE_AT = datetime(2027, 1, 15, 21, 0, tzinfo=UTC)
NEXT_DAY = PROPOSED_AT + timedelta(days=1)
PLAN = TradePlan(PROPOSED_AT, entry_price=100, stop_price=96, fifth_close_at=FIFTH_CLOSE_AT)


def create_bar(minutes, price, low=None, since=PROPOSED_AT):
    return Bar(since + timedelta(minutes=minutes), price, price, low or price, price, 1000)


def follow_trade(bars, now=NEXT_DAY):
    return advance_trade(PLAN, TradeProgress(), bars, now)


def test_trade_fills_at_the_open_three_minutes_after_the_proposal():
    progress = follow_trade([create_bar(2, 100.2), create_bar(3, 100.5), create_bar(4, 101)])

    assert progress == TradeProgress(fill_price=100.5, last_price=101, outcome=None)


def test_stop_loses_one_r_plus_costs():
    outcome = follow_trade([create_bar(3, 100), create_bar(9, 97, low=96)]).outcome

    assert (outcome.reason, outcome.exit_price) == (OutcomeReason.STOP, 96)
    assert outcome.net_r == pytest.approx(-1.0098)


def test_gap_through_the_stop_fills_at_the_open():
    outcome = follow_trade([create_bar(3, 100), create_bar(1410, 90, low=89)]).outcome

    assert (outcome.reason, outcome.exit_price) == (OutcomeReason.GAP_THROUGH_STOP, 90)
    assert outcome.net_r == pytest.approx(-2.5095)


def test_trade_ends_at_the_last_price_before_the_fifth_close():
    bars = [
        create_bar(3, 100),
        create_bar(-1, 108, since=FIFTH_CLOSE_AT),
        create_bar(0, 90, since=FIFTH_CLOSE_AT),
    ]

    outcome = follow_trade(bars, FIFTH_CLOSE_AT + timedelta(hours=1)).outcome

    assert (outcome.reason, outcome.exit_price) == (OutcomeReason.FIFTH_CLOSE, 108)
    assert outcome.net_r == pytest.approx(1.9896)


def test_unchanged_price_is_a_loss_after_costs():
    outcome = follow_trade([create_bar(3, 100)], FIFTH_CLOSE_AT).outcome

    assert outcome.net_r == pytest.approx(-0.01)


def test_advancing_bar_by_bar_matches_advancing_once():
    bars = [create_bar(3, 101), create_bar(4, 99), create_bar(5, 103)]
    progress = TradeProgress()

    for bar in bars:
        progress = advance_trade(PLAN, progress, [bar], NEXT_DAY)

    assert advance_trade(PLAN, progress, [], FIFTH_CLOSE_AT) == follow_trade(bars, FIFTH_CLOSE_AT)


def test_outcome_is_final():
    stopped = follow_trade([create_bar(3, 100), create_bar(4, 95)])

    assert advance_trade(PLAN, stopped, [create_bar(5, 120)], FIFTH_CLOSE_AT) == stopped


def test_symbol_that_never_trades_has_no_outcome():
    assert follow_trade([], FIFTH_CLOSE_AT) == TradeProgress()


def test_bar_with_a_zero_price_does_not_trigger_the_stop():
    assert follow_trade([create_bar(3, 100), create_bar(4, 0)]).outcome is None
