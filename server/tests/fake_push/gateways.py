"""Speaks both gateways' wire formats, and decodes a push the way expo-notifications does."""

import json
from dataclasses import dataclass
from http import HTTPStatus

import httpx
import jwt

from tests.fake_push.settings import APNS_KEY, APNS_TEAM_ID

FCM_ACCESS_TOKEN = "fake-fcm-access-token"
MAX_PAYLOAD_BYTES = 4096


@dataclass
class ReceivedPush:
    push_token: str
    title: str
    body: str
    data: dict
    request: httpx.Request


class FakePushGateways(httpx.BaseTransport):
    def __init__(self):
        self.pushes = []
        self.unregistered_tokens = set()
        # When set, every send is answered with this status.
        self.failure_status = None

    def handle_request(self, request):
        request.read()
        if request.url.path.endswith("/google/token"):
            return httpx.Response(200, json={"access_token": FCM_ACCESS_TOKEN, "expires_in": 3599})
        if "/apns/3/device/" in request.url.path:
            return self.receive_apns_push(request)
        if request.url.path.endswith("/fcm/v1/projects/sayso-fake/messages:send"):
            return self.receive_fcm_push(request)
        return httpx.Response(404)

    def receive_apns_push(self, request):
        push_token = request.url.path.rpartition("/")[2]
        if self.failure_status:
            return build_apns_error(self.failure_status, HTTPStatus(self.failure_status).phrase)
        if not has_valid_provider_token(request):
            return build_apns_error(403, "InvalidProviderToken")
        if len(request.content) > MAX_PAYLOAD_BYTES:
            return build_apns_error(413, "PayloadTooLarge")
        if push_token in self.unregistered_tokens:
            return build_apns_error(410, "Unregistered")
        payload = json.loads(request.content)
        alert = payload["aps"]["alert"]
        self.pushes.append(ReceivedPush(push_token, data=payload["body"], request=request, **alert))
        return httpx.Response(200)

    def receive_fcm_push(self, request):
        message = json.loads(request.content)["message"]
        if self.failure_status:
            return build_fcm_error(self.failure_status, "UNSPECIFIED_ERROR")
        if request.headers["authorization"] != f"Bearer {FCM_ACCESS_TOKEN}":
            return httpx.Response(401, json={"error": {"code": 401, "status": "UNAUTHENTICATED"}})
        if len(request.content) > MAX_PAYLOAD_BYTES:
            return build_fcm_error(400, "INVALID_ARGUMENT")
        if message["token"] in self.unregistered_tokens:
            return build_fcm_error(404, "UNREGISTERED")
        data = json.loads(message["data"]["body"])
        alert = message["notification"]
        self.pushes.append(ReceivedPush(message["token"], data=data, request=request, **alert))
        return httpx.Response(200, json={"name": "projects/sayso-fake/messages/1"})

    def drain_pushes(self, push_token):
        """Remove and return the pushes that wait for one device."""
        drained_pushes = [push for push in self.pushes if push.push_token == push_token]
        self.pushes = [push for push in self.pushes if push.push_token != push_token]
        return drained_pushes


def has_valid_provider_token(request):
    token = request.headers["authorization"].removeprefix("bearer ")
    public_key = jwt.Key.load(APNS_KEY.public_key(), "ES256")
    try:
        jwt.decode(token, public_key, ["ES256"], issuer=APNS_TEAM_ID, options={"require": ["iat"]})
    except jwt.InvalidTokenError:
        return False
    return "kid" in jwt.get_unverified_header(token)


def build_apns_error(status_code, reason):
    return httpx.Response(status_code, json={"reason": reason})


def build_fcm_error(status_code, error_code):
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return httpx.Response(status_code, json={"error": {"code": status_code, "details": [detail]}})
