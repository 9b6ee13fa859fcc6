import pytest
from sqlalchemy import select

from sayso.billing.plans import Plan
from sayso.broker.models import BrokerConnection
from sayso.event_log.models import LogEvent
from sayso.seasons.activity import award_decision_xp
from tests.api.routes import ROUTES, create_path_parameters
from tests.factories.billing import grant_plan
from tests.factories.event_log import create_events
from tests.factories.seasons import create_season_score
from tests.factories.signals import create_candidate, create_outcome, create_signal
from tests.factories.trading import create_closed_position, create_position
from tests.factories.users import create_user
from tests.support.clock import START_TIME
from tests.support.queries import record_statements

READ_ROUTES = [route for route in ROUTES if route.method == "GET"]


@pytest.fixture
def path_parameters(runtime, session, fake_broker, user):
    grant_plan(session, user, Plan.TRADER_PRO)
    parameters = create_path_parameters(runtime, session, fake_broker, user)
    session.get(LogEvent, parameters["eventId"]).signal_id = parameters["signalId"]
    session.commit()
    return parameters


def add_records_of_every_kind(session, user, signal_id):
    connection = session.scalars(select(BrokerConnection)).one()
    for index in range(5):
        create_signal(session, user, connection, symbol=f"PENDING{index}")
        create_position(session, user, connection, symbol=f"OPEN{index}")
        create_outcome(session, create_candidate(session, symbol=f"CLOSED{index}"), net_r=1)
        position = create_closed_position(session, user, connection, 10, symbol=f"CLOSED{index}")
        award_decision_xp(session, user.id, position.signal_id, START_TIME)
        create_season_score(session, create_user(session), xp=100)
    create_events(session, user, 120, signal_id=signal_id)


def count_queries(runtime, client, url):
    # The first request fills the route's caches.
    client.get(url, follow_redirects=False)
    with record_statements(runtime.engine) as statements:
        assert not client.get(url, follow_redirects=False).is_error
    return len(statements)


@pytest.mark.parametrize("route", READ_ROUTES, ids=str)
def test_query_count_does_not_grow_with_the_records(
    route, runtime, session, client, user, path_parameters
):
    url = route.path.format(**path_parameters)
    initial_count = count_queries(runtime, client, url)

    add_records_of_every_kind(session, user, path_parameters["signalId"])

    assert count_queries(runtime, client, url) == initial_count
