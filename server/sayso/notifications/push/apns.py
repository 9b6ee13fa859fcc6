"""Apple Push Notification service, with token-based authentication."""

import time
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus

import jwt

from sayso.core.runtime import Runtime
from sayso.notifications.models import OutboxPush, PushCategory
from sayso.notifications.push.gateway import (
    PUSH_TIMEOUT_SECONDS,
    PushResult,
    build_alert,
    build_target,
    classify_failure,
)
from sayso.users.models import PushPlatform

# Apple refuses a token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=50)


@dataclass(frozen=True)
class ApnsGateway:
    runtime: Runtime
    team_id: str
    key_id: str
    private_key: str = field(repr=False)

    def send_push(self, push: OutboxPush, push_token: str) -> PushResult:
        settings = self.runtime.settings
        response = self.runtime.http_client.post(
            f"{settings.apns_base_url}/3/device/{push_token}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                "apns-topic": settings.app_identifier,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int(push.expires_at.timestamp())),
                "apns-collapse-id": str(push.id),
            },
            json=build_payload(push),
            timeout=PUSH_TIMEOUT_SECONDS,
        )
        if response.is_success:
            return PushResult.DELIVERED
        # BadDeviceToken does not count: a wrong `apns_base_url` causes it for every token.
        if response.status_code == HTTPStatus.GONE:
            return PushResult.DEAD_TOKEN
        return classify_failure(PushPlatform.IOS, response.status_code, response.json()["reason"])

    def _get_provider_token(self) -> str:
        """Return the one token that all workers share."""
        redis = self.runtime.redis
        cache_key = f"apns_provider_token:{self.team_id}:{self.key_id}"
        if cached_token := redis.get(cache_key):
            return str(cached_token)
        token = jwt.encode(
            {"iss": self.team_id, "iat": int(time.time())},
            jwt.Key.load(self.private_key, "ES256"),
            "ES256",
            headers={"kid": self.key_id},
        )
        concurrent_token = redis.set(cache_key, token, PROVIDER_TOKEN_LIFETIME, nx=True, get=True)
        return str(concurrent_token or token)


def build_payload(push: OutboxPush) -> dict[str, object]:
    needs_action = push.category != PushCategory.TRADE
    return {
        "aps": {
            "alert": build_alert(push),
            "sound": "default",
            "thread-id": push.category,
            "interruption-level": "time-sensitive" if needs_action else "active",
        },
        # expo-notifications reads a notification's data from this key only.
        "body": build_target(push),
    }


def create_apns_gateway(runtime: Runtime) -> ApnsGateway | None:
    settings = runtime.settings
    if not (settings.apns_team_id and settings.apns_key_id and settings.apns_private_key):
        return None
    private_key = settings.apns_private_key.get_secret_value()
    return ApnsGateway(runtime, settings.apns_team_id, settings.apns_key_id, private_key)
