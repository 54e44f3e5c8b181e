import pytest


@pytest.mark.parametrize("contact_email", ["ayuda@example.org", None])
async def test_operator_returns_contact_email_setting(client, settings, monkeypatch, contact_email):
    monkeypatch.setattr(settings, "contact_email", contact_email)

    assert (await client.get("/operator")).json() == {"contactEmail": contact_email}
