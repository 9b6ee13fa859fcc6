"""Every route of the OpenAPI file, with a well-formed request for each."""

from dataclasses import dataclass

from sayso.openapi import build_openapi_document
from tests.factories.broker import create_connection
from tests.factories.event_log import create_event
from tests.factories.signals import create_signal
from tests.factories.trading import create_position

DOCUMENT = build_openapi_document()

EXAMPLE_BY_FIELD_NAME = {
    "email": "someone@example.com",
    "password": "a long enough password",
    "code": "123456",
    "displayName": "Someone",
    "returnUrl": "sayso://broker-return",
    "stopPrice": "97.00",
    "timeZone": "America/New_York",
}
EXAMPLE_BY_TYPE = {"string": "1", "integer": 1, "number": 1, "boolean": True, "array": []}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def body_content(self):
        return self.operation.get("requestBody", {}).get("content", {})

    def list_parameter_names(self, location):
        parameters = self.operation.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == location]

    def build_example_body(self):
        schemas = [content["schema"] for content in self.body_content.values()]
        return build_example(schemas[0]) if schemas else {}

    def build_body_arguments(self, body):
        """Return the arguments of `client.request` that send `body` in this route's encoding."""
        return {"data": body} if "multipart/form-data" in self.body_content else {"json": body}


def build_example(schema):
    if "$ref" in schema:
        return build_example(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return build_example(schema["anyOf"][0])
    if "properties" in schema:
        return {
            name: EXAMPLE_BY_FIELD_NAME.get(name) or build_example(field_schema)
            for name, field_schema in schema["properties"].items()
            if name != "screenshot"
        }
    return schema["enum"][0] if "enum" in schema else EXAMPLE_BY_TYPE[schema["type"]]


def create_path_parameters(runtime, session, fake_broker, owner):
    """Create one record of each kind for `owner`, and return their ids by parameter name."""
    connection = create_connection(runtime, fake_broker, owner)
    return {
        "signalId": create_signal(session, owner, connection).id,
        "positionId": create_position(session, owner, connection, symbol="AMD").id,
        "eventId": create_event(session, owner).id,
    }


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
