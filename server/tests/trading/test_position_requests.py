import pytest

from sayso.billing.plans import Plan
from sayso.broker.locking import lock_connection
from tests.factories.billing import grant_plan
from tests.factories.users import create_auth_headers, create_user
from tests.trading.driver import EVENING, NEXT_OPEN

ORDER_REQUESTS = [
    ("POST", "/close", None),
    ("PUT", "/stop", {"stopPrice": "97"}),
    ("PATCH", "", {"protectiveExitOn": False}),
]
ALL_REQUESTS = [
    *ORDER_REQUESTS,
    ("GET", "", None),
    ("GET", "/price-history", None),
    ("DELETE", "/close", None),
    ("POST", "/release", None),
]


@pytest.fixture
def url(position):
    return f"/positions/{position.id}"


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(("method", "path", "body"), ALL_REQUESTS)
def test_another_users_position_is_not_found(client, url, runtime, session, method, path, body):
    headers = create_auth_headers(runtime, create_user(session))

    response = client.request(method, url + path, json=body, headers=headers)

    assert get_error(response) == (404, "position_not_found")


@pytest.mark.parametrize(("method", "path", "body"), ORDER_REQUESTS)
def test_position_is_read_only_after_a_disconnect(client, url, method, path, body):
    client.delete("/broker", params={"mode": "paper"})

    response = client.request(method, url + path, json=body)

    assert get_error(response) == (409, "position_read_only")


@pytest.mark.parametrize(("method", "path", "body"), ORDER_REQUESTS)
def test_closed_position_accepts_no_change(client, url, driver, fake_broker, method, path, body):
    fake_broker.set_price("NVDA", 95)
    driver.reconcile_once()

    assert get_error(client.request(method, url + path, json=body)) == (409, "position_closed")


def test_close_only_stores_the_request(client, url, driver):
    body = client.post(f"{url}/close").json()

    assert body["closeRequestedAt"] == "2027-01-12T15:30:00Z"
    assert driver.count_requests("writes") == 1


def test_close_is_accepted_while_a_reconciliation_holds_the_lock(client, url, runtime, connection):
    with lock_connection(runtime, connection.id):
        assert client.post(f"{url}/close").status_code == 200


def test_close_queued_after_hours_can_be_cancelled(client, url, driver, clock):
    clock.set_time(EVENING)
    client.post(f"{url}/close")

    client.delete(f"{url}/close")
    clock.set_time(NEXT_OPEN)
    driver.run_worker(minutes=1)

    assert driver.get_held_qty() == 10


def test_close_cannot_be_cancelled_once_the_sale_has_begun(client, url, driver):
    client.post(f"{url}/close")
    driver.reconcile_once()

    assert get_error(client.delete(f"{url}/close")) == (409, "order_in_progress")


@pytest.mark.parametrize("typed_price", ["97.5", " $97.50 ", "97,5", "97.500", 97.5])
def test_stop_price_is_read_as_people_type_it(client, url, typed_price):
    response = client.put(f"{url}/stop", json={"stopPrice": typed_price})

    assert response.json()["targetStopPrice"] == "97.50"


@pytest.mark.parametrize(
    ("typed_price", "message"),
    [
        ("96", "A stop only moves up. Enter more than $96.00."),
        ("1,050.00", "Enter less than the current price of $100.00."),
        ("100", "Enter less than the current price of $100.00."),
        ("97.125", "Use at most two decimal places."),
        ("", "Enter a price such as 97.50."),
        ("NaN", "Enter a price such as 97.50."),
        ("-97", "Enter a price such as 97.50."),
        ("1e400", "Enter a price such as 97.50."),
    ],
)
def test_invalid_stop_price_gets_a_message_that_names_the_cause(
    client, url, fake_broker, typed_price, message
):
    fake_broker.set_quote("NVDA", bid_price=100, ask_price="100.02")

    response = client.put(f"{url}/stop", json={"stopPrice": typed_price})

    assert (response.status_code, response.json()["message"]) == (422, message)


def test_stop_cannot_be_raised_while_the_market_is_closed(client, url, clock):
    clock.set_time(EVENING)

    response = client.put(f"{url}/stop", json={"stopPrice": "97"})

    assert get_error(response) == (409, "market_closed")


def test_stop_cannot_be_raised_without_a_trustworthy_price(client, url, fake_broker):
    fake_broker.set_quote("NVDA", bid_price=0, ask_price=0)

    response = client.put(f"{url}/stop", json={"stopPrice": "97"})

    assert get_error(response) == (503, "price_unavailable")


def test_stop_of_a_closing_position_cannot_be_raised(client, url):
    client.post(f"{url}/close")

    response = client.put(f"{url}/stop", json={"stopPrice": "97"})

    assert get_error(response) == (409, "order_in_progress")


def test_turning_protective_exits_on_needs_trader_pro(client, url, session, user):
    grant_plan(session, user, Plan.TRADER)

    assert get_error(client.patch(url, json={"protectiveExitOn": True})) == (403, "plan_required")


def test_turning_protective_exits_off_keeps_the_stop(client, url, driver):
    body = client.patch(url, json={"protectiveExitOn": False}).json()
    driver.run_worker(minutes=1)

    assert body["protectiveExitOn"] is False
    assert driver.list_active_stops() == [(10, 96)]


def test_stop_managing_leaves_the_shares_and_the_stop_at_the_brokerage(client, url, driver):
    body = client.post(f"{url}/release").json()
    driver.run_worker(minutes=1)

    assert (body["state"], body["exitReason"], body["realizedPl"]) == ("closed", "released", None)
    assert (driver.get_held_qty(), driver.list_active_stops()) == (10, [(10, 96)])


def test_stop_cancelled_after_stop_managing_is_not_restored(client, url, driver):
    client.post(f"{url}/release")

    driver.end_stop()
    driver.run_worker(minutes=2)

    assert driver.list_active_stops() == []


def test_stop_managing_waits_for_an_order_in_flight(client, url, driver):
    client.post(f"{url}/close")
    driver.reconcile_once()

    assert get_error(client.post(f"{url}/release")) == (409, "order_in_progress")


def test_stop_managing_clears_a_position_of_a_disconnected_account(client, url):
    client.delete("/broker", params={"mode": "paper"})

    assert client.post(f"{url}/release").json()["state"] == "closed"
