from concurrent.futures import ThreadPoolExecutor

import pytest

from sayso.scanning.check_again import check_signal_again
from sayso.scanning.fan_out import run_fan_out
from sayso.scanning.scan import run_scan
from sayso.signals.withdrawal import withdraw_signal
from tests.factories.limits import set_limits
from tests.factories.signals import create_signal
from tests.factories.users import create_user
from tests.support.proposals import list_signals, plan_candidate


@pytest.fixture
def pending_signal(runtime, session, market, connection):
    market.script_breakout("NVDA")
    run_scan(runtime)
    return list_signals(session)[0]


@pytest.fixture
def expired_signal(pending_signal, clock):
    clock.advance_time(minutes=6)
    return pending_signal


def check_again(client, signal_id):
    return client.post(f"/signals/{signal_id}/check-again").json()


def test_new_signal_has_the_current_price_and_names_its_source(client, market, expired_signal):
    body = check_again(client, expired_signal.id)

    assert (body["state"], body["sourceSignalId"]) == ("pending", str(expired_signal.id))
    assert float(body["entryPrice"]) == market.get_bar("NVDA", minutes_ago=1).close


def test_source_stays_expired_and_read_only(client, expired_signal):
    check_again(client, expired_signal.id)

    body = client.get(f"/signals/{expired_signal.id}").json()

    assert (body["state"], body["canCheckAgain"]) == ("expired", False)


def test_new_signal_counts_against_the_quota(client, expired_signal):
    check_again(client, expired_signal.id)

    assert client.get("/signals").json()["quota"]["usedCount"] == 2


def test_second_check_names_the_original_signal(client, clock, expired_signal):
    first_result = check_again(client, expired_signal.id)
    clock.advance_time(minutes=6)

    assert check_again(client, first_result["id"])["sourceSignalId"] == str(expired_signal.id)


def test_simultaneous_checks_create_one_signal(runtime, session, user, expired_signal):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(check_signal_again, runtime, user.id, expired_signal.id)
            for _ in range(6)
        ]

    assert len({future.result() for future in futures}) == 1
    assert len(list_signals(session)) == 2


def test_check_and_fan_out_share_the_last_of_the_quota(
    runtime, session, user, connection, expired_signal
):
    create_signal(session, user, connection, symbol="META")
    plan_candidate(runtime, session, symbol="TSLA")

    with ThreadPoolExecutor() as executor:
        executor.submit(check_signal_again, runtime, user.id, expired_signal.id)
        executor.submit(run_fan_out, runtime)

    assert len(list_signals(session)) == 3


def test_check_uses_the_bars_of_the_last_scan(runtime, client, fake_broker, expired_signal):
    run_scan(runtime)
    fake_broker.requests.clear()

    assert check_again(client, expired_signal.id)["state"] == "pending"
    timeframes = [request.params["timeframe"] for request in fake_broker.find_requests("get_bars")]
    assert "1Min" not in timeframes


def test_setup_that_no_longer_holds_gives_no_signal(client, market, expired_signal):
    market.generate_bars("NVDA")

    assert check_again(client, expired_signal.id)["code"] == "setup_ended"


def test_limits_apply(client, session, user, expired_signal):
    set_limits(session, user, is_paused=True)

    assert check_again(client, expired_signal.id)["code"] == "paused"


def test_delayed_data_gives_no_signal(client, fake_broker, expired_signal):
    fake_broker.switches.bar_delay_seconds = 300

    assert check_again(client, expired_signal.id)["code"] == "delayed_data"


def test_last_15_minutes_give_no_signal(client, clock, expired_signal):
    clock.advance_time(hours=5, minutes=9)

    assert check_again(client, expired_signal.id)["code"] == "market_closing"


def test_pending_signal_cannot_be_checked_again(client, pending_signal):
    assert check_again(client, pending_signal.id)["code"] == "check_again_unavailable"


def test_signal_of_an_earlier_day_cannot_be_checked_again(client, clock, expired_signal):
    clock.advance_time(days=1)

    assert check_again(client, expired_signal.id)["code"] == "check_again_unavailable"


def test_source_cannot_be_checked_after_its_successor_was_skipped(client, expired_signal):
    successor = check_again(client, expired_signal.id)
    client.post(f"/signals/{successor['id']}/skip")

    assert check_again(client, expired_signal.id)["code"] == "signal_already_decided"


def test_withdrawn_price_is_not_proposed_again(client, session, clock, pending_signal):
    withdraw_signal(session, pending_signal, "Price moved; proposal withdrawn.", clock.get_time())
    session.commit()

    assert check_again(client, pending_signal.id)["code"] == "no_new_price"


def test_signal_of_another_user_is_not_found(client, session, market):
    signal = create_signal(session, create_user(session))

    assert check_again(client, signal.id)["code"] == "signal_not_found"
