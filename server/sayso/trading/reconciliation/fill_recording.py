"""Books bought and sold shares on a position, and tells the user."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.core.money import format_money, format_signed_money, round_to_cents
from sayso.event_log.models import LogEventKind
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import SocketMessage, add_socket_events
from sayso.notifications.socket_events import ExitPayload
from sayso.signals.models import Signal, SignalState
from sayso.signals.transitions import transition_signals
from sayso.trading.announcements import add_position_push, announce_position_update, log_trade_event
from sayso.trading.enums import ExitReason
from sayso.trading.messages import EXIT_LABELS
from sayso.trading.models import Order, Position
from sayso.trading.positions import end_position
from sayso.trading.reconciliation.outside_sales import OutsideSale


@dataclass(frozen=True)
class Fill:
    """Shares that changed hands since the last recorded fill."""

    qty: int
    price: Decimal
    at: datetime
    # Equal for two attempts to book the same shares, so that the second one fails.
    idempotency_key: str


def record_purchase(
    session: Session, position: Position, entry: Order, fill: Fill, now: datetime
) -> None:
    position.avg_entry = compute_average_price(position.qty, position.avg_entry, fill)
    position.qty += fill.qty
    transition_signals(session, Signal.id == entry.signal_id, SignalState.FILLED, now, reason=None)

    summary = f"Bought {fill.qty:,} {position.symbol} at {format_money(fill.price)}"
    progress = f"Filled {entry.filled_qty:,} of {entry.qty:,}" if entry.unfilled_qty else "Filled"
    detail = f"{progress} · stop {format_money(position.stop_price)}"
    log_fill(session, position, LogEventKind.BOUGHT, summary, detail, fill)
    announce_position_update(session, position, now)
    add_position_push(session, position, summary, detail, now, push_type=PushType.FILL)


def record_sale(
    session: Session, position: Position, reason: ExitReason, fill: Fill, now: datetime
) -> None:
    realized_pl = round_to_cents((fill.price - position.avg_entry) * fill.qty)
    position.realized_pl = (position.realized_pl or 0) + realized_pl
    position.exit_price = compute_average_price(position.sold_qty, position.exit_price, fill)
    position.sold_qty += fill.qty
    position.qty -= fill.qty
    if position.qty == 0:
        end_position(position, reason, fill.at)

    summary = f"Sold {fill.qty:,} {position.symbol} at {format_money(fill.price)}"
    label = EXIT_LABELS[reason]
    log_fill(session, position, LogEventKind.SOLD, summary, label, fill, realized_pl)
    announce_position_update(session, position, now)
    payload = ExitPayload(position_id=position.id, symbol=position.symbol, summary=summary)
    add_socket_events(session, [SocketMessage(position.user_id, payload)], now)
    is_protection_failure = reason is ExitReason.STOP_NOT_ATTACHED
    add_position_push(
        session,
        position,
        summary,
        f"{label} · {format_signed_money(realized_pl)}",
        now,
        category=PushCategory.PROTECTION if is_protection_failure else PushCategory.TRADE,
        push_type=PushType.EXIT,
    )


def record_outside_sale(
    session: Session, position: Position, sale: OutsideSale, now: datetime
) -> None:
    key = f"outside:{position.id}:{position.split_adjusted_through}:{position.sold_elsewhere_qty}"
    position.sold_elsewhere_qty += sale.qty
    position.shortfall_since = None
    fill = Fill(sale.qty, sale.price, sale.at, key)
    record_sale(session, position, ExitReason.SOLD_ELSEWHERE, fill, now)


def compute_average_price(earlier_qty: int, earlier_price: Decimal | None, fill: Fill) -> Decimal:
    total_value = earlier_qty * (earlier_price or 0) + fill.qty * fill.price
    return total_value / (earlier_qty + fill.qty)


def log_fill(
    session: Session,
    position: Position,
    kind: LogEventKind,
    summary: str,
    detail: str,
    fill: Fill,
    realized_pl: Decimal | None = None,
) -> None:
    log_trade_event(
        session,
        position,
        kind,
        summary,
        detail,
        fill.at,
        qty=fill.qty,
        price=fill.price,
        realized_pl=realized_pl,
        idempotency_key=fill.idempotency_key,
    )
