"""Locates, creates and migrates the databases of development, tests and benchmarks."""

import os
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/sayso"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the address of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = url.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_redis_url(index: int | None = None) -> str:
    """Return REDIS_URL, or the address of database `index` on the same server."""
    url = os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)
    return url if index is None else urlsplit(url)._replace(path=f"/{index}").geturl()


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)


def create_database(database_name: str) -> bool:
    """Create `database_name` unless it exists, and return whether it is new."""
    with connect_to_maintenance_database() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return False
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(database_name)))
        return True


def drop_database(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
