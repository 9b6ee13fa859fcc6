import json
from decimal import Decimal

import pytest

from sayso.broker.connections import create_trading_client
from tests.factories.broker import create_connection
from tests.support.broker_orders import submit_entry, submit_sell


def get_submitted_body(fake_broker):
    return json.loads(fake_broker.find_requests("submit_order")[-1].body)


def test_entry_is_gtc_market_order_with_attached_stop(fake_broker, broker_client):
    submit_entry(broker_client, stop_price="95.200000", client_order_id="entry-1")

    assert get_submitted_body(fake_broker) == {
        "symbol": "AAPL",
        "qty": "10",
        "side": "buy",
        "type": "market",
        "time_in_force": "gtc",
        "order_class": "oto",
        "stop_loss": {"stop_price": "95.2"},
        "client_order_id": "entry-1",
    }


def test_round_price_is_sent_without_exponent(fake_broker, broker_client):
    submit_entry(broker_client, stop_price="90.00")

    assert get_submitted_body(fake_broker)["stop_loss"] == {"stop_price": "90"}


def test_sell_declares_intent_to_close(fake_broker, broker_client):
    submit_sell(broker_client)

    assert get_submitted_body(fake_broker)["position_intent"] == "sell_to_close"


@pytest.mark.parametrize("mode", ["paper", "live"])
def test_client_uses_host_of_its_connection(runtime, fake_broker, user, mode):
    connection = create_connection(runtime, fake_broker, user, mode)

    create_trading_client(runtime, connection).get_account()

    assert [request.host for request in fake_broker.requests] == [mode]


@pytest.mark.parametrize("includes_legs", [True, False])
def test_lookup_by_client_id_returns_stop_leg(fake_broker, broker_client, includes_legs):
    fake_broker.switches.client_id_lookup_includes_legs = includes_legs
    submit_entry(broker_client, client_order_id="entry-1")

    assert broker_client.get_order_by_client_id("entry-1").stop_leg.stop_price == 95


def test_open_orders_span_pages(fake_broker, broker_client, broker_account):
    fake_broker.halt_symbol("MSFT")
    for _ in range(501):
        fake_broker.submit_outside_order(broker_account, "MSFT", "buy", 1, limit_price=1)

    assert len({order.id for order in broker_client.list_open_orders()}) == 501


def test_fills_span_pages(clock, fake_broker, broker_client):
    fake_broker.switches.fills_orders = False
    entry, start_time = submit_entry(broker_client, qty=101), clock.get_time()
    clock.advance_time(seconds=1)
    for _ in range(101):
        fake_broker.fill_order(entry.id, 1)

    assert sum(fill.qty for fill in broker_client.list_fills(after=start_time)) == 101


def test_equity_history_follows_prices_up_to_now(clock, fake_broker, broker_client):
    submit_entry(broker_client)
    clock.advance_time(minutes=5)
    fake_broker.set_price("AAPL", "102.5")

    points = broker_client.get_equity_history()

    assert [point.equity for point in points] == [100_000] * 13 + [Decimal("100025")]
    assert points[-1].at == clock.get_time()


@pytest.mark.parametrize("includes_transfers", [True, False])
def test_deposit_is_not_profit(fake_broker, broker_client, broker_account, includes_transfers):
    fake_broker.switches.last_equity_includes_transfers = includes_transfers

    fake_broker.transfer_cash(broker_account, 5_000)

    assert broker_client.get_account().day_profit_loss == 0


@pytest.mark.parametrize("exceeds_cash", [True, False])
def test_buying_power_excludes_margin(fake_broker, broker_client, exceeds_cash):
    fake_broker.switches.non_marginable_power_exceeds_cash = exceeds_cash

    submit_entry(broker_client)

    assert broker_client.get_account().cash_buying_power == 99_000


def test_buying_power_is_zero_while_borrowing(broker_client):
    submit_entry(broker_client, qty=1_500)

    assert broker_client.get_account().cash_buying_power == 0
