"""ASGI middleware: the request context and the body size limit."""

import time
import uuid
from http import HTTPStatus

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sayso.core.clock import Clock
from sayso.core.error_responses import build_error_response
from sayso.core.errors import ApiError

logger = structlog.get_logger()

MAX_BODY_BYTES = 128 * 1024
MAX_MULTIPART_BODY_BYTES = 6 * 1024 * 1024


class RequestContextMiddleware:
    """Gives each request an id and one log line, and each response the server's time."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        has_response_started = False

        async def send_with_context(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                headers["X-Server-Time"] = self.clock.get_time().isoformat(timespec="milliseconds")
                headers.setdefault("Cache-Control", "no-store")
                # The query string is left out: the OAuth callback carries a code in it.
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_context)
            except Exception:
                logger.exception("request_failed", method=scope["method"], path=scope["path"])
                # Starlette runs a handler for `Exception` outside all middleware, without the id.
                if not has_response_started:
                    await build_error_response(ApiError())(scope, receive, send_with_context)
                raise


class BodySizeLimitMiddleware:
    """Stops reading a request body at its limit.

    Starlette's own limit answers in plain text, not in the API's error shape.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_multipart = Headers(scope=scope).get("content-type", "").startswith("multipart/")
        max_byte_count = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_BODY_BYTES
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                # FastAPI turns any other exception from the body parser into a 400.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
            return message

        await self.app(scope, receive_with_limit, send)
