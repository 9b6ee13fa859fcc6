import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import reduce

import httpx
from jsonschema import Draft202012Validator


@dataclass
class DocumentedOperation:
    name: str
    document: dict
    definition: dict
    parameters: list[dict]

    def resolve_reference(self, node: dict) -> dict:
        if "$ref" not in node:
            return node
        return reduce(dict.__getitem__, node["$ref"].split("/")[1:], self.document)

    def check_request(self, request: httpx.Request) -> Iterator[str]:
        parameters = map(self.resolve_reference, self.parameters)
        declared = {entry["name"]: entry for entry in parameters if entry["in"] == "query"}
        for name in request.url.params.keys() - declared.keys():
            yield f"undocumented parameter {name}"
        for name, parameter in declared.items():
            schema, text = self.resolve_reference(parameter["schema"]), request.url.params.get(name)
            if text is not None:
                yield from self._check_value(_parse_parameter(text, schema), schema)
            elif parameter.get("required"):
                yield f"missing parameter {name}"
        if request.content:
            yield from self._check_body(request.content, self.definition["requestBody"])

    def check_response(self, response: httpx.Response) -> Iterator[str]:
        responses = {str(code): value for code, value in self.definition["responses"].items()}
        if str(response.status_code) not in responses:
            yield f"undocumented status {response.status_code}"
        elif response.content:
            yield from self._check_body(response.content, responses[str(response.status_code)])

    def _check_body(self, content: bytes, definition: dict) -> Iterator[str]:
        media_type = self.resolve_reference(definition).get("content", {}).get("application/json")
        if media_type and "schema" in media_type:
            body = json.loads(content)
            yield from self._check_value(body, media_type["schema"])
            yield from self._find_undocumented_fields(body, media_type["schema"])

    def _check_value(self, value: object, schema: dict) -> Iterator[str]:
        validator = Draft202012Validator(
            schema | {"components": self.document["components"]},
            format_checker=Draft202012Validator.FORMAT_CHECKER,
        )
        for error in validator.iter_errors(value):
            yield f"{error.json_path}: {error.message}"

    def _find_undocumented_fields(self, value: object, schema: dict) -> Iterator[str]:
        """The schemas allow extra fields, so validation alone would accept a misspelt name."""
        schema = self.resolve_reference(schema)
        if isinstance(value, list):
            for element in value:
                yield from self._find_undocumented_fields(element, schema.get("items", {}))
        # An error body carries extra fields that depend on its cause.
        elif isinstance(value, dict) and "properties" in schema and "message" not in value:
            for name, member in value.items():
                if name in schema["properties"]:
                    yield from self._find_undocumented_fields(member, schema["properties"][name])
                else:
                    yield f"undocumented field {name}"


def find_operation(documents: list[dict], request: httpx.Request) -> DocumentedOperation:
    method = request.method.lower()
    for document in documents:
        for template, item in document["paths"].items():
            pattern = "/[a-z]+" + re.sub(r"\{\w+\}", "[^/]+", template)
            if method in item and re.fullmatch(pattern, request.url.path):
                parameters = item.get("parameters", []) + item[method].get("parameters", [])
                name = f"{request.method} {template}"
                return DocumentedOperation(name, document, item[method], parameters)
    raise LookupError(f"No OpenAPI file documents {request.method} {request.url.path}")


def _parse_parameter(text: str, schema: dict) -> object:
    if schema.get("type") == "array":
        return text.split(",")
    return json.loads(text) if schema.get("type") in ("integer", "boolean") else text
