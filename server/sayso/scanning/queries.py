from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayso.scanning.models import Scan


def find_last_scan(session: Session) -> Scan | None:
    return session.scalar(
        select(Scan).where(Scan.finished_at.is_not(None)).order_by(Scan.minute.desc()).limit(1)
    )


def find_last_minute_with_data(session: Session) -> datetime | None:
    """Return the minute of the last scan that had current bars."""
    return session.scalar(select(func.max(Scan.minute)).where(Scan.symbol_count > 0))
