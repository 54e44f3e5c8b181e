import pytest
from sqlalchemy import select

from mateada.notifications.models import DeviceToken
from tests.notifications.factories import put_device_token


async def list_device_tokens(session_factory):
    async with session_factory() as db_session:
        return (await db_session.execute(select(DeviceToken.user_id, DeviceToken.token))).all()


async def test_new_token_replaces_the_sessions_token(client, session_factory, user):
    await put_device_token(client, user, "old")
    await put_device_token(client, user, "new")

    assert await list_device_tokens(session_factory) == [(user.id, "new")]


async def test_token_moves_to_the_latest_account(client, session_factory, user, other_user):
    await put_device_token(client, user, "shared")
    await put_device_token(client, other_user, "shared")

    assert await list_device_tokens(session_factory) == [(other_user.id, "shared")]


async def test_logout_deletes_the_sessions_token(client, session_factory, user, other_user):
    await put_device_token(client, user, "first")
    await put_device_token(client, other_user, "second")

    await client.post("/auth/logout", headers=user.headers)

    assert await list_device_tokens(session_factory) == [(other_user.id, "second")]


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 1025], ids=["empty", "NUL", "too long"])
async def test_malformed_token_returns_422(client, user, token):
    assert (await put_device_token(client, user, token)).status_code == 422
