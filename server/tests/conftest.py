from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.app import create_dev_settings
from dev.clock import AdjustableClock
from dev.database import get_database_url, prepare_database
from dev.email_sender import ConsoleEmailSender
from mateada.app import create_app, lifespan
from mateada.services import Services
from tests.factories import Factory, delete_all_rows
from tests.geocoding.fake_geocoder import FakeGeocoder

NOW = datetime(2027, 3, 10, 15, 0, tzinfo=UTC)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    settings = create_dev_settings(get_database_url(f"_test_{worker_id}"))
    settings.media_directory = tmp_path_factory.mktemp("media")
    settings.database_pool_size = 5
    prepare_database(settings.database_url, drop_existing=True)
    return settings


@pytest.fixture(scope="session")
def services():
    return Services(
        clock=AdjustableClock(NOW), geocoder=FakeGeocoder(), email_sender=ConsoleEmailSender()
    )


@pytest.fixture(scope="session")
async def app(settings, services):
    app = create_app(settings, services)
    async with lifespan(app):
        # Tests run jobs themselves, through `run_job`.
        app.state.scheduler.pause()
        yield app


@pytest.fixture
async def session_factory(app) -> async_sessionmaker:
    """Opens sessions on an empty database."""
    await delete_all_rows(app.state.session_factory)
    return app.state.session_factory


@pytest.fixture
def sent_emails(services):
    services.email_sender.sent_emails.clear()
    return services.email_sender.sent_emails


@pytest.fixture
def clock(services):
    services.clock.advance_time(-services.clock.offset)
    return services.clock


@pytest.fixture
async def client(app, session_factory, clock):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def factory(client, session_factory, settings, clock):
    return Factory(client, session_factory, settings, clock)


@pytest.fixture
async def user(factory):
    return await factory.create_user(display_name="Lucía")


@pytest.fixture
async def other_user(factory):
    return await factory.create_user(display_name="Thiago")


@pytest.fixture
async def moderator(factory):
    return await factory.create_user(display_name="Marta", is_moderator=True)


@pytest.fixture
async def variant(factory):
    return await factory.create_variant()
