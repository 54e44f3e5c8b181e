import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 30


def connect_socket(api_url):
    return connect(api_url.replace("http", "ws", 1) + "/events", proxy=None)


@asynccontextmanager
async def open_event_socket(api_url, user):
    async with connect_socket(api_url) as socket:
        await socket.send(json.dumps({"token": user.token}))
        assert await receive_event(socket) == {"type": "connected"}
        yield socket


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code
