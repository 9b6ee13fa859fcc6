from dataclasses import dataclass
from datetime import timedelta
from typing import Literal, get_args

ReadOperation = Literal[
    "get_account",
    "get_portfolio_history",
    "list_activities",
    "list_positions",
    "list_orders",
    "get_order",
    "get_order_by_client_id",
]
WriteOperation = Literal["submit_order", "replace_order", "cancel_order"]
DataOperation = Literal["get_calendar", "get_bars", "get_snapshots", "list_corporate_actions"]
OAuthOperation = Literal["show_consent", "submit_consent", "exchange_code", "revoke_token"]
Operation = ReadOperation | WriteOperation | DataOperation | OAuthOperation
OperationSelector = Operation | Literal["reads", "writes", "brokerage", "market_data"]

OPERATION_GROUPS = {
    "reads": get_args(ReadOperation),
    "writes": get_args(WriteOperation),
    "brokerage": get_args(ReadOperation) + get_args(WriteOperation) + get_args(OAuthOperation),
    "market_data": get_args(DataOperation),
}


def is_selected(operation: Operation, selector: OperationSelector) -> bool:
    return operation in OPERATION_GROUPS.get(selector, (selector,))


class SimulatedCrash(BaseException):
    """Stands for the caller's process being killed, so `except Exception` does not catch it."""


@dataclass
class Fault:
    """A failure of the next `count` matching requests, or of all of them when `count` is None.

    In process, "timeout", "unreachable" and "crash" raise at once, and "hang" blocks until the
    request's timeout. Over HTTP, "timeout" hangs too and the other two answer 503.

    `timing` says when it fails relative to the request being applied; "delayed" fails at once
    and applies the request `delay_seconds` later.
    """

    kind: Literal["error", "timeout", "unreachable", "hang", "crash"] = "error"
    operation: OperationSelector = "brokerage"
    timing: Literal["before", "after", "delayed"] = "before"
    count: int | None = 1
    skip_count: int = 0
    status_code: int = 500
    message: str = "internal server error occurred"
    delay_seconds: float = 10
    account_id: str | None = None

    @property
    def delay(self) -> timedelta:
        return timedelta(seconds=self.delay_seconds)


def take_fault(faults: list[Fault], operation: Operation, account_id: str | None) -> Fault | None:
    for fault in faults:
        is_match = is_selected(operation, fault.operation) and fault.account_id in (
            None,
            account_id,
        )
        if not is_match or fault.count == 0:
            continue
        if fault.skip_count:
            fault.skip_count -= 1
            continue
        if fault.count is not None:
            fault.count -= 1
        return fault
    return None
