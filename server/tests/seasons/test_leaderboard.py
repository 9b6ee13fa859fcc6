from datetime import timedelta

from tests.factories.seasons import create_season_score
from tests.factories.users import create_user
from tests.support.clock import START_TIME


def get_leaderboard(client):
    return client.get("/leaderboard").json()


def test_leaderboard_holds_only_rank_name_xp_and_badge(client, session, user):
    create_season_score(session, user, 17)
    create_season_score(session, create_user(session, display_name="Grace"), 120)

    assert get_leaderboard(client) == {
        "seasonId": "2027-Q1",
        "entries": [
            {"rank": 1, "displayName": "Grace", "xp": 120, "badge": "bronze"},
            {"rank": 2, "displayName": "Ada", "xp": 17, "badge": None},
        ],
        "ownEntry": {"rank": 2, "displayName": "Ada", "xp": 17, "badge": None},
    }


def test_tie_goes_to_the_earlier_attainment(client, session, user):
    minute = timedelta(minutes=1)
    create_season_score(session, create_user(session, display_name="Late"), 50, START_TIME + minute)
    create_season_score(session, user, 50, START_TIME)
    create_season_score(
        session, create_user(session, display_name="Early"), 50, START_TIME - minute
    )

    leaderboard = get_leaderboard(client)

    assert [entry["displayName"] for entry in leaderboard["entries"]] == ["Early", "Ada", "Late"]
    assert leaderboard["ownEntry"]["rank"] == 2


def test_own_rank_matches_the_list_when_xp_and_time_are_equal(client, session, user):
    for tied_user in [user, *(create_user(session) for _ in range(5))]:
        create_season_score(session, tied_user, 50)

    leaderboard = get_leaderboard(client)

    assert leaderboard["ownEntry"] in leaderboard["entries"]


def test_own_rank_is_given_beyond_the_top_page(client, session, user):
    create_season_score(session, user, 5)
    for _ in range(55):
        create_season_score(session, create_user(session), 10)

    leaderboard = get_leaderboard(client)

    assert (len(leaderboard["entries"]), leaderboard["ownEntry"]["rank"]) == (50, 56)


def test_user_without_xp_ranks_last(client, session):
    create_season_score(session, create_user(session), 10)

    assert get_leaderboard(client)["ownEntry"]["rank"] == 2


def test_scores_of_the_previous_season_are_not_listed(client, session):
    create_season_score(session, create_user(session), 900, START_TIME - timedelta(days=30))

    assert get_leaderboard(client)["entries"] == []
