from collections.abc import Callable
from copy import deepcopy
from datetime import timedelta

from pydantic import TypeAdapter

from tests.fake_broker.core import BrokerCore, LoggedRequest, StaleRead
from tests.fake_broker.faults import Fault, OperationSelector, is_selected
from tests.fake_broker.state import Account

# Validation makes a misspelt name fail, where it would otherwise match nothing.
FAULT = TypeAdapter(Fault)
SELECTOR = TypeAdapter(OperationSelector)


class NetworkControls(BrokerCore):
    """On-demand faults, lag and races."""

    def add_fault(self, kind: str, operation: str = "brokerage", **fields: object) -> Fault:
        """Example: `add_fault("timeout", "submit_order", timing="after")`. See `Fault`."""
        fault = FAULT.validate_python(vars(Fault(kind, operation, **fields)))
        self.faults.append(fault)
        return fault

    def clear_faults(self) -> None:
        """Also ends stale reads and releases hanging requests."""
        with self.lock:
            self.faults.clear()
            self.stale_reads.clear()

    def take_snapshot(self, account: Account) -> Account:
        with self.open_book(account):
            return deepcopy(account)

    def serve_stale_reads(
        self,
        snapshot: Account,
        operation: OperationSelector = "reads",
        *,
        seconds: float = 10,
        count: int | None = None,
    ) -> None:
        """Answer reads from a result of `take_snapshot`, for `seconds` and up to `count` times."""
        until = self.clock.get_time() + timedelta(seconds=seconds)
        selector = SELECTOR.validate_python(operation)
        self.stale_reads.append(StaleRead(snapshot, selector, until, count))

    def call_before(self, operation: OperationSelector, callback: Callable[[], object]) -> None:
        """Run `callback` once, just before the next matching request is handled."""
        self.callbacks.append((SELECTOR.validate_python(operation), callback))

    def find_requests(self, operation: OperationSelector) -> list[LoggedRequest]:
        selector = SELECTOR.validate_python(operation)
        with self.lock:
            return [entry for entry in self.requests if is_selected(entry.operation, selector)]
