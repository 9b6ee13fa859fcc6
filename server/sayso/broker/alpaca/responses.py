"""Translation of Alpaca's HTTP responses and transport failures into `BrokerError`."""

from datetime import UTC, datetime
from typing import TypeVar

import httpx
import structlog
from pydantic import TypeAdapter, ValidationError

from sayso.broker.errors import (
    BrokerError,
    BrokerNotFoundError,
    BrokerNotSentError,
    BrokerRateLimitedError,
    BrokerRefusedError,
    BrokerUnknownOutcomeError,
    RefusalReason,
)
from sayso.broker.types import RateLimit

logger = structlog.get_logger()

Body = TypeVar("Body")

MAX_MESSAGE_LENGTH = 200

# Many causes share one numeric code, so only the message identifies a refusal.
REFUSAL_REASONS_BY_MESSAGE_PART = {
    "insufficient buying power": RefusalReason.INSUFFICIENT_BUYING_POWER,
    "insufficient qty available": RefusalReason.INSUFFICIENT_QUANTITY,
    "wash trade": RefusalReason.WASH_TRADE,
    "rejected by user request": RefusalReason.ACCOUNT_BLOCKED,
    "client_order_id must be unique": RefusalReason.DUPLICATE_CLIENT_ORDER_ID,
    "is not active": RefusalReason.ASSET_NOT_TRADABLE,
    "trading halt": RefusalReason.TRADING_HALTED,
    "stop_price must be <= base_price": RefusalReason.STOP_NOT_BELOW_PRICE,
    "stop price must be less than": RefusalReason.STOP_NOT_BELOW_PRICE,
    "sub-penny increment": RefusalReason.INVALID_PRICE_INCREMENT,
    "order is already in": RefusalReason.ORDER_ALREADY_TERMINAL,
    "order pending cancel": RefusalReason.ORDER_CHANGE_PENDING,
    "order pending replace": RefusalReason.ORDER_CHANGE_PENDING,
    "cannot replace order in": RefusalReason.ORDER_CHANGE_PENDING,
    "order chain not fully replaced": RefusalReason.ORDER_CHANGE_PENDING,
    "order parameters are not changed": RefusalReason.ORDER_UNCHANGED,
    "not supported": RefusalReason.REPLACE_UNSUPPORTED,
    "advanced orders": RefusalReason.REPLACE_UNSUPPORTED,
}


def send_request(http_client: httpx.Client, request: httpx.Request) -> httpx.Response:
    operation = f"{request.method} {request.url.path}"
    try:
        response = http_client.send(request)
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
        raise BrokerNotSentError(f"{operation} failed with {error!r}") from error
    except httpx.RequestError as error:
        raise BrokerUnknownOutcomeError(f"{operation} failed with {error!r}") from error
    if request.method != "GET" or not response.is_success:
        logger.info(
            "broker_response",
            operation=operation,
            status_code=response.status_code,
            broker_request_id=response.headers.get("X-Request-ID"),
        )
    return response


def parse_body(response: httpx.Response, adapter: TypeAdapter[Body]) -> Body:
    try:
        return adapter.validate_json(response.content)
    except ValidationError as error:
        # The cause is dropped because it quotes the body, which can hold an access token.
        locations = [detail["loc"] for detail in error.errors()]
        raise BrokerUnknownOutcomeError(
            f"Response of {response.request.url.path} is invalid at {locations}"
        ) from None


def parse_rate_limit(response: httpx.Response) -> RateLimit | None:
    remaining = response.headers.get("X-RateLimit-Remaining", "")
    reset = response.headers.get("X-RateLimit-Reset", "")
    if not (remaining.isdecimal() and reset.isdecimal()):
        return None
    return RateLimit(
        remaining_count=int(remaining), reset_at=datetime.fromtimestamp(int(reset), UTC)
    )


def parse_error(response: httpx.Response) -> BrokerError:
    message = _parse_error_message(response)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        rate_limit = parse_rate_limit(response)
        return BrokerRateLimitedError(rate_limit.reset_at if rate_limit else None)
    if response.status_code == httpx.codes.NOT_FOUND:
        return BrokerNotFoundError(message)
    if response.status_code == httpx.codes.UNAUTHORIZED:
        return BrokerNotSentError(f"HTTP 401: {message}")
    if response.is_client_error and response.status_code != httpx.codes.REQUEST_TIMEOUT:
        return BrokerRefusedError(_classify_refusal(response), message)
    return BrokerUnknownOutcomeError(f"HTTP {response.status_code}: {message}")


def is_possible_authentication_failure(response: httpx.Response) -> bool:
    """Alpaca answers 403 both to an invalid token and to an order that it declines."""
    if response.status_code == httpx.codes.FORBIDDEN:
        return _classify_refusal(response) is RefusalReason.OTHER
    return response.status_code == httpx.codes.UNAUTHORIZED


def _classify_refusal(response: httpx.Response) -> RefusalReason:
    if response.status_code == httpx.codes.CONFLICT:
        return RefusalReason.DUPLICATE_CLIENT_ORDER_ID
    message = _parse_error_message(response).lower()
    for message_part, reason in REFUSAL_REASONS_BY_MESSAGE_PART.items():
        if message_part in message:
            return reason
    return RefusalReason.OTHER


def _parse_error_message(response: httpx.Response) -> str:
    try:
        message = str(response.json()["message"])
    except (ValueError, KeyError, TypeError):
        message = response.text
    return message.strip()[:MAX_MESSAGE_LENGTH]
