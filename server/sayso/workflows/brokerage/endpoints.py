from fastapi import APIRouter

from sayso.broker.account_views import build_account_view, build_connections_view
from sayso.broker.schemas import (
    BrokerageAccount,
    BrokerageConnections,
    CompleteConnectRequest,
    ConnectRequest,
    ConnectResponse,
    DisconnectResult,
    ModeRequest,
)
from sayso.core.dependencies import BROKERAGE_SLOT, CurrentRuntime, DatabaseSession
from sayso.core.trading_mode import TradingMode
from sayso.users.dependencies import CurrentUser
from sayso.workflows.brokerage.connect import complete_connection, start_connection
from sayso.workflows.brokerage.disconnect import disconnect_brokerage
from sayso.workflows.brokerage.mode_switch import switch_mode

router = APIRouter(tags=["broker"])


@router.post("/broker/connect")
def start_broker_connection(
    request: ConnectRequest, runtime: CurrentRuntime, session: DatabaseSession, user: CurrentUser
) -> ConnectResponse:
    runtime.rate_limiter.enforce_limit("20/minute", "connect_brokerage", str(user.id))
    return ConnectResponse(authorization_url=start_connection(runtime, session, user, request))


@router.post("/broker/connect/complete", dependencies=[BROKERAGE_SLOT])
def complete_broker_connection(
    request: CompleteConnectRequest,
    runtime: CurrentRuntime,
    session: DatabaseSession,
    user: CurrentUser,
) -> BrokerageAccount:
    connection = complete_connection(runtime, session, user, request)
    return build_account_view(connection, runtime.clock.get_time())


@router.put("/broker/mode")
def set_broker_mode(
    request: ModeRequest, runtime: CurrentRuntime, session: DatabaseSession, user: CurrentUser
) -> BrokerageConnections:
    runtime.rate_limiter.enforce_limit("20/minute", "switch_mode", str(user.id))
    switch_mode(runtime, session, user, request)
    return build_connections_view(runtime, session, user)


@router.delete("/broker")
def disconnect_broker(
    runtime: CurrentRuntime, user: CurrentUser, mode: TradingMode | None = None
) -> DisconnectResult:
    """`mode` defaults to the active mode."""
    return disconnect_brokerage(runtime, user, mode or user.active_mode)
