"""Runs the migrations on the database at DATABASE_URL, or at the caller's `database_url`."""

from alembic import context

from sayso.core.database import create_database_engine
from sayso.core.settings import DatabaseSettings
from sayso.models import metadata

engine = create_database_engine(DatabaseSettings(**context.config.attributes))

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()

engine.dispose()
