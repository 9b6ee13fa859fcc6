from sayso.core.trading_mode import TradingMode
from sayso.signals.withdrawal import withdraw_pending_signals
from tests.factories.signals import create_signal
from tests.factories.users import create_user
from tests.support.clock import START_TIME
from tests.support.proposals import list_signal_symbols


def test_withdrawal_leaves_other_users_signals(session, user):
    create_signal(session, user, symbol="NVDA")
    create_signal(session, create_user(session), symbol="AMD")

    withdraw_pending_signals(session, user.id, "Withdrawn.", START_TIME)

    assert list_signal_symbols(session, state="pending") == ["AMD"]


def test_withdrawal_can_be_limited_to_one_mode(session, user):
    create_signal(session, user, symbol="NVDA", mode=TradingMode.LIVE)
    create_signal(session, user, symbol="AMD", mode=TradingMode.PAPER)

    withdraw_pending_signals(session, user.id, "Withdrawn.", START_TIME, TradingMode.LIVE)

    assert list_signal_symbols(session, state="pending") == ["AMD"]
