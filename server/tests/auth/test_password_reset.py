import asyncio
from dataclasses import replace
from datetime import timedelta
from hashlib import sha256
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from mateada.auth.models import PasswordResetCode
from mateada.core.errors import ServiceUnavailableError
from mateada.jobs import delete_expired_rows, run_job
from mateada.users.models import User
from tests.auth.factories import (
    NEW_PASSWORD,
    get_session_headers,
    post_code_request,
    post_login,
    post_reset,
    request_reset_code,
)

UNKNOWN_EMAIL = "unknown@example.com"


@pytest.fixture
async def code(client, sent_emails, user):
    return await request_reset_code(client, sent_emails, user)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08}"


async def test_reset_replaces_password(client, user, code):
    await post_reset(client, user, code)

    responses = [
        await post_login(client, user.email, value) for value in (user.password, NEW_PASSWORD)
    ]

    assert [response.status_code for response in responses] == [401, 200]


async def test_reset_replaces_all_sessions_with_new_session(client, user, code):
    new_headers = get_session_headers(await post_reset(client, user, code))

    assert (await client.get("/me", headers=user.headers)).status_code == 401
    assert (await client.get("/me", headers=new_headers)).status_code == 200


async def test_reset_ignores_spaces_and_email_case(client, user, code):
    typed_code = f" {code[:4]} {code[4:]}\n"

    response = await post_reset(client, user, typed_code, email=f" {user.email.upper()} ")

    assert response.status_code == 200


async def test_code_is_single_use(client, user, code):
    responses = await asyncio.gather(*(post_reset(client, user, code) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_code_is_valid_for_15_minutes(
    client, clock, user, code, age_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert (await post_reset(client, user, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_5_attempts(
    client, user, code, wrong_code, failure_count, expected_status
):
    await asyncio.gather(*(post_reset(client, user, wrong_code) for _ in range(failure_count)))

    assert (await post_reset(client, user, code)).status_code == expected_status


async def test_new_code_revokes_previous_code(client, sent_emails, user, code):
    await request_reset_code(client, sent_emails, user)

    assert (await post_reset(client, user, code)).status_code == 401


async def test_new_code_restarts_attempt_count(client, sent_emails, user, wrong_code):
    for _ in range(5):
        await post_reset(client, user, wrong_code)

    new_code = await request_reset_code(client, sent_emails, user)

    assert (await post_reset(client, user, new_code)).status_code == 200


async def test_code_of_another_account_returns_401(client, sent_emails, other_user, code):
    await request_reset_code(client, sent_emails, other_user)

    assert (await post_reset(client, other_user, code)).status_code == 401


async def test_reset_of_suspended_account_returns_403(client, factory, clock, user, code):
    await factory.update_row(User, user.id, suspended_at=clock.get_time())

    response = await post_reset(client, user, code)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_code_is_stored_as_keyed_hash(session_factory, code):
    async with session_factory() as db_session:
        code_hash = (await db_session.scalars(select(PasswordResetCode.code_hash))).one()

    assert code_hash not in (code, sha256(code.encode()).hexdigest())


async def test_job_deletes_expired_code(session_factory, settings, clock, user, code):
    clock.advance_time(timedelta(minutes=15))

    await run_job(delete_expired_rows, session_factory, settings, clock)

    async with session_factory() as db_session:
        assert await db_session.get(PasswordResetCode, user.id) is None


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Reset your Mateada password"),
        ("es", "Restablecé tu contraseña de Mateada"),
        ("pt", "Redefina sua senha do Mateada"),
    ],
)
async def test_email_uses_account_language(
    client, factory, sent_emails, language, expected_subject
):
    user = await factory.create_user(language=language)

    await request_reset_code(client, sent_emails, user)

    assert (sent_emails[0].recipient, sent_emails[0].subject) == (user.email, expected_subject)


async def test_request_for_unknown_email_returns_204_without_email(client, sent_emails):
    response = await post_code_request(client, UNKNOWN_EMAIL)

    assert (response.status_code, sent_emails) == (204, [])


async def test_unknown_email_and_wrong_code_get_same_response(client, user, wrong_code):
    known = await post_reset(client, user, wrong_code)
    unknown = await post_reset(client, user, wrong_code, email=UNKNOWN_EMAIL)

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_delivery_failure_is_logged_and_returns_204(
    client, services, user, monkeypatch, caplog
):
    error = ServiceUnavailableError("email_not_sent", "SMTP delivery failed")
    monkeypatch.setattr(services.email_sender, "send_email", AsyncMock(side_effect=error))

    response = await post_code_request(client, user.email)

    assert response.status_code == 204
    assert "Password reset email was not sent" in caplog.text


async def test_request_without_email_sender_returns_503(app, client, services, monkeypatch):
    monkeypatch.setattr(app.state, "services", replace(services, email_sender=None))

    response = await post_code_request(client, UNKNOWN_EMAIL)

    assert (response.status_code, response.json()["code"]) == (503, "email_not_configured")


@pytest.mark.parametrize("has_account", [True, False])
async def test_sixth_request_for_email_returns_429(client, user, has_account):
    email = user.email if has_account else UNKNOWN_EMAIL

    responses = [await post_code_request(client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"


async def test_61st_request_from_client_address_returns_429(client):
    responses = [await post_code_request(client, f"{index}@example.com") for index in range(61)]

    assert [response.status_code for response in responses] == [204] * 60 + [429]
