from dataclasses import replace

import pytest
from pydantic import AnyUrl

from benchmarks.server import find_free_port
from mateada.core.smtp import SmtpEmailSender
from tests.auth.factories import post_code_request, post_reset, request_reset_code
from tests.rondas.factories import create_ronda


@pytest.fixture
def stop_mail_server(app, services, monkeypatch):
    sender = SmtpEmailSender(AnyUrl(f"smtp://127.0.0.1:{find_free_port()}"), "hola@example.com")
    return lambda: monkeypatch.setattr(
        app.state, "services", replace(services, email_sender=sender)
    )


@pytest.mark.parametrize("has_account", [True, False])
async def test_code_request_returns_503_for_any_email(client, user, stop_mail_server, has_account):
    stop_mail_server()

    response = await post_code_request(client, user.email if has_account else "ana@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")


async def test_failed_code_request_keeps_earlier_code(client, user, sent_emails, stop_mail_server):
    code = await request_reset_code(client, sent_emails, user)
    stop_mail_server()

    await post_code_request(client, user.email)

    assert (await post_reset(client, user, code)).status_code == 200


async def test_failed_invites_do_not_count_against_recipient(
    client, factory, user, stop_mail_server
):
    path = f"/rondas/{(await create_ronda(factory, user))['id']}/invite/emails"
    body = {"email": "ana@example.com"}
    stop_mail_server()

    responses = [await client.post(path, json=body, headers=user.headers) for _ in range(6)]

    assert [response.json()["code"] for response in responses] == ["email_not_sent"] * 6
