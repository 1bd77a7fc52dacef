from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from arrivage.core.errors import collect_error_codes
from arrivage.core.events import Event

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """The HTTP schema, the socket events and the error codes, from which the app's types are generated."""
    document = app.openapi()
    event_classes = sorted(Event.__subclasses__(), key=lambda event_class: event_class.__name__)
    references, event_document = models_json_schema(
        [(event_class, "serialization") for event_class in event_classes], ref_template=REFERENCE_TEMPLATE
    )
    schemas = event_document["$defs"] | document["components"]["schemas"]
    schemas["ServerEvent"] = {"oneOf": list(references.values())}
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes())}
    return document | {"components": document["components"] | {"schemas": dict(sorted(schemas.items()))}}
