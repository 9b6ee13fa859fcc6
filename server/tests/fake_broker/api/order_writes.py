from decimal import Decimal
from typing import Literal

from pydantic import BaseModel, Field

from tests.fake_broker import orders
from tests.fake_broker.api.account_reads import find_order
from tests.fake_broker.api.messages import Request, Response, build_json_response
from tests.fake_broker.api.trading_format import format_order
from tests.fake_broker.book import AccountBook
from tests.fake_broker.errors import FORBIDDEN_CODE, UNPROCESSABLE_CODE, ApiError
from tests.fake_broker.state import BrokerState, Order, Rejection, generate_id


class StopLoss(BaseModel):
    stop_price: Decimal | None = None


class OrderChange(BaseModel):
    client_order_id: str = Field(default_factory=generate_id, max_length=128)
    qty: Decimal | None = Field(None, gt=0)
    stop_price: Decimal | None = None


class NewOrder(OrderChange):
    symbol: str
    qty: Decimal = Field(gt=0)
    side: Literal["buy", "sell"]
    type: Literal["market", "limit", "stop"]
    time_in_force: str
    order_class: str = ""
    position_intent: str | None = None
    limit_price: Decimal | None = None
    stop_loss: StopLoss = StopLoss()


def submit_order(state: BrokerState, book: AccountBook, request: Request) -> Response:
    body = NewOrder.model_validate_json(request.body)
    rejection = _take_rejection(state, book.account.id)
    if rejection and not rejection.is_late:
        code = FORBIDDEN_CODE if rejection.status_code == 403 else UNPROCESSABLE_CODE
        raise ApiError(rejection.status_code, rejection.message, code=code)
    order = Order(submitted_at=book.now, **body.model_dump(exclude={"stop_loss"}))
    orders.submit_order(book, order, body.stop_loss.stop_price)
    is_nested = book.switches.stop_leg != "omitted_from_response"
    response = build_json_response(format_order(book, order, is_nested=is_nested))
    if rejection:
        book.end_order(order, "rejected")
    return response


def replace_order(state: BrokerState, book: AccountBook, request: Request) -> Response:
    body = OrderChange.model_validate_json(request.body)
    order = find_order(book, request.last_segment)
    replacement = orders.replace_order(book, order, **body.model_dump())
    return build_json_response(format_order(book, replacement))


def cancel_order(state: BrokerState, book: AccountBook, request: Request) -> Response:
    orders.cancel_order(book, find_order(book, request.last_segment))
    return Response(204)


def _take_rejection(state: BrokerState, account_id: str) -> Rejection | None:
    for rejection in state.rejections:
        if rejection.account_id in (None, account_id):
            state.rejections.remove(rejection)
            return rejection
    return None
