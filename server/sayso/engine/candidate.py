"""What the engine hands to the rest of the server."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sayso.engine.setups import Setup


@dataclass(frozen=True)
class Factor:
    """One feature's effect on the confidence. `label` and `detail` are shown to users."""

    feature: str
    label: str
    detail: str
    # Signed, on the scale of the confidence: 0.012 raised it by 1.2 percentage points.
    contribution: float


@dataclass(frozen=True)
class EngineCandidate:
    symbol: str
    setup: Setup
    # The end of the bar whose close is `entry_price`.
    triggered_at: datetime
    entry_price: Decimal
    stop_price: Decimal
    confidence: float
    # A feature that could not be measured is absent.
    features: dict[str, float]
    factors: tuple[Factor, ...]
    # The first sentence of `reasoning`.
    headline: str
    reasoning: str
    model_version: str
