from datetime import datetime

from sayso.event_log.models import LogEventKind
from sayso.event_log.recording import NewLogEvent
from sayso.signals.models import Signal


def build_signal_event(
    signal: Signal, kind: LogEventKind, summary: str, detail: str, at: datetime
) -> NewLogEvent:
    return NewLogEvent(
        user_id=signal.user_id,
        mode=signal.mode,
        connection_id=signal.connection_id,
        kind=kind,
        ref_id=signal.id,
        signal_id=signal.id,
        summary=summary,
        detail=detail,
        symbol=signal.symbol,
        qty=signal.qty,
        price=signal.entry_price,
        at=at,
    )


def format_share_count(qty: int) -> str:
    return "1 share" if qty == 1 else f"{qty:,} shares"
