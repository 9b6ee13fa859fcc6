import uuid
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.signals.errors import SignalNotFoundError
from sayso.signals.models import IS_UNDECIDED, Candidate, Signal


def get_user_signal(session: Session, user_id: uuid.UUID, signal_id: uuid.UUID) -> Signal:
    """Read the signal's current row, even if `session` has loaded it before."""
    signal = session.get(Signal, signal_id, populate_existing=True)
    if signal is None or signal.user_id != user_id:
        raise SignalNotFoundError
    return signal


def list_signals_of_day(session: Session, user_id: uuid.UUID, trading_date: date) -> list[Signal]:
    """Return the user's signals oldest first, and those of one scan best first."""
    return list(
        session.scalars(
            select(Signal)
            .join(Candidate)
            .where(Signal.user_id == user_id, Signal.trading_date == trading_date)
            .order_by(Signal.created_at, Candidate.confidence.desc(), Signal.symbol)
        )
    )


def list_pending_symbols(session: Session, now: datetime) -> list[str]:
    statement = select(Signal.symbol).where(IS_UNDECIDED, Signal.expires_at > now)
    return list(session.scalars(statement.distinct()))


def list_selected_symbols(session: Session, trading_date: date) -> set[str]:
    """Return the symbols that the scan has selected on `trading_date`."""
    statement = select(Candidate.symbol).where(
        Candidate.trading_date == trading_date, ~Candidate.is_recheck
    )
    return set(session.scalars(statement))


def find_latest_candidate(session: Session, trading_date: date) -> Candidate | None:
    return session.scalar(
        select(Candidate)
        .where(Candidate.trading_date == trading_date, ~Candidate.is_recheck)
        .order_by(Candidate.triggered_at.desc(), Candidate.confidence.desc())
        .limit(1)
    )
