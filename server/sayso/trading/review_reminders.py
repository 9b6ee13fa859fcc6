"""Asks the user to review a position on its fifth trading day, where its confidence ends."""

from sqlalchemy import select, update

from sayso.broker.models import BrokerConnection, ConnectionStatus
from sayso.core.runtime import Runtime
from sayso.engine.outcome import HOLDING_SESSION_COUNT
from sayso.market_data.calendar import get_market_status, list_latest_sessions
from sayso.notifications.models import PushCategory, PushType
from sayso.notifications.outbox import PushMessage, add_pushes
from sayso.trading.models import Position
from sayso.trading.queries import IS_OPEN_POSITION

REVIEW_MESSAGE = (
    "This proposal looked five trading days ahead, and that time is up. "
    "Keep it, raise its stop or close it."
)


def send_review_reminders(runtime: Runtime) -> None:
    market = get_market_status(runtime)
    if not market.is_open:
        return
    # The day of the entry is the first of the five.
    first_session = list_latest_sessions(runtime, HOLDING_SESSION_COUNT)[0]
    has_linked_connection = (
        select(BrokerConnection.id)
        .where(BrokerConnection.id == Position.connection_id)
        .where(BrokerConnection.status != ConnectionStatus.REVOKED)
        .exists()
    )
    statement = (
        update(Position)
        .where(
            IS_OPEN_POSITION,
            Position.review_reminded_at.is_(None),
            Position.opened_at <= first_session.closes_at,
            has_linked_connection,
        )
        .values(review_reminded_at=market.at)
        .returning(Position.user_id, Position.id, Position.symbol)
        .execution_options(synchronize_session=False)
    )
    with runtime.session_factory.begin() as session:
        pushes = [
            PushMessage(
                user_id=user_id,
                category=PushCategory.TRADE,
                type=PushType.POSITION,
                ref_id=position_id,
                title=f"Time to review {symbol}",
                body=REVIEW_MESSAGE,
            )
            for user_id, position_id, symbol in session.execute(statement)
        ]
        add_pushes(session, pushes, market.at)
