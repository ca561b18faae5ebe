"""The production entry of gunicorn (`app`), Celery (`celery`) and the Flask CLI."""

from pydantic import ValidationError

from basta.app import create_app
from basta.core.config import ProductionSettings
from basta.core.mail import SmtpMailer
from basta.core.request_logging import configure_json_logging
from basta.core.storage import create_storage


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        # After SystemExit gunicorn would start another worker forever; after an error it stops.
        raise RuntimeError("\n".join(["Invalid settings:", *problems])) from None


configure_json_logging()
settings = load_settings()
app = create_app(settings, storage=create_storage(settings), mailer=SmtpMailer(settings))
celery = app.extensions["celery"]
