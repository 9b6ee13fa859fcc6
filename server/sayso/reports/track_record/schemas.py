from typing import Literal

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


class RateInterval(ResponseSchema):
    low: float
    high: float


class CalibrationBin(ResponseSchema):
    """The proposals with a stated confidence from `minConfidence` to `maxConfidence`."""

    min_confidence: float
    max_confidence: float
    mean_confidence: float | None = Field(description="Null with too little history.")
    win_rate_interval: RateInterval | None = Field(
        description="The 95% interval. Null with too little history."
    )
    record: HypotheticalRecord


class BacktestRecord(ResponseSchema):
    """The engine's walk-forward results on past bars."""

    source: Literal["backtest"] = "backtest"
    sample_size: int
    win_rate: float
    mean_net_r: float
    random_entry_mean_net_r: float
    beats_random_entries: bool = Field(description="The excess R's interval lies above 0.")


class TrackRecord(ResponseSchema):
    active_mode: TradingMode
    min_sample_size: int
    realized: list[RealizedRecord]
    decisions: list[DecisionRecord] = Field(description="The proposals that this user received.")
    setups: list[SetupRecord] = Field(description="All candidates that the scan selected.")
    calibration: list[CalibrationBin] = Field(description="All candidates that the scan selected.")
    backtest: BacktestRecord
