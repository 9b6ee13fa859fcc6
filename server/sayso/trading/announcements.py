"""Log events, socket events and pushes about a trade, added in the caller's transaction."""

import uuid
from datetime import datetime
from decimal import Decimal

from sqlalchemy.orm import Session

from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import NewLogEvent, record_event
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, SocketMessage, add_pushes, add_socket_events
from sayso.notifications.socket_events import PositionUpdatePayload
from sayso.trading.enums import OrderRole
from sayso.trading.models import Order, Position


def log_trade_event(
    session: Session,
    subject: Order | Position,
    kind: LogEventKind,
    summary: str,
    detail: str,
    at: datetime,
    *,
    qty: int | None = None,
    price: Decimal | None = None,
    realized_pl: Decimal | None = None,
    idempotency_key: str | None = None,
) -> None:
    event = NewLogEvent(
        user_id=subject.user_id,
        mode=subject.mode,
        connection_id=subject.connection_id,
        kind=kind,
        ref_id=subject.id,
        signal_id=subject.signal_id,
        symbol=subject.symbol,
        summary=summary,
        detail=detail,
        at=at,
        qty=qty,
        price=price,
        realized_pl=realized_pl,
        idempotency_key=idempotency_key,
    )
    record_event(session, event)


def log_order_event(
    session: Session, order: Order, kind: LogEventKind, detail: str, at: datetime
) -> None:
    verb = "Buy" if order.role is OrderRole.ENTRY else "Sell"
    summary = f"{verb} {order.qty:,} {order.symbol}"
    log_trade_event(session, order, kind, summary, detail, at, qty=order.qty)


def announce_position_update(session: Session, position: Position, now: datetime) -> None:
    payload = PositionUpdatePayload(position_id=position.id)
    add_socket_events(session, [SocketMessage(position.user_id, payload)], now)


def add_signal_push(
    session: Session, user_id: uuid.UUID, signal_id: uuid.UUID, title: str, body: str, now: datetime
) -> None:
    message = PushMessage(user_id, PushCategory.TRADE, PushType.SIGNAL, signal_id, title, body)
    add_pushes(session, [message], now)


def add_position_push(
    session: Session,
    position: Position,
    title: str,
    body: str,
    now: datetime,
    *,
    category: PushCategory = PushCategory.TRADE,
    push_type: PushType = PushType.POSITION,
) -> None:
    message = PushMessage(position.user_id, category, push_type, position.id, title, body)
    add_pushes(session, [message], now)
