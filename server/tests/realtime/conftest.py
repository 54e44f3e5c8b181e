import asyncio
from socket import create_server

import pytest
import uvicorn

from tests.realtime.sockets import receive_event


@pytest.fixture(scope="module")
async def api_url(app):
    """Serves the tests' app on loopback, because the HTTP test client has no WebSocket."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
def drain_events(factory, variant):
    """Events arrive in order, so the user's own check-in marks the end of the earlier ones."""

    async def drain_events(socket, user):
        sentinel = await factory.create_checkin(user, variant, audience="private")
        events = []
        while (event := await receive_event(socket))["id"] != sentinel["id"]:
            events.append(event)
        return events

    return drain_events
