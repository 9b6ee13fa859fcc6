from contextlib import suppress
from datetime import datetime

from sqlalchemy.orm import Session

from sayso.billing.live_access import require_live_trading
from sayso.broker.api_errors import LiveConfirmationRequiredError
from sayso.broker.connections import announce_account_update
from sayso.broker.schemas import ModeRequest
from sayso.core.runtime import Runtime
from sayso.core.trading_mode import TradingMode
from sayso.market_data.provider import MarketDataError
from sayso.scanning.fan_out import propose_recent_candidates
from sayso.signals.withdrawal import withdraw_pending_signals
from sayso.users.models import User


def switch_mode(runtime: Runtime, session: Session, user: User, request: ModeRequest) -> None:
    if request.mode == user.active_mode:
        return
    require_mode_access(runtime, session, user, request)
    reason = f"Withdrawn when you switched to {request.mode.title()}."
    activate_mode(session, user, request.mode, reason, runtime.clock.get_time())
    session.commit()
    attempt_proposals(runtime, user)


def require_mode_access(
    runtime: Runtime, session: Session, user: User, request: ModeRequest
) -> None:
    if request.mode == TradingMode.LIVE:
        require_live_trading(session, runtime.settings, user, runtime.clock.get_time())
        if not request.live_confirmed:
            raise LiveConfirmationRequiredError


def activate_mode(
    session: Session, user: User, mode: TradingMode, withdrawal_reason: str, now: datetime
) -> None:
    """Pending signals are withdrawn, because they were sized for another account."""
    withdraw_pending_signals(session, user.id, withdrawal_reason, now)
    user.active_mode = mode
    announce_account_update(session, user.id, now)


def attempt_proposals(runtime: Runtime, user: User) -> None:
    """The change is already committed, so a market-data outage must not fail the request."""
    with suppress(MarketDataError):
        propose_recent_candidates(runtime, user.id)
