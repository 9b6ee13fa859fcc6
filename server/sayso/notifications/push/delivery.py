"""Sends a batch of the outbox's pushes to every device of their users."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

import structlog
from sqlalchemy import func, select, update

from sayso.core.clock import Clock
from sayso.core.runtime import Runtime
from sayso.notifications.claiming import FIRST_RETRY_DELAY, claim_due_rows, delete_rows
from sayso.notifications.models import OutboxPush, PushCategory
from sayso.notifications.outbox import PUSH_DELIVERY_TASK_NAME
from sayso.notifications.push.availability import create_push_gateways
from sayso.notifications.push.gateway import PUSH_TIMEOUT_SECONDS, PushGateway, PushResult
from sayso.users.models import AuthSession, User

logger = structlog.get_logger()

PUSH_BATCH_SIZE = 200
CONCURRENT_REQUEST_COUNT = 8
# However slow a gateway is, a batch frees its worker before another one can claim its rows.
SEND_WINDOW = FIRST_RETRY_DELAY - timedelta(seconds=PUSH_TIMEOUT_SECONDS)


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
    deadline = runtime.clock.get_time() + SEND_WINDOW
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        results = list(executor.map(partial(send_request, runtime.clock, deadline), requests))

    requests_by_result: defaultdict[PushResult, list[PushRequest]] = defaultdict(list)
    for request, result in zip(requests, results, strict=True):
        requests_by_result[result].append(request)
    retried_pushes = {request.push for request in requests_by_result[PushResult.TRANSIENT_FAILURE]}

    delete_rows(runtime, OutboxPush, [push for push in pushes if push not in retried_pushes])
    for request in requests_by_result[PushResult.DELIVERED]:
        if request.push in retried_pushes:
            record_partial_delivery(runtime, request)
    remove_push_tokens(
        runtime, {request.push_token for request in requests_by_result[PushResult.DEAD_TOKEN]}
    )


def list_push_requests(runtime: Runtime, pushes: Sequence[OutboxPush]) -> list[PushRequest]:
    """Pair each push that its user has not muted with each of that user's reachable devices."""
    gateways = create_push_gateways(runtime)
    with runtime.session_factory() as session:
        devices = session.execute(
            select(
                AuthSession.user_id,
                AuthSession.push_token,
                AuthSession.push_platform,
                User.notifications_on,
                User.trade_alerts_on,
            )
            .join(User)
            .where(AuthSession.user_id.in_({push.user_id for push in pushes}))
            .where(AuthSession.push_platform.in_(gateways))
        ).all()
    devices_by_user_id = defaultdict(list)
    for device in devices:
        devices_by_user_id[device.user_id].append(device)

    requests = []
    for push in sorted(pushes, key=lambda push: (push.priority, push.id)):
        is_proposal = push.category == PushCategory.PROPOSAL
        for device in devices_by_user_id[push.user_id]:
            is_toggle_on = device.notifications_on if is_proposal else device.trade_alerts_on
            if is_toggle_on and device.push_token not in push.delivered_push_tokens:
                gateway = gateways[device.push_platform]
                requests.append(PushRequest(push, device.push_token, gateway))
    return requests


def send_request(clock: Clock, deadline: datetime, request: PushRequest) -> PushResult:
    if clock.get_time() >= deadline:
        return PushResult.TRANSIENT_FAILURE
    try:
        return request.gateway.send_push(request.push, request.push_token)
    except Exception:
        # An exception that left the batch would send its delivered pushes again.
        logger.exception("push_failed", push_id=request.push.id)
        return PushResult.TRANSIENT_FAILURE


def record_partial_delivery(runtime: Runtime, request: PushRequest) -> None:
    push_tokens = func.array_append(OutboxPush.delivered_push_tokens, request.push_token)
    with runtime.session_factory.begin() as session:
        session.execute(
            update(OutboxPush)
            .where(OutboxPush.id == request.push.id)
            .values(delivered_push_tokens=push_tokens)
        )


def remove_push_tokens(runtime: Runtime, push_tokens: set[str]) -> None:
    if not push_tokens:
        return
    with runtime.session_factory.begin() as session:
        session.execute(
            update(AuthSession)
            .where(AuthSession.push_token.in_(push_tokens))
            .values(push_token=None, push_platform=None)
        )
