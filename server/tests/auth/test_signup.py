import pytest

from mateada.auth.service import SIGNUP_LIMIT

BODY = {"email": "ana@example.com", "password": "yerba con palo", "displayName": "Ana"}


async def test_signup_returns_working_token(client):
    token = (await client.post("/auth/signup", json=BODY)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["displayName"] == "Ana"


async def test_signup_normalizes_email(client):
    response = await client.post("/auth/signup", json=BODY | {"email": " Ana@Example.COM "})

    assert response.json()["user"]["email"] == "ana@example.com"


async def test_signup_returns_409_for_existing_email(client, user):
    response = await client.post("/auth/signup", json=BODY | {"email": user.email.upper()})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("password", "a" * 7),
        ("password", "a" * 129),
        ("displayName", " A "),
        ("displayName", "a" * 31),
        ("displayName", "An\x00a"),
    ],
)
async def test_signup_names_invalid_field(client, field, value):
    response = await client.post("/auth/signup", json=BODY | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_signup_returns_429_after_60_from_one_address(client, app):
    for _ in range(60):
        await app.state.rate_limiter.count_attempt(SIGNUP_LIMIT, "127.0.0.1")

    response = await client.post("/auth/signup", json=BODY)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
