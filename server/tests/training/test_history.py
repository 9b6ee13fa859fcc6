from datetime import datetime

import pandas as pd
import pytest

from sayso.market_data.types import Bar
from sayso.training.download import write_bars
from sayso.training.errors import HistoryError
from sayso.training.history import load_history


def load_bars_at(data_directory, *timestamps):
    bars = [Bar(datetime.fromisoformat(timestamp), 7, 7, 7, 7, 100) for timestamp in timestamps]
    write_bars(data_directory / "AAPL.parquet", bars)
    return load_history(data_directory)


def test_open_follows_daylight_saving_time(tmp_path):
    history = load_bars_at(tmp_path, "2027-03-12T14:30Z", "2027-03-15T13:30Z")

    assert [history.get_session(index).minutes.close[0, 0] for index in (0, 1)] == [7, 7]


def test_session_without_afternoon_bars_is_a_half_day(tmp_path):
    history = load_bars_at(tmp_path, "2026-11-25T20:59Z", "2026-11-27T17:59Z")

    assert [history.get_session(index).closes_at.hour for index in (0, 1)] == [16, 13]


def test_extended_hours_bars_are_ignored(tmp_path):
    with pytest.raises(HistoryError, match="regular-hours bars"):
        load_bars_at(tmp_path, "2027-01-12T14:29Z", "2027-01-12T21:00Z")


def test_corrupt_file_is_named(tmp_path):
    (tmp_path / "AAPL.parquet").write_text("not parquet")

    with pytest.raises(HistoryError, match=r"AAPL\.parquet is not a Parquet file"):
        load_history(tmp_path)


def test_file_without_the_bar_columns_is_refused(tmp_path):
    pd.DataFrame({"price": [1.0]}).to_parquet(tmp_path / "AAPL.parquet")

    with pytest.raises(HistoryError, match="timestamp, open, high, low, close, volume"):
        load_history(tmp_path)
