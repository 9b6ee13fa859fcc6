from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sayso.core.dependencies import CurrentRuntime, DatabaseSession
from sayso.core.schemas import ResponseSchema

router = APIRouter(tags=["operations"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health() -> HealthResponse:
    """Answers while the process runs."""
    return HealthResponse()


@router.get("/ready")
def check_readiness(session: DatabaseSession, runtime: CurrentRuntime) -> HealthResponse:
    """Answers 503 while PostgreSQL or Redis is unreachable."""
    session.execute(select(1))
    runtime.redis.ping()
    return HealthResponse()
