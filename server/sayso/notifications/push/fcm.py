"""Firebase Cloud Messaging, HTTP v1."""

import json
from dataclasses import dataclass
from datetime import datetime

import httpx

from sayso.core.google_credentials import fetch_google_access_token
from sayso.core.runtime import Runtime
from sayso.core.settings.service_account import GoogleServiceAccount
from sayso.notifications.models import OutboxPush
from sayso.notifications.push.gateway import (
    PUSH_TIMEOUT_SECONDS,
    PushResult,
    build_alert,
    build_target,
    classify_failure,
)
from sayso.users.models import PushPlatform

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


@dataclass(frozen=True)
class FcmGateway:
    runtime: Runtime
    service_account: GoogleServiceAccount

    def send_push(self, push: OutboxPush, push_token: str) -> PushResult:
        access_token = fetch_google_access_token(self.runtime, self.service_account, FCM_SCOPE)
        base_url = self.runtime.settings.fcm_base_url
        response = self.runtime.http_client.post(
            f"{base_url}/v1/projects/{self.service_account.project_id}/messages:send",
            headers={"Authorization": f"Bearer {access_token}"},
            json={"message": build_message(push, push_token, self.runtime.clock.get_time())},
            timeout=PUSH_TIMEOUT_SECONDS,
        )
        if response.is_success:
            return PushResult.DELIVERED
        error_code = read_error_code(response)
        if error_code == "UNREGISTERED":
            return PushResult.DEAD_TOKEN
        return classify_failure(PushPlatform.ANDROID, response.status_code, error_code)


def build_message(push: OutboxPush, push_token: str, now: datetime) -> dict[str, object]:
    ttl_seconds = max(0, int((push.expires_at - now).total_seconds()))
    return {
        "token": push_token,
        "notification": build_alert(push),
        # expo-notifications parses this string into the notification's data.
        "data": {"body": json.dumps(build_target(push))},
        "android": {
            "priority": "high",
            "ttl": f"{ttl_seconds}s",
            # The app creates one channel for each category.
            "notification": {"channelId": push.category, "tag": str(push.id)},
        },
    }


def read_error_code(response: httpx.Response) -> str:
    error = response.json()["error"]
    fcm_codes = [
        detail["errorCode"] for detail in error.get("details", []) if "errorCode" in detail
    ]
    return str(fcm_codes[0] if fcm_codes else error["status"])


def create_fcm_gateway(runtime: Runtime) -> FcmGateway | None:
    service_account = runtime.settings.fcm_service_account
    return FcmGateway(runtime, service_account) if service_account else None
