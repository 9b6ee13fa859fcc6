from sayso.broker.connections import REFRESH_INTERVAL
from sayso.broker.encryption import encrypt_token
from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.trading_mode import TradingMode


def create_connection(
    runtime, fake_broker, user, mode=TradingMode.PAPER, cash=100_000, **overrides
):
    """Open an account at the fake and connect `user` to it. The result is in no session."""
    account = fake_broker.create_account(mode, cash)
    now = runtime.clock.get_time()
    values = {
        "user_id": user.id,
        "mode": TradingMode(mode),
        "status": ConnectionStatus.CONNECTED,
        "encrypted_access_token": encrypt_token(runtime.settings, account.access_token),
        "account_id": account.id,
        "account_number_suffix": account.account_number[-4:],
        "connected_at": now,
        "equity": account.cash,
        "last_equity": account.cash,
        "buying_power": account.cash,
        "account_synced_at": now,
        "next_refresh_at": now + REFRESH_INTERVAL,
    }
    connection = BrokerConnection(**values | overrides)
    with runtime.session_factory.begin() as session:
        session.add(connection)
    return connection
