"""Converts every exception to the one error format."""

import logging

from apiflask import HTTPError
from flask import Flask, Response, jsonify, request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from basta.core.errors import ApiError, ErrorResponse, UnauthorizedError, convert_validation_error
from basta.core.storage import StorageError

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> ApiError:
    """Return what the client is told about `error`, and log it if the server is at fault."""
    match error:
        case ApiError():
            return error
        case HTTPError() if isinstance(error.__cause__, ValidationError):
            return convert_validation_error(error.__cause__)
        case JWTExtendedException() | PyJWTError():
            return UnauthorizedError()
        case RequestEntityTooLarge():
            message = f"The request body exceeds {request.max_content_length} bytes"
            return ApiError(413, "payload_too_large", message)
        case HTTPException(code=int(status_code)) if status_code < 500:
            code = error.name.lower().replace(" ", "_")
            return ApiError(status_code, code, error.description or error.name)
        case StorageError():
            logger.error("Media storage is unavailable", exc_info=error)
            return ApiError(503, "service_unavailable", "Media storage is unavailable")
        case OperationalError() | PoolTimeoutError():
            logger.error("The database is unavailable", exc_info=error)
            return ApiError(503, "service_unavailable", "The database is unavailable")
        case _:
            logger.error("Unhandled exception", exc_info=error)
            return ApiError(500, "internal_error", "Internal server error")


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    body = ErrorResponse(
        code=api_error.code, message=api_error.message, field_errors=api_error.field_errors
    )
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = api_error.status_code
    if api_error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(api_error.retry_after_seconds)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def register_error_handlers(app: Flask) -> None:
    """Replace the handlers that APIFlask and Flask-JWT-Extended install. Call it after both."""
    app.error_handler_spec.clear()
    app.register_error_handler(Exception, build_error_response)
