from decimal import Decimal

import pytest

from sayso.broker.errors import RefusalReason
from sayso.market_data.types import Bar
from tests.support.broker_orders import expect_refusal, replace_stop, submit_entry, submit_sell


@pytest.fixture
def stop(broker_client):
    """A working stop at $95 on 10 shares bought at $100."""
    return submit_entry(broker_client).stop_leg


def get_statuses(client, *orders):
    return [client.get_order(order.id).status for order in orders]


def test_gap_fills_stop_at_market_price(fake_broker, broker_client, stop):
    fake_broker.set_price("AAPL", 90)

    assert broker_client.get_order(stop.id).filled_avg_price == 90
    assert broker_client.list_positions() == []


def test_low_between_requests_fills_stop(clock, fake_broker, broker_client, stop):
    fake_broker.market_source.minute_bars["AAPL"] = [Bar(clock.get_time(), 100, 100, 94, 99, 500)]

    clock.advance_time(minutes=6)

    assert broker_client.get_order(stop.id).filled_avg_price == 95


def test_stop_does_not_trigger_after_hours(clock, fake_broker, broker_client, stop):
    clock.advance_time(hours=6)

    fake_broker.set_price("AAPL", 90)

    assert get_statuses(broker_client, stop) == ["new"]


def test_stop_does_not_trigger_during_halt(fake_broker, broker_client, stop):
    fake_broker.halt_symbol("AAPL")

    fake_broker.set_price("AAPL", 90)

    assert get_statuses(broker_client, stop) == ["new"]


@pytest.mark.parametrize("status", ["canceled", "expired"])
def test_stop_ends_after_90_days(clock, fake_broker, broker_client, stop, status):
    fake_broker.switches.gtc_expiry_status = status

    clock.advance_time(days=91)

    assert get_statuses(broker_client, stop) == [status]


def test_stop_reserves_its_shares(broker_client, stop):
    with expect_refusal(RefusalReason.INSUFFICIENT_QUANTITY):
        submit_sell(broker_client)


def test_shares_stay_reserved_during_release_delay(fake_broker, broker_client, stop):
    fake_broker.switches.share_release_delay_seconds = 1

    broker_client.cancel_order(stop.id)

    assert get_statuses(broker_client, stop) == ["canceled"]
    assert broker_client.list_positions()[0].qty_available == 0


def test_stop_can_fill_while_cancel_is_pending(fake_broker, broker_client, stop):
    fake_broker.switches.cancel_delay_seconds = 600
    broker_client.cancel_order(stop.id)

    fake_broker.set_price("AAPL", 94)

    assert get_statuses(broker_client, stop) == ["filled"]


def test_filled_stop_refuses_cancel(fake_broker, broker_client, broker_account, stop):
    fake_broker.fire_stop(broker_account, "AAPL")

    with expect_refusal(RefusalReason.ORDER_ALREADY_TERMINAL):
        broker_client.cancel_order(stop.id)


def test_sell_without_position_opens_short(broker_client):
    submit_sell(broker_client)

    assert broker_client.list_positions()[0].qty == -10


def test_replacement_links_old_and_new_order(broker_client, stop):
    replacement = replace_stop(broker_client, stop)

    assert get_statuses(broker_client, stop, replacement) == ["replaced", "new"]
    assert broker_client.get_order(stop.id).replaced_by == replacement.id


def test_rejected_replacement_leaves_old_stop_working(fake_broker, broker_client, stop):
    fake_broker.switches.replace_outcome = "rejected"

    replacement = replace_stop(broker_client, stop)

    assert get_statuses(broker_client, stop, replacement) == ["new", "rejected"]


def test_fill_during_replacement_rejects_new_order(fake_broker, broker_client, stop):
    fake_broker.switches.replace_delay_seconds = 5
    replacement = replace_stop(broker_client, stop)

    fake_broker.set_price("AAPL", 94)

    assert get_statuses(broker_client, stop, replacement) == ["filled", "rejected"]


def test_replacement_after_hours_blocks_cancel(clock, broker_client, stop):
    clock.advance_time(hours=6)
    replace_stop(broker_client, stop)

    with expect_refusal(RefusalReason.ORDER_CHANGE_PENDING):
        broker_client.cancel_order(stop.id)


def test_unchanged_replacement_is_refused(broker_client, stop):
    with expect_refusal(RefusalReason.ORDER_UNCHANGED):
        replace_stop(broker_client, stop, "95.00")


@pytest.mark.parametrize(
    ("outcome", "expected_stops"),
    [
        ("unchanged", [(10, 95)]),
        ("adjusted", [(20, Decimal("47.5"))]),
        ("replaced", [(20, Decimal("47.5"))]),
        ("canceled", []),
        ("rejected", []),
    ],
)
def test_split_applies_stop_outcome(
    clock, fake_broker, broker_client, stop, outcome, expected_stops
):
    clock.advance_time(hours=12)

    fake_broker.apply_split("AAPL", new_rate=2, stop_outcome=outcome)

    open_orders = broker_client.list_open_orders()
    assert [(order.qty, order.stop_price) for order in open_orders] == expected_stops


def test_split_keeps_equity(clock, fake_broker, broker_client, stop):
    clock.advance_time(hours=12)

    fake_broker.apply_split("AAPL", new_rate=4)

    assert broker_client.list_positions()[0].qty == 40
    assert broker_client.get_account().equity == 100_000


def test_symbol_change_keeps_asset_id(fake_broker, broker_client, stop):
    fake_broker.change_symbol("AAPL", "APPL")

    [position] = broker_client.list_positions()
    assert (position.symbol, position.asset_id) == ("APPL", stop.asset_id)
