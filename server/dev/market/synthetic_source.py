from collections.abc import Collection, Sequence
from datetime import date, datetime
from pathlib import Path

from pydantic import TypeAdapter

from dev.market.session_source import SessionSource
from dev.market.synthetic import (
    SYNTHETIC_SYMBOLS,
    BreakoutScript,
    generate_daily_bar,
    generate_minute_bars,
    list_setup_symbols,
)
from sayso.core.clock import get_new_york_date
from sayso.market_data.types import Bar

SCRIPT_LIST = TypeAdapter(list[BreakoutScript])


class SyntheticSource(SessionSource):
    """Seeded prices, in which the engine finds only the breakouts that were scripted."""

    def __init__(self, state_directory: Path) -> None:
        super().__init__()
        self._scripts_path = state_directory / "breakouts.json"
        self._scripts: list[BreakoutScript] = []
        if self._scripts_path.exists():
            self._scripts = SCRIPT_LIST.validate_json(self._scripts_path.read_bytes())

    def get_session_bars(self, symbol: str, session_date: date) -> Sequence[Bar]:
        if symbol not in SYNTHETIC_SYMBOLS:
            return []
        return generate_minute_bars(symbol, session_date, self._scripts)

    def get_daily_bar(self, symbol: str, session_date: date) -> Bar | None:
        if symbol not in SYNTHETIC_SYMBOLS:
            return None
        return generate_daily_bar(symbol, session_date, self._scripts)

    def list_remaining_symbols(self, at: datetime) -> list[str]:
        """The stocks that have a setup on the day of `at` and have not broken out yet."""
        session_date = get_new_york_date(at)
        scripted_symbols = {
            script.symbol for script in self._scripts if script.session_date == session_date
        }
        setup_symbols = list_setup_symbols(session_date)
        return [symbol for symbol in setup_symbols if symbol not in scripted_symbols]

    def script_breakout(self, scan_at: datetime, avoided_symbols: Collection[str]) -> None:
        """Script the least recently used symbol, and one of `avoided_symbols` as a last resort."""
        script_indexes = {script.symbol: index for index, script in enumerate(self._scripts)}
        symbol = min(
            self.list_remaining_symbols(scan_at),
            key=lambda symbol: (symbol in avoided_symbols, script_indexes.get(symbol, -1)),
        )
        self._scripts.append(BreakoutScript(symbol, scan_at))
        self._scripts_path.write_bytes(SCRIPT_LIST.dump_json(self._scripts))
