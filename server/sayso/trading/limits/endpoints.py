from fastapi import APIRouter

from sayso.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from sayso.trading.limits.editing import apply_limits_update, build_limits_response
from sayso.trading.limits.schemas import LimitsResponse, LimitsUpdate
from sayso.users.dependencies import CurrentUser

router = APIRouter(prefix="/limits", tags=["limits"])


@router.get("")
def get_limits(
    user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession, now: CurrentTime
) -> LimitsResponse:
    return build_limits_response(session, runtime.settings, user.id, now)


@router.patch("")
def update_limits(
    update: LimitsUpdate,
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    now: CurrentTime,
) -> LimitsResponse:
    apply_limits_update(session, runtime.settings, user.id, update, now)
    return build_limits_response(session, runtime.settings, user.id, now)
