import uuid
from datetime import datetime
from typing import Literal, Self

from pydantic import Field

from sayso.core.schemas import ResponseSchema
from sayso.market_data.calendar import MarketStatus
from sayso.signals.models import SignalState


class SignalOutcome(ResponseSchema):
    """A signal's state after a request to decide on it."""

    id: uuid.UUID
    state: SignalState
    reason: str | None
    qty: int


class HypotheticalRecord(ResponseSchema):
    """How proposals ended at their stop or fifth close, after costs, had all been approved."""

    source: Literal["hypothetical"] = "hypothetical"
    sample_size: int
    win_count: int
    win_rate: float | None = Field(description="Null with too little history.")
    mean_net_r: float | None = Field(
        description="The mean result in multiples of the risk. Null with too little history."
    )


class MarketHours(ResponseSchema):
    is_open: bool
    next_open_at: datetime
    closes_at: datetime | None = Field(description="Null while the market is closed.")

    @classmethod
    def from_status(cls, market: MarketStatus) -> Self:
        closes_at = market.closes_at if market.is_open else None
        return cls(is_open=market.is_open, next_open_at=market.next_open_at, closes_at=closes_at)
