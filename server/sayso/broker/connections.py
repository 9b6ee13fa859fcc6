"""Finding a user's connections, calling their brokerage, and recording how that went."""

import math
import uuid
from collections.abc import Iterable
from datetime import datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sayso.broker.alpaca.client import AlpacaClient
from sayso.broker.client import BrokerClient
from sayso.broker.encryption import decrypt_token
from sayso.broker.errors import (
    BrokerError,
    BrokerNotSentError,
    BrokerRateLimitedError,
    BrokerUnauthorizedError,
    BrokerUnavailableError,
)
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.broker.request_budget import RequestBudget
from sayso.broker.types import BrokerAccount, BrokerOrder, BrokerPosition
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, SocketMessage, add_pushes, add_socket_events
from sayso.notifications.socket_events import AccountUpdatePayload
from sayso.users.models import User

REFRESH_INTERVAL = timedelta(minutes=15)
UNREACHABLE_REFRESH_INTERVAL = timedelta(seconds=30)


def list_connections(session: Session, user_id: uuid.UUID) -> list[BrokerConnection]:
    """Return the connections that are connected or in error: at most one for each mode."""
    statement = select(BrokerConnection).where(
        BrokerConnection.user_id == user_id, BrokerConnection.status != ConnectionStatus.REVOKED
    )
    return list(session.scalars(statement))


def find_connection(
    session: Session, user_id: uuid.UUID, mode: TradingMode
) -> BrokerConnection | None:
    connections = list_connections(session, user_id)
    return next((connection for connection in connections if connection.mode == mode), None)


def find_active_connection(session: Session, user: User) -> BrokerConnection | None:
    return find_connection(session, user.id, user.active_mode)


def create_trading_client(
    runtime: Runtime, connection: BrokerConnection, total_timeout_seconds: float = math.inf
) -> BrokerClient:
    """`total_timeout_seconds` limits all of the client's requests together."""
    if connection.encrypted_access_token is None:
        raise BrokerUnauthorizedError(f"Connection {connection.id} has no access token")
    settings = runtime.settings
    try:
        access_token = decrypt_token(settings, connection.encrypted_access_token)
    except InvalidToken as error:
        # An outage, not an expired link: restoring the key ends it without a reconnect.
        message = f"TOKEN_ENCRYPTION_KEYS cannot decrypt the token of connection {connection.id}"
        raise BrokerNotSentError(message) from error
    base_urls = {
        TradingMode.PAPER: settings.alpaca_paper_base_url,
        TradingMode.LIVE: settings.alpaca_live_base_url,
    }
    return AlpacaClient(
        runtime.http_client,
        base_urls[connection.mode],
        access_token,
        RequestBudget(runtime, connection.id),
        request_timeout_seconds=settings.alpaca_request_timeout_seconds,
        total_timeout_seconds=total_timeout_seconds,
    )


def store_account_snapshot(
    connection: BrokerConnection,
    account: BrokerAccount,
    positions: Iterable[BrokerPosition],
    open_orders: Iterable[BrokerOrder],
    now: datetime,
) -> None:
    held_symbols = {position.symbol for position in positions}
    ordered_symbols = {order.symbol for order in open_orders if order.symbol}
    connection.occupied_symbols = sorted(held_symbols | ordered_symbols)
    connection.equity = account.equity
    connection.last_equity = account.equity - (account.day_profit_loss or 0)
    connection.buying_power = account.cash_buying_power
    connection.account_synced_at = now
    connection.next_refresh_at = now + REFRESH_INTERVAL


def record_broker_success(session: Session, connection: BrokerConnection, now: datetime) -> None:
    if not connection.is_reachable:
        connection.is_reachable = True
        announce_account_update(session, connection.user_id, now)


def record_broker_error(
    session: Session, connection: BrokerConnection, error: BrokerError, now: datetime
) -> None:
    """Record what `error` says about the connection, which may be nothing."""
    if isinstance(error, BrokerUnauthorizedError):
        mark_connection_error(session, connection, now)
    elif isinstance(error, BrokerRateLimitedError):
        return
    elif isinstance(error, BrokerUnavailableError):
        connection.next_refresh_at = now + UNREACHABLE_REFRESH_INTERVAL
        if connection.is_reachable:
            connection.is_reachable = False
            announce_account_update(session, connection.user_id, now)


def mark_connection_error(session: Session, connection: BrokerConnection, now: datetime) -> None:
    """Prompt the user to reconnect, unless they have disconnected or reconnected meanwhile."""
    updated_id = session.scalar(
        update(BrokerConnection)
        .where(
            BrokerConnection.id == connection.id,
            BrokerConnection.status == ConnectionStatus.CONNECTED,
            BrokerConnection.encrypted_access_token == connection.encrypted_access_token,
        )
        .values(status=ConnectionStatus.ERROR, is_reachable=True, next_refresh_at=None)
        .returning(BrokerConnection.id)
        .execution_options(synchronize_session="fetch")
    )
    if updated_id is None:
        return
    announce_account_update(session, connection.user_id, now)
    message = PushMessage(
        user_id=connection.user_id,
        category=PushCategory.PROTECTION,
        type=PushType.CONNECTION,
        ref_id=connection.id,
        title="Reconnect your brokerage",
        body=(
            f"Sayso lost access to your {connection.mode} account. Stops already placed stay at "
            "your brokerage, but Sayso can’t check or change them until you reconnect."
        ),
    )
    add_pushes(session, [message], now)


def announce_account_update(session: Session, user_id: uuid.UUID, now: datetime) -> None:
    add_socket_events(session, [SocketMessage(user_id, AccountUpdatePayload())], now)
