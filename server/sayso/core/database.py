"""The declarative base, shared column types and the engine."""

import uuid
from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Numeric,
    SQLColumnExpression,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry
from sqlalchemy.types import UserDefinedType

from sayso.core.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(20, 6),
            dict[str, Any]: JSONB(),
            list[str]: ARRAY(Text()),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
        },
    )


UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserForeignKey = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        pool_use_lifo=True,
        # Parameters hold password hashes and tokens, and exceptions reach the log.
        hide_parameters=True,
        connect_args={
            "options": "-c timezone=UTC -c jit=off",
            # A prepared statement keeps the plan that it got while an outbox was empty, and then
            # reads the whole table for each batch of a fan-out.
            "prepare_threshold": None,
        },
    )


class UuidArrayText(UserDefinedType[str]):
    """An array in PostgreSQL's text form. psycopg takes several times longer to format a list."""

    cache_ok = True
    render_bind_cast = True

    def get_col_spec(self, **_: object) -> str:
        return "UUID[]"


def match_any_id(
    column: SQLColumnExpression[uuid.UUID | None], ids: Collection[uuid.UUID]
) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter in place of a parameter per id."""
    array_text = "{" + ",".join(id_.hex for id_ in ids) + "}"
    return column == any_(literal(array_text, UuidArrayText()))
