from dataclasses import dataclass
from enum import StrEnum

from sayso.core.errors import ConflictError


class BlockCode(StrEnum):
    MARKET_CLOSED = "market_closed"
    MARKET_OPENING = "market_opening"
    MARKET_CLOSING = "market_closing"
    DELAYED_DATA = "delayed_data"
    BUYING_HALTED = "buying_halted"
    PAUSED = "paused"
    DAILY_LOSS_LIMIT = "daily_loss_limit"
    POSITION_LIMIT = "position_limit"
    RECONNECT_REQUIRED = "reconnect_required"
    LIVE_TRADING_LOCKED = "live_trading_locked"
    QUOTA_REACHED = "quota_reached"
    OUTSIDE_SCHEDULE = "outside_schedule"
    SYMBOL_MUTED = "symbol_muted"
    SYMBOL_HELD = "symbol_held"
    SHARE_TOO_EXPENSIVE = "share_too_expensive"


@dataclass(frozen=True)
class Block:
    """Why a proposal is withheld or an approval is refused. `message` is text for the user."""

    code: BlockCode
    message: str


class BlockedError(ConflictError):
    def __init__(self, block: Block) -> None:
        super().__init__(block.message)
        self.code = block.code

    @classmethod
    def list_codes(cls) -> set[str]:
        return {code.value for code in BlockCode}
