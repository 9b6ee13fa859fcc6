import time

import httpx

from tests.fake_broker.api.messages import Request, Response
from tests.fake_broker.api.router import handle_request
from tests.fake_broker.broker import FakeBroker
from tests.fake_broker.faults import Fault, SimulatedCrash

HANG_POLL_SECONDS = 0.02


class FakeBrokerTransport(httpx.BaseTransport):
    """Serves the fake in process, whatever the request's host name."""

    def __init__(self, broker: FakeBroker) -> None:
        self.broker = broker

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url
        result = handle_request(
            self.broker,
            Request(
                request.method, url.path, dict(url.params), dict(request.headers), request.read()
            ),
        )
        if self.broker.latency_seconds:
            time.sleep(self.broker.latency_seconds)
        if isinstance(result, Response):
            return httpx.Response(
                result.status_code, headers=result.headers, content=result.content
            )
        if result.kind == "crash":
            raise SimulatedCrash
        if result.kind == "unreachable":
            raise httpx.ConnectError("Connection refused", request=request)
        if result.kind == "hang":
            self._wait_until_cleared(result, request.extensions["timeout"]["read"])
        raise httpx.ReadTimeout("The read operation timed out", request=request)

    def _wait_until_cleared(self, fault: Fault, timeout_seconds: float) -> None:
        deadline = time.monotonic() + timeout_seconds
        while fault in self.broker.faults and time.monotonic() < deadline:
            time.sleep(HANG_POLL_SECONDS)
