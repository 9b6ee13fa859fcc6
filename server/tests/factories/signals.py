from decimal import Decimal

from sqlalchemy import select

from sayso.core.clock import get_new_york_date
from sayso.engine import OutcomeReason, Setup
from sayso.signals.models import SIGNAL_LIFETIME, Candidate, CandidateOutcome, Signal, SignalState
from tests.support.clock import START_TIME

HEADLINE = "Broke above its opening-range high of $99.60 on 2.4× its usual volume."


def create_candidate(session, created_at=START_TIME, **overrides):
    values = {
        "symbol": "NVDA",
        "setup": Setup.OPENING_VOLUME,
        "entry_price": Decimal("100.00"),
        "stop_price": Decimal("96.00"),
        "confidence": 0.54,
        "headline": HEADLINE,
        "reasoning": f"{HEADLINE} It is holding above today’s average price.",
        "features": {"opening_high": 99.6},
        "factors": [
            {
                "feature": "relative_volume",
                "label": "Volume is 2.4× usual",
                "detail": "Compared with the last ten openings",
                "contribution": 0.012,
            }
        ],
        "chart_points": [{"at": created_at.isoformat(), "price": "100.00"}],
        "model_version": "test",
        "is_recheck": False,
        "trading_date": get_new_york_date(created_at),
        "triggered_at": created_at.replace(second=0, microsecond=0),
    }
    candidate = Candidate(created_at=created_at, **values | overrides)
    session.add(candidate)
    session.commit()
    return candidate


def find_or_create_candidate(session, symbol, created_at):
    statement = select(Candidate).filter_by(
        symbol=symbol, trading_date=get_new_york_date(created_at), is_recheck=False
    )
    return session.scalar(statement) or create_candidate(session, created_at, symbol=symbol)


def create_signal(
    session,
    user,
    connection=None,
    *,
    candidate=None,
    symbol="NVDA",
    created_at=START_TIME,
    **overrides,
):
    """Create a pending signal for 10 shares at $100 with a stop at $96."""
    candidate = candidate or find_or_create_candidate(session, symbol, created_at)
    values = {
        "user_id": user.id,
        "candidate_id": candidate.id,
        "connection_id": connection.id if connection else None,
        "mode": connection.mode if connection else user.active_mode,
        "symbol": candidate.symbol,
        "qty": 10,
        "entry_price": candidate.entry_price,
        "stop_price": candidate.stop_price,
        "state": SignalState.PENDING,
        "trading_date": get_new_york_date(created_at),
        "expires_at": created_at + SIGNAL_LIFETIME,
    }
    signal = Signal(created_at=created_at, **values | overrides)
    session.add(signal)
    session.commit()
    return signal


def create_outcome(session, candidate, net_r):
    outcome = CandidateOutcome(
        candidate_id=candidate.id,
        setup=candidate.setup,
        confidence=candidate.confidence,
        is_recheck=candidate.is_recheck,
        reason=OutcomeReason.FIFTH_CLOSE,
        exit_price=float(candidate.entry_price),
        exited_at=candidate.created_at,
        net_r=net_r,
    )
    session.add(outcome)
    session.commit()
    return outcome
