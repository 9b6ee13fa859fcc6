from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from sayso.core.database import Base


def insert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` with one statement and one parameter, however many there are.

    Every row has the same keys, which are column names. Server defaults apply to the other
    columns; Python defaults do not.
    """
    if not rows:
        return
    table_name = model.__tablename__
    column_list = ", ".join(f'"{column_name}"' for column_name in rows[0])
    statement = text(
        f"INSERT INTO {table_name} ({column_list}) SELECT {column_list} "
        f"FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json))"
    )
    session.execute(statement, {"rows": to_json(rows).decode()})
