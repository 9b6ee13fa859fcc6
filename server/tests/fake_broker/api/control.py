"""The fake's on-demand controls over HTTP, for tests and tools in other processes."""

from decimal import Decimal
from typing import Annotated, Any, TypeVar

from fastapi import Body, FastAPI, Request
from fastapi.responses import JSONResponse

from tests.fake_broker.broker import DEFAULT_CASH, FakeBroker
from tests.fake_broker.faults import Fault, OperationSelector
from tests.fake_broker.state import Account, BrokerState, Mode, Order, Rejection
from tests.fake_broker.switches import Switches

Value = TypeVar("Value")
BodyField = Annotated[Value, Body(embed=True)]


def create_control_app(broker: FakeBroker) -> FastAPI:
    # The endpoints are async so that no other request changes a result while it is serialised.
    app = FastAPI(title="Fake broker controls")

    @app.exception_handler(LookupError)
    @app.exception_handler(ValueError)
    async def report_error(request: Request, error: Exception) -> JSONResponse:
        return JSONResponse({"message": str(error)}, 404 if isinstance(error, LookupError) else 422)

    @app.post("/accounts")
    async def create_account(
        mode: BodyField[Mode] = "paper", cash: BodyField[Decimal] = DEFAULT_CASH
    ) -> Account:
        return broker.create_account(mode, cash)

    @app.get("/accounts/{account_id}")
    async def get_account(account_id: str) -> Account:
        return broker.get_account(account_id)

    @app.post("/accounts/{account_id}/positions")
    async def add_position(
        account_id: str, symbol: BodyField[str], qty: BodyField[Decimal]
    ) -> None:
        broker.add_position(broker.get_account(account_id), symbol, qty)

    @app.post("/accounts/{account_id}/revoke-tokens")
    async def revoke_tokens(account_id: str) -> None:
        broker.revoke_tokens(broker.get_account(account_id))

    @app.post("/accounts/{account_id}/fill-orders")
    async def fill_market_orders(
        account_id: str, qty: BodyField[Decimal | None] = None
    ) -> list[Order]:
        orders = broker.get_account(account_id).find_orders(type="market", is_open=True)
        return [broker.fill_order(order.id, qty) for order in orders]

    @app.post("/accounts/{account_id}/fire-stop")
    async def fire_stop(
        account_id: str, symbol: BodyField[str], price: BodyField[Decimal | None] = None
    ) -> Order:
        return broker.fire_stop(broker.get_account(account_id), symbol, price)

    @app.post("/orders/{order_id}/end")
    async def end_order(order_id: str, status: BodyField[str] = "canceled") -> Order:
        return broker.end_order(order_id, status)

    @app.put("/prices/{symbol}")
    async def set_price(symbol: str, price: BodyField[Decimal | None] = None) -> None:
        broker.set_price(symbol, price)

    @app.post("/rejections")
    async def reject_next_order(rejection: Rejection) -> None:
        broker.reject_next_order(**vars(rejection))

    @app.patch("/switches")
    async def update_switches(changes: dict[str, Any]) -> Switches:
        broker.state.switches = Switches(**broker.switches.model_dump() | changes)
        return broker.switches

    @app.post("/faults")
    async def add_fault(fault: Fault) -> None:
        broker.add_fault(**vars(fault))

    @app.delete("/faults")
    async def clear_faults() -> None:
        broker.clear_faults()

    @app.put("/latency")
    async def set_latency(seconds: BodyField[float]) -> None:
        broker.latency_seconds = seconds

    @app.get("/request-count")
    async def count_requests(operation: OperationSelector) -> int:
        return len(broker.find_requests(operation))

    @app.get("/ledger")
    async def get_ledger() -> BrokerState:
        broker.advance_accounts()
        return broker.state

    @app.post("/reset")
    async def reset_controls() -> None:
        broker.reset_controls()

    return app
