"""The OpenAPI file that the app's types are generated from."""

import json
from pathlib import Path
from typing import Any

from sayso.api import create_routed_app
from sayso.notifications.socket_events import SocketEvents


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the socket payloads as schemas."""
    document = create_routed_app().openapi()
    socket_schema = SocketEvents.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"].update(socket_schema.pop("$defs"), SocketEvents=socket_schema)
    return document


def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the API's OpenAPI file."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
