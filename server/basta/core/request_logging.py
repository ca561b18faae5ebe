"""Request IDs and the access log. It names the route, never the URL, address or member."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("basta.access")


def start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    route = request.url_rule.rule if request.url_rule else "(unknown route)"
    duration_ms = round((time.perf_counter() - g.request_start_time) * 1000, 1)
    logger.info(
        "%s %s",
        request.method,
        route,
        extra={"status": response.status_code, "duration_ms": duration_ms},
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def add_request_id(record: logging.LogRecord) -> bool:
    if has_app_context() and "request_id" in g:
        record.request_id = g.request_id
    return True


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
