"""FastAPI dependencies that every package uses."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from sayso.core.errors import BrokerageBusyError
from sayso.core.runtime import Runtime

BROKERAGE_SLOT_TIMEOUT_SECONDS = 3


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: CurrentRuntime) -> datetime:
    return runtime.clock.get_time()


CurrentTime = Annotated[datetime, Depends(get_current_time)]


def open_session(runtime: CurrentRuntime) -> Iterator[Session]:
    with runtime.session_factory() as session:
        yield session
        session.commit()


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]


async def acquire_brokerage_slot(request: Request) -> AsyncIterator[None]:
    """Cap the requests that call the brokerage, so that a hung brokerage stalls no other route."""
    semaphore: asyncio.Semaphore = request.app.state.brokerage_semaphore
    try:
        await asyncio.wait_for(semaphore.acquire(), BROKERAGE_SLOT_TIMEOUT_SECONDS)
    except TimeoutError:
        raise BrokerageBusyError from None
    try:
        yield
    finally:
        semaphore.release()


BROKERAGE_SLOT = Depends(acquire_brokerage_slot, scope="function")
