import httpx
from fastapi.testclient import TestClient

from tests.fake_stores.app import create_stores_app


def create_stores_transport(stores):
    client = TestClient(create_stores_app(stores))

    def forward_request(request):
        response = client.request(
            request.method, str(request.url), headers=dict(request.headers), content=request.content
        )
        return httpx.Response(response.status_code, content=response.content)

    return httpx.MockTransport(forward_request)
