from pydantic import Field

from sayso.core.schemas import Money, ResponseSchema
from sayso.core.trading_mode import TradingMode
from sayso.engine import Setup
from sayso.signals.records import DecisionGroup
from sayso.signals.schemas import HypotheticalRecord


class RealizedRecord(ResponseSchema):
    """The user's closed positions in one mode."""

    mode: TradingMode
    trade_count: int = 0
    win_count: int = 0
    loss_count: int = 0
    realized_pl: Money
    win_rate: float | None = None
    average_gain: Money | None = None
    average_loss: Money | None = Field(default=None, description="Negative.")


class DecisionRecord(ResponseSchema):
    decision: DecisionGroup
    record: HypotheticalRecord


class SetupRecord(ResponseSchema):
    setup: Setup
    setup_name: str
    record: HypotheticalRecord


class CalibrationBin(ResponseSchema):
    """The proposals with a confidence from `minConfidence` to below `maxConfidence`."""

    min_confidence: float
    max_confidence: float
    mean_confidence: float | None = Field(description="Null with too little history.")
    win_rate_margin: float | None = Field(
        description="Half the width of the win rate's 95% interval. Null with too little history."
    )
    record: HypotheticalRecord


class TrackRecord(ResponseSchema):
    active_mode: TradingMode
    min_sample_size: int
    realized: list[RealizedRecord]
    decisions: list[DecisionRecord] = Field(description="The proposals that this user received.")
    setups: list[SetupRecord] = Field(description="All candidates that the scan selected.")
    calibration: list[CalibrationBin] = Field(description="All candidates that the scan selected.")
