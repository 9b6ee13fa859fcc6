"""Reads and validates a user's limits for the Limits screen."""

import uuid
from dataclasses import replace
from datetime import datetime, time, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.core.clock import NEW_YORK, get_new_york_date
from sayso.core.errors import InvalidInputError
from sayso.core.money import round_to_cents
from sayso.core.settings import Settings
from sayso.engine import get_company_name
from sayso.engine.context import REGULAR_OPEN
from sayso.market_data.calendar import SESSION_EDGE_DURATION
from sayso.signals.locking import lock_users
from sayso.signals.universe import get_scan_symbols
from sayso.trading.limits.checks import find_proposal_block
from sayso.trading.limits.schemas import (
    LimitsResponse,
    LimitsUpdate,
    LimitUsage,
    LimitValues,
    ProposalWindow,
    ScannedSymbol,
    ScheduleUpdate,
)
from sayso.trading.limits.trader_state import TraderState, load_trader_state
from sayso.trading.limits.user_limits import Schedule, load_user_limits, store_user_limits
from sayso.users.models import User

REGULAR_CLOSE = time(16, tzinfo=NEW_YORK)


def build_limits_response(
    session: Session, settings: Settings, user_id: uuid.UUID, now: datetime
) -> LimitsResponse:
    trader = load_trader_state(session, user_id, now)
    symbols = get_scan_symbols(settings)
    # A symbol that has left the universe is omitted, so that the reply is a valid update.
    muted_symbols = sorted(trader.limits.muted_symbols.intersection(symbols))
    return LimitsResponse(
        limits=LimitValues.model_validate(vars(trader.limits) | {"muted_symbols": muted_symbols}),
        usage=build_usage(trader) if trader.account.connection_id else None,
        block=find_proposal_block(trader, settings),
        proposal_window=get_proposal_window(now),
        scanned_symbols=[
            ScannedSymbol(symbol=symbol, company_name=get_company_name(symbol))
            for symbol in symbols
        ],
    )


def build_usage(trader: TraderState) -> LimitUsage:
    return LimitUsage(
        mode=trader.mode,
        open_position_count=trader.account.open_position_count,
        loss_today=round_to_cents(trader.account.loss_today),
        daily_loss_limit=round_to_cents(trader.daily_loss_limit),
    )


def get_proposal_window(now: datetime) -> ProposalWindow:
    today = get_new_york_date(now)
    return ProposalWindow(
        starts_at=datetime.combine(today, REGULAR_OPEN) + SESSION_EDGE_DURATION,
        ends_at=datetime.combine(today, REGULAR_CLOSE) - SESSION_EDGE_DURATION,
    )


def apply_limits_update(
    session: Session, settings: Settings, user_id: uuid.UUID, update: LimitsUpdate, now: datetime
) -> None:
    # Waits for a fan-out in progress, so that no proposal follows the reply under the old limits.
    lock_users(session, User.id == user_id)
    changes = update.model_dump(include={"is_paused", "max_open_positions"}, exclude_none=True)
    if update.daily_loss_fraction is not None:
        changes["daily_loss_fraction"] = Decimal(f"{update.daily_loss_fraction:.4f}")
    if update.muted_symbols is not None:
        changes["muted_symbols"] = parse_muted_symbols(update.muted_symbols, settings)
    if "schedule" in update.model_fields_set:
        changes["schedule"] = parse_schedule(update.schedule, now) if update.schedule else None
    limits = load_user_limits(session, [user_id])[user_id]
    store_user_limits(session, user_id, replace(limits, **changes))


def parse_muted_symbols(symbols: list[str], settings: Settings) -> frozenset[str]:
    if unknown_symbols := set(symbols).difference(get_scan_symbols(settings)):
        message = f"Sayso doesn’t scan “{min(unknown_symbols)}”, so there is no need to mute it."
        raise InvalidInputError(message, field="mutedSymbols")
    return frozenset(symbols)


def parse_schedule(update: ScheduleUpdate, now: datetime) -> Schedule:
    schedule = Schedule(**update.model_dump())
    if schedule.start_minute == schedule.end_minute:
        raise InvalidInputError("Choose different start and end times.", field="schedule")
    window = get_proposal_window(now)
    minute_count = (window.ends_at - window.starts_at) // timedelta(minutes=1)
    minutes = (window.starts_at + timedelta(minutes=offset) for offset in range(minute_count))
    if not any(schedule.includes_time(minute) for minute in minutes):
        message = "No proposal could arrive in those hours. Include some market hours."
        raise InvalidInputError(message, field="schedule")
    return schedule
