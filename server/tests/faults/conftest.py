from contextlib import asynccontextmanager

import pytest
from httpx import ASGITransport, AsyncClient

from benchmarks.server import find_free_port
from mateada.app import create_app, lifespan


@pytest.fixture
def start_app(settings, services):
    """Starts a second app, with `overrides` applied to the settings, and yields its client."""

    @asynccontextmanager
    async def start_app(**overrides):
        app = create_app(settings.model_copy(update=overrides), services)
        async with lifespan(app):
            app.state.scheduler.pause()
            async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
                yield client

    return start_app


@pytest.fixture
async def client_without_database(start_app):
    async with start_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/db") as client:
        yield client
