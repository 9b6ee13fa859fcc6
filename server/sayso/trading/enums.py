from enum import StrEnum


class OrderRole(StrEnum):
    ENTRY = "entry"
    # The leg that the brokerage creates with an entry.
    ATTACHED_STOP = "attached_stop"
    STANDALONE_STOP = "standalone_stop"
    # Supersedes another stop, which keeps working until the brokerage confirms the change.
    REPLACEMENT_STOP = "replacement_stop"
    MARKET_SELL = "market_sell"


STOP_ROLES = frozenset(
    {OrderRole.ATTACHED_STOP, OrderRole.STANDALONE_STOP, OrderRole.REPLACEMENT_STOP}
)


class OrderStatus(StrEnum):
    # Stored before it is sent. Until the brokerage answers, the order may or may not exist.
    PENDING_SUBMIT = "pending_submit"
    SUBMITTED = "submitted"
    PARTIALLY_FILLED = "partially_filled"
    FILLED = "filled"
    CANCELED = "canceled"
    REJECTED = "rejected"
    REPLACED = "replaced"
    # Never sent, or not found at the brokerage after repeated lookups.
    NOT_PLACED = "not_placed"


OPEN_ORDER_STATUSES = (
    OrderStatus.PENDING_SUBMIT,
    OrderStatus.SUBMITTED,
    OrderStatus.PARTIALLY_FILLED,
)


class PositionState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ExitReason(StrEnum):
    STOP_TRIGGERED = "stop_triggered"
    CLOSED_BY_USER = "closed_by_user"
    STOP_NOT_ATTACHED = "stop_not_attached"
    # The price was already below the stop when the stop had to be submitted again.
    PRICE_BELOW_STOP = "price_below_stop"
    SOLD_ELSEWHERE = "sold_elsewhere"
    # "Stop managing": the user keeps the shares.
    RELEASED = "released"


class ProtectionState(StrEnum):
    # A stop is on its way and the brokerage has not confirmed it yet.
    PENDING = "pending"
    PROTECTED = "protected"
    CLOSING = "closing"
    UNPROTECTED = "unprotected"
    # Reported while the connection is revoked or in error; never stored.
    UNMONITORED = "unmonitored"


class PositionAlert(StrEnum):
    STOP_REJECTED = "stop_rejected"
    STOP_UNCONFIRMED = "stop_unconfirmed"
    STOP_LOWERED = "stop_lowered"
    SALE_DELAYED = "sale_delayed"
    CONFLICTING_BUY_ORDER = "conflicting_buy_order"
    SHARES_RESERVED = "shares_reserved"
    SHARES_MISSING = "shares_missing"
    SPLIT_SUSPECTED = "split_suspected"
    # The only alert of a closed position.
    SPLIT_SHARES_REMAIN = "split_shares_remain"
