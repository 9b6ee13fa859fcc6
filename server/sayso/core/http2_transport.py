from queue import LifoQueue

import httpx

CONNECTION_COUNT = 32
# Apple treats frequent reconnection as a denial of service.
KEEPALIVE_SECONDS = 240


class ExclusiveHttp2Transport(httpx.BaseTransport):
    """Sends each request on a connection that no other thread is using.

    Threads that share one HTTP/2 connection of httpx can corrupt its stream ids and header table.
    """

    def __init__(self) -> None:
        ssl_context = httpx.create_ssl_context()
        limits = httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS)
        self._idle_transports: LifoQueue[httpx.HTTPTransport] = LifoQueue()
        for _ in range(CONNECTION_COUNT):
            self._idle_transports.put(
                httpx.HTTPTransport(ssl_context, http1=False, http2=True, limits=limits)
            )

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        transport = self._idle_transports.get()
        try:
            response = transport.handle_request(request)
            response.read()
            return response
        finally:
            self._idle_transports.put(transport)
