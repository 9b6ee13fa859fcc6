"""Controls for the clock and the market."""

from datetime import datetime
from decimal import Decimal
from typing import Literal

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import delete

from dev.control.environment import Environment
from dev.control.market_driver import ClockStep
from dev.seed import TEST_LOGINS, TestLogin, seed_test_logins
from sayso.core.errors import ForbiddenError, NotFoundError
from sayso.core.money import round_to_cents
from sayso.core.schemas import RequestSchema, ResponseSchema
from sayso.trading.queries import list_held_symbols
from sayso.users.models import User

RATE_LIMIT_KEY_PATTERN = "LIMITS*"

router = APIRouter()


class StackState(ResponseSchema):
    time: datetime
    is_market_open: bool
    market: Literal["synthetic", "replay"]
    fills_on_demand: bool
    held_symbols: list[str]
    test_logins: list[TestLogin]


class ClockAdvance(RequestSchema):
    step: ClockStep


class PriceChange(RequestSchema):
    symbol: str
    change_percent: Decimal = Field(gt=-100)


class Breakout(ResponseSchema):
    symbol: str


@router.get("/state")
def get_state(environment: Environment) -> StackState:
    with environment.runtime.session_factory() as session:
        held_symbols = sorted(list_held_symbols(session))
    return StackState(
        time=environment.clock.get_time(),
        is_market_open=environment.broker.get_market().is_open,
        market="replay" if environment.config.replay_directory else "synthetic",
        fills_on_demand=not environment.broker.switches.fills_orders,
        held_symbols=held_symbols,
        test_logins=TEST_LOGINS,
    )


@router.post("/reset")
def reset_stack(environment: Environment) -> StackState:
    """Delete every user, undo every fault and start a new trading day."""
    if not environment.config.test_mode:
        raise ForbiddenError("Reset deletes all users, so it needs --test-mode.")
    runtime = environment.runtime
    with runtime.session_factory.begin() as session:
        session.execute(delete(User))
    for key in runtime.redis.scan_iter(RATE_LIMIT_KEY_PATTERN):
        runtime.redis.delete(key)
    environment.reset_broker()
    environment.market.start_next_session()
    seed_test_logins(runtime)
    return get_state(environment)


@router.post("/clock/advance")
def advance_clock(body: ClockAdvance, environment: Environment) -> StackState:
    environment.market.advance_clock(body.step)
    return get_state(environment)


@router.post("/market/breakout")
def script_breakout(environment: Environment) -> Breakout:
    symbol = environment.market.produce_candidate()
    environment.market.enqueue_time_driven_tasks()
    if symbol is None:
        raise NotFoundError("The engine selected no candidate.")
    return Breakout(symbol=symbol)


@router.post("/market/price")
def move_price(body: PriceChange, environment: Environment) -> None:
    symbol = body.symbol.strip().upper()
    price = environment.broker.get_market().get_price(symbol)
    if price is None:
        raise NotFoundError(f"The market has no symbol {symbol}.")
    environment.broker.set_price(symbol, round_to_cents(price * (1 + body.change_percent / 100)))
    environment.market.enqueue_time_driven_tasks()
