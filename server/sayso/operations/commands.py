"""Commands that act on a running deployment."""

import typer
from prometheus_client import start_http_server

from sayso.broker.encryption import rotate_access_tokens
from sayso.operations.metrics import create_metrics_registry
from sayso.production import create_production_runtime
from sayso.trading.limits.halt import set_buying_halted
from sayso.users.fields import normalize_email
from sayso.users.queries import find_user_by_email
from sayso.workflows.account import deletion


def halt_buying() -> None:
    """Stop proposals and buys for all users. Stops and exits keep running."""
    with create_production_runtime().session_factory.begin() as session:
        set_buying_halted(session, is_halted=True)
    typer.echo("New buys are halted. Exits keep running.")


def resume_buying() -> None:
    """End a halt."""
    with create_production_runtime().session_factory.begin() as session:
        set_buying_halted(session, is_halted=False)
    typer.echo("New buys are allowed.")


def rotate_token_key() -> None:
    """Encrypt every brokerage token with the first of TOKEN_ENCRYPTION_KEYS."""
    runtime = create_production_runtime()
    with runtime.session_factory.begin() as session:
        token_count = rotate_access_tokens(session, runtime.settings)
    typer.echo(f"Encrypted {token_count} tokens with the first key.")


def delete_account(email: str) -> None:
    """Disconnect a user's brokerages and delete all of their data."""
    runtime = create_production_runtime()
    with runtime.session_factory() as session:
        user = find_user_by_email(session, normalize_email(email))
        if user is None:
            raise typer.BadParameter(f"no user has email={email}")
        typer.confirm(f"Delete {user.display_name} <{user.email}> permanently?", abort=True)
        result = deletion.delete_account(runtime, session, user)
        session.commit()
    for symbol in result.unconfirmed_symbols:
        typer.echo(f"No stop is confirmed for {symbol}. Tell the user to check it at Alpaca.")


def serve_metrics(host: str = "127.0.0.1", port: int = 9464) -> None:
    """Serve Prometheus metrics on a port of their own, apart from the public API."""
    _, thread = start_http_server(port, host, create_metrics_registry(create_production_runtime()))
    thread.join()
