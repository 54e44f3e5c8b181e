import asyncio
from base64 import b64encode

import pytest
from pydantic import AnyUrl, HttpUrl

from mateada.core import smtp
from mateada.core.email import OutgoingEmail
from mateada.core.errors import ServiceUnavailableError
from tests.core.smtp_listener import SmtpListener

EMAIL = OutgoingEmail("ana@example.com", "Lucía te invitó", "¡Sumate al chimarrão! 🧉")


@pytest.fixture
async def listener():
    listener = SmtpListener()
    async with await asyncio.start_server(listener.handle_connection, "127.0.0.1", 0) as server:
        listener.port = server.sockets[0].getsockname()[1]
        yield listener


@pytest.fixture
def create_sender(settings, listener):
    def create_loopback_sender(credentials=""):
        overrides = {
            "smtp_url": AnyUrl(f"smtp://{credentials}127.0.0.1:{listener.port}"),
            "public_url": HttpUrl("https://mateada.example"),
        }
        return smtp.create_email_sender(settings.model_copy(update=overrides))

    return create_loopback_sender


async def test_sender_delivers_unicode_message(listener, create_sender):
    await create_sender().send_email(EMAIL)

    [message] = listener.messages
    assert message["From"] == "Mateada <no-reply@mateada.example>"
    assert message["To"] == "ana@example.com"
    assert message["Subject"] == "Lucía te invitó"
    assert message.get_content().strip() == "¡Sumate al chimarrão! 🧉"


async def test_sender_logs_in_with_decoded_credentials(listener, create_sender):
    await create_sender("mailer:p%40ss@").send_email(EMAIL)

    expected_credentials = b64encode(b"\0mailer\0p@ss").decode()
    assert f"AUTH PLAIN {expected_credentials}" in listener.commands


async def test_sender_requires_starttls_off_loopback(listener, create_sender, monkeypatch):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())

    with pytest.raises(ServiceUnavailableError):
        await create_sender("mailer:secret@").send_email(EMAIL)

    assert [command[:4].upper() for command in listener.commands] == ["EHLO", "QUIT"]


async def test_refused_recipient_raises_without_logging_address(listener, create_sender, caplog):
    listener.replies["RCPT"] = "550 ana@example.com is unknown"

    with pytest.raises(ServiceUnavailableError):
        await create_sender().send_email(EMAIL)

    assert caplog.messages == ["SMTP delivery via host=127.0.0.1 failed: SMTPRecipientsRefused"]
