from datetime import timedelta
from pathlib import Path

import httpx
from jinja2 import Template

from tests.fake_broker.api.messages import (
    Request,
    Response,
    build_json_response,
    build_text_response,
)
from tests.fake_broker.broker import DEFAULT_CASH, FakeBroker
from tests.fake_broker.errors import ApiError
from tests.fake_broker.state import AuthorizationCode, generate_id

CONSENT_PAGE = Template(Path(__file__).with_name("consent.html").read_text(), autoescape=True)
MAX_LISTED_ACCOUNTS = 3


def show_consent(broker: FakeBroker, request: Request) -> Response:
    _require_fields(request.params, "response_type", "client_id", "redirect_uri", "env")
    mode = request.params["env"]
    books = [book for book in reversed(broker.list_books()) if book.account.mode == mode]
    page = CONSENT_PAGE.render(
        mode=mode, books=books[:MAX_LISTED_ACCOUNTS], default_cash=DEFAULT_CASH
    )
    return build_text_response(page, "html")


def submit_consent(broker: FakeBroker, request: Request) -> Response:
    _require_fields(request.params, "redirect_uri", "env")
    form, redirect_uri = request.parse_form(), request.params["redirect_uri"]
    result = {"state": request.params.get("state", "")}
    if form.get("decision") == "allow":
        account_id = form.get("account_id") or broker.create_account(request.params["env"]).id
        result["code"] = generate_id()
        broker.state.authorization_codes[result["code"]] = AuthorizationCode(
            account_id, redirect_uri, broker.clock.get_time()
        )
    else:
        result["error"] = broker.switches.denial_error
    location = httpx.URL(redirect_uri).copy_merge_params(result)
    return Response(303, headers={"location": str(location)})


def exchange_code(broker: FakeBroker, request: Request) -> Response:
    form = request.parse_form()
    _require_fields(form, "grant_type", "code", "client_id", "client_secret", "redirect_uri")
    code = broker.state.authorization_codes.pop(form["code"], None)
    if code is None or code.redirect_uri != form["redirect_uri"]:
        raise ApiError(400, "invalid_grant")
    lifetime = timedelta(seconds=broker.switches.code_lifetime_seconds)
    if broker.clock.get_time() > code.issued_at + lifetime:
        raise ApiError(400, "invalid_grant")
    token = generate_id()
    broker.state.account_ids_by_token[token] = code.account_id
    return build_json_response(
        {"access_token": token, "token_type": "bearer", "scope": broker.switches.granted_scope}
    )


def revoke_token(broker: FakeBroker, request: Request) -> Response:
    if not broker.switches.supports_token_revocation:
        raise ApiError(404, "Not Found")
    broker.state.account_ids_by_token.pop(request.parse_form().get("token"), None)
    return Response(200)


def _require_fields(fields: dict[str, str], *names: str) -> None:
    for name in names:
        if not fields.get(name):
            raise ApiError(400, f"{name} is required")
