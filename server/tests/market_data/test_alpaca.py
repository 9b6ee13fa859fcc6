from datetime import UTC, datetime

import httpx
import pytest

from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import Bar, Timeframe
from tests.factories.market_data import build_minute_bars
from tests.support.clock import START_TIME

OPEN_TIME = datetime(2027, 1, 12, 14, 30, tzinfo=UTC)


@pytest.fixture
def provider(runtime, fake_broker):
    return create_market_data_provider(runtime.http_client, runtime.settings)


def test_short_pages_are_read_to_the_end(provider, fake_broker):
    bars = {symbol: build_minute_bars(OPEN_TIME, range(1, 11)) for symbol in ("AAPL", "MSFT")}
    fake_broker.market_source.minute_bars = bars
    fake_broker.switches.max_bar_page_size = 3

    result = provider.get_bars(
        ["MSFT", "AAPL", "TSLA"], Timeframe.ONE_MINUTE, OPEN_TIME, START_TIME
    )

    assert result == bars


def test_daily_bar_covers_only_elapsed_minutes(provider, fake_broker):
    fake_broker.market_source.minute_bars["AAPL"] = build_minute_bars(OPEN_TIME, range(1, 391))
    midnight = datetime(2027, 1, 12, 5, tzinfo=UTC)

    result = provider.get_bars(["AAPL"], Timeframe.ONE_DAY, midnight, START_TIME)

    assert result == {"AAPL": [Bar(midnight, open=1, high=60, low=1, close=60, volume=60_000)]}


def test_many_symbols_are_requested_in_batches(provider, fake_broker):
    snapshots = provider.get_snapshots([f"S{index}" for index in range(1_001)])

    assert (len(snapshots), len(fake_broker.requests)) == (1_001, 3)


def test_empty_symbol_list_needs_no_request(provider, fake_broker):
    assert provider.get_snapshots([]) == {}
    assert list(fake_broker.requests) == []


def test_server_error_is_retried(provider, fake_broker):
    fake_broker.add_fault("error", "market_data")

    assert provider.get_snapshots(["AAPL"])["AAPL"].trade.price == 100


@pytest.mark.parametrize("body", ["<html>", "null", "[]", '{"AAPL": {"latestTrade": {"p": 1}}}'])
def test_invalid_body_is_market_data_error(provider, http_transport, body):
    transport = httpx.MockTransport(lambda _: httpx.Response(200, text=body))
    http_transport.mount_host("alpaca.test", transport)

    with pytest.raises(MarketDataError):
        provider.get_snapshots(["AAPL"])
