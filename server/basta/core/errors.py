"""The one error format: `{code, message, fieldErrors?}`. The app translates the codes."""

from pydantic import ValidationError

from basta.core.schemas import Schema

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "too_short": "too_short",
    "string_too_short": "too_short",
    "too_long": "too_long",
    "string_too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal that the client is told about.

    It rolls the transaction back unless `keeps_changes` is set, as for counting a failed attempt.
    """

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
        keeps_changes: bool = False,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds
        self.keeps_changes = keeps_changes


class UnauthorizedError(ApiError):
    def __init__(self, message: str = "The token is missing, invalid, expired or revoked") -> None:
        super().__init__(401, "unauthorized", message)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")


class InvalidFieldsError(ApiError):
    """`field_errors` maps camelCase field names to codes."""

    def __init__(self, field_errors: dict[str, str], message: str | None = None) -> None:
        summary = "; ".join(f"{name}: {code}" for name, code in field_errors.items())
        super().__init__(422, "validation_failed", message or summary, field_errors=field_errors)


class FieldValueError(ValueError):
    """Raised by a Pydantic validator to choose the field's error code."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def convert_validation_error(error: ValidationError) -> InvalidFieldsError:
    field_errors: dict[str, str] = {}
    messages = []
    for detail in error.errors():
        field_name = str(detail["loc"][0]) if detail["loc"] else "body"
        cause = detail.get("ctx", {}).get("error")
        if isinstance(cause, FieldValueError):
            code = cause.code
        else:
            code = FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], "invalid")
        field_errors.setdefault(field_name, code)
        messages.append(f"{field_name}: {detail['msg']}")
    return InvalidFieldsError(field_errors, "; ".join(messages))
