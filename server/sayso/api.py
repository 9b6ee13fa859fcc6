"""Assembles the HTTP API from a runtime."""

import asyncio

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from sayso.core.error_responses import ErrorResponse, register_error_handlers
from sayso.core.middleware import BodySizeLimitMiddleware, RequestContextMiddleware
from sayso.core.runtime import Runtime
from sayso.notifications.sockets import mount_socket_server
from sayso.routers import ROUTERS


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_routed_app() -> FastAPI:
    """Create the part of the API that needs no settings; the OpenAPI file describes it."""
    app = FastAPI(
        title="Sayso",
        version="1.0.0",
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_api(runtime: Runtime) -> FastAPI:
    app = create_routed_app()
    app.state.runtime = runtime
    app.state.brokerage_semaphore = asyncio.Semaphore(
        runtime.settings.max_concurrent_brokerage_requests
    )
    mount_socket_server(app, runtime)
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(RequestContextMiddleware, clock=runtime.clock)
    return app
