import uuid
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.signals.errors import SignalNotFoundError
from sayso.signals.models import SIGNAL_LIFETIME, Candidate, Signal, SignalState


def get_user_signal(session: Session, user_id: uuid.UUID, signal_id: uuid.UUID) -> Signal:
    """Read the signal's current row, even if `session` has loaded it before."""
    signal = session.get(Signal, signal_id, populate_existing=True)
    if signal is None or signal.user_id != user_id:
        raise SignalNotFoundError
    return signal


def find_unexpired_successor(session: Session, signal: Signal, now: datetime) -> Signal | None:
    """Return the user's pending or decided signal for the same symbol and day as `signal`."""
    same_day_signals = session.scalars(
        select(Signal)
        .where(
            Signal.user_id == signal.user_id,
            Signal.trading_date == signal.trading_date,
            Signal.symbol == signal.symbol,
            Signal.created_at >= signal.created_at,
            Signal.id != signal.id,
        )
        .order_by(Signal.created_at.desc())
    )
    return next(
        (other for other in same_day_signals if other.get_state_at(now) is not SignalState.EXPIRED),
        None,
    )


def list_pending_symbols(session: Session, now: datetime) -> list[str]:
    statement = select(Signal.symbol).where(
        Signal.state == SignalState.PENDING, Signal.expires_at > now
    )
    return list(session.scalars(statement.distinct()))


def list_scanned_candidates(session: Session, trading_date: date) -> list[Candidate]:
    """Return the candidates that the scan selected on `trading_date`, best first."""
    return list(
        session.scalars(
            select(Candidate)
            .where(Candidate.trading_date == trading_date, ~Candidate.is_recheck)
            .order_by(Candidate.confidence.desc(), Candidate.symbol)
        )
    )


def list_recent_candidates(session: Session, now: datetime) -> list[Candidate]:
    """Return the scan's candidates that are new enough to be proposed, best first."""
    return list(
        session.scalars(
            select(Candidate)
            .where(Candidate.created_at > now - SIGNAL_LIFETIME, ~Candidate.is_recheck)
            .order_by(Candidate.confidence.desc(), Candidate.symbol)
        )
    )
