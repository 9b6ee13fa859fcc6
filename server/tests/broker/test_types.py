from decimal import Decimal

import pytest

from sayso.broker.types import BrokerAccount, BrokerOrder, round_down_to_increment

ACCOUNT_BODY = {"id": "a", "status": "ACTIVE", "equity": "10", "cash": "8", "buying_power": "32"}


def test_account_tolerates_missing_and_new_fields():
    account = BrokerAccount.model_validate(ACCOUNT_BODY | {"field_added_later": [1]})

    assert (account.cash_buying_power, account.can_trade) == (8, True)


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "ACCOUNT_CLOSED"},
        {"trading_blocked": True},
        {"account_blocked": True},
        {"trade_suspended_by_user": True},
    ],
)
def test_restricted_account_cannot_trade(fields):
    assert not BrokerAccount.model_validate(ACCOUNT_BODY | fields).can_trade


@pytest.mark.parametrize(("price", "expected"), [("50.009", "50.00"), ("0.98765", "0.9876")])
def test_price_rounds_down_to_increment(price, expected):
    assert round_down_to_increment(Decimal(price)) == Decimal(expected)


def test_multi_leg_option_order_with_null_fields_is_readable():
    null_fields = dict.fromkeys(["symbol", "asset_id", "side", "type", "order_class", "qty"])

    order = BrokerOrder(id="1", client_order_id="1", status="new", **null_fields)

    assert (order.symbol, order.side) == ("", "")
