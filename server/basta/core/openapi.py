"""Builds the API document: APIFlask's output, plus errors, security and socket payloads."""

import json
import re
from collections.abc import Mapping
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from basta.core.authentication import is_public_view
from basta.core.errors import ErrorResponse
from basta.core.realtime import server_event_schemas
from basta.core.schemas import Schema

Document = dict[str, Any]

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document(
    app: APIFlask, client_event_schemas: Mapping[str, type[Schema]]
) -> Document:
    document = flatten_nested_schemas(app.spec)
    schemas = document["components"]["schemas"]
    models: list[type[Schema]] = [
        ErrorResponse,
        *client_event_schemas.values(),
        *server_event_schemas.values(),
    ]
    _, definitions = models_json_schema(
        [(model, "validation") for model in models], ref_template=REFERENCE_TEMPLATE
    )
    schemas.update(definitions["$defs"])
    schemas["ClientEvents"] = describe_events(client_event_schemas)
    schemas["ServerEvents"] = describe_events(server_event_schemas)
    document["components"]["securitySchemes"] = {"bearer": {"type": "http", "scheme": "bearer"}}
    describe_errors_and_security(app, document)
    return document


def flatten_nested_schemas(source: object) -> Document:
    """APIFlask copies a nested model as `Parent.Child` for each parent; keep one `Child`."""
    document: Document = json.loads(
        re.sub(r"(#/components/schemas/)\w+\.(?=\w)", r"\1", json.dumps(source))
    )
    flattened: Document = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if flattened.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name}")
    document["components"]["schemas"] = flattened
    return document


def describe_events(event_schemas: Mapping[str, type[Schema]]) -> Document:
    return {
        "type": "object",
        "description": "Socket.IO event names and their payloads.",
        "required": sorted(event_schemas),
        "properties": {
            name: {"$ref": REFERENCE_TEMPLATE.format(model=schema.__name__)}
            for name, schema in event_schemas.items()
        },
    }


def describe_errors_and_security(app: APIFlask, document: Document) -> None:
    error_schema = {"$ref": REFERENCE_TEMPLATE.format(model=ErrorResponse.__name__)}
    document["components"]["responses"] = {
        "Error": {"description": "Error", "content": {"application/json": {"schema": error_schema}}}
    }
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:[^<:]+:)?([^>]+)>", r"{\1}", rule.rule)
        is_public = is_public_view(app.view_functions[rule.endpoint])
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
                operation["security"] = [] if is_public else [{"bearer": []}]
