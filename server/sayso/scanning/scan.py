"""The minute scan. The engine runs once, for all users."""

from datetime import datetime

import structlog
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.core.runtime import Runtime
from sayso.engine import load_model, scan_market
from sayso.market_data.calendar import MarketStatus, get_market_status
from sayso.market_data.provider import MarketDataError
from sayso.scanning.charts import load_charts
from sayso.scanning.engine_input import (
    count_current_symbols,
    load_daily_context,
    refresh_session_bars,
)
from sayso.scanning.fan_out import plan_fan_out, start_fan_out
from sayso.scanning.models import Scan
from sayso.signals.candidates import store_candidate
from sayso.signals.models import Candidate
from sayso.signals.queries import list_selected_symbols

logger = structlog.get_logger()


def run_scan(runtime: Runtime) -> list[Candidate]:
    """Scan the current minute, fan out its candidates and return them."""
    market = get_market_status(runtime)
    minute = market.at.replace(second=0, microsecond=0)
    if not market.is_open or not claim_minute(runtime, minute):
        return []
    try:
        candidates = select_candidates(runtime, market, minute)
    except MarketDataError:
        logger.exception("scan_market_data_failed", minute=minute.isoformat())
        with runtime.session_factory.begin() as session:
            finish_scan(session, minute, symbol_count=0, now=runtime.clock.get_time())
        return []
    if candidates:
        start_fan_out(runtime)
    return candidates


def claim_minute(runtime: Runtime, minute: datetime) -> bool:
    statement = insert(Scan).values(minute=minute).on_conflict_do_nothing().returning(Scan.minute)
    with runtime.session_factory.begin() as session:
        return session.scalar(statement) is not None


def select_candidates(runtime: Runtime, market: MarketStatus, minute: datetime) -> list[Candidate]:
    """Run the engine, and commit its candidates together with the plan of their fan-out."""
    context = load_daily_context(runtime, market.session)
    bars = refresh_session_bars(runtime, market.session, market.at)
    with runtime.session_factory() as session:
        selected_symbols = list_selected_symbols(session, market.session.date)
    results = scan_market(bars, context, load_model(), selected_symbols)
    charts = load_charts(runtime, results, bars)
    with runtime.session_factory.begin() as session:
        stored_candidates = [
            store_candidate(session, result, charts[result.symbol], market.at, is_recheck=False)
            for result in results
        ]
        candidates = [candidate for candidate in stored_candidates if candidate]
        if candidates:
            plan_fan_out(session, candidates[0].triggered_at, runtime.settings.fan_out_batch_size)
        finish_scan(session, minute, count_current_symbols(bars), runtime.clock.get_time())
    return candidates


def finish_scan(session: Session, minute: datetime, symbol_count: int, now: datetime) -> None:
    session.execute(
        update(Scan).where(Scan.minute == minute).values(symbol_count=symbol_count, finished_at=now)
    )
