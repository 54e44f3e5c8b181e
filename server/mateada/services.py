"""What an entry point hands to the app: each has a production and a development implementation."""

from dataclasses import dataclass

from mateada.core.clock import Clock
from mateada.core.email import EmailSender
from mateada.geocoding.geocoder import Geocoder
from mateada.notifications.push import PushSender


@dataclass(frozen=True)
class Services:
    clock: Clock
    geocoder: Geocoder
    email_sender: EmailSender | None = None
    push_sender: PushSender | None = None
