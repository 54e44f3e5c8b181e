import json
from datetime import timedelta

import pytest

from tests.realtime.sockets import connect_socket, open_event_socket, receive_close_code


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [('{"token": "invalid"}', 4401), ("{}", 1008), ("not JSON", 1008), (b"binary", 1008)],
)
async def test_bad_handshake_closes_socket(api_url, first_message, expected_code):
    async with connect_socket(api_url) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == expected_code


async def test_missing_handshake_times_out(api_url, monkeypatch):
    monkeypatch.setattr("mateada.realtime.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    async with connect_socket(api_url) as socket:
        assert await receive_close_code(socket) == 1008


async def test_expired_session_is_refused(api_url, clock, user):
    clock.advance_time(timedelta(days=91))

    async with connect_socket(api_url) as socket:
        await socket.send(json.dumps({"token": user.token}))

        assert await receive_close_code(socket) == 4401


async def test_logout_closes_every_socket_of_the_session(api_url, client, user):
    async with (
        open_event_socket(api_url, user) as first_socket,
        open_event_socket(api_url, user) as second_socket,
    ):
        await client.post("/auth/logout", headers=user.headers)

        assert await receive_close_code(first_socket) == 4401
        assert await receive_close_code(second_socket) == 4401


async def test_logout_is_invisible_to_other_sockets(
    api_url, client, drain_events, user, other_user
):
    async with open_event_socket(api_url, user) as socket:
        await client.post("/auth/logout", headers=other_user.headers)

        assert await drain_events(socket, user) == []


async def test_open_socket_holds_no_database_connection(api_url, session_factory, user):
    async with open_event_socket(api_url, user):
        assert session_factory.kw["bind"].pool.checkedout() == 0
