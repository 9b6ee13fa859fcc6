import uuid

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sayso.billing.live_access import require_live_trading
from sayso.broker.account_state import fetch_account_state
from sayso.broker.api_errors import (
    AccountAlreadyLinkedError,
    AuthorizationFailedError,
    BrokerageUnreachableError,
    DifferentAccountError,
)
from sayso.broker.authorization import (
    consume_authorization,
    create_oauth_client,
    start_authorization,
)
from sayso.broker.connections import (
    announce_account_update,
    create_trading_client,
    find_connection,
    store_account_snapshot,
)
from sayso.broker.encryption import encrypt_token
from sayso.broker.errors import BrokerError, BrokerUnavailableError
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.broker.schemas import CompleteConnectRequest, ConnectRequest
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.signals.locking import lock_users
from sayso.trading.scheduling import request_reconciliation
from sayso.users.models import User
from sayso.workflows.brokerage.disconnect import count_open_positions, revoke_connection
from sayso.workflows.brokerage.mode_switch import (
    activate_mode,
    attempt_proposals,
    require_mode_access,
)


def start_connection(
    runtime: Runtime, session: Session, user: User, request: ConnectRequest
) -> str:
    """Return the URL of the brokerage's authorisation page."""
    # Renewing a link needs no plan: after a plan lapses, live positions must stay manageable.
    if find_connection(session, user.id, request.mode) is None:
        require_mode_access(runtime, session, user, request)
    return start_authorization(runtime, session, user.id, request.mode, request.return_url)


def complete_connection(
    runtime: Runtime, session: Session, user: User, request: CompleteConnectRequest
) -> BrokerConnection:
    """Connecting a mode that had no link activates it; reconnecting keeps the active mode."""
    mode = consume_authorization(session, user.id, request.state, runtime.clock.get_time())
    session.commit()
    connection = _authorize_connection(runtime, user, mode, request.code)

    now = runtime.clock.get_time()
    lock_users(session, User.id == user.id)
    previous = find_connection(session, user.id, mode)
    is_renewal = previous is not None and previous.account_id == connection.account_id
    if mode == TradingMode.LIVE and not is_renewal:
        require_live_trading(session, runtime.settings, user, now)
    if previous and not is_renewal:
        # Choosing the wrong account must not silently end the management of open positions.
        if count_open_positions(session, previous, now):
            raise DifferentAccountError
        revoke_connection(session, previous, now)
    connection = _save_connection(session, connection)
    request_reconciliation(session, connection.id, now)
    if previous:
        announce_account_update(session, user.id, now)
    else:
        activate_mode(session, user, mode, "Withdrawn when you connected your brokerage.", now)
    session.commit()
    attempt_proposals(runtime, user)
    return connection


def _authorize_connection(
    runtime: Runtime, user: User, mode: TradingMode, code: str
) -> BrokerConnection:
    """Exchange `code`, and return an unsaved connection to the account that it gives access to."""
    now = runtime.clock.get_time()
    connection = BrokerConnection(
        id=uuid.uuid4(),
        user_id=user.id,
        mode=mode,
        status=ConnectionStatus.CONNECTED,
        connected_at=now,
        is_reachable=True,
    )
    try:
        access_token = create_oauth_client(runtime).exchange_code(code)
        connection.encrypted_access_token = encrypt_token(runtime.settings, access_token)
        state = fetch_account_state(create_trading_client(runtime, connection))
    except BrokerUnavailableError as error:
        raise BrokerageUnreachableError from error
    except BrokerError as error:
        raise AuthorizationFailedError from error
    connection.account_id = state.account.id
    connection.account_number_suffix = state.account.account_number[-4:]
    store_account_snapshot(connection, *state, now)
    return connection


def _save_connection(session: Session, connection: BrokerConnection) -> BrokerConnection:
    """Reuse the user's earlier row for the same account, so that its positions resume."""
    earlier_id = session.scalar(
        select(BrokerConnection.id).filter_by(
            user_id=connection.user_id, mode=connection.mode, account_id=connection.account_id
        )
    )
    connection.id = earlier_id or connection.id
    saved_connection = session.merge(connection)
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise AccountAlreadyLinkedError from error
        raise
    return saved_connection
