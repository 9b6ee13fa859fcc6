import httpx
from fastapi import FastAPI, Request, Response


def create_push_app(gateways):
    """Serve `gateways` over HTTP, with a route from which a fake device collects its pushes."""
    app = FastAPI(openapi_url=None)

    @app.post("/devices/{push_token}/drain")
    async def drain_pushes(push_token: str):
        return [
            {"title": push.title, "body": push.body, "data": push.data}
            for push in gateways.drain_pushes(push_token)
        ]

    @app.post("/{path:path}")
    async def forward_request(request: Request):
        response = gateways.handle_request(
            httpx.Request(
                "POST", str(request.url), headers=request.headers.raw, content=await request.body()
            )
        )
        return Response(response.content, response.status_code, media_type="application/json")

    return app
