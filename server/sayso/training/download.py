"""Downloads one-minute bars into the files that `load_history` reads."""

from collections.abc import Sequence
from datetime import date
from pathlib import Path

from tenacity import Retrying, retry_if_exception_type, stop_after_attempt, wait_fixed
from tqdm import tqdm

from sayso.core.clock import get_new_york_date
from sayso.market_data.provider import MarketDataError, MarketDataProvider
from sayso.market_data.types import Bar, Timeframe, TradingDay
from sayso.training.bar_files import write_bars
from sayso.training.errors import HistoryError

# Ten sessions with their extended hours fit in one page, so a retry repeats a single request.
SESSIONS_PER_REQUEST = 10
# The waits between attempts outlast the provider's one-minute rate-limit window.
ATTEMPT_COUNT = 5
RETRY_DELAY_SECONDS = 20


def download_history(
    provider: MarketDataProvider,
    symbols: Sequence[str],
    start: date,
    end: date,
    output_directory: Path,
    retry_delay_seconds: float = RETRY_DELAY_SECONDS,
) -> list[Path]:
    """Write SYMBOL.parquet for each symbol that has none yet, and return the new paths."""
    # Not retried, so that wrong keys fail at once.
    days = provider.get_trading_days(start, end)
    if not days:
        raise HistoryError(f"There is no trading day between start={start} and end={end}")
    retrying = Retrying(
        retry=retry_if_exception_type(MarketDataError),
        stop=stop_after_attempt(ATTEMPT_COUNT),
        wait=wait_fixed(retry_delay_seconds),
        reraise=True,
    )
    output_directory.mkdir(parents=True, exist_ok=True)
    written_paths = []
    for symbol in tqdm(symbols, desc="Downloading", unit="symbol", disable=None):
        path = output_directory / f"{symbol}.parquet"
        if path.exists():
            tqdm.write(f"Kept the existing {path}. Delete it to download it again.")
            continue
        bars: list[Bar] = []
        for index in range(0, len(days), SESSIONS_PER_REQUEST):
            batch = days[index : index + SESSIONS_PER_REQUEST]
            bars += retrying(_fetch_regular_bars, provider, symbol, batch)
        if not bars:
            tqdm.write(f"The provider has no bars for {symbol}.")
            continue
        write_bars(path, bars)
        written_paths.append(path)
    return written_paths


def _fetch_regular_bars(
    provider: MarketDataProvider, symbol: str, days: Sequence[TradingDay]
) -> list[Bar]:
    bars = provider.get_bars([symbol], Timeframe.ONE_MINUTE, days[0].opens_at, days[-1].closes_at)
    days_by_date = {day.date: day for day in days}
    return [
        bar
        for bar in bars.get(symbol, [])
        if (day := days_by_date.get(get_new_york_date(bar.starts_at)))
        and day.is_open_at(bar.starts_at)
    ]
