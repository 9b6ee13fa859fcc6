import pytest

from tests.api.routes import ROUTES, create_path_parameters
from tests.factories.users import create_user

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /broker/callback",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "POST /billing/apple/notifications",
}
PRIVATE_ROUTES = [route for route in ROUTES if str(route) not in PUBLIC_ROUTES]
ROUTES_WITH_ID = [route for route in ROUTES if route.list_parameter_names("path")]


def send_example_request(client, route, path_parameters):
    body_arguments = route.build_body_arguments(route.build_example_body())
    return client.request(route.method, route.path.format(**path_parameters), **body_arguments)


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_route_refuses_request_without_token(
    route, anonymous_client, runtime, session, fake_broker, user
):
    path_parameters = create_path_parameters(runtime, session, fake_broker, user)

    assert send_example_request(anonymous_client, route, path_parameters).status_code == 401


@pytest.mark.parametrize("route", ROUTES_WITH_ID, ids=str)
def test_route_hides_record_of_another_user(route, client, runtime, session, fake_broker):
    path_parameters = create_path_parameters(runtime, session, fake_broker, create_user(session))

    assert send_example_request(client, route, path_parameters).status_code == 404


@pytest.mark.parametrize("route", ROUTES_WITH_ID, ids=str)
def test_route_finds_own_record(route, client, runtime, session, fake_broker, user):
    path_parameters = create_path_parameters(runtime, session, fake_broker, user)

    assert send_example_request(client, route, path_parameters).status_code in (200, 201, 403, 409)
