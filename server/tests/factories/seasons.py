from sayso.seasons.calendar import get_season
from sayso.seasons.models import SeasonScore
from tests.support.clock import START_TIME


def create_season_score(session, user, xp, attained_at=START_TIME):
    season_id = get_season(attained_at).id
    session.merge(SeasonScore(user_id=user.id, season_id=season_id, xp=xp, attained_at=attained_at))
    session.commit()
