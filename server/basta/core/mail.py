"""Outgoing e-mail."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from basta.core.config import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str
    html: str | None = None


class MailError(Exception):
    """The SMTP server refused an e-mail."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None: ...


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def __init__(self, mail: Mail, settings: Settings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.mail_server or "", settings.mail_port)
        context = ssl.create_default_context()
        if settings.mail_security == "tls":
            host: smtplib.SMTP = smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_security == "starttls":
            host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


class SmtpMailer:
    """Sends through Flask-Mail. Needs the context of an app that `register_mail` has set up."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_email(self, email: Email) -> None:
        message = Message(
            sender=("Basta", self.settings.mail_sender or self.settings.operator_email),
            recipients=[email.recipient],
            subject=email.subject,
            body=email.body,
            html=email.html,
        )
        mail: Mail = current_app.extensions["mail"]
        # The SMTP server's reply can quote the recipient's address, which must stay out of logs.
        try:
            with VerifiedConnection(mail, self.settings) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            raise MailError(f"The recipient was refused with reply code {reply_code}") from None
        except smtplib.SMTPDataError as error:
            raise MailError(f"The message was refused with reply code {error.smtp_code}") from None


def register_mail(app: Flask) -> None:
    Mail(app)
