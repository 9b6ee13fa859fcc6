import httpx


class HostRoutingTransport(httpx.BaseTransport):
    """Sends each request to the fake mounted on its host. Any other host is unreachable."""

    def __init__(self):
        self.transport_by_host = {}

    def mount_host(self, host, transport):
        self.transport_by_host[host] = transport

    def handle_request(self, request):
        if request.url.host not in self.transport_by_host:
            raise httpx.ConnectError(f"No fake is mounted on host {request.url.host}")
        return self.transport_by_host[request.url.host].handle_request(request)
