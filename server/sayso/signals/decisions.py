import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import and_
from sqlalchemy.orm import Session

from sayso.core.money import format_money
from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import record_event
from sayso.seasons.activity import award_decision_xp
from sayso.signals.errors import SignalAlreadyDecidedError
from sayso.signals.log_events import build_signal_event, format_share_count
from sayso.signals.models import Signal, SignalState
from sayso.signals.queries import get_user_signal
from sayso.signals.transitions import transition_signals
from sayso.signals.withdrawal import expire_signal_if_overdue

Decision = Literal[SignalState.APPROVED, SignalState.SKIPPED]

EVENT_BY_DECISION = {
    SignalState.APPROVED: (LogEventKind.APPROVED, "Approved"),
    SignalState.SKIPPED: (LogEventKind.SKIPPED, "Skipped"),
}


def record_decision(
    session: Session, signal: Signal, state: Decision, now: datetime, qty: int | None = None
) -> bool:
    """Claim a pending signal, log the decision and award its XP. `qty` reduces the quantity.

    Return False, and change nothing, if the signal is overdue or no longer pending.
    """
    decided_qty = signal.qty if qty is None else qty
    is_claimable = and_(Signal.id == signal.id, Signal.expires_at > now, Signal.qty >= decided_qty)
    if not transition_signals(session, is_claimable, state, now, decided_at=now, qty=decided_qty):
        return False
    kind, verb = EVENT_BY_DECISION[state]
    detail = f"{format_share_count(signal.qty)} at about {format_money(signal.entry_price)}"
    record_event(session, build_signal_event(signal, kind, f"{verb} {signal.symbol}", detail, now))
    award_decision_xp(session, signal.user_id, signal.original_signal_id, now)
    return True


def skip_signal(
    session: Session, user_id: uuid.UUID, signal_id: uuid.UUID, now: datetime
) -> Signal:
    """Skip a signal. Repeating the skip, or skipping too late, returns the signal as it is."""
    signal = get_user_signal(session, user_id, signal_id)
    if record_decision(session, signal, SignalState.SKIPPED, now):
        return signal
    expire_signal_if_overdue(session, signal, now)
    session.refresh(signal)
    if signal.state not in (SignalState.SKIPPED, SignalState.EXPIRED):
        raise SignalAlreadyDecidedError("You have already approved this proposal.")
    return signal
