from sqlalchemy import select

from sayso.models import metadata


def dump_tables(session):
    """Return the text of every table's rows, by table name."""
    return {
        table.name: str([list(row) for row in session.execute(select(table))])
        for table in metadata.sorted_tables
    }
