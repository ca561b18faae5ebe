"""Sends the reset e-mail through `SmtpMailer` to an SMTP server on the loopback interface."""

import traceback
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from basta.core.mail import MailError, SmtpMailer
from dev.network import find_free_port
from tests.support.accounts import EMAIL, NEW_PASSWORD, extract_reset_code, post_registration


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


class RecipientRefuser:
    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"550 <{address}>: no such mailbox"


class MessageRefuser:
    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        return f"550 <{envelope.rcpt_tos[0]}>: mailbox is full"


@pytest.fixture
def smtp_server(dependencies):
    """A server that has not started, and that the app's mailer points to."""
    server = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    settings = {"mail_server": server.hostname, "mail_port": server.port, "mail_security": "none"}
    dependencies.mailer = SmtpMailer(dependencies.settings.model_copy(update=settings))
    yield server
    server.stop(no_assert=True)


@pytest.fixture
def receive_email(guest, run_jobs, smtp_server):
    def receive(language):
        smtp_server.start()
        post_registration(guest, language=language)
        guest.post("/auth/forgot", json={"email": EMAIL})
        run_jobs()
        [message] = smtp_server.handler.messages
        return message

    return receive


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Your Basta password reset code"), ("ar", "رمز إعادة تعيين كلمة المرور في بسطة")],
)
def test_email_is_in_the_members_language(receive_email, language, expected_subject):
    message = receive_email(language)

    assert (message["To"], message["Subject"]) == (EMAIL, expected_subject)


def test_arabic_email_is_right_to_left(receive_email):
    assert 'dir="rtl"' in receive_email("ar").get_body("html").get_content()


@pytest.mark.parametrize("part", ["plain", "html"])
def test_delivered_code_resets_the_password(guest, receive_email, part):
    code = extract_reset_code(receive_email("ar").get_body(part).get_content())

    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    assert guest.post("/auth/reset", json=body).status_code == 200


def test_email_is_sent_after_an_smtp_outage(guest, member, run_jobs, smtp_server):
    guest.post("/auth/forgot", json={"email": EMAIL})
    with pytest.raises(ConnectionRefusedError):
        run_jobs()

    smtp_server.start()
    run_jobs()

    assert len(smtp_server.handler.messages) == 1


@pytest.mark.parametrize("handler", [RecipientRefuser(), MessageRefuser()])
def test_traceback_of_a_refused_email_omits_the_address(
    guest, member, run_jobs, smtp_server, handler
):
    smtp_server.handler = handler
    smtp_server.start()
    guest.post("/auth/forgot", json={"email": EMAIL})

    with pytest.raises(MailError, match="550") as raised:
        run_jobs()

    assert EMAIL not in "".join(traceback.format_exception(raised.value))
