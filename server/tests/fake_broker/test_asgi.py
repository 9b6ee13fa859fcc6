import pytest
from fastapi.testclient import TestClient

from tests.fake_broker.asgi import create_asgi_app
from tests.fake_broker.broker import FakeBroker
from tests.support.broker_orders import submit_entry


@pytest.fixture
def http_client(fake_broker, broker_account):
    headers = {"Authorization": f"Bearer {broker_account.access_token}"}
    return TestClient(create_asgi_app(fake_broker), headers=headers)


def test_token_works_only_on_its_own_host(fake_broker, http_client):
    responses = [http_client.get(f"/{host}/v2/account") for host in ("paper", "live")]

    assert [response.status_code for response in responses] == [200, 401]
    assert fake_broker.state.wrong_host_request_count == 1


def test_consent_page_offers_earlier_accounts_of_its_mode(fake_broker, http_client, broker_account):
    live_account = fake_broker.create_account("live")
    params = {"response_type": "code", "client_id": "c", "redirect_uri": "/", "env": "paper"}

    page = http_client.get("/oauth/authorize", params=params).text

    assert (broker_account.id in page, live_account.id in page) == (True, False)


def test_control_api_creates_account_with_token(http_client):
    account = http_client.post("/control/accounts", json={"mode": "live", "cash": "500"}).json()

    headers = {"Authorization": f"Bearer {account['access_token']}"}
    assert http_client.get("/live/v2/account", headers=headers).json()["cash"] == "500"


def test_control_api_fills_order_on_demand(http_client, broker_client, broker_account):
    http_client.patch("/control/switches", json={"fills_orders": False})
    submit_entry(broker_client)

    http_client.post(f"/control/accounts/{broker_account.id}/fill-orders", json={"qty": 4})

    assert broker_client.list_positions()[0].qty == 4


def test_ledger_records_stop_fired_through_control_api(http_client, broker_client, broker_account):
    submit_entry(broker_client)

    http_client.post(f"/control/accounts/{broker_account.id}/fire-stop", json={"symbol": "AAPL"})

    account = http_client.get("/control/ledger").json()["accounts"][broker_account.id]
    executions = [(row["side"], row["price"]) for row in account["executions"]]
    assert executions == [("buy", "100"), ("sell", "95")]


def test_control_api_injects_fault(http_client):
    http_client.post("/control/faults", json={"kind": "error", "status_code": 504})

    assert [http_client.get("/paper/v2/account").status_code for _ in range(2)] == [504, 200]


def test_state_survives_restart(tmp_path, clock, fake_broker, broker_client):
    state_path, restarted_broker = tmp_path / "state.json", FakeBroker(clock)
    with TestClient(create_asgi_app(fake_broker, state_path)):
        submit_entry(broker_client)
        fake_broker.apply_split("AAPL", new_rate=2)
        fake_broker.change_symbol("FB", "META")

    with TestClient(create_asgi_app(restarted_broker, state_path)):
        assert restarted_broker.state == fake_broker.state
