"""Production entry point: `uvicorn mateada.main:app`."""

import gc

from mateada.app import create_app
from mateada.core.clock import SystemClock
from mateada.core.config import Settings
from mateada.core.error_log import configure_error_log
from mateada.core.smtp import create_email_sender
from mateada.geocoding.gazetteer_geocoder import GazetteerGeocoder
from mateada.services import Services

configure_error_log()
settings = Settings()
push_sender = settings.push_sender() if settings.push_sender else None
services = Services(
    clock=SystemClock(),
    geocoder=GazetteerGeocoder(),
    email_sender=create_email_sender(settings),
    push_sender=push_sender,
)
app = create_app(settings, services)

# By default, full collections scan every imported module and pause the worker for over 100 ms.
# The threshold lets a request's objects die before a collection promotes them.
gc.freeze()
gc.set_threshold(20_000)
