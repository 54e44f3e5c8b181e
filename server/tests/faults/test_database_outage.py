import asyncio

import pytest
from sqlalchemy import make_url, text

from mateada.core.database import create_engine
from tests.auth.factories import post_login
from tests.faults.writes import assert_stored_once, post_during_fault

TERMINATE_STATEMENT = text("""
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = :name AND usename = current_user
""")


class DatabaseAccessControl:
    """Does to the test database's connections what stopping and starting PostgreSQL does."""

    def __init__(self, admin_connection, database_name):
        self.connection = admin_connection
        self.name = database_name

    async def set_allow_connections(self, is_allowed):
        statement = f'ALTER DATABASE "{self.name}" ALLOW_CONNECTIONS {is_allowed}'
        await self.connection.execute(text(statement))

    async def refuse_connections(self):
        await self.set_allow_connections(False)
        while await self.connection.scalar(TERMINATE_STATEMENT, {"name": self.name}):
            continue

    async def accept_connections(self):
        await self.set_allow_connections(True)


@pytest.fixture
async def database(app, settings):
    url = make_url(settings.database_url)
    engine = create_engine(url.set(database="postgres").render_as_string(hide_password=False))
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        database = DatabaseAccessControl(connection, url.database)
        yield database
        await database.accept_connections()
    await engine.dispose()
    # Later tests share the app, and expect its events.
    await asyncio.wait_for(app.state.dispatcher.listener.is_listening.wait(), 30)


async def test_outage_loses_and_duplicates_no_write(factory, database, variant):
    writes = await post_during_fault(factory, variant, database.refuse_connections)
    await database.accept_connections()

    assert {write.status_code for write in writes} == {201, 503}
    await assert_stored_once(factory, variant, writes)


async def test_first_request_after_outage_succeeds(client, database, user):
    (await post_login(client, user.email, user.password)).raise_for_status()
    await database.refuse_connections()
    await database.accept_connections()

    response = await post_login(client, user.email, user.password)

    assert response.status_code == 200


async def test_unreachable_database_returns_503(client_without_database):
    response = await client_without_database.get("/brands")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
