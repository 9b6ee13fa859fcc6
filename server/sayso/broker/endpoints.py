from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import RedirectResponse

from sayso.broker.account_refresh import refresh_account
from sayso.broker.account_views import (
    build_account_view,
    build_connections_view,
    load_equity_history,
)
from sayso.broker.api_errors import BrokerageNotConnectedError
from sayso.broker.authorization import CALLBACK_PATH, build_return_url
from sayso.broker.connections import find_active_connection
from sayso.broker.models import BrokerConnection
from sayso.broker.schemas import BrokerageAccount, BrokerageConnections, EquityHistory, OAuthValue
from sayso.core.dependencies import BROKERAGE_SLOT, CurrentRuntime, DatabaseSession
from sayso.users.dependencies import CurrentUser

router = APIRouter(tags=["broker"])


def require_active_connection(session: DatabaseSession, user: CurrentUser) -> BrokerConnection:
    connection = find_active_connection(session, user)
    if connection is None:
        raise BrokerageNotConnectedError
    # Returns the database connection to the pool before the route calls the brokerage.
    session.commit()
    return connection


ActiveConnection = Annotated[BrokerConnection, Depends(require_active_connection)]


@router.get(CALLBACK_PATH, status_code=HTTPStatus.SEE_OTHER, response_class=RedirectResponse)
def redirect_broker_callback(
    session: DatabaseSession,
    state: OAuthValue | None = None,
    code: OAuthValue | None = None,
    error: OAuthValue | None = None,
) -> str:
    """Forward the brokerage's answer to the app. This connects nothing."""
    return build_return_url(session, state, code, error)


@router.get("/broker/connections")
def get_broker_connections(
    runtime: CurrentRuntime, session: DatabaseSession, user: CurrentUser
) -> BrokerageConnections:
    """Stored figures only; the brokerage is not called."""
    return build_connections_view(runtime, session, user)


@router.get("/broker/account", dependencies=[BROKERAGE_SLOT])
def get_broker_account(
    runtime: CurrentRuntime, session: DatabaseSession, connection: ActiveConnection
) -> BrokerageAccount:
    """The active mode's account; its stored figures when the brokerage cannot be read."""
    refresh_account(runtime, session, connection)
    return build_account_view(connection, runtime.clock.get_time())


@router.get("/broker/equity-history", dependencies=[BROKERAGE_SLOT])
def get_equity_history(runtime: CurrentRuntime, connection: ActiveConnection) -> EquityHistory:
    return load_equity_history(runtime, connection)
