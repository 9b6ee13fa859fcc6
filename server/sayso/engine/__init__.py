"""The signal engine: arrays in, candidates out. It uses no database, network or clock."""

from sayso.engine.bars import BarLike, SessionBars, build_session_bars
from sayso.engine.candidate import EngineCandidate, Factor
from sayso.engine.context import (
    DAILY_HISTORY_SESSION_COUNT,
    OPENING_HISTORY_SESSION_COUNT,
    OPENING_RANGE_MINUTES,
    DailyContext,
    build_daily_context,
)
from sayso.engine.model import ConfidenceModel, load_model
from sayso.engine.outcome import (
    HOLDING_SESSION_COUNT,
    Outcome,
    OutcomeReason,
    TradePlan,
    TradeProgress,
    advance_trade,
)
from sayso.engine.scan import recheck_setup, scan_market
from sayso.engine.setups import Setup
from sayso.engine.universe import DEFAULT_UNIVERSE, MARKET_SYMBOL, get_company_name

__all__ = [
    "DAILY_HISTORY_SESSION_COUNT",
    "DEFAULT_UNIVERSE",
    "HOLDING_SESSION_COUNT",
    "MARKET_SYMBOL",
    "OPENING_HISTORY_SESSION_COUNT",
    "OPENING_RANGE_MINUTES",
    "BarLike",
    "ConfidenceModel",
    "DailyContext",
    "EngineCandidate",
    "Factor",
    "Outcome",
    "OutcomeReason",
    "SessionBars",
    "Setup",
    "TradePlan",
    "TradeProgress",
    "advance_trade",
    "build_daily_context",
    "build_session_bars",
    "get_company_name",
    "load_model",
    "recheck_setup",
    "scan_market",
]
