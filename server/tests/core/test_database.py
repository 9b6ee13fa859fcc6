from sqlalchemy import select, text

from sayso.core.database import match_any_id
from sayso.users.models import User
from tests.factories.users import create_user


def test_match_any_id_selects_the_listed_rows(session):
    *listed_ids, _ = [create_user(session).id for _ in range(3)]

    selected_ids = session.scalars(select(User.id).where(match_any_id(User.id, listed_ids)))

    assert set(selected_ids) == set(listed_ids)


def test_match_any_id_selects_nothing_for_no_ids(session, user):
    assert session.scalars(select(User).where(match_any_id(User.id, []))).all() == []


def test_repeated_statement_keeps_no_plan(session):
    for _ in range(10):
        session.execute(select(User))

    assert session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) == 0
