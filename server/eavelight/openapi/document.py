"""Adjusts APIFlask's OpenAPI document, so that the types generated from it are exact."""

import json
import re

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from eavelight.commands.schemas import CommandAcknowledgment, RelayedCommand
from eavelight.database.base import JsonObject
from eavelight.errors.schemas import ErrorResponse
from eavelight.gateways.schemas import GatewayEvent, Heartbeat, HeartbeatAcknowledgment
from eavelight.notifications.schemas import Notification
from eavelight.realtime.schemas import NetworksEvent, SocketAuth
from eavelight.schemas import Schema
from eavelight.settings import SERVER_DIRECTORY
from eavelight.status.schemas import StatusEvent
from eavelight.sync.schemas import RevisionEvent

DOCUMENT_PATH = SERVER_DIRECTORY / "openapi.json"
REFERENCE_PREFIX = "#/components/schemas/"
DESCRIPTION = (
    "An authenticated write may carry an `Idempotency-Key` header. "
    "Repeating the key returns the first response and changes nothing."
)
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ErrorResponse"}}},
}

SOCKET_PAYLOADS: list[type[Schema]] = [
    CommandAcknowledgment,
    GatewayEvent,
    Heartbeat,
    HeartbeatAcknowledgment,
    NetworksEvent,
    Notification,
    RelayedCommand,
    RevisionEvent,
    SocketAuth,
    StatusEvent,
]


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        DESCRIPTION=DESCRIPTION,
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(process_document)


def process_document(document: JsonObject | str) -> JsonObject:
    assert isinstance(document, dict)
    components = document["components"]
    components["schemas"] = flatten_schemas(
        [*components["schemas"].items(), *build_standalone_schemas().items()]
    )
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    document["paths"] = dict(sorted(document["paths"].items()))
    return document


def build_standalone_schemas() -> JsonObject:
    """Describe the models that no route declares."""
    models: list[type[Schema]] = [ErrorResponse, *SOCKET_PAYLOADS]
    _, root_schema = models_json_schema(
        [(model, "validation") for model in models], ref_template=REFERENCE_PREFIX + "{model}"
    )
    return dict(root_schema["$defs"])


def flatten_schemas(named_schemas: list[tuple[str, JsonObject]]) -> JsonObject:
    """Merge the copies, such as `Scene.LightState`, that APIFlask makes of a nested model."""
    schemas: JsonObject = {}
    for qualified_name, schema in named_schemas:
        name = qualified_name.rpartition(".")[2]
        flat_schema = json.loads(
            re.sub(rf"{REFERENCE_PREFIX}\w+\.", REFERENCE_PREFIX, json.dumps(schema))
        )
        if schemas.setdefault(name, flat_schema) != flat_schema:
            raise ValueError(f"Two different schemas are named {name}")
    return dict(sorted(schemas.items()))
