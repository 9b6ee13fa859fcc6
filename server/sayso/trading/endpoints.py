import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from sayso.core.dependencies import (
    BROKERAGE_SLOT,
    CurrentRuntime,
    CurrentTime,
    DatabaseSession,
    get_current_time,
)
from sayso.core.trading_mode import TradingMode
from sayso.signals.dependencies import SignalId
from sayso.trading import approval, intents
from sayso.trading.position_views import (
    load_position_detail,
    load_position_list,
    load_price_history,
)
from sayso.trading.queries import get_user_position
from sayso.trading.schemas import (
    ApprovalOutcome,
    ApprovalRequest,
    PositionChartRange,
    PositionDetail,
    PositionList,
    PositionPriceHistory,
    PositionUpdate,
    StopUpdate,
)
from sayso.users.dependencies import CurrentUser

router = APIRouter(tags=["trading"])

APPROVAL_RATE_LIMIT = "120/minute"
STOP_CHANGE_RATE_LIMIT = "30/minute"

PositionId = Annotated[uuid.UUID, Path(alias="positionId")]


# The time is read first, so that the wait for a slot counts towards the request's age.
@router.post(
    "/signals/{signalId}/approve", dependencies=[Depends(get_current_time), BROKERAGE_SLOT]
)
def approve_signal(
    signal_id: SignalId,
    user: CurrentUser,
    runtime: CurrentRuntime,
    requested_at: CurrentTime,
    body: ApprovalRequest | None = None,
) -> ApprovalOutcome:
    """A withdrawn or rejected signal is a 200 with its state and reason."""
    runtime.rate_limiter.enforce_limit(APPROVAL_RATE_LIMIT, "approve_signal", str(user.id))
    return approval.approve_signal(
        runtime, user, signal_id, body or ApprovalRequest(), requested_at
    )


@router.get("/positions")
def list_positions(
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    mode: Annotated[TradingMode | None, Query(description="Defaults to the active mode.")] = None,
) -> PositionList:
    return load_position_list(runtime, session, user.id, mode or user.active_mode)


@router.get("/positions/{positionId}")
def get_position(
    position_id: PositionId, user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> PositionDetail:
    return load_position_detail(runtime, session, user.id, position_id)


@router.get("/positions/{positionId}/price-history")
def get_position_price_history(
    position_id: PositionId,
    user: CurrentUser,
    runtime: CurrentRuntime,
    chart_range: Annotated[PositionChartRange, Query(alias="range")] = PositionChartRange.DAY,
) -> PositionPriceHistory:
    return load_price_history(runtime, user.id, position_id, chart_range)


@router.patch("/positions/{positionId}")
def update_position(
    position_id: PositionId,
    body: PositionUpdate,
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    now: CurrentTime,
) -> PositionDetail:
    position = get_user_position(session, user.id, position_id)
    intents.set_protective_exit(session, position, body.protective_exit_on, now)
    return load_position_detail(runtime, session, user.id, position_id)


@router.post("/positions/{positionId}/close")
def close_position(
    position_id: PositionId,
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    now: CurrentTime,
) -> PositionDetail:
    """Sells at market: now, or at the next open while the market is closed."""
    intents.request_close(session, get_user_position(session, user.id, position_id), now)
    return load_position_detail(runtime, session, user.id, position_id)


@router.delete("/positions/{positionId}/close", dependencies=[BROKERAGE_SLOT])
def cancel_position_close(
    position_id: PositionId, user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> PositionDetail:
    intents.cancel_close(runtime, user.id, position_id)
    return load_position_detail(runtime, session, user.id, position_id)


@router.put("/positions/{positionId}/stop", dependencies=[BROKERAGE_SLOT])
def raise_position_stop(
    position_id: PositionId,
    body: StopUpdate,
    user: CurrentUser,
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> PositionDetail:
    runtime.rate_limiter.enforce_limit(STOP_CHANGE_RATE_LIMIT, "raise_stop", str(user.id))
    intents.request_stop_raise(runtime, user.id, position_id, body.stop_price)
    return load_position_detail(runtime, session, user.id, position_id)


@router.post("/positions/{positionId}/release", dependencies=[BROKERAGE_SLOT])
def release_position(
    position_id: PositionId, user: CurrentUser, runtime: CurrentRuntime, session: DatabaseSession
) -> PositionDetail:
    """Stop managing: the shares and any working stop stay at the brokerage."""
    intents.stop_managing(runtime, user.id, position_id)
    return load_position_detail(runtime, session, user.id, position_id)
