"""Follows every candidate to its stop or its fifth close, whatever users decided."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from math import prod

from sqlalchemy import select, update

from sayso.core.clock import get_new_york_date
from sayso.core.runtime import Runtime
from sayso.engine import HOLDING_SESSION_COUNT, TradePlan, TradeProgress, advance_trade
from sayso.engine.bars import ONE_MINUTE
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.calendar import list_trading_sessions
from sayso.market_data.corporate_actions import get_corporate_actions
from sayso.market_data.types import Bar, Split, Timeframe, TradingDay
from sayso.signals.models import Candidate, CandidateOutcome
from sayso.signals.records import refresh_engine_record

# An outcome is final, so it waits for bar corrections and for a feed that is 15 minutes behind.
SETTLEMENT_DELAY = timedelta(minutes=20)
# Enough calendar days to hold HOLDING_SESSION_COUNT sessions around any holiday.
HOLDING_SPAN = timedelta(days=14)


@dataclass(frozen=True)
class OpenTrade:
    candidate: Candidate
    progress: TradeProgress
    next_bar_at: datetime
    holding_days: list[TradingDay]

    @property
    def plan(self) -> TradePlan:
        return TradePlan(
            proposed_at=self.candidate.triggered_at,
            entry_price=float(self.candidate.entry_price),
            stop_price=float(self.candidate.stop_price),
            fifth_close_at=self.holding_days[-1].closes_at,
        )


def follow_outcomes(runtime: Runtime) -> None:
    settled_at = runtime.clock.get_time() - SETTLEMENT_DELAY
    # One request serves the trades that are equally far along; a halted symbol gets its own.
    trades_by_hour: defaultdict[datetime, list[OpenTrade]] = defaultdict(list)
    for trade in list_open_trades(runtime, settled_at):
        trades_by_hour[trade.next_bar_at.replace(minute=0)].append(trade)
    for trades in trades_by_hour.values():
        advance_trades(runtime, trades, settled_at)
    finalize_stopped_trades(runtime, settled_at)
    refresh_engine_record(runtime)


def finalize_stopped_trades(runtime: Runtime, settled_at: datetime) -> None:
    with runtime.session_factory.begin() as session:
        session.execute(
            update(CandidateOutcome)
            .where(CandidateOutcome.next_bar_at <= settled_at, CandidateOutcome.net_r.is_not(None))
            .values(next_bar_at=None)
        )


def list_open_trades(runtime: Runtime, settled_at: datetime) -> list[OpenTrade]:
    with runtime.session_factory() as session:
        rows = session.execute(
            select(Candidate, CandidateOutcome)
            .join(CandidateOutcome)
            .where(CandidateOutcome.next_bar_at <= settled_at, CandidateOutcome.net_r.is_(None))
        ).all()
    return [
        OpenTrade(
            candidate=candidate,
            progress=TradeProgress(outcome.fill_price, outcome.last_price),
            next_bar_at=outcome.next_bar_at,
            holding_days=list_holding_days(runtime, candidate.trading_date),
        )
        for candidate, outcome in rows
        if outcome.next_bar_at
    ]


def list_holding_days(runtime: Runtime, first_date: date) -> list[TradingDay]:
    days = list_trading_sessions(runtime, first_date, first_date + HOLDING_SPAN)
    return days[:HOLDING_SESSION_COUNT]


def advance_trades(runtime: Runtime, trades: Sequence[OpenTrade], settled_at: datetime) -> None:
    symbols = {trade.candidate.symbol for trade in trades}
    provider = create_market_data_provider(runtime.http_client, runtime.settings)
    bars_by_symbol = provider.get_bars(
        symbols,
        Timeframe.ONE_MINUTE,
        start=min(trade.next_bar_at for trade in trades),
        end=min(settled_at, max(trade.plan.fifth_close_at for trade in trades)),
    )
    actions_by_symbol = get_corporate_actions(runtime, symbols)
    today = get_new_york_date(runtime.clock.get_time())
    for trade in trades:
        # A split that is not known would look like a gap through the stop, so the trade waits.
        if actions := actions_by_symbol.get(trade.candidate.symbol):
            split_ratio = compute_split_ratio(actions.splits, trade.candidate.trading_date, today)
            bars = [
                scale_prices(bar, split_ratio)
                for bar in bars_by_symbol.get(trade.candidate.symbol, [])
                if is_held_bar(bar, trade, settled_at)
            ]
            apply_bars(runtime, trade, bars, settled_at)


def is_held_bar(bar: Bar, trade: OpenTrade, settled_at: datetime) -> bool:
    """A stop order works in regular hours only."""
    is_new = trade.next_bar_at <= bar.starts_at <= settled_at - ONE_MINUTE
    return is_new and any(day.is_open_at(bar.starts_at) for day in trade.holding_days)


def compute_split_ratio(splits: Sequence[Split], proposal_date: date, today: date) -> float:
    """Return the factor that converts today's adjusted prices to those of `proposal_date`."""
    return prod(float(split.ratio) for split in splits if proposal_date < split.ex_date <= today)


def scale_prices(bar: Bar, ratio: float) -> Bar:
    prices = {name: getattr(bar, name) * ratio for name in ("open", "high", "low", "close")}
    return replace(bar, **prices)


def apply_bars(
    runtime: Runtime, trade: OpenTrade, bars: Sequence[Bar], settled_at: datetime
) -> None:
    progress = advance_trade(trade.plan, trade.progress, bars, settled_at)
    fifth_close_at = trade.plan.fifth_close_at
    if settled_at >= fifth_close_at:
        next_bar_at = None
    elif progress.outcome:
        next_bar_at = fifth_close_at
    else:
        next_bar_at = bars[-1].starts_at + ONE_MINUTE if bars else trade.next_bar_at
    with runtime.session_factory.begin() as session:
        session.execute(
            update(CandidateOutcome)
            .where(
                CandidateOutcome.candidate_id == trade.candidate.id,
                # Of two concurrent runs, the one that has applied more bars is kept.
                CandidateOutcome.next_bar_at <= (next_bar_at or fifth_close_at),
            )
            .values(
                next_bar_at=next_bar_at,
                fill_price=progress.fill_price,
                last_price=progress.last_price,
                **(vars(progress.outcome) if progress.outcome else {}),
            )
        )
