"""Entry point of the control server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.config import StackConfig
from dev.control import broker_endpoints, market_endpoints, user_endpoints
from dev.control.environment import FakeEnvironment
from dev.seed import seed_test_logins
from sayso.core.error_responses import register_error_handlers
from tests.fake_broker.asgi import create_asgi_app
from tests.fake_push.asgi import create_push_app
from tests.fake_stores.app import create_stores_app

config = StackConfig.load_from_environment()
environment = FakeEnvironment(config)
broker_state_path = None if config.test_mode else config.state_directory / "broker.json"
broker_app = create_asgi_app(environment.broker, broker_state_path)


@asynccontextmanager
async def lifespan(_: FastAPI) -> AsyncIterator[None]:
    environment.market.start_clock()
    environment.market.preload_history()
    seed_test_logins(environment.runtime)
    # Starlette does not run the lifespan of a mounted application.
    async with broker_app.router.lifespan_context(broker_app):
        environment.broker.switches.fills_orders = not config.test_mode
        with environment.mail_server:
            yield


app = FastAPI(title="Sayso dev controls", lifespan=lifespan)
app.state.environment = environment
app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
register_error_handlers(app)
for endpoints in (market_endpoints, broker_endpoints, user_endpoints):
    app.include_router(endpoints.router, prefix="/dev")
app.mount("/push", create_push_app(environment.push_gateways))
app.mount("/stores", create_stores_app(environment.stores))
app.mount("/", broker_app)
