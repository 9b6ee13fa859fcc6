import json
from functools import cache

from sayso.engine.model import METADATA_FILE_NAME, SHIPPED_MODEL_DIRECTORY
from sayso.reports.track_record.schemas import BacktestRecord


@cache
def load_backtest_record() -> BacktestRecord:
    """Read the out-of-sample results that training stored beside the shipped model."""
    metadata = json.loads((SHIPPED_MODEL_DIRECTORY / METADATA_FILE_NAME).read_text())
    results = metadata["training"]["walk_forward"]
    return BacktestRecord(
        sample_size=results["proposal_count"],
        win_rate=results["win_rate"],
        mean_net_r=results["mean_net_r"],
        random_entry_mean_net_r=results["random_entry_mean_net_r"],
        beats_random_entries=results["excess_r_confidence_interval"][0] > 0,
    )
