"""The app as development, tests and benchmarks run it."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.clock import AdjustableClock
from dev.database import SERVER_DIRECTORY, get_database_url
from dev.email_sender import ConsoleEmailSender
from dev.push import RecordingPushSender
from mateada.app import create_app
from mateada.core.config import Settings
from mateada.geocoding.gazetteer_geocoder import GazetteerGeocoder
from mateada.services import Services


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("development-only-secret-0123456789"),
        contact_email="hola@example.com",
        media_directory=SERVER_DIRECTORY / ".media" / str(make_url(database_url).database),
    )


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    services = Services(
        clock=AdjustableClock(),
        geocoder=GazetteerGeocoder(),
        email_sender=ConsoleEmailSender(),
        push_sender=RecordingPushSender(),
    )
    app = create_app(settings or create_dev_settings(get_database_url()), services)
    # The browser preview has another origin than the API. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
