from datetime import date, datetime, time

import pandas as pd
import pytest

from sayso.core.clock import NEW_YORK
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.provider import MarketDataError
from sayso.market_data.types import Bar
from sayso.training.bar_files import load_history
from sayso.training.download import download_history

START, END = date(2026, 12, 1), date(2026, 12, 24)


def create_bar(day, hour, minute):
    return Bar(datetime(2026, 12, day, hour, minute, tzinfo=NEW_YORK), 7, 7, 7, 7, 100)


@pytest.fixture
def download_symbols(runtime, fake_broker, tmp_path):
    fake_broker.market_source.minute_bars["AAPL"] = [create_bar(1, 9, 30), create_bar(24, 12, 59)]
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    return lambda *symbols: download_history(
        provider, symbols, START, END, tmp_path, retry_delay_seconds=0
    )


def test_downloaded_bars_load_as_history(download_symbols, tmp_path):
    download_symbols("AAPL")

    first_date, *_, last_date = load_history(tmp_path).session_dates
    assert (first_date, last_date) == (START, END)


def test_bars_outside_the_calendar_hours_are_dropped(download_symbols, fake_broker):
    fake_broker.market_source.early_closes[END] = time(13)
    fake_broker.market_source.minute_bars["AAPL"] += [create_bar(2, 9, 29), create_bar(24, 13, 0)]

    [path] = download_symbols("AAPL")

    assert len(pd.read_parquet(path)) == 2


def test_symbol_without_bars_does_not_stop_the_others(download_symbols):
    assert [path.name for path in download_symbols("NOPE", "AAPL")] == ["AAPL.parquet"]


def test_existing_file_is_kept(download_symbols, tmp_path):
    (tmp_path / "AAPL.parquet").write_text("earlier download")

    download_symbols("AAPL")

    assert (tmp_path / "AAPL.parquet").read_text() == "earlier download"


def test_rate_limited_request_is_retried(download_symbols, fake_broker):
    fake_broker.add_fault("error", "get_bars", status_code=429, count=3)

    [path] = download_symbols("AAPL")

    assert len(pd.read_parquet(path)) == 2


def test_failed_download_leaves_no_file(download_symbols, fake_broker, tmp_path):
    fake_broker.add_fault("error", "get_bars", skip_count=1, count=None)

    with pytest.raises(MarketDataError):
        download_symbols("AAPL")

    assert list(tmp_path.glob("AAPL*")) == []
