"""What the entry point passed to `create_app`, available inside an application context."""

from dataclasses import dataclass

from flask import current_app

from basta.core.config import Settings
from basta.core.mail import Mailer
from basta.core.storage import Storage


@dataclass
class Dependencies:
    settings: Settings
    storage: Storage
    mailer: Mailer


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
