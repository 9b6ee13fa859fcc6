from decimal import Decimal

import pytest

from sayso.market_data.prices import cache_prices, fetch_prices, get_cached_prices


def test_narrow_quote_gives_ask(runtime, fake_broker):
    fake_broker.set_quote("AAPL", bid_price="100.01", ask_price="100.06", trade_price="100.02")

    assert fetch_prices(runtime, ["AAPL"]) == {"AAPL": Decimal("100.06")}


@pytest.mark.parametrize(
    ("bid_price", "ask_price"),
    [(97, 106), (100, 0), (0, 100), (0, 0), (101, 100)],
    ids=["wide", "no ask", "no bid", "empty", "crossed"],
)
def test_unusable_quote_gives_trade_price(runtime, fake_broker, bid_price, ask_price):
    fake_broker.set_quote("AAPL", bid_price=bid_price, ask_price=ask_price, trade_price="100.02")

    assert fetch_prices(runtime, ["AAPL"]) == {"AAPL": Decimal("100.02")}


def test_zero_ask_without_trade_gives_no_price(runtime, fake_broker):
    fake_broker.set_quote("AAPL", bid_price=100, ask_price=0)

    assert fetch_prices(runtime, ["AAPL"]) == {}


def test_stale_symbol_is_omitted(runtime, fake_broker):
    fake_broker.set_quote("AAPL", bid_price=100, ask_price=100, trade_price=100, age_seconds=61)

    assert fetch_prices(runtime, ["AAPL", "MSFT"]) == {"MSFT": 100}


def test_cache_keeps_symbols_absent_from_later_update(runtime):
    cache_prices(runtime, {"AAPL": Decimal("1.5"), "MSFT": Decimal(2)})

    cache_prices(runtime, {"MSFT": Decimal(3)})

    assert get_cached_prices(runtime, {"AAPL", "MSFT", "TSLA"}) == {"AAPL": 1.5, "MSFT": 3}
