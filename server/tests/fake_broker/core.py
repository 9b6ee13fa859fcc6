from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from threading import RLock

from pydantic import TypeAdapter

from sayso.core.clock import Clock
from tests.fake_broker.book import AccountBook
from tests.fake_broker.faults import Fault, Operation, OperationSelector
from tests.fake_broker.market import Market
from tests.fake_broker.market_source import MarketSource, SettableMarket
from tests.fake_broker.simulation import advance_account
from tests.fake_broker.state import Account, BrokerState
from tests.fake_broker.switches import Switches

STATE = TypeAdapter(BrokerState)
REQUEST_LOG_SIZE = 10_000


@dataclass
class StaleRead:
    snapshot: Account
    operation: OperationSelector
    until: datetime
    count: int | None


@dataclass
class LoggedRequest:
    operation: Operation
    host: str
    account_id: str | None
    params: dict[str, str]
    body: bytes


class BrokerCore:
    """The fake's state, and the lock and clock under which it changes."""

    def __init__(self, clock: Clock, market_source: MarketSource | None = None) -> None:
        self.clock = clock
        self.market_source = market_source or SettableMarket()
        self.state = BrokerState()
        self.lock = RLock()
        # The remaining attributes describe the network, and are not saved with the state.
        self.latency_seconds = 0.0
        self.faults: list[Fault] = []
        self.stale_reads: list[StaleRead] = []
        self.callbacks: list[tuple[OperationSelector, Callable[[], object]]] = []
        self.delayed_writes: list[tuple[datetime, Callable[[datetime], object]]] = []
        self.requests: deque[LoggedRequest] = deque(maxlen=REQUEST_LOG_SIZE)

    @property
    def switches(self) -> Switches:
        return self.state.switches

    def get_market(self, at: datetime | None = None) -> Market:
        return Market(self.market_source, self.state.market, at or self.clock.get_time())

    @contextmanager
    def open_book(self, account: Account, at: datetime | None = None) -> Iterator[AccountBook]:
        """Bring the account up to the present, before and after the caller changes it."""
        with self.lock:
            market = self.get_market(at)
            self.apply_delayed_writes(market.now)
            book = AccountBook(account, market, self.switches)
            advance_account(book)
            yield book
            advance_account(book)

    @contextmanager
    def open_market(self) -> Iterator[Market]:
        """Like `open_book`, for a change that affects every account."""
        with self.lock:
            self.advance_accounts()
            yield self.get_market()
            self.advance_accounts()

    def list_books(self) -> list[AccountBook]:
        market = self.get_market()
        accounts = self.state.accounts.values()
        return [AccountBook(account, market, self.switches) for account in accounts]

    def advance_accounts(self) -> None:
        """Call after moving the clock and before reading an `Account` directly."""
        with self.lock:
            self.apply_delayed_writes(self.clock.get_time())
            for book in self.list_books():
                advance_account(book)

    def apply_delayed_writes(self, now: datetime) -> None:
        due_writes = [write for write in self.delayed_writes if write[0] <= now]
        self.delayed_writes = [write for write in self.delayed_writes if write[0] > now]
        for due_at, apply_write in sorted(due_writes, key=lambda write: write[0]):
            apply_write(due_at)

    def save_state(self, path: Path) -> None:
        with self.lock:
            content = STATE.dump_json(self.state)
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def load_state(self, path: Path) -> None:
        with self.lock:
            self.state = STATE.validate_json(path.read_bytes())
