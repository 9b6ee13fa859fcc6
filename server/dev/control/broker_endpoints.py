"""Controls for the fake broker."""

from fastapi import APIRouter
from sqlalchemy import select

from dev.control.environment import Environment, FakeEnvironment
from sayso.broker.models import BrokerConnection
from sayso.core.errors import NotFoundError
from sayso.core.schemas import RequestSchema
from sayso.trading.scheduling import request_reconciliation
from sayso.users.models import User
from tests.fake_broker.state import Account, Order

router = APIRouter(prefix="/broker")


class AccountSelection(RequestSchema):
    """Without `email` or `symbol`, an action applies to every account or symbol."""

    email: str | None = None
    symbol: str | None = None


class Outage(RequestSchema):
    is_down: bool


def list_connections(environment: FakeEnvironment, email: str | None) -> list[BrokerConnection]:
    query = select(BrokerConnection).join(User)
    if email is not None:
        query = query.where(User.email == email.strip().lower())
    with environment.runtime.session_factory() as session:
        return list(session.scalars(query))


def list_accounts(environment: FakeEnvironment, email: str | None) -> list[Account]:
    account_ids = {connection.account_id for connection in list_connections(environment, email)}
    return [environment.broker.get_account(account_id) for account_id in account_ids]


def list_working_orders(
    environment: FakeEnvironment, selection: AccountSelection, order_type: str
) -> list[Order]:
    return [
        order
        for account in list_accounts(environment, selection.email)
        for order in account.find_orders(type=order_type, is_executable=True)
        if selection.symbol is None or order.symbol == selection.symbol.strip().upper()
    ]


def list_working_stops(environment: FakeEnvironment, selection: AccountSelection) -> list[Order]:
    stops = list_working_orders(environment, selection, "stop")
    if not stops:
        raise NotFoundError("There is no working stop.")
    return stops


def request_reconciliations(environment: FakeEnvironment, email: str | None) -> None:
    """Make the change visible now, not at the next poll."""
    connections = list_connections(environment, email)
    with environment.runtime.session_factory.begin() as session:
        for connection in connections:
            request_reconciliation(session, connection.id, environment.clock.get_time())


@router.post("/fill")
def fill_orders(selection: AccountSelection, environment: Environment) -> None:
    for order in list_working_orders(environment, selection, "market"):
        environment.broker.fill_order(order.id)
    request_reconciliations(environment, selection.email)


@router.post("/fire-stop")
def fire_stops(selection: AccountSelection, environment: Environment) -> None:
    for stop in list_working_stops(environment, selection):
        environment.broker.fill_order(stop.id, price=stop.stop_price)
    request_reconciliations(environment, selection.email)


@router.post("/cancel-stop")
def cancel_stops(selection: AccountSelection, environment: Environment) -> None:
    for stop in list_working_stops(environment, selection):
        environment.broker.end_order(stop.id)
    request_reconciliations(environment, selection.email)


@router.post("/expire-token")
def expire_tokens(selection: AccountSelection, environment: Environment) -> None:
    for account in list_accounts(environment, selection.email):
        environment.broker.revoke_tokens(account)
    request_reconciliations(environment, selection.email)


@router.post("/reject-next-order")
def reject_next_order(environment: Environment) -> None:
    environment.broker.reject_next_order()


@router.post("/time-out-next-order")
def time_out_next_order(environment: Environment) -> None:
    """Answer the next order with 504, and place it ten seconds later."""
    environment.broker.add_fault("error", "submit_order", timing="delayed", status_code=504)


@router.post("/outage")
def set_outage(outage: Outage, environment: Environment) -> None:
    environment.broker.clear_faults()
    if outage.is_down:
        environment.broker.add_fault("unreachable", "brokerage", count=None)
    request_reconciliations(environment, email=None)
