from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sayso.signals.sizing import compute_quantity


@pytest.mark.parametrize(
    ("equity", "buying_power", "entry_price", "stop_price", "expected_qty"),
    [
        pytest.param("25000", "25000", "187.42", "180.90", 13, id="tenth_of_equity"),
        pytest.param("25000", "1000", "187.42", "180.90", 5, id="buying_power"),
        pytest.param("10000", "10000", "10", "8", 50, id="risk_of_one_percent"),
        pytest.param("1000", "1000", "100", "96", 1, id="share_costs_exactly_a_tenth"),
        pytest.param("1000", "1000", "100.01", "96", 0, id="share_costs_more_than_a_tenth"),
        pytest.param("-5000", "1000", "100", "96", 0, id="negative_equity"),
        pytest.param("10000", "10000", "100", "100", 0, id="stop_at_entry"),
        pytest.param("10000", "10000", "0", "-1", 0, id="zero_price"),
    ],
)
def test_quantity_follows_the_tightest_rule(
    equity, buying_power, entry_price, stop_price, expected_qty
):
    qty = compute_quantity(
        equity=Decimal(equity),
        buying_power=Decimal(buying_power),
        entry_price=Decimal(entry_price),
        stop_price=Decimal(stop_price),
    )

    assert qty == expected_qty


AMOUNTS = st.decimals(min_value="0.01", max_value=10_000_000, places=2)


@given(equity=AMOUNTS, buying_power=AMOUNTS, stop_price=AMOUNTS, stop_distance=AMOUNTS)
def test_quantity_never_breaks_a_rule(equity, buying_power, stop_price, stop_distance):
    entry_price = stop_price + stop_distance

    qty = compute_quantity(
        equity=equity, buying_power=buying_power, entry_price=entry_price, stop_price=stop_price
    )

    assert qty * entry_price <= min(equity / 10, buying_power)
    assert qty * stop_distance <= equity / 100
