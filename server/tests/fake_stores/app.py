from fastapi import Depends, FastAPI, HTTPException

from tests.fake_stores.apple import create_apple_router
from tests.fake_stores.device import create_device_router
from tests.fake_stores.google import create_google_router
from tests.fake_stores.stores import FakeStores


def create_stores_app(stores: FakeStores) -> FastAPI:
    def require_availability():
        if stores.is_down:
            raise HTTPException(503)

    app = FastAPI(openapi_url=None, dependencies=[Depends(require_availability)])
    app.include_router(create_apple_router(stores), prefix="/apple")
    app.include_router(create_google_router(stores), prefix="/google")
    app.include_router(create_device_router(stores), prefix="/device")
    return app
