"""Checks what a stack needs, and prepares its storage."""

import shutil
import socket

import psycopg
import redis

from dev.config import LOOPBACK_HOST, StackConfig
from dev.databases import create_database, drop_database, migrate_database
from sayso.core.runtime import create_redis_client


class StartupError(Exception):
    """Its message is one line that says what to do."""


def prepare_stack(config: StackConfig) -> None:
    check_ports(config)
    check_replay_directory(config)
    prepare_redis(config)
    prepare_database(config)


def check_ports(config: StackConfig) -> None:
    for port in (config.api_port, config.control_port, config.smtp_port):
        try:
            socket.create_server((LOOPBACK_HOST, port)).close()
        except OSError:
            raise StartupError(
                f"Port {port} is in use. Stop its process, or pass --api-port and --control-port."
            ) from None


def check_replay_directory(config: StackConfig) -> None:
    if config.replay_directory and not (config.replay_directory / "SPY.parquet").exists():
        raise StartupError(
            f"{config.replay_directory} has no SPY.parquet. "
            "Set MARKET_REPLAY_DIRECTORY to a directory with one Parquet file per symbol."
        )


def prepare_redis(config: StackConfig) -> None:
    try:
        with create_redis_client(config.redis_url) as client:
            client.ping()
            if config.test_mode:
                client.flushdb()
    except (redis.RedisError, ValueError) as error:
        raise StartupError(f"Cannot use Redis. Start it, or set REDIS_URL. ({error})") from None


def prepare_database(config: StackConfig) -> None:
    try:
        if config.test_mode:
            drop_database(config.database_name)
        is_new = create_database(config.database_name)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise StartupError(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to a role that may create "
            f"databases. ({cause})"
        ) from None
    # The fakes' state belongs to the database that it was created with.
    if is_new:
        shutil.rmtree(config.state_directory, ignore_errors=True)
    config.state_directory.mkdir(parents=True, exist_ok=True)
    migrate_database(config.database_url)
