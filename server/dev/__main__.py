"""`npm run dev`: the API, a worker, the scheduler, the fake services and Expo."""

import signal
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import make_url

from dev.config import LOOPBACK_HOST, StackConfig
from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.preparation import StartupError
from dev.stack import Stack

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def choose_database_name(replay_directory: Path | None) -> str:
    """A replay runs in the past, so each directory has a database of its own."""
    database_name = make_url(get_database_url()).database or "sayso"
    return f"{database_name}_replay_{replay_directory.name}" if replay_directory else database_name


def print_addresses(config: StackConfig) -> None:
    typer.echo(
        f"\nSayso is running. Ctrl-C stops it.\n"
        f"  App            http://localhost:8081 in a browser, or the QR code below on a phone\n"
        f"  API            {config.api_url}\n"
        f"  Fake services  {config.control_url}/docs\n"
        f"  Dev panel      the handle on the app's right edge: test logins, clock, market, mail\n"
    )


def run_stack(config: StackConfig) -> int:
    with Stack(config) as stack:
        stack.start_fakes()
        stack.start_worker()
        stack.start_beat()
        stack.start_api()
        if not config.test_mode:
            print_addresses(config)
            stack.start_expo()
        return stack.wait_for_first_exit()


def main(
    host: Annotated[str, typer.Option(envvar="DEV_HOST")] = LOOPBACK_HOST,
    api_port: int = 8000,
    control_port: int = 8001,
    database_name: str | None = None,
    redis_index: int | None = None,
    replay_directory: Annotated[Path | None, typer.Option(envvar="MARKET_REPLAY_DIRECTORY")] = None,
    test_mode: Annotated[
        bool, typer.Option(help="Empty the storage; no Expo, scheduled scan or automatic fill.")
    ] = False,
) -> None:
    if test_mode and (database_name is None or redis_index is None):
        raise typer.BadParameter("--test-mode erases data: pass --database-name and --redis-index")
    if replay_directory is not None:
        # npm runs this from server/, but the user types paths from the project's root.
        replay_directory = (SERVER_DIRECTORY.parent / replay_directory).resolve()
    config = StackConfig(
        database_name=database_name or choose_database_name(replay_directory),
        redis_index=redis_index,
        host=host,
        api_port=api_port,
        control_port=control_port,
        test_mode=test_mode,
        replay_directory=replay_directory,
    )
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, exit_once)
    try:
        raise typer.Exit(run_stack(config))
    except StartupError as error:
        raise SystemExit(str(error)) from None


def exit_once(*_: object) -> None:
    """Ignore further signals while the stack stops: npm forwards each Ctrl-C a second time."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    raise SystemExit


typer.run(main)
