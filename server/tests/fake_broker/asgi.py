import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from starlette import requests, responses
from starlette.applications import Starlette
from starlette.routing import Mount, Route

from tests.fake_broker.api.control import create_control_app
from tests.fake_broker.api.messages import Request, Response
from tests.fake_broker.api.router import handle_request
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.transport import HANG_POLL_SECONDS

HOSTS = ("paper", "live", "data", "oauth")
METHODS = ("GET", "POST", "PATCH", "DELETE")
SAVE_INTERVAL_SECONDS = 1


def create_asgi_app(broker: FakeBroker, state_path: Path | None = None) -> Starlette:
    """Serve the fake and its /control API. With `state_path`, the state survives a restart."""

    async def serve_request(incoming: requests.Request) -> responses.Response:
        loop = asyncio.get_running_loop()
        response_time = loop.time() + broker.latency_seconds
        request = Request(
            incoming.method,
            incoming.scope["path"],
            dict(incoming.query_params),
            dict(incoming.headers),
            await incoming.body(),
        )
        result = handle_request(broker, request)
        await asyncio.sleep(response_time - loop.time())
        if isinstance(result, Response):
            return responses.Response(result.content, result.status_code, result.headers)
        if result.kind in ("unreachable", "crash"):
            return responses.Response(status_code=503)
        while result in broker.faults and not await incoming.is_disconnected():
            await asyncio.sleep(HANG_POLL_SECONDS)
        return responses.Response(status_code=504)

    async def save_periodically() -> None:
        while True:
            await asyncio.sleep(SAVE_INTERVAL_SECONDS)
            broker.save_state(state_path)

    @asynccontextmanager
    async def persist_state(app: Starlette) -> AsyncIterator[None]:
        if state_path.exists():
            broker.load_state(state_path)
        save_task = asyncio.create_task(save_periodically())
        yield
        save_task.cancel()
        broker.save_state(state_path)

    routes = [Route(f"/{host}/{{path:path}}", serve_request, methods=METHODS) for host in HOSTS]
    return Starlette(
        routes=[*routes, Mount("/control", create_control_app(broker))],
        lifespan=persist_state if state_path else None,
    )
