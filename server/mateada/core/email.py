"""Plain-text email from localized templates."""

from dataclasses import dataclass
from typing import Annotated, Protocol

from fastapi import Depends, Request

from mateada.core.errors import ServiceUnavailableError
from mateada.core.templates import TEMPLATES


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    body: str


class EmailSender(Protocol):
    async def check_connection(self) -> None:
        """Raises `ServiceUnavailableError` when no email could be sent now."""

    async def send_email(self, email: OutgoingEmail) -> None:
        """Raises `ServiceUnavailableError` when `email` is not accepted for delivery."""


def render_email(name: str, *, recipient: str, language: str, **context: object) -> OutgoingEmail:
    """Renders templates/emails/`name`/`language`.txt, which must set the variable `subject`."""
    rendered = TEMPLATES.get_template(f"emails/{name}/{language}.txt").make_module(context)
    # User text can contain line breaks, which a header cannot.
    subject = " ".join(vars(rendered)["subject"].split())
    return OutgoingEmail(recipient, subject, body=str(rendered))


async def get_email_sender(request: Request) -> EmailSender:
    email_sender: EmailSender | None = request.app.state.services.email_sender
    if email_sender is None:
        raise ServiceUnavailableError("email_not_configured", "SMTP_URL is not set")
    return email_sender


AppEmailSender = Annotated[EmailSender, Depends(get_email_sender)]
