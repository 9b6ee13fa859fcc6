"""Operator commands: `python -m sayso.cli --help`."""

import typer

from sayso.openapi import export_openapi

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(export_openapi)
app.callback()(lambda: None)

if __name__ == "__main__":
    app()
