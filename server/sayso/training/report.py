"""The backtest's report: one self-contained HTML file."""

import io
from pathlib import Path

import pandas as pd
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from matplotlib.figure import Figure
from matplotlib.ticker import PercentFormatter

from sayso.engine.model import ConfidenceModel
from sayso.training.metrics import Evaluation, compute_calibration_bins, compute_metrics

MODEL_COLOR = "#2F55F4"
BASELINE_COLOR = "#6B7280"
FIGURE_SIZE_INCHES = (8, 3.6)


def render_report(evaluation: Evaluation, model: ConfidenceModel) -> str:
    environment = Environment(
        loader=FileSystemLoader(Path(__file__).parent), autoescape=True, undefined=StrictUndefined
    )
    proposals = evaluation.proposals
    setups = (
        proposals.assign(is_win=proposals["net_r"] > 0)
        .groupby("setup", as_index=False)
        .agg(count=("net_r", "size"), win_rate=("is_win", "mean"), mean_net_r=("net_r", "mean"))
    )
    return environment.get_template("report.html").render(
        model=model,
        evaluation=evaluation,
        metrics=compute_metrics(evaluation),
        setups=setups.to_dict("records"),
        cumulative_r_plot=_plot_cumulative_r(evaluation),
        calibration_plot=_plot_calibration(evaluation.candidates),
    )


def _plot_cumulative_r(evaluation: Evaluation) -> str:
    proposals, random_entries = evaluation.proposals, evaluation.random_entries
    figure = Figure(figsize=FIGURE_SIZE_INCHES, layout="constrained")
    axes = figure.add_subplot(ylabel="Cumulative net R")
    axes.plot(_accumulate_net_r(proposals), color=MODEL_COLOR, label="Proposals")
    axes.plot(
        _accumulate_net_r(random_entries) * len(proposals) / len(random_entries),
        color=BASELINE_COLOR,
        label="As many random entries",
    )
    return _render_svg(figure)


def _plot_calibration(candidates: pd.DataFrame) -> str:
    confidences, win_rates = compute_calibration_bins(
        candidates["confidence"].to_numpy(), (candidates["net_r"] > 0).to_numpy()
    )
    bin_size = len(candidates) / len(confidences)
    margins = 1.96 * (confidences * (1 - confidences) / bin_size) ** 0.5
    bin_numbers = range(1, len(confidences) + 1)
    figure = Figure(figsize=FIGURE_SIZE_INCHES, layout="constrained")
    axes = figure.add_subplot(xlabel="Equal-count bin, by rising confidence", xticks=bin_numbers)
    axes.plot(bin_numbers, confidences, color=BASELINE_COLOR, label="Stated confidence")
    axes.errorbar(
        bin_numbers, win_rates, margins, fmt="o", color=MODEL_COLOR, label="Win rate, 95% margin"
    )
    axes.yaxis.set_major_formatter(PercentFormatter(xmax=1, decimals=1))
    return _render_svg(figure)


def _accumulate_net_r(trades: pd.DataFrame) -> "pd.Series[float]":
    return trades.groupby("session_date")["net_r"].sum().cumsum()


def _render_svg(figure: Figure) -> str:
    axes = figure.axes[0]
    figure.legend(loc="outside upper center", ncols=2, frameon=False)
    axes.grid(axis="y", alpha=0.3)
    axes.spines[["top", "right"]].set_visible(False)
    document = io.StringIO()
    figure.savefig(document, format="svg")
    svg = document.getvalue()
    return svg[svg.index("<svg") :]
