import json

import pytest
import typer
from typer.testing import CliRunner

from sayso.cli import app
from sayso.training.commands import parse_symbols
from tests.factories.training import create_random_walk_history, write_history

UNCONFIGURED = dict.fromkeys(
    ["DATABASE_URL", "REDIS_URL", "ALPACA_API_KEY_ID", "ALPACA_API_SECRET_KEY"]
)


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("bars")
    write_history(create_random_walk_history(), directory)
    return directory


def run_command(*arguments):
    return CliRunner().invoke(app, [str(argument) for argument in arguments], env=UNCONFIGURED)


def test_backtest_prints_only_json(data_directory):
    result = run_command("backtest", "--data-directory", data_directory, "--json")

    assert json.loads(result.stdout).keys() >= {
        "proposal_count",
        "win_rate",
        "mean_net_r",
        "random_entry_mean_net_r",
        "excess_r_confidence_interval",
        "calibration_error",
        "brier_score",
        "base_rate_brier_score",
    }


def test_backtest_writes_a_report_with_two_plots(data_directory, tmp_path):
    report_path = tmp_path / "report.html"

    run_command("backtest", "--data-directory", data_directory, "--report-path", report_path)

    assert report_path.read_text().count("<svg") == 2


def test_backtest_explains_that_the_history_is_too_short(tmp_path):
    write_history(create_random_walk_history(symbol_count=2, session_count=3), tmp_path)

    result = run_command("backtest", "--data-directory", tmp_path, "--json")

    assert result.exit_code == 1
    assert "needs 40 sessions of history" in result.stderr


@pytest.mark.parametrize(
    ("name", "expected_problem"),
    [("absent", "is not a directory"), ("", "has no .parquet file with regular-hours bars")],
)
def test_backtest_reports_a_wrong_directory_in_one_line(tmp_path, name, expected_problem):
    result = run_command("backtest", "--data-directory", tmp_path / name, "--json")

    assert result.exit_code == 1
    assert result.stderr == f"Error: {tmp_path / name} {expected_problem}\n"


def test_train_refuses_overlapping_periods(data_directory):
    result = run_command("train", *["--data-directory", data_directory] * 2)

    assert result.exit_code == 1
    assert "both cover 2027-01-04" in result.stderr


def test_download_names_the_missing_keys(tmp_path):
    result = run_command("download-bars", "--output-directory", tmp_path, "--start", "2024-01-02")

    assert result.exit_code == 1
    assert "set ALPACA_API_KEY_ID and ALPACA_API_SECRET_KEY" in result.stderr


def test_symbols_are_normalized_and_include_spy():
    assert parse_symbols(" nvda, Brk.b ,NVDA,") == ["BRK.B", "NVDA", "SPY"]


def test_symbol_that_is_a_path_is_refused():
    with pytest.raises(typer.BadParameter, match="not a ticker symbol"):
        parse_symbols("../AAPL")
