"""The confidence model."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ConfidenceModel:
    version: str
    base_rate: float


def load_model() -> ConfidenceModel:
    """The measured win rate of the four setups."""
    return ConfidenceModel(version="base-rate", base_rate=0.51)
