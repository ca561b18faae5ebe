"""The application factory."""

from apiflask import APIFlask
from flask import Response
from flask.typing import ResponseReturnValue
from werkzeug.middleware.proxy_fix import ProxyFix

from basta.accounts.sockets import register_socket_handlers
from basta.core.authentication import register_authentication
from basta.core.config import Settings
from basta.core.database import open_transaction, register_database
from basta.core.dependencies import Dependencies
from basta.core.error_handlers import register_error_handlers
from basta.core.features import import_feature_modules
from basta.core.json_provider import PydanticJsonProvider
from basta.core.mail import Mailer, register_mail
from basta.core.rate_limits import register_rate_limits
from basta.core.realtime import create_socketio
from basta.core.request_body import register_body_limit
from basta.core.request_logging import register_request_logging
from basta.core.storage import Storage
from basta.core.worker import create_celery


class TransactionalApp(APIFlask):
    def dispatch_request(self) -> ResponseReturnValue:
        with open_transaction():
            return super().dispatch_request()


def create_app(settings: Settings, *, storage: Storage, mailer: Mailer) -> APIFlask:
    app = TransactionalApp(
        "basta",
        title="Basta API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECRET_KEY=settings.secret_key.get_secret_value(),
        # `build_openapi_document` describes errors, in the one error format.
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.json = PydanticJsonProvider(app)
    app.extensions["dependencies"] = Dependencies(settings, storage, mailer)

    register_request_logging(app)
    register_database(app, settings)
    register_body_limit(app)
    register_authentication(app, settings)
    register_rate_limits(app, settings)
    register_mail(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    register_features(app)

    create_celery(app, settings)
    register_socket_handlers(create_socketio(app, settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def register_features(app: APIFlask) -> None:
    # Importing these modules registers their tables, socket handlers, jobs and CLI commands.
    for module_name in ("models", "events", "tasks", "commands"):
        import_feature_modules(module_name)
    for routes in import_feature_modules("routes"):
        app.register_blueprint(routes.blueprint)


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("Content-Security-Policy", "default-src 'none'")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
