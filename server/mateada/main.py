"""Production entry point: `uvicorn mateada.main:app`."""

from mateada.app import create_app
from mateada.core.clock import SystemClock
from mateada.core.config import Settings
from mateada.core.smtp import create_email_sender
from mateada.services import Services

settings = Settings()
app = create_app(
    settings, Services(clock=SystemClock(), email_sender=create_email_sender(settings))
)
