import json
from dataclasses import dataclass, field
from urllib.parse import parse_qsl


@dataclass
class Request:
    method: str
    # The first segment names the host: /paper, /live, /data or /oauth.
    path: str
    params: dict[str, str]
    # Names are in lower case.
    headers: dict[str, str]
    body: bytes

    @property
    def host(self) -> str:
        return self.path.split("/")[1]

    @property
    def last_segment(self) -> str:
        return self.path.rpartition("/")[2]

    def parse_form(self) -> dict[str, str]:
        return dict(parse_qsl(self.body.decode()))


@dataclass
class Response:
    status_code: int
    content: bytes = b""
    headers: dict[str, str] = field(default_factory=dict)


def build_json_response(body: object, status_code: int = 200) -> Response:
    return Response(status_code, json.dumps(body).encode(), {"content-type": "application/json"})


def build_text_response(text: str, subtype: str, status_code: int = 200) -> Response:
    return Response(status_code, text.encode(), {"content-type": f"text/{subtype}; charset=utf-8"})
