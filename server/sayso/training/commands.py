"""The download-bars, train and backtest commands. None needs the database or Redis.

Each imports its implementation when it runs, so that the other operator commands do not wait for
pandas, LightGBM and Matplotlib.
"""

import json
import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import Annotated

import httpx
import typer
from pydantic import ValidationError

from sayso.core.clock import SystemClock, get_new_york_date
from sayso.core.settings.alpaca import AlpacaMarketDataSettings
from sayso.engine import DEFAULT_UNIVERSE, MARKET_SYMBOL, load_model
from sayso.engine.model import SHIPPED_MODEL_DIRECTORY
from sayso.market_data.alpaca import create_market_data_provider
from sayso.market_data.provider import MarketDataError
from sayso.training.errors import HistoryError

DATE_FORMATS = ["%Y-%m-%d"]
SYMBOL_PATTERN = re.compile(r"[A-Z]{1,6}(\.[A-Z]{1,3})?")
DATA_HELP = "One Parquet file of one-minute bars per symbol."


def download_bars(
    output_directory: Annotated[Path, typer.Option(file_okay=False)],
    start: Annotated[datetime, typer.Option(formats=DATE_FORMATS)],
    end: Annotated[
        datetime | None, typer.Option(formats=DATE_FORMATS, help="At the latest, yesterday.")
    ] = None,
    symbols: Annotated[
        str | None, typer.Option(help="Comma-separated.", show_default="the default universe")
    ] = None,
) -> None:
    """Download one-minute bars from Alpaca with the operator's keys. SPY is always included."""
    from sayso.training.download import download_history

    yesterday = get_new_york_date(SystemClock().get_time()) - timedelta(days=1)
    end_date = min(end.date(), yesterday) if end else yesterday
    if start.date() > end_date:
        raise typer.BadParameter(f"start={start.date()} is after end={end_date}")
    symbol_list = parse_symbols(symbols) if symbols else DEFAULT_UNIVERSE
    settings = _load_market_data_settings()
    with _exit_on_data_error(), httpx.Client() as http_client:
        provider = create_market_data_provider(http_client, settings)
        paths = download_history(provider, symbol_list, start.date(), end_date, output_directory)
    typer.echo(f"Wrote {len(paths)} of {len(symbol_list)} symbols to {output_directory}")


def train_model(
    data_directory: Annotated[
        list[Path], typer.Option(help=f"{DATA_HELP} Repeat for each period.")
    ],
    output_directory: Annotated[Path, typer.Option(file_okay=False)] = Path("trained-model"),
    null_runs: Annotated[
        int, typer.Option(min=0, help="Evaluations on bars with randomised direction.")
    ] = 1,
) -> None:
    """Evaluate the training procedure walk-forward, then fit and save a model."""
    from sayso.training.bar_files import load_history
    from sayso.training.train import train_and_save_model

    with _exit_on_data_error():
        histories = [load_history(directory) for directory in data_directory]
        result = train_and_save_model(histories, output_directory, null_runs)
    typer.echo("Walk-forward results")
    _print_figures(asdict(result.walk_forward))
    for run in result.null_controls:
        typer.echo(f"Null control: auc={run.auc} excess_r={run.excess_r}")
    typer.echo(f"Wrote model {result.model.version} to {output_directory}")


def run_backtest(
    data_directory: Annotated[Path, typer.Option(help=DATA_HELP)],
    start: Annotated[
        datetime | None,
        typer.Option(formats=DATE_FORMATS, help="Earlier sessions serve only as history."),
    ] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print JSON; write no report.")] = False,
    report_path: Annotated[Path, typer.Option(dir_okay=False)] = Path("backtest-report.html"),
    model_directory: Annotated[
        Path, typer.Option(exists=True, file_okay=False, show_default="the shipped model")
    ] = SHIPPED_MODEL_DIRECTORY,
) -> None:
    """Replay recorded bars through the engine and compare its proposals with random entries."""
    from sayso.training.backtest import backtest_model
    from sayso.training.bar_files import load_history
    from sayso.training.metrics import compute_metrics
    from sayso.training.report import render_report

    with _exit_on_data_error():
        model = load_model(model_directory)
        history = load_history(data_directory)
        evaluation = backtest_model(history, model, start.date() if start else date.min)
        figures = asdict(compute_metrics(evaluation)) | {
            "model_version": model.version,
            "is_after_training_period": evaluation.first_date > model.trained_through,
        }
        if as_json:
            typer.echo(json.dumps(figures, indent=2))
            return
        typer.echo("Backtested results")
        _print_figures(figures)
        report_path.write_text(render_report(evaluation, model), encoding="utf-8")
    typer.echo(f"Wrote {report_path}")


def parse_symbols(text: str) -> list[str]:
    symbols = text.upper().replace(",", " ").split()
    for symbol in symbols:
        if not SYMBOL_PATTERN.fullmatch(symbol):
            raise typer.BadParameter(f"{symbol!r} is not a ticker symbol", param_hint="--symbols")
    return sorted({*symbols, MARKET_SYMBOL})


def _load_market_data_settings() -> AlpacaMarketDataSettings:
    try:
        return AlpacaMarketDataSettings()
    except ValidationError as error:
        names = " and ".join(str(detail["loc"][0]).upper() for detail in error.errors())
        typer.echo(f"Error: set {names} in the environment", err=True)
        raise typer.Exit(1) from None


def _print_figures(figures: dict[str, object]) -> None:
    for name, value in figures.items():
        typer.echo(f"  {name:<36}{value}")


@contextmanager
def _exit_on_data_error() -> Iterator[None]:
    try:
        yield
    except (HistoryError, MarketDataError, OSError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
