"""Two production server processes that share only the database."""

from datetime import UTC, datetime

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from benchmarks.server import run_server
from tests.realtime.sockets import open_event_socket, receive_close_code, receive_event

TERMINATE_LISTENERS_STATEMENT = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'mateada_listener'
""")


@pytest.fixture(scope="module")
def writer_url(settings):
    with run_server(settings) as api_url:
        yield api_url


@pytest.fixture(scope="module")
def reader_url(settings):
    with run_server(settings) as api_url:
        yield api_url


@pytest.fixture
async def client(writer_url, clock):
    """Sends the factory's requests to the first process, which uses the system time."""
    clock.advance_time(datetime.now(UTC) - clock.get_time())
    async with AsyncClient(base_url=writer_url, trust_env=False, timeout=30) as client:
        yield client


async def test_event_reaches_socket_of_another_process(
    reader_url, factory, user, other_user, variant
):
    await factory.create_follow(user, other_user)

    async with open_event_socket(reader_url, user) as socket:
        checkin = await factory.create_checkin(other_user, variant)

        assert await receive_event(socket) == {"type": "feed.item", "id": checkin["id"]}


async def test_delivery_resumes_after_listen_connection_is_terminated(
    reader_url, factory, session_factory, user, variant
):
    async with open_event_socket(reader_url, user) as socket, session_factory() as db_session:
        await db_session.execute(TERMINATE_LISTENERS_STATEMENT)

        assert await receive_close_code(socket) == 1012

    async with open_event_socket(reader_url, user) as socket:
        checkin = await factory.create_checkin(user, variant)

        assert await receive_event(socket) == {"type": "feed.item", "id": checkin["id"]}
