import json
from unittest.mock import AsyncMock

from tests.realtime.sockets import connect_socket, receive_close_code


async def test_database_error_during_handshake_closes_with_1012(api_url, user, monkeypatch):
    authenticate_token = AsyncMock(side_effect=ConnectionRefusedError)
    monkeypatch.setattr("mateada.realtime.router.authenticate_token", authenticate_token)

    async with connect_socket(api_url) as socket:
        await socket.send(json.dumps({"token": user.token}))

        assert await receive_close_code(socket) == 1012
