import itertools

import pytest

from sayso.core.trading_mode import TradingMode
from sayso.engine import Setup
from sayso.reports.track_record.calibration import build_calibration
from sayso.signals.candidates import build_open_outcome
from sayso.signals.models import SignalState
from sayso.signals.records import OutcomeTotals, refresh_engine_record
from tests.factories.broker import create_connection
from tests.factories.signals import create_candidate, create_outcome, create_signal
from tests.factories.trading import create_closed_position, create_position
from tests.factories.users import create_user

symbols = (f"S{number}" for number in itertools.count())


def create_ended_candidates(session, net_r_values, **overrides):
    candidates = []
    for net_r in net_r_values:
        candidates.append(create_candidate(session, symbol=next(symbols), **overrides))
        create_outcome(session, candidates[-1], net_r)
    return candidates


def get_section(client, name, key):
    return {entry[key]: entry for entry in client.get("/track-record").json()[name]}


def test_realized_record_summarizes_closed_positions(client, session, user, connection):
    for realized_pl in [100, 50, -30, 0]:
        create_closed_position(session, user, connection, realized_pl, symbol=next(symbols))
    create_position(session, user, connection)

    assert get_section(client, "realized", "mode")["paper"] == {
        "mode": "paper",
        "tradeCount": 4,
        "winCount": 2,
        "lossCount": 1,
        "realizedPl": "120.00",
        "winRate": 0.5,
        "averageGain": "75.00",
        "averageLoss": "-30.00",
    }


def test_paper_and_live_results_are_separate(
    client, runtime, session, fake_broker, user, connection
):
    live_connection = create_connection(runtime, fake_broker, user, TradingMode.LIVE)
    create_closed_position(session, user, connection, 100)
    create_closed_position(session, user, live_connection, -30)

    realized = get_section(client, "realized", "mode")

    assert (realized["paper"]["realizedPl"], realized["live"]["realizedPl"]) == ("100.00", "-30.00")


def test_results_of_other_users_are_excluded(client, runtime, session, fake_broker):
    other_user = create_user(session)
    other_connection = create_connection(runtime, fake_broker, other_user)
    [candidate] = create_ended_candidates(session, [1])
    create_closed_position(session, other_user, other_connection, 100, symbol=candidate.symbol)

    assert get_section(client, "realized", "mode")["paper"]["tradeCount"] == 0
    assert get_section(client, "decisions", "decision")["approved"]["record"]["sampleSize"] == 0


def test_proposals_are_grouped_by_the_users_decision(client, session, user):
    candidates = create_ended_candidates(session, [1, -1, 1, -1, 1])
    states = ["filled", "rejected", "skipped", "expired", "pending"]
    for candidate, state in zip(candidates, states, strict=True):
        create_signal(session, user, candidate=candidate, state=SignalState(state))

    decisions = get_section(client, "decisions", "decision")

    assert {
        decision: (entry["record"]["winCount"], entry["record"]["sampleSize"])
        for decision, entry in decisions.items()
    } == {"approved": (1, 2), "skipped": (1, 1), "expired": (0, 1)}


def test_sample_signal_withdrawn_by_connecting_is_not_counted(client, session, user):
    [candidate] = create_ended_candidates(session, [1])
    create_signal(session, user, candidate=candidate, state=SignalState.EXPIRED, reason="Connected")

    assert get_section(client, "decisions", "decision")["expired"]["record"]["sampleSize"] == 0


def test_proposal_repeated_by_a_mode_switch_is_counted_once(
    client, runtime, session, fake_broker, user, connection
):
    live_connection = create_connection(runtime, fake_broker, user, TradingMode.LIVE)
    [candidate] = create_ended_candidates(session, [1])
    create_signal(
        session, user, connection, candidate=candidate, state=SignalState.EXPIRED, reason="Switched"
    )
    create_signal(session, user, live_connection, candidate=candidate, state=SignalState.FILLED)

    decisions = get_section(client, "decisions", "decision")

    sample_sizes = {name: entry["record"]["sampleSize"] for name, entry in decisions.items()}
    assert sample_sizes == {"approved": 1, "skipped": 0, "expired": 0}


def test_setup_with_29_results_has_no_rate(client, session):
    create_ended_candidates(session, [1] * 29, setup=Setup.GAP_UP)

    record = get_section(client, "setups", "setup")["gap_up"]["record"]

    assert (record["sampleSize"], record["winRate"], record["meanNetR"]) == (29, None, None)


def test_setup_with_30_results_has_a_labelled_rate(client, session):
    create_ended_candidates(session, [1.5] * 18 + [-1] * 12, setup=Setup.GAP_UP)

    assert get_section(client, "setups", "setup")["gap_up"]["record"] == {
        "source": "hypothetical",
        "sampleSize": 30,
        "winCount": 18,
        "winRate": 0.6,
        "meanNetR": 0.5,
    }


def test_check_again_does_not_count_a_setup_twice(client, session):
    create_ended_candidates(session, [1], setup=Setup.GAP_UP, is_recheck=True)

    assert get_section(client, "setups", "setup")["gap_up"]["record"]["sampleSize"] == 0


def test_trade_in_progress_is_not_counted(client, session):
    session.add(build_open_outcome(create_candidate(session, setup=Setup.GAP_UP)))
    session.commit()

    assert get_section(client, "setups", "setup")["gap_up"]["record"]["sampleSize"] == 0


def test_calibration_compares_stated_confidence_with_the_win_rate(client, session):
    create_ended_candidates(session, [1] * 20, confidence=0.4987)
    create_ended_candidates(session, [-1] * 20, confidence=0.54)

    [calibration_bin] = client.get("/track-record").json()["calibration"]

    assert (calibration_bin["meanConfidence"], calibration_bin["record"]["winRate"]) == (0.52, 0.5)
    assert calibration_bin["winRateInterval"] == {"low": 0.352, "high": 0.648}


@pytest.mark.parametrize(
    ("size_by_percent", "expected_ranges"),
    [
        pytest.param({}, [], id="no_history"),
        pytest.param({50: 10, 51: 20, 52: 30}, [(0.5, 0.51), (0.52, 0.52)], id="small_first_group"),
        pytest.param({50: 30, 51: 30, 56: 29}, [(0.5, 0.5), (0.51, 0.56)], id="small_last_group"),
        pytest.param({50: 100, 51: 500, 52: 400}, [(0.5, 0.51), (0.52, 0.52)], id="long_history"),
    ],
)
def test_calibration_merges_small_groups(size_by_percent, expected_ranges):
    totals = {percent: OutcomeTotals(size) for percent, size in size_by_percent.items()}

    bins = build_calibration(totals)

    assert [(entry.min_confidence, entry.max_confidence) for entry in bins] == expected_ranges


def test_cached_record_equals_the_computed_one(client, session):
    create_ended_candidates(session, [1, -1])

    first_response, second_response = client.get("/track-record"), client.get("/track-record")

    assert first_response.json() == second_response.json()


def test_new_outcome_replaces_the_cached_decisions(client, runtime, session, user):
    candidate = create_candidate(session)
    create_signal(session, user, candidate=candidate, state=SignalState.SKIPPED)
    client.get("/track-record")

    create_outcome(session, candidate, net_r=1)
    refresh_engine_record(runtime)

    assert get_section(client, "decisions", "decision")["skipped"]["record"]["sampleSize"] == 1


def test_backtest_is_labelled(client):
    assert client.get("/track-record").json()["backtest"]["source"] == "backtest"


def test_backtest_is_not_counted_in_the_setups(client):
    track_record = client.get("/track-record").json()

    assert track_record["backtest"]["sampleSize"] > 0
    assert [entry["record"]["sampleSize"] for entry in track_record["setups"]] == [0, 0, 0, 0]
