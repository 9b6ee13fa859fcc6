from decimal import Decimal

import pytest

from sayso.billing.plans import Plan
from sayso.market_data.prices import cache_prices
from sayso.signals.models import SignalState
from sayso.signals.records import refresh_engine_record
from sayso.trading.enums import OrderStatus
from tests.factories.billing import grant_plan
from tests.factories.scanning import create_scan
from tests.factories.signals import create_candidate, create_signal
from tests.factories.trading import create_entry_order, create_position
from tests.factories.users import create_user
from tests.support.queries import record_statements

pytestmark = pytest.mark.usefixtures("fake_broker")


def get_feed(client):
    return client.get("/signals").json()


def get_signal(client, signal, **parameters):
    return client.get(f"/signals/{signal.id}", params=parameters).json()


def test_feed_lists_pending_signals_oldest_first(client, session, user, clock):
    create_signal(session, user, symbol="NVDA")
    create_signal(session, user, symbol="META", state=SignalState.SKIPPED)
    clock.advance_time(minutes=1)
    create_signal(session, user, symbol="AMD", created_at=clock.get_time())

    assert [signal["symbol"] for signal in get_feed(client)["signals"]] == ["NVDA", "AMD"]


def test_feed_keeps_an_approved_signal_while_its_order_is_unknown(
    client, session, user, connection
):
    signal = create_signal(session, user, connection, state=SignalState.APPROVED)
    create_entry_order(session, signal, status=OrderStatus.PENDING_SUBMIT)

    assert get_feed(client)["signals"][0]["orderStatus"] == "pending_submit"


def test_overdue_signal_reads_as_expired_before_the_expiry_job_runs(client, session, user, clock):
    signal = create_signal(session, user)
    clock.advance_time(minutes=6)

    body = get_signal(client, signal)

    assert (body["state"], body["reason"]) == ("expired", "No decision within 5 minutes.")
    assert get_feed(client)["signals"] == []


def test_signal_shows_its_cost_and_its_loss_at_the_stop(client, session, user, connection):
    body = get_signal(client, create_signal(session, user, connection))

    assert (body["cost"], body["buyingPowerAfter"]) == ("1000.00", "99000.00")
    assert (body["lossAtStop"], body["lossAtStopFraction"]) == ("40.00", 0.0004)


def test_open_risk_adds_the_signal_to_the_open_positions(client, session, user, connection):
    create_position(session, user, connection, symbol="AMD")

    body = get_signal(client, create_signal(session, user, connection, qty=25))

    assert (body["openRiskAfter"], body["openRiskAfterFraction"]) == ("140.00", 0.0014)


def test_figures_follow_a_reduced_quantity(client, session, user, connection):
    body = get_signal(client, create_signal(session, user, connection, qty=10), qty=3)

    assert (body["qty"], body["maxQty"], body["openRiskAfter"]) == (3, 10, "12.00")


@pytest.mark.parametrize("qty", [0, 11])
def test_quantity_outside_the_proposal_is_refused(client, session, user, qty):
    signal = create_signal(session, user, qty=10)

    assert client.get(f"/signals/{signal.id}?qty={qty}").status_code == 422


def test_signal_shows_the_cached_price(client, runtime, session, user):
    cache_prices(runtime, {"NVDA": Decimal("100.35")})

    assert get_signal(client, create_signal(session, user))["lastPrice"] == "100.35"


def test_factors_are_scaled_to_the_strongest(client, session, user):
    factors = [
        {"feature": "volume", "label": "Heavy volume", "detail": "Raised", "contribution": 0.02},
        {"feature": "gap", "label": "Already up", "detail": "Lowered", "contribution": -0.005},
    ]
    signal = create_signal(session, user, candidate=create_candidate(session, factors=factors))

    assert get_signal(client, signal)["factors"] == [
        {"text": "Heavy volume", "detail": "Raised", "direction": "for", "strength": 1},
        {"text": "Already up", "detail": "Lowered", "direction": "against", "strength": 0.25},
    ]


def test_filled_signal_links_to_its_position(client, session, user, connection):
    signal = create_signal(session, user, connection, state=SignalState.FILLED)
    position = create_position(session, user, connection, signal=signal)

    assert get_signal(client, signal)["positionId"] == str(position.id)


def test_signal_of_another_user_is_not_found(client, session):
    signal = create_signal(session, create_user(session))

    assert client.get(f"/signals/{signal.id}").status_code == 404


def test_empty_feed_shows_the_last_scan(client, session):
    create_scan(session, symbol_count=97)

    feed = get_feed(client)

    assert (feed["lastScanAt"], feed["scannedSymbolCount"]) == ("2027-01-12T15:30:00Z", 97)
    assert feed["emptyReason"] is None


def test_scan_without_current_bars_is_reported_as_delayed_data(client, session):
    create_scan(session, symbol_count=0)

    assert get_feed(client)["emptyReason"]["code"] == "delayed_data"


def test_missing_scans_are_reported_as_delayed_data(client, session, clock):
    create_scan(session)
    clock.advance_time(minutes=3)

    assert get_feed(client)["emptyReason"]["code"] == "delayed_data"


@pytest.mark.parametrize(
    ("minutes_after_10_30", "expected_code"),
    [(-61, "market_closed"), (-46, "market_opening"), (315, "market_closing")],
)
def test_empty_feed_explains_market_hours(client, clock, minutes_after_10_30, expected_code):
    clock.advance_time(minutes=minutes_after_10_30)

    assert get_feed(client)["emptyReason"]["code"] == expected_code


def test_closed_market_reports_its_next_open(client, clock):
    clock.advance_time(hours=6)

    assert get_feed(client)["market"] == {
        "isOpen": False,
        "nextOpenAt": "2027-01-13T14:30:00Z",
        "closesAt": None,
    }


def test_free_plan_reports_its_quota(client, session, user):
    create_signal(session, user)

    assert get_feed(client)["quota"] == {"limit": 3, "usedCount": 1}


def test_paid_plan_reports_no_quota(client, session, user):
    grant_plan(session, user, Plan.SIGNALS)

    assert get_feed(client)["quota"] is None


def test_feed_offers_only_expired_signals_without_a_successor(client, session, user, clock):
    create_signal(session, user, symbol="AMD")
    source = create_signal(session, user, symbol="NVDA")
    clock.advance_time(minutes=6)
    create_signal(session, user, created_at=clock.get_time(), source_signal_id=source.id)

    assert [signal["symbol"] for signal in get_feed(client)["expiredToday"]] == ["AMD"]


def test_query_count_does_not_grow_with_the_feed(client, runtime, session, user, connection):
    refresh_engine_record(runtime)
    query_counts = []

    for new_symbols in ["A", "BCDEF"]:
        for symbol in new_symbols:
            create_signal(session, user, connection, symbol=symbol)
        with record_statements(runtime.engine) as statements:
            get_feed(client)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
