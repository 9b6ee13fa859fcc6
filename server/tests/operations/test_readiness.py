from dataclasses import replace

from fastapi.testclient import TestClient

from sayso.api import create_api
from sayso.core.runtime import create_redis_client
from tests.support.ports import find_free_port


def test_api_is_ready_while_storage_answers(anonymous_client):
    assert anonymous_client.get("/ready").json() == {"status": "ok"}


def test_api_is_not_ready_while_redis_is_unreachable(runtime):
    unreachable_redis = create_redis_client(f"redis://127.0.0.1:{find_free_port()}")
    client = TestClient(create_api(replace(runtime, redis=unreachable_redis)))

    assert client.get("/ready").status_code == 503
