"""Text that users read about refusals, exits and alerts."""

from sayso.broker.errors import BrokerRefusedError, RefusalReason
from sayso.core.money import format_money
from sayso.trading.enums import ExitReason, PositionAlert
from sayso.trading.models import Position

PRICE_MOVED = "Price moved; proposal withdrawn."
MARKET_CLOSED = "The market has closed; proposal withdrawn."
SYMBOL_OCCUPIED = "You already hold or have an order for this stock; proposal withdrawn."
BALANCE_UPDATING = "Your cash balance is still updating after your last buy. Try again in a moment."
QUANTITY_REDUCED = (
    "Reduced from {requested_qty:,} to {shares} to fit your account’s current balance."
)

ENTRY_NOT_SENT = "Your brokerage couldn’t be reached. Nothing was bought."
ENTRY_NOT_FOUND = "Your brokerage has no record of the order. Nothing was placed."
ENTRY_REJECTED = "Your brokerage rejected the order. Nothing was bought."
ENTRY_TIMED_OUT = "The order didn’t fill within 30 seconds and was cancelled. Nothing was bought."
ENTRY_CANCELED = "The order was cancelled at your brokerage. Nothing was bought."

STOP_CHANGE_MARKET_CLOSED = "The market closed before your stop could be raised."
STOP_CHANGE_NO_PRICE = "Your stop wasn’t raised because there was no reliable price."
STOP_CHANGE_PRICE_FELL = "Your stop wasn’t raised because the price fell to the new level first."
STOP_CHANGE_REJECTED = "Your brokerage rejected the higher stop, so it wasn’t raised."

REFUSAL_MESSAGES = {
    RefusalReason.INSUFFICIENT_BUYING_POWER: "Your brokerage reported insufficient buying power.",
    RefusalReason.WASH_TRADE: "You have an opposite order open for this stock.",
    RefusalReason.ACCOUNT_BLOCKED: "Trading is suspended on your brokerage account.",
    RefusalReason.ASSET_NOT_TRADABLE: "Your brokerage can’t trade this stock right now.",
    RefusalReason.TRADING_HALTED: "Trading in this stock is halted.",
    RefusalReason.STOP_NOT_BELOW_PRICE: "The price fell to the stop before the order arrived.",
}

EXIT_LABELS = {
    ExitReason.STOP_TRIGGERED: "Stop triggered",
    ExitReason.CLOSED_BY_USER: "Closed by you",
    ExitReason.STOP_NOT_ATTACHED: "Stop failed to attach",
    ExitReason.PRICE_BELOW_STOP: "Price was below the stop",
    ExitReason.SOLD_ELSEWHERE: "Sold outside Sayso",
    ExitReason.RELEASED: "The shares are yours to manage",
}

# A title and a body.
ALERT_TEMPLATES = {
    PositionAlert.STOP_REJECTED: (
        "{symbol} has no working stop",
        "Your brokerage rejected the {stop} stop on {symbol}. Sayso keeps trying.",
    ),
    PositionAlert.STOP_UNCONFIRMED: (
        "{symbol} may have no stop",
        "Your brokerage hasn’t confirmed the {stop} stop on {symbol}. Check it there.",
    ),
    PositionAlert.STOP_LOWERED: (
        "Your {symbol} stop was lowered",
        "It was changed at your brokerage. Sayso puts it back to {stop} when the price allows. "
        "To set your own stop, choose Stop managing.",
    ),
    PositionAlert.SALE_DELAYED: (
        "{symbol} hasn’t been sold yet",
        "Your brokerage can’t complete the sale right now; trading may be halted. Sayso keeps "
        "trying, and the price may change meanwhile.",
    ),
    PositionAlert.CONFLICTING_BUY_ORDER: (
        "Your {symbol} buy order is in the way",
        "Your brokerage accepts no sale or new stop while your own buy order for {symbol} is "
        "open. Cancel it there and Sayso will carry on.",
    ),
    PositionAlert.SHARES_RESERVED: (
        "Another order holds your {symbol} shares",
        "Sayso can’t protect or sell shares that another sell order has reserved. Cancel that "
        "order at your brokerage, or choose Stop managing.",
    ),
    PositionAlert.SHARES_MISSING: (
        "Check your {symbol} shares",
        "Your brokerage shows fewer {symbol} shares than Sayso bought, and no sale explains it. "
        "Check your account, then choose Stop managing if they are gone.",
    ),
    PositionAlert.SPLIT_SUSPECTED: (
        "{symbol} may have split or fallen sharply",
        "Sayso can’t tell whether the {stop} stop still fits {symbol}, so it won’t sell or place "
        "a new stop, and your shares may have none. Check your brokerage now, then close the "
        "position or choose Stop managing.",
    ),
    PositionAlert.SPLIT_SHARES_REMAIN: (
        "You may still hold {symbol} with no stop",
        "{symbol} seems to have split before this sale. Shares are left at your brokerage that "
        "Sayso doesn’t manage, and the result shown here leaves them out.",
    ),
}


def format_refusal(error: BrokerRefusedError) -> str:
    general_message = f"Your brokerage refused the order: {error.broker_message}"
    return REFUSAL_MESSAGES.get(error.reason, general_message)


def format_alert(alert: PositionAlert, position: Position) -> tuple[str, str]:
    title, body = ALERT_TEMPLATES[alert]
    values = {"symbol": position.symbol, "stop": format_money(position.stop_price)}
    return title.format(**values), body.format(**values)
