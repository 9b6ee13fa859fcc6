"""Errors that reach the API client. `code` is stable, and `message` is text for the user."""

import math
from http import HTTPStatus


class ApiError(Exception):
    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Try again."

    def __init__(self, message: str | None = None, *, field: str | None = None) -> None:
        """`field` is the camelCase request field that the app shows `message` beside."""
        self.message = message or self.message
        self.field = field
        self.headers: dict[str, str] = {}
        super().__init__(self.message)

    @classmethod
    def list_codes(cls) -> set[str]:
        """Return the codes that the OpenAPI file declares for this class."""
        return {cls.code}


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Check what you entered and try again."


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Sign in again to continue."


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "Your account can’t do that."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "We couldn’t find that."


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"
    message = "That has changed since you last looked. Refresh and try again."


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "That is too large to send."


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many attempts. Try again in {format_delay(retry_after_seconds)}.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Sayso is unavailable right now. Try again in a moment."


class BrokerageBusyError(ServiceUnavailableError):
    code = "brokerage_busy"
    message = "Your brokerage is answering slowly. Nothing was sent; try again."


def format_delay(seconds: int) -> str:
    """Round up to whole minutes or hours."""
    minute_count = math.ceil(seconds / 60)
    if minute_count > 60:
        return f"{math.ceil(minute_count / 60)} hours"
    return f"{minute_count} minutes" if minute_count > 1 else "a minute"
