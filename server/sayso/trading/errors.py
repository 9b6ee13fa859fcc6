from sayso.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)


class PriceUnavailableError(ServiceUnavailableError):
    code = "price_unavailable"
    message = "There’s no reliable price right now. Nothing was sent; try again."


class InsufficientCashError(ConflictError):
    code = "insufficient_cash"
    message = "Your account doesn’t have enough cash for this buy. Sayso never borrows."


class MarketClosedError(ConflictError):
    code = "market_closed"
    message = "A stop can be raised only while the market is open."


class PositionNotFoundError(NotFoundError):
    code = "position_not_found"
    message = "We couldn’t find that position."


class PositionClosedError(ConflictError):
    code = "position_closed"
    message = "This position is already closed."


class PositionReadOnlyError(ConflictError):
    code = "position_read_only"
    message = "Reconnect the brokerage account that holds this position first."


class OrderInProgressError(ConflictError):
    code = "order_in_progress"
    message = "An order for this position is in progress. Try again in a moment."


class InvalidStopPriceError(InvalidInputError):
    code = "invalid_stop_price"
