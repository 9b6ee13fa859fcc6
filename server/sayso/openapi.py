"""The OpenAPI file that the app's types are generated from."""

import json
from pathlib import Path
from typing import Any

from sayso.api import create_routed_app


def build_openapi_document() -> dict[str, Any]:
    return create_routed_app().openapi()


def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the API's OpenAPI file."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
