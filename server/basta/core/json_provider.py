from typing import Any

from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    """Writes UTF-8 text unescaped, and rejects lone surrogates and deep nesting as invalid JSON."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s)
