"""Creates signals in bulk, each with its log event, live update and push."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.orm import Session

from sayso.core.bulk_insert import insert_rows
from sayso.core.clock import get_new_york_date
from sayso.core.money import format_money
from sayso.core.trading_mode import TradingMode
from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import NewLogEvent, record_events
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, SocketMessage, add_pushes, add_socket_events
from sayso.notifications.socket_events import SignalNewPayload
from sayso.signals.models import SIGNAL_LIFETIME, Candidate, Signal, SignalState


@dataclass
class Proposal:
    """One user's share of a candidate, before it is stored as a signal."""

    user_id: uuid.UUID
    connection_id: uuid.UUID | None
    mode: TradingMode
    qty: int
    source_signal_id: uuid.UUID | None = None
    id: uuid.UUID = field(default_factory=uuid.uuid4)

    @property
    def account_label(self) -> str:
        return self.mode.capitalize() if self.connection_id else "Sample"


def create_signals(
    session: Session, candidate: Candidate, proposals: Sequence[Proposal], now: datetime
) -> None:
    shared_values = {
        "candidate_id": candidate.id,
        "symbol": candidate.symbol,
        "entry_price": candidate.entry_price,
        "stop_price": candidate.stop_price,
        "state": SignalState.PENDING,
        "trading_date": get_new_york_date(now),
        "created_at": now,
        "expires_at": now + SIGNAL_LIFETIME,
    }
    insert_rows(session, Signal, [shared_values | vars(proposal) for proposal in proposals])
    record_events(session, [build_event(candidate, proposal, now) for proposal in proposals])
    messages = [
        SocketMessage(
            proposal.user_id, SignalNewPayload(message_id=proposal.id, signal_id=proposal.id)
        )
        for proposal in proposals
    ]
    add_socket_events(session, messages, now)


def build_event(candidate: Candidate, proposal: Proposal, now: datetime) -> NewLogEvent:
    return NewLogEvent(
        user_id=proposal.user_id,
        mode=proposal.mode,
        connection_id=proposal.connection_id,
        kind=LogEventKind.PROPOSED,
        ref_id=proposal.id,
        signal_id=proposal.id,
        summary=f"Proposed {candidate.symbol}",
        detail=candidate.setup.display_name,
        symbol=candidate.symbol,
        qty=proposal.qty,
        price=candidate.entry_price,
        at=now,
    )


def add_proposal_pushes(
    session: Session, candidate: Candidate, proposals: Sequence[Proposal], now: datetime
) -> None:
    order_text = f"{candidate.symbol} at ~{format_money(candidate.entry_price)}"
    body = f"Stop {format_money(candidate.stop_price)}. {candidate.headline}"
    messages = [
        PushMessage(
            user_id=proposal.user_id,
            category=PushCategory.PROPOSAL,
            type=PushType.SIGNAL,
            ref_id=proposal.id,
            title=f"{proposal.account_label} · Buy {proposal.qty:,} {order_text}?",
            body=body,
            expires_at=now + SIGNAL_LIFETIME,
        )
        for proposal in proposals
    ]
    add_pushes(session, messages, now)
