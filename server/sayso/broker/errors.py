"""Brokerage failures, classified by what the caller may assume about a write."""

from datetime import datetime
from enum import StrEnum


class RefusalReason(StrEnum):
    INSUFFICIENT_BUYING_POWER = "insufficient_buying_power"
    INSUFFICIENT_QUANTITY = "insufficient_quantity"
    WASH_TRADE = "wash_trade"
    ACCOUNT_BLOCKED = "account_blocked"
    DUPLICATE_CLIENT_ORDER_ID = "duplicate_client_order_id"
    ASSET_NOT_TRADABLE = "asset_not_tradable"
    TRADING_HALTED = "trading_halted"
    STOP_NOT_BELOW_PRICE = "stop_not_below_price"
    INVALID_PRICE_INCREMENT = "invalid_price_increment"
    ORDER_ALREADY_TERMINAL = "order_already_terminal"
    ORDER_CHANGE_PENDING = "order_change_pending"
    ORDER_UNCHANGED = "order_unchanged"
    REPLACE_UNSUPPORTED = "replace_unsupported"
    OTHER = "other"


class BrokerError(Exception):
    pass


class BrokerUnavailableError(BrokerError):
    """A transient failure. The subclass says whether a write may have been applied."""


class BrokerNotSentError(BrokerUnavailableError):
    """The request was not processed, so a write was not applied."""


class BrokerRateLimitedError(BrokerNotSentError):
    def __init__(self, reset_at: datetime | None) -> None:
        super().__init__(f"Rate limit exceeded; reset_at={reset_at}")
        self.reset_at = reset_at


class BrokerUnknownOutcomeError(BrokerUnavailableError):
    """A timeout, a 5xx or an unreadable response: a write may have been applied."""


class BrokerUnauthorizedError(BrokerError):
    """The access token is invalid, as confirmed by a refused account read."""


class BrokerNotFoundError(BrokerError):
    """A 404. Reads can lag writes, so one 404 does not prove that an order is absent."""


class BrokerRefusedError(BrokerError):
    """The brokerage processed the request and declined it."""

    def __init__(self, reason: RefusalReason, broker_message: str) -> None:
        super().__init__(f"Request refused ({reason}): {broker_message}")
        self.reason = reason
        self.broker_message = broker_message
