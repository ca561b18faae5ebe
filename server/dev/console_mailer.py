import json
from dataclasses import asdict
from pathlib import Path
from time import time_ns

from basta.core.mail import Email


class ConsoleMailer:
    """Prints each e-mail. With `output_directory`, it also writes one JSON file per e-mail."""

    def __init__(self, output_directory: Path | None = None) -> None:
        self.output_directory = output_directory

    def send_email(self, email: Email) -> None:
        print(f"\nE-mail to {email.recipient}: {email.subject}\n{email.body}\n", flush=True)
        if self.output_directory:
            self.output_directory.mkdir(parents=True, exist_ok=True)
            temporary_path = self.output_directory / f"{time_ns()}.tmp"
            temporary_path.write_text(json.dumps(asdict(email)))
            temporary_path.rename(temporary_path.with_suffix(".json"))
