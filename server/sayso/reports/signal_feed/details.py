"""Builds the full description of signals, with a fixed number of queries."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from sayso.core.clock import get_new_york_date
from sayso.core.runtime import Runtime
from sayso.engine import get_company_name
from sayso.market_data.calendar import MarketStatus, get_market_status
from sayso.market_data.prices import get_cached_prices
from sayso.reports.signal_feed.figures import build_factors, compute_figures, compute_fraction
from sayso.reports.signal_feed.schemas import SignalResponse
from sayso.scanning.check_again import can_check_again
from sayso.signals.errors import QuantityTooLargeError
from sayso.signals.models import Candidate, Signal, SignalState
from sayso.signals.queries import get_user_signal, list_signals_of_day
from sayso.signals.records import load_engine_record
from sayso.signals.withdrawal import TIMEOUT_REASON
from sayso.trading.enums import OrderRole, OrderStatus
from sayso.trading.limits.trader_state import TraderState, load_trader_state
from sayso.trading.models import Order, Position


@dataclass(frozen=True)
class UserDay:
    market: MarketStatus
    trader: TraderState
    # Oldest first.
    signals: list[Signal]


@dataclass(frozen=True)
class SignalLinks:
    candidate: Candidate
    order_status: OrderStatus | None
    position_id: uuid.UUID | None


def load_user_day(runtime: Runtime, session: Session, user_id: uuid.UUID) -> UserDay:
    market = get_market_status(runtime)
    return UserDay(
        market=market,
        trader=load_trader_state(session, user_id, market.at),
        signals=list_signals_of_day(session, user_id, get_new_york_date(market.at)),
    )


def describe_signal(
    runtime: Runtime,
    session: Session,
    user_id: uuid.UUID,
    signal_id: uuid.UUID,
    qty: int | None = None,
) -> SignalResponse:
    """`qty` gives the figures for fewer shares than proposed."""
    day = load_user_day(runtime, session, user_id)
    signal = get_user_signal(session, user_id, signal_id)
    if qty is not None and qty > signal.qty:
        raise QuantityTooLargeError(field="qty")
    return describe_signals(runtime, session, day, [signal], qty)[0]


def describe_signals(
    runtime: Runtime,
    session: Session,
    day: UserDay,
    signals: Sequence[Signal],
    qty: int | None = None,
) -> list[SignalResponse]:
    links_by_signal_id = load_links(session, signals)
    setup_totals = load_engine_record(runtime, session).totals_by_setup
    last_prices = get_cached_prices(runtime, [signal.symbol for signal in signals])
    responses = []
    for signal in signals:
        links = links_by_signal_id[signal.id]
        candidate = links.candidate
        state = signal.get_state_at(day.market.at)
        account = day.trader.account if state is SignalState.PENDING else None
        stop_distance = signal.entry_price - signal.stop_price
        response = SignalResponse(
            **dict(compute_figures(signal, qty or signal.qty, account)),
            id=signal.id,
            source_signal_id=signal.source_signal_id,
            mode=signal.mode,
            is_sample=signal.connection_id is None,
            symbol=signal.symbol,
            company_name=get_company_name(signal.symbol),
            max_qty=signal.qty,
            entry_price=signal.entry_price,
            stop_price=signal.stop_price,
            stop_distance_fraction=compute_fraction(stop_distance, signal.entry_price),
            last_price=last_prices.get(signal.symbol) if state is SignalState.PENDING else None,
            setup=candidate.setup,
            setup_name=candidate.setup.display_name,
            setup_record=setup_totals[candidate.setup],
            confidence=candidate.confidence,
            headline=candidate.headline,
            reasoning=candidate.reasoning,
            factors=build_factors(candidate),
            chart=candidate.chart_points,
            state=state,
            reason=signal.reason if state is signal.state else TIMEOUT_REASON,
            order_status=links.order_status,
            position_id=links.position_id,
            can_check_again=can_check_again(signal, day.signals, day.market),
            created_at=signal.created_at,
            expires_at=signal.expires_at,
        )
        responses.append(response)
    return responses


def load_links(session: Session, signals: Sequence[Signal]) -> dict[uuid.UUID, SignalLinks]:
    rows = session.execute(
        select(Signal.id, Candidate, Order.status, Position.id)
        .join_from(Signal, Candidate)
        .outerjoin(Order, and_(Order.signal_id == Signal.id, Order.role == OrderRole.ENTRY))
        .outerjoin(Position, Position.signal_id == Signal.id)
        .where(Signal.id.in_([signal.id for signal in signals]))
    )
    return {
        signal_id: SignalLinks(candidate, order_status, position_id)
        for signal_id, candidate, order_status, position_id in rows
    }
