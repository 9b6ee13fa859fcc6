from datetime import timedelta
from decimal import Decimal

import pytest

from sayso.market_data.prices import cache_prices
from sayso.market_data.types import Bar
from tests.factories.broker import create_connection
from tests.factories.trading import create_closed_position, create_position
from tests.support.clock import START_TIME
from tests.support.queries import record_statements


@pytest.fixture
def rising_bars(fake_broker):
    """The hour since the open, closing at $101, $102, ... $160."""
    fake_broker.market_source.minute_bars["NVDA"] = [
        Bar(START_TIME + timedelta(minutes=price - 161), price, price, price, price, 1_000)
        for price in range(101, 161)
    ]


def test_list_values_a_position_at_the_latest_price(client, runtime, session, user, connection):
    create_position(session, user, connection)
    cache_prices(runtime, {"NVDA": Decimal("102.50")})

    [item] = client.get("/positions").json()["positions"]

    assert (item["lastPrice"], item["marketValue"]) == ("102.50", "1025.00")
    assert (item["unrealizedPl"], item["unrealizedPlPercent"]) == ("25.00", 0.025)
    assert item["plAtStop"] == "-40.00"


def test_list_totals_the_open_positions(client, session, user, connection):
    create_position(session, user, connection, last_price=103)
    create_position(session, user, connection, symbol="AMD", last_price=99)
    create_closed_position(session, user, connection, 500, symbol="MU")

    body = client.get("/positions").json()

    assert (body["marketValue"], body["unrealizedPl"]) == ("2020.00", "20.00")


def test_list_summarizes_protection(client, session, user, connection):
    earlier = START_TIME - timedelta(seconds=20)
    create_position(session, user, connection)
    create_position(session, user, connection, symbol="AMD", stop_confirmed_at=earlier)
    create_position(
        session,
        user,
        connection,
        symbol="MU",
        protection_state="unprotected",
        alert="stop_rejected",
    )

    assert client.get("/positions").json()["protection"] == {
        "protectedCount": 2,
        "alertCount": 1,
        "confirmedAt": "2027-01-12T15:29:40Z",
    }


def test_list_counts_the_other_modes_positions(client, runtime, fake_broker, session, user):
    create_position(session, user, create_connection(runtime, fake_broker, user, "live"))

    body = client.get("/positions").json()

    assert (body["positions"], body["otherModeOpenCount"]) == ([], 1)


def test_other_modes_positions_can_be_listed_without_a_plan(
    client, runtime, fake_broker, session, user
):
    create_position(session, user, create_connection(runtime, fake_broker, user, "live"))

    [item] = client.get("/positions", params={"mode": "live"}).json()["positions"]

    assert item["mode"] == "live"


def test_list_query_count_does_not_grow_with_positions(client, runtime, session, user, connection):
    for symbol in ("AAPL", "AMD", "AMZN", "META", "MSFT", "MU", "NVDA", "TSLA"):
        create_position(session, user, connection, symbol=symbol)

    with record_statements(runtime.engine) as statements:
        client.get("/positions")

    assert len(statements) == 3


def test_list_loads_while_the_brokerage_and_market_data_are_down(client, position, fake_broker):
    fake_broker.add_fault("unreachable", "brokerage", count=None)
    fake_broker.add_fault("unreachable", "market_data", count=None)

    [item] = client.get("/positions").json()["positions"]

    assert (item["lastPrice"], item["sparkline"]) == ("100.00", [])


def test_sparkline_is_thinned_and_ends_at_the_newest_price(
    client, session, user, connection, rising_bars
):
    create_position(session, user, connection)

    sparkline = client.get("/positions").json()["positions"][0]["sparkline"]

    assert (len(sparkline), sparkline[0], sparkline[-1]) == (30, "102.00", "160.00")


def test_detail_explains_an_alert(client, session, user, connection):
    position = create_position(session, user, connection, alert="stop_rejected")

    assert client.get(f"/positions/{position.id}").json()["alert"] == {
        "code": "stop_rejected",
        "title": "NVDA has no working stop",
        "message": "Your brokerage rejected the $96.00 stop on NVDA. Sayso keeps trying.",
    }


def test_detail_of_a_closed_position_shows_its_result(client, session, user, connection):
    position = create_closed_position(session, user, connection, 35)

    body = client.get(f"/positions/{position.id}").json()

    assert (body["exitPrice"], body["realizedPl"]) == ("103.50", "35.00")
    assert (body["protection"], body["isReadOnly"]) == (None, True)


def test_price_history_covers_the_requested_range(client, session, user, connection, rising_bars):
    position = create_position(session, user, connection)

    response = client.get(f"/positions/{position.id}/price-history", params={"range": "1h"})

    assert len(response.json()["points"]) == 60


def test_price_history_since_entry_starts_at_the_entry_price(
    client, session, user, connection, rising_bars
):
    opened_at = START_TIME - timedelta(minutes=2)
    position = create_position(session, user, connection, opened_at=opened_at)

    response = client.get(f"/positions/{position.id}/price-history?range=since_entry")

    prices = [point["price"] for point in response.json()["points"]]
    assert prices == ["100.00", "159.00", "160.00"]
