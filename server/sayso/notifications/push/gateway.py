"""What APNs and FCM have in common."""

from enum import Enum, auto
from http import HTTPStatus
from typing import Protocol

import structlog

from sayso.notifications.models import OutboxPush
from sayso.users.models import PushPlatform

logger = structlog.get_logger()

PUSH_TIMEOUT_SECONDS = 10
# Both gateways refuse a payload above 4096 bytes.
MAX_BODY_BYTES = 2048


class PushResult(Enum):
    DELIVERED = auto()
    DEAD_TOKEN = auto()
    PERMANENT_FAILURE = auto()
    TRANSIENT_FAILURE = auto()


class PushGateway(Protocol):
    def send_push(self, push: OutboxPush, push_token: str) -> PushResult: ...


def build_alert(push: OutboxPush) -> dict[str, str]:
    encoded_body = push.body.encode()
    body = push.body
    if len(encoded_body) > MAX_BODY_BYTES:
        body = encoded_body[:MAX_BODY_BYTES].decode(errors="ignore") + "…"
    return {"title": push.title, "body": body}


def build_target(push: OutboxPush) -> dict[str, str]:
    """Build the data that tells the app which screen a tap opens."""
    return {"type": push.type, "refId": str(push.ref_id)}


def classify_failure(platform: PushPlatform, status_code: int, reason: str) -> PushResult:
    logger.error("push_refused", platform=platform, status_code=status_code, reason=reason)
    # The operator can repair refused credentials before the push expires.
    is_transient = status_code >= HTTPStatus.INTERNAL_SERVER_ERROR or status_code in (
        HTTPStatus.UNAUTHORIZED,
        HTTPStatus.FORBIDDEN,
        HTTPStatus.TOO_MANY_REQUESTS,
    )
    return PushResult.TRANSIENT_FAILURE if is_transient else PushResult.PERMANENT_FAILURE
