"""Orders for 10 shares of AAPL, sent straight through a `BrokerClient`."""

from contextlib import contextmanager
from decimal import Decimal
from uuid import uuid4

import pytest

from sayso.broker.errors import BrokerRefusedError


def build_order_fields(overrides):
    return {"symbol": "AAPL", "qty": 10, "client_order_id": str(uuid4())} | overrides


def submit_entry(client, stop_price="95", **overrides):
    return client.submit_entry(stop_price=Decimal(stop_price), **build_order_fields(overrides))


def submit_stop(client, stop_price="95", **overrides):
    return client.submit_stop(stop_price=Decimal(stop_price), **build_order_fields(overrides))


def submit_sell(client, **overrides):
    return client.submit_market_sell(**build_order_fields(overrides))


def replace_stop(client, stop, stop_price="96"):
    return client.replace_stop(
        stop.id, stop_price=Decimal(stop_price), client_order_id=str(uuid4())
    )


@contextmanager
def expect_refusal(reason):
    with pytest.raises(BrokerRefusedError) as error:
        yield
    assert error.value.reason == reason
