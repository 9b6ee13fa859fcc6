"""Development entry point of the API."""

from contextlib import suppress
from http import HTTPStatus

import httpx
from starlette.middleware.cors import CORSMiddleware
from starlette.types import Message, Receive, Scope, Send

from dev.config import StackConfig
from dev.runtime import create_stack_runtime
from sayso.api import create_api

CONNECT_PATH = "/broker/connect/complete"
BREAKOUT_TIMEOUT_SECONDS = 6

config = StackConfig.load_from_environment()
api = create_api(create_stack_runtime(config))


async def script_breakout_on_connect(scope: Scope, receive: Receive, send: Send) -> None:
    """Serve the API, and give the engine something to find after each brokerage connection."""

    async def send_after_breakout(message: Message) -> None:
        if scope.get("path") == CONNECT_PATH and message.get("status") == HTTPStatus.OK:
            # A search through replayed bars continues after the timeout.
            with suppress(httpx.TimeoutException):
                async with httpx.AsyncClient(timeout=BREAKOUT_TIMEOUT_SECONDS) as client:
                    await client.post(f"{config.control_url}/dev/market/breakout")
        await send(message)

    await api(scope, receive, send_after_breakout)


# Only the browser preview needs CORS.
app = CORSMiddleware(
    script_breakout_on_connect,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["X-Server-Time"],
)
