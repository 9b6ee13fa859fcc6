"""Fitting and calibrating the confidence model."""

import hashlib

import lightgbm
import numpy as np
import pandas as pd
from sklearn.linear_model import LogisticRegression

from sayso.engine.model import Calibration, ConfidenceModel, predict_raw_scores
from sayso.training.dataset import get_feature_table

# Each model input and its monotone constraint. A sign encodes a well-known effect (high-volume
# premium, momentum, short-term reversal), which the trees may ignore but not invert.
MONOTONE_CONSTRAINTS = {
    "relative_volume": 1,
    "breakout_volume": 1,
    "relative_strength_percent": 1,
    "gap_atr": 0,
    "three_day_change_atr": -1,
    "trend_atr": 1,
    "atr_percent": 0,
    "vwap_distance_atr": 0,
    "market_trend_percent": 0,
}
# All candidates of a period share the market's state, so a split on it has far fewer independent
# observations than LightGBM assumes. Its gain is discounted accordingly.
SPLIT_GAIN_WEIGHTS = {"market_trend_percent": 0.2}
TREE_COUNT = 150
# The labels are almost all noise, so each tree is a single split.
LIGHTGBM_PARAMETERS = {
    "objective": "binary",
    "num_leaves": 2,
    "learning_rate": 0.02,
    "lambda_l2": 50,
    "feature_fraction": 0.5,
    "feature_contri": [SPLIT_GAIN_WEIGHTS.get(name, 1.0) for name in MONOTONE_CONSTRAINTS],
    "monotone_constraints": list(MONOTONE_CONSTRAINTS.values()),
    # A missing feature counts as 0. A branch of its own would learn when the data lacked SPY.
    "use_missing": False,
    "deterministic": True,
    "force_col_wise": True,
    "num_threads": 1,
    "seed": 0,
    "verbosity": -1,
}
MIN_LEAF_FRACTION = 0.05
# A label spans at most 8 calendar days. The other 6 are the embargo.
PURGE_INTERVAL = pd.Timedelta(days=14)
CALIBRATION_FOLD_COUNT = 5
# Above 0, so that calibration keeps the ranking; at most 1, so that it never inflates a score.
CALIBRATION_SLOPE_BOUNDS = (0.1, 1.0)
# A period's win rate largely reflects that period's market, so it is shrunk towards 0.5.
BASE_RATE_WEIGHT = 0.5
SELECTED_FRACTION = 0.5


def fit_model(candidates: pd.DataFrame) -> ConfidenceModel:
    booster = _fit_booster(candidates)
    raw_scores = predict_raw_scores(booster, get_feature_table(candidates))
    slope = _estimate_calibration_slope(candidates)
    base_rate = (candidates["net_r"] > 0).mean()
    base_log_odds = BASE_RATE_WEIGHT * np.log(base_rate / (1 - base_rate))
    intercept = float(base_log_odds - slope * raw_scores.mean())
    calibration = Calibration(round(slope, 6), round(intercept, 6))
    min_confidence = np.quantile(calibration.compute_probability(raw_scores), 1 - SELECTED_FRACTION)
    trained_through = candidates["session_date"].max().date()
    digest = hashlib.sha256(f"{booster.model_to_string()}{calibration}".encode()).hexdigest()
    return ConfidenceModel(
        version=f"{trained_through:%Y%m%d}-{digest[:8]}",
        booster=booster,
        calibration=calibration,
        min_confidence=round(float(min_confidence), 4),
        base_rate=round(float(base_rate), 4),
        trained_through=trained_through,
    )


def _fit_booster(candidates: pd.DataFrame) -> lightgbm.Booster:
    dataset = lightgbm.Dataset(candidates[list(MONOTONE_CONSTRAINTS)], candidates["net_r"] > 0)
    min_leaf_size = int(MIN_LEAF_FRACTION * len(candidates))
    parameters = LIGHTGBM_PARAMETERS | {"min_data_in_leaf": min_leaf_size}
    return lightgbm.train(parameters, dataset, TREE_COUNT)


def _estimate_calibration_slope(candidates: pd.DataFrame) -> float:
    """Platt's slope, fitted on scores of purged blocks that each booster did not train on."""
    dates = candidates["session_date"]
    scores = np.empty(len(candidates))
    date_order = np.argsort(dates.to_numpy(), kind="stable")
    for indexes in np.array_split(date_order, CALIBRATION_FOLD_COUNT):
        block = candidates.iloc[indexes]
        first_date, last_date = block["session_date"].min(), block["session_date"].max()
        others = candidates[~dates.between(first_date - PURGE_INTERVAL, last_date + PURGE_INTERVAL)]
        booster = _fit_booster(others)
        # Without centring, a block with many wins would get low scores merely for being left out.
        mean_score = predict_raw_scores(booster, get_feature_table(others)).mean()
        scores[indexes] = predict_raw_scores(booster, get_feature_table(block)) - mean_score
    regression = LogisticRegression().fit(scores[:, None], candidates["net_r"] > 0)
    return float(np.clip(regression.coef_[0, 0], *CALIBRATION_SLOPE_BOUNDS))
