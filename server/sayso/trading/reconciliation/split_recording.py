"""Restates a position in post-split shares and prices."""

from datetime import datetime

from sqlalchemy.orm import Session

from sayso.broker.types import round_down_to_increment
from sayso.core.money import CENT, format_money
from sayso.event_log.models import LogEventKind
from sayso.market_data.types import Split
from sayso.signals.log_events import format_share_count
from sayso.trading.announcements import add_position_push, announce_position_update, log_trade_event
from sayso.trading.enums import ExitReason
from sayso.trading.models import Position
from sayso.trading.positions import clear_close_request, release_position
from sayso.trading.reconciliation.splits import compute_split_qty
from sayso.trading.reconciliation.trade import Trade


def record_split(session: Session, position: Position, split: Split, now: datetime) -> None:
    rescale_shares(position, split)
    record_stop_split(session, position, split, now)


def record_stop_split(session: Session, position: Position, split: Split, now: datetime) -> None:
    """Record `split` on a position whose shares are already in post-split units."""
    position.split_adjusted_through = split.ex_date
    rescale_stop(position, split)
    # These were based on the old prices.
    position.target_stop_price = None
    position.alert = None
    position.notified_alerts = []
    if position.close_reason is ExitReason.PRICE_BELOW_STOP:
        clear_close_request(position)

    terms = f"{split.new_rate.normalize():f}-for-{split.old_rate.normalize():f}"
    summary = f"{position.symbol} split {terms}"
    detail = (
        f"Now {format_share_count(position.qty)} · stop {format_money(position.stop_price)}"
        if position.qty
        else "Less than one share is left, which Sayso can’t manage"
    )
    log_trade_event(session, position, LogEventKind.SPLIT_ADJUSTED, summary, detail, now)
    add_position_push(session, position, summary, detail, now)
    announce_position_update(session, position, now)
    if position.qty == 0:
        release_position(session, position, now)


def rescale_shares(position: Position, split: Split) -> None:
    position.qty = compute_split_qty(position.qty, split)
    position.sold_qty = compute_split_qty(position.sold_qty, split)
    position.sold_elsewhere_qty = compute_split_qty(position.sold_elsewhere_qty, split)
    position.avg_entry /= split.ratio
    position.highest_close /= split.ratio
    position.last_price /= split.ratio
    if position.exit_price:
        position.exit_price /= split.ratio


def rescale_stop(position: Position, split: Split) -> None:
    stop_price = position.stop_price * split.old_rate / split.new_rate
    position.stop_price = round_down_to_increment(stop_price)
    position.initial_stop_price /= split.ratio
    if position.previous_stop_price:
        position.previous_stop_price /= split.ratio


def mark_obsolete_stops(trade: Trade, position: Position) -> None:
    """Flag the stops that the brokerage did not rescale. It may round differently by a cent."""
    for stop in trade.stops:
        stop.is_obsolete = abs((stop.stop_price or 0) - position.stop_price) > CENT
