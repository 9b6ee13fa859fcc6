import json
import random
from urllib.parse import quote

import pytest
from fastapi.testclient import TestClient

from sayso.billing.plans import Plan
from tests.api.routes import ROUTES, create_path_parameters
from tests.factories.billing import grant_plan
from tests.factories.users import create_auth_headers

SEED = 20270112
RANDOM_TEXT_COUNT = 6
MALFORMED_VALUES = [
    *(None, True, [], [None], ["\0"], {}, {"\ud800": 1}),
    *(0, -1, 0.5, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf")),
    *("", " ", "\0", "a\0b@example.com", "\ud800", "é" * 5000, "'; DROP TABLE users; --", "%s{}"),
    *("NaN", "sNaN", "-Infinity", "1e999999", "1e-999999", "9" * 5000, "٣", "../../x"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "25:61", "09:30+01:00"),
]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b'"a"', b"\xff\xfe", b"[" * 50_000, b'{"\\ud800":1}']


def list_malformed_values():
    generator = random.Random(SEED)
    random_texts = [
        "".join(chr(generator.randrange(0x3000)) for _ in range(generator.randrange(1, 40)))
        for _ in range(RANDOM_TEXT_COUNT)
    ]
    return MALFORMED_VALUES + random_texts


def encode_for_url(value):
    return quote(str(value), safe="", errors="surrogatepass")


def replace_each_field(body, value):
    """Yield a copy of `body` for each field, at any depth, with that field set to `value`."""
    for name, example in body.items():
        yield body | {name: value}
        if isinstance(example, dict):
            yield from (body | {name: nested} for nested in replace_each_field(example, value))


def generate_requests(route, path_parameters):
    """Yield (url, content type, body), each malformed in one place."""
    url = route.path.format(**path_parameters)
    example_body = route.build_example_body()
    for value in list_malformed_values():
        for name in route.list_parameter_names("path"):
            malformed_url = route.path.format(**{name: encode_for_url(value)})
            yield malformed_url, *encode_body(route, example_body)
        for name in route.list_parameter_names("query"):
            yield f"{url}?{name}={encode_for_url(value)}", *encode_body(route, example_body)
        for body in replace_each_field(example_body, value):
            yield url, *encode_body(route, body)
    for content in MALFORMED_BODIES:
        for content_type in ("application/json", "multipart/form-data; boundary=x"):
            yield url, content_type, content


def encode_body(route, body):
    if "multipart/form-data" in route.body_content:
        pairs = [f"{name}={encode_for_url(value)}" for name, value in body.items()]
        return "application/x-www-form-urlencoded", "&".join(pairs)
    return "application/json", json.dumps(body)


@pytest.mark.parametrize("route", ROUTES, ids=str)
@pytest.mark.usefixtures("fake_stores")
def test_malformed_input_never_causes_server_error(route, api, runtime, session, fake_broker, user):
    grant_plan(session, user, Plan.TRADER_PRO)
    path_parameters = create_path_parameters(runtime, session, fake_broker, user)
    headers = create_auth_headers(runtime, user)

    failures = []
    with TestClient(
        api, headers=headers, raise_server_exceptions=False, follow_redirects=False
    ) as client:
        for url, content_type, content in generate_requests(route, path_parameters):
            # A rate limit would otherwise answer before the input is read.
            runtime.redis.flushdb()
            response = client.request(
                route.method, url, content=content, headers={"Content-Type": content_type}
            )
            if response.status_code >= 500:
                failures.append((url[:120], content[:120]))

    assert failures == []
