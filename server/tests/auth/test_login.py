from mateada.auth.passwords import hash_password, verify_password
from mateada.users.models import User
from tests.auth.factories import post_login


async def test_login_ignores_email_case_and_spaces(client, user):
    response = await post_login(client, f" {user.email.upper()} ", user.password)

    assert response.json()["user"]["id"] == str(user.id)


async def test_login_returns_401_for_wrong_password(client, user):
    response = await post_login(client, user.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_login_returns_401_for_unknown_email(client):
    response = await post_login(client, "nobody@example.com", "any password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_login_returns_403_for_suspended_user(client, factory, clock, user):
    await factory.update_row(User, user.id, suspended_at=clock.get_time())

    response = await post_login(client, user.email, user.password)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_login_returns_429_after_10_failures(client, user):
    for _ in range(10):
        await post_login(client, user.email, "wrong password")

    response = await post_login(client, user.email, user.password)

    assert response.status_code == 429


async def test_successful_logins_do_not_count_as_failures(client, user):
    for _ in range(10):
        await post_login(client, user.email, user.password)

    response = await post_login(client, user.email, user.password)

    assert response.status_code == 200


async def test_last_character_of_long_password_counts():
    password_hash = await hash_password("a" * 127 + "b")

    assert not await verify_password("a" * 127 + "c", password_hash)


async def test_password_ignores_unicode_composition():
    password_hash = await hash_password("chimarr\u00e3o")

    assert await verify_password("chimarra\u0303o", password_hash)
