"""Operator commands: `python -m sayso.cli --help`."""

import typer

from sayso.openapi import export_openapi
from sayso.operations import commands as operations
from sayso.training import commands as training

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("download-bars")(training.download_bars)
app.command("train")(training.train_model)
app.command("backtest")(training.run_backtest)
app.command()(operations.halt_buying)
app.command()(operations.resume_buying)
app.command()(operations.rotate_token_key)
app.command()(operations.delete_account)
app.command()(operations.serve_metrics)
app.command()(export_openapi)

if __name__ == "__main__":
    app()
