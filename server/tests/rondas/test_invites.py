from dataclasses import replace

import pytest
from pydantic import HttpUrl

from mateada.users.models import User
from tests.rondas.factories import post_invite_code


@pytest.fixture
def send_invite(client, owner, ronda_path):
    async def post_invite_email(email="ana@example.com"):
        path = f"{ronda_path}/invite/emails"
        return await client.post(path, json={"email": email}, headers=owner.headers)

    return post_invite_email


@pytest.mark.parametrize(
    "template", [" {0} {1} ", "{0}-{1}", "Join us: https://mateada.example/invite?code={0}{1}."]
)
async def test_join_accepts_code_as_typed_or_pasted(factory, user, ronda, template):
    code = ronda["inviteCode"].lower()

    response = await post_invite_code(factory, user, template.format(code[:5], code[5:]))

    assert response.json()["role"] == "member"


@pytest.mark.parametrize("code", ["ABCDE23456", "short"])
async def test_wrong_code_returns_404(factory, user, ronda, code):
    response = await post_invite_code(factory, user, code)

    assert (response.status_code, response.json()["code"]) == (404, "invalid_invite_code")


async def test_ten_wrong_codes_return_429(factory, user, ronda):
    for _ in range(10):
        await post_invite_code(factory, user, "ABCDE23456")

    response = await post_invite_code(factory, user, ronda["inviteCode"])

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_hundred_wrong_codes_of_guest_return_429(client, ronda):
    for _ in range(100):
        await client.get("/invite/ronda", params={"code": "ABCDE23456"})

    response = await client.get("/invite/ronda", params={"code": ronda["inviteCode"]})

    assert response.status_code == 429


async def test_member_never_receives_invite_code(client, member, ronda, ronda_path):
    for path in (ronda_path, "/me/rondas"):
        response = await client.get(path, headers=member.headers)

        assert ronda["inviteCode"] not in response.raise_for_status().text


async def test_replacing_code_invalidates_previous_one(
    client, factory, owner, user, ronda, ronda_path
):
    invite = (await client.post(f"{ronda_path}/invite", headers=owner.headers)).json()

    assert (await post_invite_code(factory, user, ronda["inviteCode"])).status_code == 404
    assert (await post_invite_code(factory, user, invite["inviteCode"])).status_code == 200


async def test_guest_with_code_sees_summary(client, ronda):
    response = await client.get("/invite/ronda", params={"code": ronda["inviteCode"]})

    assert (response.json()["name"], response.json()["role"]) == ("Amargos del Sur", None)


@pytest.mark.parametrize(
    ("public_url", "expected_prefix"),
    [(None, "mateada://"), (HttpUrl("https://mateada.example"), "https://mateada.example/")],
)
async def test_invite_url_follows_public_url(
    client, settings, monkeypatch, owner, ronda, ronda_path, public_url, expected_prefix
):
    monkeypatch.setattr(settings, "public_url", public_url)

    response = await client.get(f"{ronda_path}/invite", headers=owner.headers)

    assert response.json()["inviteUrl"] == f"{expected_prefix}invite?code={ronda['inviteCode']}"


async def test_invite_page_links_to_app_and_shows_code(client):
    response = await client.get("/invite?code=abcde23456")

    assert 'href="mateada://invite?code=ABCDE23456"' in response.text
    assert "<code>ABCDE23456</code>" in response.text


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [("de, pt-BR;q=0.8, en;q=0.5", "Abrir no"), ("es-AR", "Abrir en"), ("de", "Open in")],
)
async def test_invite_page_follows_accept_language(client, accept_language, expected_text):
    headers = {"Accept-Language": accept_language}

    assert expected_text in (await client.get("/invite?code=ABCDE23456", headers=headers)).text


async def test_invite_page_omits_malformed_code(client):
    response = await client.get("/invite", params={"code": "<b>ABC"})

    assert response.status_code == 404
    assert "ABC" not in response.text


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Olivia invited you to Amargos del Sur on Mateada"),
        ("es", "Olivia te invitó a Amargos del Sur en Mateada"),
        ("pt", "Olivia convidou você para Amargos del Sur no Mateada"),
    ],
)
async def test_invite_email_has_link_in_language_of_owner(
    factory, owner, ronda, send_invite, sent_emails, language, expected_subject
):
    await factory.update_row(User, owner.id, language=language)

    response = await send_invite(" Ana@Example.com ")

    [email] = sent_emails
    assert response.status_code == 204
    assert (email.recipient, email.subject) == ("ana@example.com", expected_subject)
    assert f"mateada://invite?code={ronda['inviteCode']}" in email.body


async def test_invite_email_subject_is_one_line(
    client, owner, ronda_path, send_invite, sent_emails
):
    await client.patch(ronda_path, json={"name": "Mate &\r\n<tea>"}, headers=owner.headers)

    await send_invite()

    assert sent_emails[0].subject == "Olivia invited you to Mate & <tea> on Mateada"


@pytest.mark.parametrize(
    ("address_template", "limit"), [("ana{}@example.com", 20), ("ana@example.com", 5)]
)
async def test_invite_emails_are_limited(send_invite, sent_emails, address_template, limit):
    responses = [await send_invite(address_template.format(index)) for index in range(limit + 1)]

    assert (responses[-1].status_code, len(sent_emails)) == (429, limit)


async def test_invite_email_returns_503_without_sender(app, services, monkeypatch, send_invite):
    monkeypatch.setattr(app.state, "services", replace(services, email_sender=None))

    response = await send_invite()

    assert (response.status_code, response.json()["code"]) == (503, "email_not_configured")
