"""Payloads of the live-update socket. They are thin: the app refetches what they name."""

import uuid
from datetime import datetime
from typing import ClassVar

from pydantic import Field

from sayso.core.schemas import Money, ResponseSchema


class OutboxPayload(ResponseSchema):
    event_name: ClassVar[str]

    message_id: uuid.UUID = Field(
        default_factory=uuid.uuid4, description="Equal in every delivery of the same event."
    )


class SignalNewPayload(OutboxPayload):
    event_name = "signal:new"

    signal_id: uuid.UUID


class SignalUpdatePayload(OutboxPayload):
    event_name = "signal:update"

    signal_id: uuid.UUID
    symbol: str
    state: str = Field(description="A SignalState.")
    reason: str | None


class PositionUpdatePayload(OutboxPayload):
    event_name = "position:update"

    position_id: uuid.UUID


class ExitPayload(OutboxPayload):
    event_name = "exit"

    position_id: uuid.UUID
    symbol: str
    summary: str


class AccountUpdatePayload(OutboxPayload):
    """The user's plan, mode or connection status changed."""

    event_name = "account:update"


class PriceUpdatePayload(ResponseSchema):
    event_name: ClassVar[str] = "price:update"

    prices: dict[str, Money]
    at: datetime


class SocketEvents(ResponseSchema):
    """The payload of each event, by event name."""

    signal_new: SignalNewPayload = Field(alias=SignalNewPayload.event_name)
    signal_update: SignalUpdatePayload = Field(alias=SignalUpdatePayload.event_name)
    position_update: PositionUpdatePayload = Field(alias=PositionUpdatePayload.event_name)
    exit: ExitPayload = Field(alias=ExitPayload.event_name)
    account_update: AccountUpdatePayload = Field(alias=AccountUpdatePayload.event_name)
    price_update: PriceUpdatePayload = Field(alias=PriceUpdatePayload.event_name)
