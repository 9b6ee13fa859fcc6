import sys

import pytest
from alembic import command
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_database, drop_database, get_database_url
from sayso.core.database import create_database_engine
from sayso.core.settings import DatabaseSettings


@pytest.fixture
def empty_database_url(storage_index):
    database_name = f"sayso_test_{storage_index}_migrations"
    drop_database(database_name)
    create_database(database_name)
    yield get_database_url(database_name)
    drop_database(database_name)


def test_migrations_produce_schema_of_models(empty_database_url, capsys):
    config = create_alembic_config(empty_database_url)
    config.stdout = sys.stdout
    command.upgrade(config, "head")

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table(empty_database_url):
    config = create_alembic_config(empty_database_url)
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    engine = create_database_engine(DatabaseSettings(database_url=empty_database_url))
    assert inspect(engine).get_table_names() == ["alembic_version"]
    engine.dispose()
