"""Faults, authentication, rate limits and dispatch, shared by both transports."""

from collections.abc import Callable
from datetime import datetime
from functools import partial
from html import escape

from pydantic import ValidationError

from tests.fake_broker.api.messages import (
    Request,
    Response,
    build_json_response,
    build_text_response,
)
from tests.fake_broker.api.routes import find_handler
from tests.fake_broker.book import AccountBook
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.core import LoggedRequest
from tests.fake_broker.errors import ApiError, UnprocessableError
from tests.fake_broker.faults import Fault, Operation, is_selected, take_fault
from tests.fake_broker.simulation import advance_account
from tests.fake_broker.state import Account, generate_id


def handle_request(broker: FakeBroker, request: Request) -> Response | Fault:
    """Return the response, or a network fault for the transport to produce."""
    handler = find_handler(request)
    if handler is None:
        return build_json_response({"message": "Not Found"}, 404)
    operation = handler.__name__
    _run_callbacks(broker, operation)
    with broker.lock:
        now = broker.clock.get_time()
        broker.apply_delayed_writes(now)
        account = _find_account(broker, request)
        account_id = account.id if account else None
        broker.requests.append(
            LoggedRequest(operation, request.host, account_id, request.params, request.body)
        )
        if account and account.mode != request.host:
            broker.state.wrong_host_request_count += 1
        apply_request = partial(_apply_request, broker, handler, request, account)
        fault = take_fault(broker.faults, operation, account_id)
        result = _apply_fault(broker, fault, apply_request, now) if fault else apply_request(now)
        if isinstance(result, Response) and account:
            result.headers |= _build_trading_headers(broker, account, now)
        return result


def _run_callbacks(broker: FakeBroker, operation: Operation) -> None:
    with broker.lock:
        due_entries = [entry for entry in broker.callbacks if is_selected(operation, entry[0])]
        broker.callbacks = [entry for entry in broker.callbacks if entry not in due_entries]
    # Without the lock, so that a callback can make requests from other threads.
    for _, callback in due_entries:
        callback()


def _apply_fault(
    broker: FakeBroker, fault: Fault, apply_request: Callable[[datetime], Response], now: datetime
) -> Response | Fault:
    if fault.timing == "after":
        apply_request(now)
    elif fault.timing == "delayed":
        broker.delayed_writes.append((now + fault.delay, apply_request))
    if fault.kind == "error":
        return _build_error_response(broker, ApiError(fault.status_code, fault.message))
    return fault


def _apply_request(
    broker: FakeBroker, handler: Callable, request: Request, account: Account | None, now: datetime
) -> Response:
    operation = handler.__name__
    try:
        if request.host == "oauth":
            return handler(broker, request)
        if is_selected(operation, "market_data"):
            _authenticate_operator(request)
            return build_json_response(handler(broker.get_market(now), broker.switches, request))
        _authenticate_account(broker, request, account)
        _count_request(broker, account, now)
        if is_selected(operation, "writes"):
            with broker.open_book(account, now) as book:
                return handler(broker.state, book, request)
        book = AccountBook(account, broker.get_market(now), broker.switches)
        advance_account(book)
        book.account = _take_stale_snapshot(broker, account, operation, now) or account
        return build_json_response(handler(book, request))
    except ApiError as error:
        return _build_error_response(broker, error)
    except ValidationError as error:
        field_names = [detail["loc"] for detail in error.errors()]
        return _build_error_response(broker, UnprocessableError(f"invalid fields: {field_names}"))


def _find_account(broker: FakeBroker, request: Request) -> Account | None:
    token = request.headers.get("authorization", "").removeprefix("Bearer ")
    return broker.state.accounts.get(broker.state.account_ids_by_token.get(token))


def _authenticate_operator(request: Request) -> None:
    if not (request.headers.get("apca-api-key-id") and request.headers.get("apca-api-secret-key")):
        raise ApiError(401, "unauthorized.")


def _authenticate_account(broker: FakeBroker, request: Request, account: Account | None) -> None:
    if account is None or account.mode != request.host:
        status_code = broker.switches.invalid_token_status_code
        raise ApiError(status_code, "unauthorized." if status_code == 401 else "forbidden.")


def _count_request(broker: FakeBroker, account: Account, now: datetime) -> None:
    minute = int(now.timestamp()) // 60
    if account.rate_limit_minute != minute:
        account.rate_limit_minute, account.request_count = minute, 0
    account.request_count += 1
    if account.request_count > broker.switches.requests_per_minute:
        raise ApiError(429, "rate limit exceeded")


def _build_trading_headers(broker: FakeBroker, account: Account, now: datetime) -> dict[str, str]:
    minute, limit = int(now.timestamp()) // 60, broker.switches.requests_per_minute
    request_count = account.request_count if account.rate_limit_minute == minute else 0
    return {
        "x-ratelimit-limit": str(limit),
        "x-ratelimit-remaining": str(max(0, limit - request_count)),
        "x-ratelimit-reset": str((minute + 1) * 60),
        "x-request-id": generate_id(),
    }


def _take_stale_snapshot(
    broker: FakeBroker, account: Account, operation: Operation, now: datetime
) -> Account | None:
    for read in broker.stale_reads:
        is_active = now < read.until and read.count != 0
        if is_active and read.snapshot.id == account.id and is_selected(operation, read.operation):
            if read.count is not None:
                read.count -= 1
            return read.snapshot
    return None


def _build_error_response(broker: FakeBroker, error: ApiError) -> Response:
    body_format = "json" if "code" in error.body else broker.switches.gateway_error_format
    if body_format == "text":
        return build_text_response(str(error), "plain", error.status_code)
    if body_format == "html":
        return build_text_response(f"<h1>{escape(str(error))}</h1>", "html", error.status_code)
    return build_json_response(error.body, error.status_code)
