"""Proposes an expired signal again, at the current price, if its setup still holds."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.core.runtime import Runtime
from sayso.engine import EngineCandidate, load_model, recheck_setup
from sayso.market_data.calendar import MarketStatus, get_market_status
from sayso.market_data.price_history import PricePoint
from sayso.scanning.charts import load_charts
from sayso.scanning.engine_input import count_current_symbols, load_daily_context, load_recent_bars
from sayso.scanning.errors import CheckAgainUnavailableError, NoNewPriceError, SetupEndedError
from sayso.scanning.fan_out import build_proposal
from sayso.scanning.market_rules import DELAYED_DATA_BLOCK, check_market_hours
from sayso.signals.candidates import store_candidate
from sayso.signals.errors import SignalAlreadyDecidedError
from sayso.signals.locking import lock_users
from sayso.signals.models import Candidate, Signal, SignalState
from sayso.signals.proposals import create_signals
from sayso.signals.queries import get_user_signal, list_signals_of_day
from sayso.trading.limits.blocks import BlockedError
from sayso.trading.limits.checks import find_candidate_block, find_proposal_block
from sayso.trading.limits.trader_state import load_trader_state
from sayso.users.models import User


def check_signal_again(runtime: Runtime, user_id: uuid.UUID, signal_id: uuid.UUID) -> uuid.UUID:
    """Return the id of the new signal. A repeated request returns the same pending one."""
    market = get_market_status(runtime)
    with runtime.session_factory() as session:
        source = get_user_signal(session, user_id, signal_id)
    if not has_expired_today(source, market.at):
        raise CheckAgainUnavailableError
    engine_candidate, chart = evaluate_setup(runtime, market, source.symbol)

    with runtime.session_factory.begin() as session:
        lock_users(session, User.id == user_id)
        signals_today = list_signals_of_day(session, user_id, source.trading_date)
        if unexpired_signal := find_unexpired_signal(signals_today, source.symbol, market.at):
            if unexpired_signal.state is not SignalState.PENDING:
                raise SignalAlreadyDecidedError
            return unexpired_signal.id
        candidate = find_or_store_candidate(session, engine_candidate, chart, market.at)
        if any(signal.candidate_id == candidate.id for signal in signals_today):
            raise NoNewPriceError
        trader = load_trader_state(session, user_id, market.at)
        block = find_proposal_block(trader, runtime.settings)
        if block := block or find_candidate_block(trader, candidate):
            raise BlockedError(block)
        proposal = build_proposal(trader, candidate, source.original_signal_id)
        # No push: the user is looking at the screen.
        create_signals(session, candidate, [proposal], market.at)
    return proposal.id


def can_check_again(signal: Signal, signals_today: list[Signal], market: MarketStatus) -> bool:
    return (
        market.accepts_signals
        and has_expired_today(signal, market.at)
        and find_unexpired_signal(signals_today, signal.symbol, market.at) is None
    )


def has_expired_today(signal: Signal, now: datetime) -> bool:
    is_from_today = signal.trading_date == get_new_york_date(now)
    return is_from_today and signal.get_state_at(now) is SignalState.EXPIRED


def find_unexpired_signal(signals: list[Signal], symbol: str, now: datetime) -> Signal | None:
    """Return the newest of `signals` for `symbol` that is pending or decided."""
    for signal in reversed(signals):
        if signal.symbol == symbol and signal.get_state_at(now) is not SignalState.EXPIRED:
            return signal
    return None


def evaluate_setup(
    runtime: Runtime, market: MarketStatus, symbol: str
) -> tuple[EngineCandidate, list[PricePoint]]:
    if block := check_market_hours(market):
        raise BlockedError(block)
    context = load_daily_context(runtime, market.session)
    bars = load_recent_bars(runtime, market.session, market.at)
    if count_current_symbols(bars) == 0:
        raise BlockedError(DELAYED_DATA_BLOCK)
    engine_candidate = recheck_setup(symbol, bars, context, load_model())
    if engine_candidate is None:
        raise SetupEndedError
    return engine_candidate, load_charts(runtime, [engine_candidate], bars)[symbol]


def find_or_store_candidate(
    session: Session, engine_candidate: EngineCandidate, chart: list[PricePoint], now: datetime
) -> Candidate:
    """Users who check the same symbol in the same minute share one candidate."""
    store_candidate(session, engine_candidate, chart, now, is_recheck=True)
    statement = select(Candidate).filter_by(
        symbol=engine_candidate.symbol, triggered_at=engine_candidate.triggered_at
    )
    return session.scalars(statement).one()
