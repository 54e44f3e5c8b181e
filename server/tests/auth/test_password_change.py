import asyncio

from mateada.auth import service
from tests.auth.factories import (
    NEW_PASSWORD,
    get_session_headers,
    post_login,
    post_reset,
    put_password,
    request_reset_code,
)


async def test_new_password_replaces_old_password(client, user):
    await put_password(client, user)

    responses = [
        await post_login(client, user.email, value) for value in (user.password, NEW_PASSWORD)
    ]

    assert [response.status_code for response in responses] == [401, 200]


async def test_change_keeps_current_session(client, user):
    (await put_password(client, user)).raise_for_status()

    assert (await client.get("/me", headers=user.headers)).status_code == 200


async def test_change_revokes_other_sessions(client, user):
    other_headers = get_session_headers(await post_login(client, user.email, user.password))

    await put_password(client, user)

    assert (await client.get("/me", headers=other_headers)).status_code == 401


async def test_change_keeps_sessions_of_other_users(client, user, other_user):
    await put_password(client, user)

    assert (await client.get("/me", headers=other_user.headers)).status_code == 200


async def test_login_that_overlaps_change_returns_401(client, user, monkeypatch):
    async def change_password_during_verification(_password, _password_hash):
        (await put_password(client, user)).raise_for_status()
        return True

    monkeypatch.setattr(service, "verify_password", change_password_during_verification)

    assert (await post_login(client, user.email, user.password)).status_code == 401


async def test_change_revokes_reset_code(client, sent_emails, user):
    code = await request_reset_code(client, sent_emails, user)

    await put_password(client, user)

    assert (await post_reset(client, user, code)).status_code == 401


async def test_wrong_password_returns_401_and_keeps_session(client, user):
    response = await put_password(client, user, password="wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "wrong_password")
    assert (await client.get("/me", headers=user.headers)).status_code == 200


async def test_short_new_password_returns_422(client, user):
    response = await put_password(client, user, newPassword="1234567")

    assert (response.status_code, response.json()["fields"]) == (422, ["newPassword"])


async def test_eleventh_wrong_password_returns_429(client, user):
    responses = await asyncio.gather(
        *(put_password(client, user, password="wrong password") for _ in range(11))
    )

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429]
