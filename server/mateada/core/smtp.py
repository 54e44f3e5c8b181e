"""The production `EmailSender`."""

import asyncio
import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from pydantic import AnyUrl

from mateada.core.config import Settings
from mateada.core.email import OutgoingEmail
from mateada.core.errors import ServiceUnavailableError

# Below the app's request timeout, so that the user learns of an unreachable server.
TIMEOUT_SECONDS = 8
SUBMISSION_PORT = 587
LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SmtpEmailSender:
    """`smtps://` connects with TLS. `smtp://` requires STARTTLS, except on loopback."""

    url: AnyUrl
    from_address: str

    async def check_connection(self) -> None:
        await self.run_session([])

    async def send_email(self, email: OutgoingEmail) -> None:
        await self.run_session([self.build_message(email)])

    async def run_session(self, messages: list[EmailMessage]) -> None:
        try:
            await asyncio.to_thread(self.deliver_messages, messages)
        except OSError as error:
            # The error's text can contain the recipient's address.
            logger.error(
                "SMTP delivery via host=%s failed: %s", self.url.host, type(error).__name__
            )
            raise ServiceUnavailableError("email_not_sent", "SMTP delivery failed") from error

    def build_message(self, email: OutgoingEmail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.from_address
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(email.body, cte="quoted-printable")
        return message

    def deliver_messages(self, messages: list[EmailMessage]) -> None:
        tls_context = ssl.create_default_context()
        with self.open_connection(tls_context) as connection:
            if self.url.scheme == "smtp" and self.url.host not in LOOPBACK_HOSTS:
                connection.starttls(context=tls_context)
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            for message in messages:
                connection.send_message(message)

    def open_connection(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        host = str(self.url.host)
        if self.url.scheme == "smtps":
            port = self.url.port or smtplib.SMTP_SSL_PORT
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=tls_context)
        return smtplib.SMTP(host, self.url.port or SUBMISSION_PORT, timeout=TIMEOUT_SECONDS)


def create_email_sender(settings: Settings) -> SmtpEmailSender | None:
    if settings.smtp_url is None:
        return None
    default_address = f"no-reply@{(settings.public_url or settings.smtp_url).host}"
    return SmtpEmailSender(settings.smtp_url, f"Mateada <{settings.email_from or default_address}>")
