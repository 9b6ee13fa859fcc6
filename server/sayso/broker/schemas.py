import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from sayso.broker.models import ConnectionStatus
from sayso.core.schemas import Money, RequestSchema, ResponseSchema
from sayso.core.settings.alpaca import APP_RETURN_URL
from sayso.core.trading_mode import TradingMode

# RFC 6749 limits codes, states and error names to printable ASCII.
OAuthValue = Annotated[str, Field(max_length=512, pattern=r"^[\x20-\x7E]+$")]


class ModeRequest(RequestSchema):
    mode: TradingMode
    live_confirmed: StrictBool = Field(False, description="Must be true for live mode.")


class ConnectRequest(ModeRequest):
    mode: TradingMode = TradingMode.PAPER
    return_url: OAuthValue = Field(
        APP_RETURN_URL, description="Receives `state`, and either `code` or `error`."
    )


class ConnectResponse(ResponseSchema):
    authorization_url: str


class CompleteConnectRequest(RequestSchema):
    code: OAuthValue
    state: OAuthValue


class BrokerageAccount(ResponseSchema):
    connection_id: uuid.UUID
    mode: TradingMode
    status: ConnectionStatus
    account_number_suffix: str
    connected_at: datetime
    equity: Money
    buying_power: Money = Field(description="Excludes margin.")
    today_pl: Money
    today_pl_percent: float = Field(description="1.5 means 1.5%.")
    synced_at: datetime = Field(description="When the figures were read from the brokerage.")
    is_reachable: bool


class BrokerageConnections(ResponseSchema):
    active_mode: TradingMode
    connections: list[BrokerageAccount] = Field(
        description="At most one for each mode, connected or in error."
    )
    brokerage_name: str
    notice: str = Field(description="Shown before connecting.")


class EquityHistoryPoint(ResponseSchema):
    at: datetime
    equity: Money


class EquityHistory(ResponseSchema):
    points: list[EquityHistoryPoint] = Field(description="The current or latest session.")


class DisconnectResult(ResponseSchema):
    token_revoked: bool = Field(
        description="The token is always erased; true if the brokerage also confirmed revoking it."
    )
    open_position_count: int
    unconfirmed_symbols: list[str] = Field(description="Their stops could not be confirmed.")
