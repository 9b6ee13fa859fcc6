from datetime import datetime

import pandas as pd
import pytest

from sayso.market_data.types import Bar
from sayso.training.bar_files import load_history, write_bars
from sayso.training.errors import HistoryError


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


def create_bar_frame():
    starts = pd.date_range("2027-01-12T14:30Z", periods=390, freq="min")
    prices = {"open": 7.0, "high": 9.0, "low": 6.0, "close": 8.0}
    return pd.DataFrame({"symbol": "AAPL", "timestamp": starts, **prices, "volume": 100})


def convert_timestamps(frame, time_zone, *, is_naive=False):
    starts = frame["timestamp"].dt.tz_convert(time_zone)
    return frame.assign(timestamp=starts.dt.tz_localize(None) if is_naive else starts)


EQUIVALENT_LAYOUTS = {
    "reversed rows and columns": lambda frame: frame.iloc[::-1, ::-1],
    "duplicate rows": lambda frame: pd.concat([frame, frame]),
    "timestamp as the index": lambda frame: frame.set_index(["symbol", "timestamp"]),
    "timestamp as index and column": lambda frame: frame.set_index("timestamp", drop=False),
    "no symbol column": lambda frame: frame.drop(columns="symbol"),
    "narrow types": lambda frame: frame.astype(
        {"close": "float32", "volume": "UInt32", "timestamp": "datetime64[ms, UTC]"}
    ),
    "text": lambda frame: frame.astype(str),
    "New York time": lambda frame: convert_timestamps(frame, "America/New_York"),
    "naive UTC": lambda frame: convert_timestamps(frame, "UTC", is_naive=True),
}


@pytest.mark.parametrize("layout", EQUIVALENT_LAYOUTS)
def test_equivalent_layout_gives_the_same_bars(tmp_path, layout):
    EQUIVALENT_LAYOUTS[layout](create_bar_frame()).to_parquet(tmp_path / "AAPL.parquet")

    assert load_history(tmp_path).minutes.close.tolist() == [[8] * 390]


def test_empty_file_is_a_symbol_without_bars(tmp_path):
    create_bar_frame().to_parquet(tmp_path / "AAPL.parquet")
    write_bars(tmp_path / "NVDA.parquet", [])

    assert load_history(tmp_path).minutes.symbols == ("AAPL", "NVDA")


def test_naive_new_york_times_are_refused(tmp_path):
    frame = convert_timestamps(create_bar_frame(), "America/New_York", is_naive=True)
    frame.to_parquet(tmp_path / "AAPL.parquet")

    with pytest.raises(HistoryError, match="datetimes with a time zone"):
        load_history(tmp_path)


def test_epoch_milliseconds_are_refused(tmp_path):
    create_bar_frame().assign(timestamp=1_799_764_200_000).to_parquet(tmp_path / "AAPL.parquet")

    with pytest.raises(HistoryError, match="datetimes with a time zone"):
        load_history(tmp_path)


def test_file_with_several_symbols_is_refused(tmp_path):
    frame = create_bar_frame()
    pd.concat([frame, frame.assign(symbol="NVDA")]).to_parquet(tmp_path / "bars.parquet")

    with pytest.raises(HistoryError, match="holds several symbols"):
        load_history(tmp_path)


def test_week_missing_from_every_file_counts_as_five_sessions(tmp_path):
    history = load_bars_at(tmp_path, "2027-02-19T14:30Z", "2027-03-01T14:30Z")

    assert [day.day for day in history.session_dates] == [19, 22, 23, 24, 25, 26, 1]


def test_single_missing_weekday_is_a_holiday(tmp_path):
    history = load_bars_at(tmp_path, "2027-01-15T14:30Z", "2027-01-19T14:30Z")

    assert [day.day for day in history.session_dates] == [15, 19]
