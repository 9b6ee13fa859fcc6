from decimal import Decimal

import pytest

from sayso.broker.errors import RefusalReason
from tests.support.broker_orders import expect_refusal, submit_entry, submit_sell, submit_stop


def test_entry_response_has_held_stop_leg(broker_client):
    entry = submit_entry(broker_client)

    assert (entry.status, entry.stop_leg.status) == ("pending_new", "held")


def test_entry_fills_at_market_price(fake_broker, broker_client):
    fake_broker.set_price("AAPL", "101.25")

    entry = broker_client.get_order(submit_entry(broker_client).id)

    assert (entry.status, entry.filled_qty) == ("filled", 10)
    assert entry.filled_avg_price == Decimal("101.25")
    assert broker_client.get_account().cash == Decimal("98987.50")


@pytest.mark.parametrize(
    ("stop_leg", "expected_statuses"),
    [
        ("attached", ["new"]),
        ("omitted_from_response", ["new"]),
        ("held", ["held"]),
        ("rejected", ["rejected"]),
        ("missing", []),
    ],
)
def test_stop_leg_switch_sets_leg_status_after_fill(
    fake_broker, broker_client, stop_leg, expected_statuses
):
    fake_broker.switches.stop_leg = stop_leg

    entry = broker_client.get_order(submit_entry(broker_client).id)

    assert [leg.status for leg in entry.legs] == expected_statuses


def test_partial_fill_leaves_leg_held(fake_broker, broker_client):
    fake_broker.switches.fills_orders = False
    entry = submit_entry(broker_client)

    fake_broker.fill_order(entry.id, 4)

    entry = broker_client.get_order(entry.id)
    assert (entry.status, entry.stop_leg.status) == ("partially_filled", "held")


@pytest.mark.parametrize(
    ("outcome", "expected_leg"), [("canceled", ("canceled", 10)), ("activated", ("new", 4))]
)
def test_cancel_after_partial_fill_resolves_leg(fake_broker, broker_client, outcome, expected_leg):
    fake_broker.switches.fills_orders = False
    fake_broker.switches.leg_after_partial_cancel = outcome
    entry = submit_entry(broker_client)
    fake_broker.fill_order(entry.id, 4)

    broker_client.cancel_order(entry.id)

    leg = broker_client.get_order(entry.stop_leg.id)
    assert (leg.status, leg.qty) == expected_leg


def test_cancelling_held_leg_cancels_entry(fake_broker, broker_client):
    fake_broker.switches.fills_orders = False
    entry = submit_entry(broker_client)

    broker_client.cancel_order(entry.stop_leg.id)

    assert broker_client.get_order(entry.id).status == "canceled"


def test_closed_market_queues_entry_until_open(clock, broker_client):
    clock.advance_time(hours=8)
    entry = submit_entry(broker_client)
    status_overnight = broker_client.get_order(entry.id).status

    clock.advance_time(hours=16)

    assert (status_overnight, broker_client.get_order(entry.id).status) == ("accepted", "filled")


def test_late_rejection_follows_accepted_response(fake_broker, broker_client):
    fake_broker.reject_next_order(is_late=True)

    entry = submit_entry(broker_client)

    assert (entry.status, broker_client.get_order(entry.id).status) == ("pending_new", "rejected")


@pytest.mark.parametrize("status_code", [409, 422])
def test_duplicate_client_order_id_is_refused(fake_broker, broker_client, status_code):
    fake_broker.switches.duplicate_client_id_status_code = status_code
    submit_entry(broker_client, client_order_id="entry-1")

    with expect_refusal(RefusalReason.DUPLICATE_CLIENT_ORDER_ID):
        submit_entry(broker_client, client_order_id="entry-1")


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"stop_price": "95.005"}, RefusalReason.INVALID_PRICE_INCREMENT),
        ({"stop_price": "100"}, RefusalReason.STOP_NOT_BELOW_PRICE),
        ({"qty": 4001}, RefusalReason.INSUFFICIENT_BUYING_POWER),
    ],
)
def test_invalid_entry_creates_no_order(broker_client, broker_account, fields, reason):
    with expect_refusal(reason):
        submit_entry(broker_client, **fields)

    assert broker_account.orders == {}


def test_halt_refuses_market_order(fake_broker, broker_client):
    fake_broker.halt_symbol("AAPL")

    with expect_refusal(RefusalReason.TRADING_HALTED):
        submit_entry(broker_client)


@pytest.mark.parametrize("submit_order", [submit_stop, submit_sell])
def test_open_buy_makes_sell_a_wash_trade(fake_broker, broker_client, broker_account, submit_order):
    fake_broker.add_position(broker_account, "AAPL", 10)
    fake_broker.submit_outside_order(broker_account, "AAPL", "buy", 1, limit_price=90)

    with expect_refusal(RefusalReason.WASH_TRADE):
        submit_order(broker_client)
