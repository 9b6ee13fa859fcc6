import httpx
from pydantic import TypeAdapter

from tests.fake_broker.broker import DEFAULT_CASH
from tests.fake_broker.market_controls import Number
from tests.fake_broker.state import Account, Mode

ACCOUNT = TypeAdapter(Account)
REQUEST_TIMEOUT_SECONDS = 30


class RemoteBroker:
    """Controls a fake that another process serves at `base_url`."""

    def __init__(self, base_url: str) -> None:
        self._client = httpx.Client(
            base_url=f"{base_url}/control",
            timeout=REQUEST_TIMEOUT_SECONDS,
            event_hooks={"response": [httpx.Response.raise_for_status]},
        )

    def create_account(self, mode: Mode = "paper", cash: Number = DEFAULT_CASH) -> Account:
        response = self._client.post("/accounts", json={"mode": mode, "cash": str(cash)})
        return ACCOUNT.validate_json(response.content)

    def get_account(self, account_id: str) -> Account:
        return ACCOUNT.validate_json(self._client.get(f"/accounts/{account_id}").content)

    def add_position(self, account: Account, symbol: str, qty: Number) -> None:
        body = {"symbol": symbol, "qty": str(qty)}
        self._client.post(f"/accounts/{account.id}/positions", json=body)

    def set_price(self, symbol: str, price: Number) -> None:
        self._client.put(f"/prices/{symbol}", json={"price": str(price)})

    def update_switches(self, **changes: object) -> None:
        self._client.patch("/switches", json=changes)

    def set_latency(self, seconds: float) -> None:
        self._client.put("/latency", json={"seconds": seconds})

    def add_fault(self, kind: str, operation: str = "brokerage", **fields: object) -> None:
        self._client.post("/faults", json={"kind": kind, "operation": operation, **fields})

    def clear_faults(self) -> None:
        self._client.delete("/faults")

    def count_requests(self, operation: str) -> int:
        return self._client.get("/request-count", params={"operation": operation}).json()
