"""Sends a batch of the outbox's pushes to every device of their users."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import structlog
from sqlalchemy import case, select, update

from sayso.core.runtime import Runtime
from sayso.notifications.claiming import claim_due_rows, delete_rows
from sayso.notifications.models import OutboxPush, PushCategory
from sayso.notifications.outbox import PUSH_DELIVERY_TASK_NAME
from sayso.notifications.push.availability import create_push_gateways
from sayso.notifications.push.gateway import PushGateway, PushResult
from sayso.users.models import AuthSession, User

logger = structlog.get_logger()

PUSH_BATCH_SIZE = 200
CONCURRENT_REQUEST_COUNT = 8


@dataclass(frozen=True)
class PushRequest:
    push: OutboxPush
    push_token: str
    gateway: PushGateway


def deliver_pushes(runtime: Runtime) -> None:
    pushes = claim_due_rows(
        runtime,
        OutboxPush,
        task_name=PUSH_DELIVERY_TASK_NAME,
        batch_size=PUSH_BATCH_SIZE,
        order_by=[OutboxPush.priority],
    )
    if not pushes:
        return
    requests = list_push_requests(runtime, pushes)
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        results = list(executor.map(send_request, requests))

    dead_tokens = set()
    finished_pushes = set(pushes)
    for request, result in zip(requests, results, strict=True):
        if result is PushResult.DEAD_TOKEN:
            dead_tokens.add(request.push_token)
        elif result is PushResult.TRANSIENT_FAILURE:
            finished_pushes.discard(request.push)
    remove_push_tokens(runtime, dead_tokens)
    delete_rows(runtime, OutboxPush, list(finished_pushes))


def list_push_requests(runtime: Runtime, pushes: Sequence[OutboxPush]) -> list[PushRequest]:
    """Pair each push that its user has not muted with each of that user's reachable devices."""
    gateways = create_push_gateways(runtime)
    push_by_id = {push.id: push for push in pushes}
    is_toggle_on = case(
        (OutboxPush.category == PushCategory.PROPOSAL, User.notifications_on),
        else_=User.trade_alerts_on,
    )
    with runtime.session_factory() as session:
        rows = session.execute(
            select(OutboxPush.id, AuthSession.push_token, AuthSession.push_platform)
            .join_from(OutboxPush, User)
            .join(AuthSession)
            .where(OutboxPush.id.in_(push_by_id), AuthSession.push_platform.in_(gateways))
            .where(is_toggle_on)
            .order_by(OutboxPush.priority, OutboxPush.id)
        ).all()
    return [
        PushRequest(push_by_id[row.id], row.push_token, gateways[row.push_platform]) for row in rows
    ]


def send_request(request: PushRequest) -> PushResult:
    try:
        return request.gateway.send_push(request.push, request.push_token)
    except Exception:
        # An exception that left the batch would send its delivered pushes again.
        logger.exception("push_failed", push_id=request.push.id)
        return PushResult.TRANSIENT_FAILURE


def remove_push_tokens(runtime: Runtime, push_tokens: set[str]) -> None:
    if not push_tokens:
        return
    with runtime.session_factory.begin() as session:
        session.execute(
            update(AuthSession)
            .where(AuthSession.push_token.in_(push_tokens))
            .values(push_token=None, push_platform=None)
        )
