import uuid
from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base


class Scan(Base):
    """One minute's scan. Inserting the row claims the minute against a second scheduler."""

    __tablename__ = "scans"

    minute: Mapped[datetime] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime | None]
    # The symbols that had a current bar. 0 means that market data was delayed or unavailable.
    symbol_count: Mapped[int] = mapped_column(server_default="0")


class FanOutBatch(Base):
    """A range of users that has yet to be offered a scan's candidates. Fan-out deletes it."""

    __tablename__ = "fan_out_batches"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # The `triggered_at` of the scan's candidates.
    triggered_at: Mapped[datetime]
    start_user_id: Mapped[uuid.UUID]
    # Exclusive.
    end_user_id: Mapped[uuid.UUID]
