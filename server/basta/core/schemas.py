"""Base classes of request, response and socket payloads."""

from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A payload with camelCase JSON names and snake_case attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class ResponseSchema(Schema):
    """A payload that the server sends. Every field is present, even one that has a default."""

    model_config = ConfigDict(from_attributes=True, json_schema_extra=require_all_properties)
