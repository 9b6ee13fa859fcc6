"""The confidence model: LightGBM trees followed by Platt calibration."""

import json
from dataclasses import asdict, dataclass
from datetime import date
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING

import numpy as np

from sayso.engine.bars import FloatArray
from sayso.engine.features import FeatureTable

if TYPE_CHECKING:
    from lightgbm import Booster

SHIPPED_MODEL_DIRECTORY = Path(__file__).parent / "shipped_model"
TREES_FILE_NAME = "trees.txt"
METADATA_FILE_NAME = "metadata.json"
CONFIDENCE_DECIMALS = 4


@dataclass(frozen=True)
class Calibration:
    slope: float
    intercept: float

    def compute_probability(self, raw_scores: FloatArray) -> FloatArray:
        odds: FloatArray = np.exp(self.slope * raw_scores + self.intercept)
        return odds / (1 + odds)


@dataclass(frozen=True)
class ConfidenceModel:
    version: str
    booster: "Booster"
    calibration: Calibration
    min_confidence: float
    # The win rate of the training candidates.
    base_rate: float
    trained_through: date

    def predict_confidence(self, features: FeatureTable) -> FloatArray:
        """The probability that net R is above 0 at the stop or the fifth close."""
        raw_scores = predict_raw_scores(self.booster, features)
        return np.round(self.calibration.compute_probability(raw_scores), CONFIDENCE_DECIMALS)

    def compute_contributions(self, features: dict[str, float]) -> dict[str, float]:
        """Each feature's SHAP value, converted from log-odds to confidence.

        The conversion uses the sigmoid's gradient at the average candidate. Between confidences
        of 0.4 and 0.6 the sigmoid is straight to within 0.002.
        """
        names = self.booster.feature_name()
        row = np.array([[features.get(name, np.nan) for name in names]])
        shap_values = np.asarray(self.booster.predict(row, pred_contrib=True, num_threads=1))[0]
        average = self.calibration.compute_probability(shap_values[-1])
        gradient = self.calibration.slope * average * (1 - average)
        return dict(zip(names, (gradient * shap_values[:-1]).tolist(), strict=True))


def predict_raw_scores(booster: "Booster", features: FeatureTable) -> FloatArray:
    matrix = np.column_stack([features[name] for name in booster.feature_name()])
    if len(matrix) == 0:
        return np.empty(0)
    # OpenMP's thread pool does not survive the fork of a Celery worker.
    return np.asarray(booster.predict(matrix, raw_score=True, num_threads=1))


@cache
def load_model(model_directory: Path = SHIPPED_MODEL_DIRECTORY) -> ConfidenceModel:
    # Imported here because it takes over a second, and most processes never score.
    from lightgbm import Booster

    metadata = json.loads((model_directory / METADATA_FILE_NAME).read_text())
    return ConfidenceModel(
        version=metadata["version"],
        booster=Booster(model_str=(model_directory / TREES_FILE_NAME).read_text()),
        calibration=Calibration(**metadata["calibration"]),
        min_confidence=metadata["min_confidence"],
        base_rate=metadata["base_rate"],
        trained_through=date.fromisoformat(metadata["trained_through"]),
    )


def save_model(model: ConfidenceModel, model_directory: Path, training: dict[str, object]) -> None:
    """`training` describes the data and the evaluation, for readers of the metadata."""
    metadata = {
        "version": model.version,
        "features": model.booster.feature_name(),
        "calibration": asdict(model.calibration),
        "min_confidence": model.min_confidence,
        "base_rate": model.base_rate,
        "trained_through": model.trained_through.isoformat(),
        "training": training,
    }
    model_directory.mkdir(parents=True, exist_ok=True)
    (model_directory / TREES_FILE_NAME).write_text(model.booster.model_to_string())
    (model_directory / METADATA_FILE_NAME).write_text(json.dumps(metadata, indent=2) + "\n")
