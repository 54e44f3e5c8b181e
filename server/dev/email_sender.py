from mateada.core.email import OutgoingEmail


class ConsoleEmailSender:
    """Prints each email instead of sending it, and keeps it for tests."""

    def __init__(self) -> None:
        self.sent_emails: list[OutgoingEmail] = []

    async def check_connection(self) -> None:
        """The console is always available."""

    async def send_email(self, email: OutgoingEmail) -> None:
        self.sent_emails.append(email)
        print(f"\nTo: {email.recipient}\nSubject: {email.subject}\n\n{email.body}\n", flush=True)
