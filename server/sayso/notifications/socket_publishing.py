"""Publishes batches of socket commands to every API process through Redis.

python-socketio's own Redis manager publishes one message per recipient and hides a failed publish,
so it could neither keep up with a fan-out nor leave a failed event in the outbox.
"""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from pydantic import BaseModel
from sqlalchemy import delete, select

from sayso.core.runtime import Runtime
from sayso.notifications.claiming import build_claim_condition
from sayso.notifications.models import OutboxSocketEvent
from sayso.notifications.socket_events import PriceUpdatePayload

CLOSE_SOCKETS_TASK_NAME = "live.close_sockets"
SOCKET_BATCH_SIZE = 1000


class Emission(BaseModel):
    # None selects every socket.
    user_id: str | None
    event_name: str
    payload: dict[str, Any]


class SocketBatch(BaseModel):
    emissions: list[Emission] = []
    revoked_auth_session_ids: list[str] = []
    should_verify_sessions: bool = False


def get_channel_name(runtime: Runtime) -> str:
    # Redis shares its channels between all database indexes.
    return f"sockets:{runtime.redis.get_connection_kwargs().get('db', 0)}"


def publish_batch(runtime: Runtime, batch: SocketBatch) -> None:
    runtime.redis.publish(get_channel_name(runtime), batch.model_dump_json())


def deliver_socket_events(runtime: Runtime) -> None:
    while deliver_socket_batch(runtime) == SOCKET_BATCH_SIZE:
        pass


def deliver_socket_batch(runtime: Runtime) -> int:
    """Publish the oldest events and return their count. A failed publish deletes none."""
    oldest_ids = (
        select(OutboxSocketEvent.id).order_by(OutboxSocketEvent.id).limit(SOCKET_BATCH_SIZE)
    )
    with runtime.session_factory.begin() as session:
        rows = session.execute(
            delete(OutboxSocketEvent)
            .where(build_claim_condition(OutboxSocketEvent, oldest_ids))
            .returning(*OutboxSocketEvent.__table__.columns)
            .execution_options(synchronize_session=False)
        ).all()
        emissions = [
            Emission(user_id=str(row.user_id), event_name=row.event_name, payload=row.payload)
            for row in sorted(rows, key=lambda row: row.id)
        ]
        if emissions:
            publish_batch(runtime, SocketBatch(emissions=emissions))
    return len(emissions)


def broadcast_prices(runtime: Runtime, prices: Mapping[str, Decimal]) -> None:
    """Send `prices` to every socket, outside the outbox: the next quote replaces a lost one."""
    payload = PriceUpdatePayload(prices=dict(prices), at=runtime.clock.get_time())
    emission = Emission(
        user_id=None, event_name=payload.event_name, payload=payload.model_dump(mode="json")
    )
    publish_batch(runtime, SocketBatch(emissions=[emission]))


def close_sockets(runtime: Runtime, auth_session_ids: list[str]) -> None:
    publish_batch(runtime, SocketBatch(revoked_auth_session_ids=auth_session_ids))


def verify_socket_sessions(runtime: Runtime) -> None:
    """Close the sockets that `close_sockets` missed: its task was lost, or ran mid-handshake."""
    publish_batch(runtime, SocketBatch(should_verify_sessions=True))
