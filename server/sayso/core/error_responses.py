"""Converts every exception to the API's one error shape."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import redis
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from sayso.core.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from sayso.core.schemas import ResponseSchema

logger = structlog.get_logger()

ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {
    HTTPStatus.UNAUTHORIZED: UnauthorizedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError,
}


def collect_error_codes(error_class: type[ApiError]) -> set[str]:
    return error_class.list_codes().union(*map(collect_error_codes, error_class.__subclasses__()))


def declare_error_codes(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = sorted(collect_error_codes(ApiError))


class ErrorResponse(ResponseSchema):
    code: str = Field(json_schema_extra=declare_error_codes)
    message: str
    fields: dict[str, str] = Field(description="A message for each invalid request field.")


def build_error_response(error: ApiError, fields: dict[str, str] | None = None) -> JSONResponse:
    if fields is None:
        fields = {error.field: error.message} if error.field else {}
    body = ErrorResponse(code=error.code, message=error.message, fields=fields)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def describe_validation_failure(failure: Mapping[str, Any]) -> tuple[str, str]:
    """Return the field and the message of one Pydantic error, without the rejected value."""
    field = ".".join(part for part in failure["loc"][1:] if isinstance(part, str)) or "body"
    if failure["type"] == "value_error":
        return field, failure["msg"].removeprefix("Value error, ")
    return field, f"{field}: {failure['msg']}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = dict(map(describe_validation_failure, error.errors()))
        return build_error_response(InvalidInputError(next(iter(fields.values()))), fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        api_error = ERROR_CLASS_BY_STATUS.get(error.status_code, InvalidInputError)()
        api_error.status_code = error.status_code
        api_error.headers = dict(error.headers or {})
        return build_error_response(api_error)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.ConnectionError)
    @app.exception_handler(redis.TimeoutError)
    async def handle_storage_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("storage_unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError())
