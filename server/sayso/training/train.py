"""The training run: label, evaluate, run the null control, then fit on everything."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from itertools import pairwise
from pathlib import Path

from sayso.engine.model import ConfidenceModel, save_model
from sayso.training.dataset import build_dataset, get_candidates, merge_datasets
from sayso.training.errors import HistoryError
from sayso.training.fitting import fit_model
from sayso.training.history import MarketHistory
from sayso.training.metrics import Metrics, compute_metrics
from sayso.training.null_control import randomize_direction
from sayso.training.walk_forward import evaluate_walk_forward


@dataclass(frozen=True)
class TrainingResult:
    model: ConfidenceModel
    walk_forward: Metrics
    null_controls: list[Metrics]


def train_and_save_model(
    histories: Sequence[MarketHistory], output_directory: Path, null_run_count: int
) -> TrainingResult:
    _check_disjoint_periods(histories)
    dataset = merge_datasets([build_dataset(history) for history in histories])
    walk_forward = compute_metrics(evaluate_walk_forward(dataset))
    null_controls = [_run_null_control(histories, run) for run in range(null_run_count)]
    candidates = get_candidates(dataset.breakouts)
    model = fit_model(candidates)
    training = {
        "data": [_describe_history(history) for history in histories],
        "candidate_count": len(candidates),
        "walk_forward": asdict(walk_forward),
        "null_controls": [{"auc": run.auc, "excess_r": run.excess_r} for run in null_controls],
    }
    save_model(model, output_directory, training)
    return TrainingResult(model, walk_forward, null_controls)


def _check_disjoint_periods(histories: Sequence[MarketHistory]) -> None:
    for earlier, later in pairwise(sorted(history.session_dates for history in histories)):
        if later[0] <= earlier[-1]:
            raise HistoryError(
                f"Two data directories both cover {later[0]}. Put the symbols of one period in "
                "one directory."
            )


def _run_null_control(histories: Sequence[MarketHistory], run_index: int) -> Metrics:
    first_seed = run_index * len(histories)
    datasets = [
        build_dataset(randomize_direction(history, seed))
        for seed, history in enumerate(histories, start=first_seed)
    ]
    return compute_metrics(evaluate_walk_forward(merge_datasets(datasets)))


def _describe_history(history: MarketHistory) -> dict[str, str]:
    return {
        "first_date": history.session_dates[0].isoformat(),
        "last_date": history.session_dates[-1].isoformat(),
        "symbols": " ".join(history.minutes.symbols),
    }
