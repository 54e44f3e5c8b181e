from datetime import timedelta

import pytest

from mateada.users.models import User


async def test_request_without_token_returns_401(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "authentication_required")


async def test_malformed_token_returns_401(client):
    response = await client.get("/me", headers={"Authorization": "Bearer malformed"})

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


async def test_logout_revokes_session(client, user):
    await client.post("/auth/logout", headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


async def test_logout_keeps_other_sessions(client, user):
    login = await client.post("/auth/login", json={"email": user.email, "password": user.password})
    await client.post("/auth/logout", headers={"Authorization": f"Bearer {login.json()['token']}"})

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 200


async def test_session_expires_after_90_idle_days(client, clock, user):
    clock.advance_time(timedelta(days=90))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_activity_renews_session(client, clock, user):
    clock.advance_time(timedelta(days=60))
    await client.get("/me", headers=user.headers)
    clock.advance_time(timedelta(days=60))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 200


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_session_of_inactive_user_returns_401(client, factory, clock, user, column):
    await factory.update_row(User, user.id, **{column: clock.get_time()})

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401
