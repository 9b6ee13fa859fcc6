from datetime import UTC, datetime, timedelta

import pytest

from sayso.market_data.price_history import (
    PricePoint,
    PriceRange,
    get_price_history,
    get_price_history_since,
)
from tests.factories.market_data import build_minute_bars
from tests.support.clock import START_TIME

# Monday, 09:00 in New York: the day before START_TIME.
FIRST_BAR_TIME = datetime(2027, 1, 11, 14, tzinfo=UTC)


@pytest.fixture(autouse=True)
def add_bars(fake_broker):
    """Bars around the clock. A price is the number of minutes since FIRST_BAR_TIME."""
    bars = build_minute_bars(FIRST_BAR_TIME, range(1, 2_500))
    fake_broker.market_source.minute_bars["AAPL"] = bars


def get_prices(runtime, price_range):
    return [point.price for point in get_price_history(runtime, ["AAPL"], price_range)["AAPL"]]


def test_day_excludes_pre_market(runtime):
    assert get_prices(runtime, PriceRange.DAY) == list(range(1_471, 1_531))


def test_hour_ends_at_close_after_hours(runtime, clock):
    clock.advance_time(hours=8)

    assert get_prices(runtime, PriceRange.HOUR) == list(range(1_801, 1_861))


def test_full_day_is_downsampled_and_keeps_close(runtime, clock):
    clock.advance_time(hours=8)

    prices = get_prices(runtime, PriceRange.DAY)

    assert (len(prices), prices[-1]) == (130, 1_860)


def test_history_since_yesterday_uses_15_minute_bars(runtime):
    start = START_TIME - timedelta(days=1)

    points = get_price_history_since(runtime, "AAPL", start)

    assert points[0] == PricePoint(datetime(2027, 1, 11, 15, 45, tzinfo=UTC), 105)
    assert len(points) == 26


def test_only_uncached_symbols_are_fetched(runtime, fake_broker):
    get_price_history(runtime, ["AAPL"], PriceRange.DAY)

    get_price_history(runtime, ["AAPL", "MSFT"], PriceRange.DAY)

    requests = fake_broker.find_requests("get_bars")
    assert [request.params["symbols"] for request in requests] == ["AAPL", "MSFT"]


def test_outage_without_cache_gives_empty_history(runtime, fake_broker):
    fake_broker.add_fault("unreachable", "market_data", count=None)

    assert get_prices(runtime, PriceRange.DAY) == []


def test_no_symbols_give_no_history(runtime):
    assert get_price_history(runtime, [], PriceRange.DAY) == {}


def test_provider_is_not_called_for_30_seconds_after_failure(runtime, clock, fake_broker):
    fake_broker.add_fault("timeout", "get_bars", count=None)

    for _ in range(3):
        get_prices(runtime, PriceRange.DAY)
        clock.advance_time(seconds=15)

    assert len(fake_broker.find_requests("get_bars")) == 2
