"""Moves the clock and the market, and runs the real scan on the result."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum
from threading import RLock

from dev.clock import OffsetClock
from dev.market.replay_source import ReplaySource
from dev.market.synthetic_source import SyntheticSource
from sayso.core.runtime import Runtime
from sayso.core.task_queue import TaskCall
from sayso.market_data.types import TradingDay
from sayso.scanning.price_updates import update_quotes
from sayso.scanning.scan import run_scan
from sayso.signals.universe import get_scan_symbols
from sayso.tasks import TASKS
from sayso.trading.queries import list_held_symbols

ONE_MINUTE = timedelta(minutes=1)
# 10:00 in New York.
START_AFTER_OPEN = timedelta(minutes=30)
# Leaves a proposal its five minutes before the last quarter hour, in which none is made.
LAST_BREAKOUT_BEFORE_CLOSE = timedelta(minutes=25)
LAST_QUOTE_BEFORE_CLOSE = timedelta(seconds=5)
PRELOADED_HISTORY = timedelta(days=75)
MAX_SEARCH_SCAN_COUNT = 800
TIME_DRIVEN_TASK_PREFIXES = ("live.", "trading.", "signals.", "billing.")


class ClockStep(StrEnum):
    ONE_MINUTE = "one_minute"
    SIX_MINUTES = "six_minutes"
    CLOSE = "close"
    NEXT_OPEN = "next_open"
    NEXT_CANDIDATE = "next_candidate"


class MarketDriver:
    def __init__(
        self, runtime: Runtime, clock: OffsetClock, source: SyntheticSource | ReplaySource
    ) -> None:
        self.runtime = runtime
        self.clock = clock
        self.source = source
        self._lock = RLock()

    def start_clock(self) -> None:
        """Put the clock inside market hours, whenever the stack starts."""
        if self.clock.is_set:
            self.skip_to_proposal_hours()
        elif isinstance(self.source, ReplaySource):
            self.start_session(self.source.get_first_scannable_session())
        else:
            self.start_session(self.source.get_next_session(datetime.now(UTC)))

    def preload_history(self) -> None:
        """Fill the source's caches, so that the first scan's requests do not time out."""
        now = self.clock.get_time()
        for symbol in get_scan_symbols(self.runtime.settings):
            self.source.get_daily_bars(symbol, now - PRELOADED_HISTORY, now)

    def start_session(self, session: TradingDay) -> None:
        self.clock.set_time(session.opens_at + START_AFTER_OPEN)

    def close_session(self, session: TradingDay) -> None:
        # The quote job stops at the close, so it must run before it to record the last prices.
        self.clock.set_time(max(self.clock.get_time(), session.closes_at - LAST_QUOTE_BEFORE_CLOSE))
        update_quotes(self.runtime)
        self.clock.set_time(session.closes_at)

    def start_next_session(self) -> None:
        with self._lock:
            self.start_session(self.source.get_next_session(self.clock.get_time()))

    def skip_to_proposal_hours(self) -> None:
        now = self.clock.get_time()
        session = self.source.get_unfinished_session(now + LAST_BREAKOUT_BEFORE_CLOSE)
        if now < session.opens_at + START_AFTER_OPEN:
            self.start_session(session)

    def advance_clock(self, step: ClockStep) -> None:
        with self._lock:
            now = self.clock.get_time()
            match step:
                case ClockStep.ONE_MINUTE:
                    self.scan_at(now + ONE_MINUTE)
                case ClockStep.SIX_MINUTES:
                    self.clock.set_time(now + 6 * ONE_MINUTE)
                case ClockStep.CLOSE:
                    self.close_session(self.source.get_unfinished_session(now))
                case ClockStep.NEXT_OPEN:
                    self.clock.set_time(self.source.get_next_session(now).opens_at)
                case ClockStep.NEXT_CANDIDATE:
                    self.produce_candidate()
        self.enqueue_time_driven_tasks()

    def produce_candidate(self) -> str | None:
        """Advance until the engine selects a symbol, and return it."""
        with self._lock:
            if isinstance(self.source, SyntheticSource):
                return self.scan_scripted_breakout(self.source)
            for _ in range(MAX_SEARCH_SCAN_COUNT):
                self.skip_to_proposal_hours()
                if symbol := self.scan_at(self.get_next_minute()):
                    return symbol
            return None

    def scan_scripted_breakout(self, source: SyntheticSource) -> str | None:
        self.skip_to_proposal_hours()
        if not source.list_remaining_symbols(self.clock.get_time()):
            self.start_next_session()
        scan_time = self.get_next_minute()
        with self.runtime.session_factory() as database_session:
            # A held symbol is not proposed to its holder.
            source.script_breakout(scan_time, list_held_symbols(database_session))
        return self.scan_at(scan_time)

    def scan_at(self, scan_time: datetime) -> str | None:
        self.clock.set_time(scan_time)
        return next((candidate.symbol for candidate in run_scan(self.runtime)), None)

    def get_next_minute(self) -> datetime:
        return self.clock.get_time().replace(second=0, microsecond=0) + ONE_MINUTE

    def enqueue_time_driven_tasks(self) -> None:
        """Run now the sweeps that beat, which follows wall time, would run only later."""
        for task in TASKS:
            if task.schedule and task.name.startswith(TIME_DRIVEN_TASK_PREFIXES):
                self.runtime.task_queue.enqueue_task(TaskCall(task.name))
