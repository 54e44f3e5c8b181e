import asyncio
import logging
import socket

import pytest
import uvicorn
from httpx import AsyncClient

from mateada.core.database import Base
from tests.stores.factories import create_store, post_confirmation

COORDINATES = "lat=12.345&lng=67.891"
SEARCH_PATHS = [
    f"/stores?{COORDINATES}",
    f"/stores/nearest?{COORDINATES}",
    f"/stores/duplicates?{COORDINATES}&name=Casa&type=cafe&address=Verdi",
    "/cities?query=Barcelona",
]


@pytest.fixture
async def uvicorn_client(app, session_factory):
    """A client of a real server, because only uvicorn writes the access log."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        async with AsyncClient(base_url=base_url, trust_env=False) as client:
            yield client
        server.should_exit = True
        await server_task


async def read_all_rows(session_factory):
    async with session_factory() as db_session:
        return [
            (await db_session.execute(table.select())).all()
            for table in Base.metadata.sorted_tables
        ]


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_writes_to_no_table(client, session_factory, user, path):
    expected_rows = await read_all_rows(session_factory)

    (await client.get(path, headers=user.headers)).raise_for_status()

    assert await read_all_rows(session_factory) == expected_rows


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_does_not_read_token(client, path):
    response = await client.get(path, headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 200


async def test_search_coordinates_reach_no_log(uvicorn_client, caplog):
    caplog.set_level(logging.WARNING, logger="httpx")
    caplog.set_level(logging.INFO)

    await uvicorn_client.get(f"/stores?{COORDINATES}")

    assert '"GET /stores HTTP/1.1" 200' in caplog.text
    assert "12.345" not in caplog.text


async def test_store_detail_names_no_contributor(client, factory, user, variant):
    store = await create_store(factory, user, variantIds=[str(variant.id)])
    await post_confirmation(factory, store, user)

    response = await client.get(f"/stores/{store['id']}")

    assert str(user.id) not in response.raise_for_status().text
