import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.core.settings import Settings
from sayso.reports.signal_feed.details import UserDay, describe_signals, load_user_day
from sayso.reports.signal_feed.schemas import ExpiredSignalSummary, SignalFeed, SignalQuota
from sayso.scanning.check_again import can_check_again
from sayso.scanning.market_rules import check_data_freshness, check_market_hours
from sayso.scanning.models import Scan
from sayso.scanning.queries import find_last_scan
from sayso.signals.models import Candidate, SignalState
from sayso.signals.queries import find_latest_candidate
from sayso.signals.schemas import MarketHours
from sayso.trading.limits.blocks import Block
from sayso.trading.limits.checks import find_candidate_block, find_proposal_block
from sayso.trading.limits.trader_state import TraderState

ACTIVE_STATES = (SignalState.PENDING, SignalState.APPROVED)
MAX_EXPIRED_SIGNAL_COUNT = 5


def build_signal_feed(runtime: Runtime, session: Session, user_id: uuid.UUID) -> SignalFeed:
    day = load_user_day(runtime, session, user_id)
    market = day.market
    signals = [signal for signal in day.signals if signal.get_state_at(market.at) in ACTIVE_STATES]
    has_pending = any(signal.state is SignalState.PENDING for signal in signals)
    last_scan = find_last_scan(session)
    return SignalFeed(
        signals=describe_signals(runtime, session, day, signals) if signals else [],
        expired_today=list_checkable_signals(session, day),
        market=MarketHours.from_status(market),
        last_scan_at=last_scan.finished_at if last_scan else None,
        scanned_symbol_count=last_scan.symbol_count if last_scan else 0,
        empty_reason=(
            None if has_pending else find_empty_reason(session, runtime.settings, day, last_scan)
        ),
        quota=build_quota(day.trader),
    )


def find_empty_reason(
    session: Session, settings: Settings, day: UserDay, last_scan: Scan | None
) -> Block | None:
    return (
        check_market_hours(day.market)
        or find_proposal_block(day.trader, settings)
        or check_data_freshness(day.market, last_scan)
        or find_latest_candidate_block(session, day)
    )


def find_latest_candidate_block(session: Session, day: UserDay) -> Block | None:
    """Return why the user was not offered the day's latest candidate."""
    candidate = find_latest_candidate(session, day.market.session.date)
    if candidate is None or candidate.symbol in day.trader.proposed_symbols:
        return None
    return find_candidate_block(day.trader, candidate)


def list_checkable_signals(session: Session, day: UserDay) -> list[ExpiredSignalSummary]:
    """Return each symbol's latest signal if it can be checked again, newest first."""
    latest_by_symbol = {signal.symbol: signal for signal in day.signals}
    signals = [
        signal
        for signal in reversed(day.signals)
        if signal is latest_by_symbol[signal.symbol]
        and can_check_again(signal, day.signals, day.market)
    ][:MAX_EXPIRED_SIGNAL_COUNT]
    rows = session.execute(
        select(Candidate.id, Candidate.setup).where(
            Candidate.id.in_([signal.candidate_id for signal in signals])
        )
    )
    setup_name_by_candidate_id = {row.id: row.setup.display_name for row in rows}
    return [
        ExpiredSignalSummary(
            id=signal.id,
            symbol=signal.symbol,
            setup_name=setup_name_by_candidate_id[signal.candidate_id],
            expires_at=signal.expires_at,
        )
        for signal in signals
    ]


def build_quota(trader: TraderState) -> SignalQuota | None:
    limit = trader.daily_signal_limit
    if limit is None:
        return None
    return SignalQuota(limit=limit, used_count=min(trader.signal_count_today, limit))
