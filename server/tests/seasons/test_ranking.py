import pytest

from benchmarks.seeding.copying import copy_row
from benchmarks.seeding.users import copy_user
from sayso.seasons.models import SeasonScore
from tests.factories.seasons import create_season_score
from tests.factories.users import create_user


def add_scores(session, score_count, xp):
    user = create_user(session)
    create_season_score(session, user, xp)
    user_id_sql = copy_user(session, user, score_count - 1)
    score = session.get_one(SeasonScore, (user.id, "2027-Q1"))
    copy_row(session, score, score_count - 1, user_id=user_id_sql)


def get_rank(client):
    return client.get("/leaderboard").json()["ownEntry"]["rank"]


@pytest.mark.parametrize("higher_score_count", [999, 1000, 1200])
def test_rank_follows_every_higher_score(client, session, user, higher_score_count):
    create_season_score(session, user, 10)
    add_scores(session, higher_score_count, xp=50)
    add_scores(session, 3, xp=5)

    assert get_rank(client) == higher_score_count + 1


def test_low_rank_rises_at_once_with_the_users_own_xp(client, session, user):
    add_scores(session, 1200, xp=50)
    add_scores(session, 300, xp=20)
    get_rank(client)

    create_season_score(session, user, 25)

    assert get_rank(client) == 1201


def test_high_rank_falls_at_once_when_another_user_overtakes(client, session, user):
    add_scores(session, 1200, xp=50)
    get_rank(client)
    create_season_score(session, user, 60)

    add_scores(session, 1, xp=70)

    assert get_rank(client) == 2
