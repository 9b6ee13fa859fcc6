"""What the app shows of a user's brokerage accounts."""

from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from sayso.broker.account_refresh import REFRESH_TIMEOUT_SECONDS
from sayso.broker.connections import create_trading_client, list_connections
from sayso.broker.errors import BrokerError
from sayso.broker.models import BrokerConnection
from sayso.broker.schemas import BrokerageAccount, BrokerageConnections, EquityHistory
from sayso.broker.types import EquityPoint
from sayso.core.clock import get_new_york_date
from sayso.core.money import round_to_cents
from sayso.core.runtime import Runtime
from sayso.market_data.cache import ReadThroughCache
from sayso.users.models import User

BROKERAGE_NAME = "Alpaca"

EQUITY_HISTORY_CACHE = ReadThroughCache(
    name="equity-history",
    entry_adapter=TypeAdapter(tuple[datetime, list[EquityPoint]]),
    max_age=timedelta(minutes=1),
    source_error=BrokerError,
    # Short, because these figures are personal and account deletion does not reach Redis.
    retention=timedelta(hours=1),
)


def build_account_view(connection: BrokerConnection, now: datetime) -> BrokerageAccount:
    # The change in figures that were read on an earlier day is not today's.
    is_from_today = get_new_york_date(connection.account_synced_at) == get_new_york_date(now)
    last_equity = connection.last_equity if is_from_today else connection.equity
    today_pl = connection.equity - last_equity
    return BrokerageAccount(
        connection_id=connection.id,
        mode=connection.mode,
        status=connection.status,
        account_number_suffix=connection.account_number_suffix,
        connected_at=connection.connected_at,
        equity=round_to_cents(connection.equity),
        buying_power=round_to_cents(connection.buying_power),
        today_pl=round_to_cents(today_pl),
        today_pl_percent=round(float(100 * today_pl / last_equity), 2) if last_equity > 0 else 0,
        synced_at=connection.account_synced_at,
        is_reachable=connection.is_reachable,
    )


def build_connections_view(runtime: Runtime, session: Session, user: User) -> BrokerageConnections:
    now = runtime.clock.get_time()
    return BrokerageConnections(
        active_mode=user.active_mode,
        connections=[build_account_view(row, now) for row in list_connections(session, user.id)],
        brokerage_name=BROKERAGE_NAME,
        notice=runtime.settings.broker_connect_notice,
    )


def load_equity_history(runtime: Runtime, connection: BrokerConnection) -> EquityHistory:
    key = str(connection.id)

    def fetch_histories(_keys: list[str]) -> dict[str, list[EquityPoint]]:
        client = create_trading_client(runtime, connection, REFRESH_TIMEOUT_SECONDS)
        return {key: client.get_equity_history()}

    histories = EQUITY_HISTORY_CACHE.load_values(runtime, [key], fetch_histories)
    return EquityHistory.model_validate({"points": histories.get(key, [])})
