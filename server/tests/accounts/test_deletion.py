from datetime import timedelta

from sqlalchemy import select

from mateada.notifications.models import DeviceToken
from tests.accounts.factories import delete_account, request_deletion
from tests.auth.factories import post_login, post_reset, request_reset_code
from tests.comments.factories import create_comment
from tests.factories import get_item_values
from tests.media.factories import create_media
from tests.notifications.factories import put_device_token
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, post_invite_code
from tests.stories.factories import create_story


async def test_wrong_password_returns_401_and_keeps_account(client, user):
    response = await request_deletion(client, user, password="wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "wrong_password")
    assert (await client.get("/me", headers=user.headers)).status_code == 200


async def test_deletion_revokes_session_and_device_token(client, session_factory, user):
    (await put_device_token(client, user)).raise_for_status()

    await delete_account(client, user)

    assert (await client.get("/me", headers=user.headers)).status_code == 401
    async with session_factory() as db_session:
        assert await db_session.scalar(select(DeviceToken)) is None


async def test_login_after_deletion_returns_401(client, user):
    await delete_account(client, user)

    assert (await post_login(client, user.email, user.password)).status_code == 401


async def test_earlier_reset_code_does_not_restore_account(client, sent_emails, user):
    code = await request_reset_code(client, sent_emails, user)

    await delete_account(client, user)

    assert (await post_reset(client, user, code)).status_code == 401


async def test_deletion_frees_email(client, user):
    await delete_account(client, user)

    body = {"email": user.email, "password": "yerba con palo", "displayName": "Lucía"}
    response = await client.post("/auth/signup", json=body)

    assert response.status_code == 201


async def test_deletion_removes_review_from_averages(client, factory, user, variant):
    await factory.create_reviews(variant, [{"smoothness": value} for value in (3, 4, 5)])
    await factory.create_review(user, variant, smoothness=1)

    await delete_account(client, user)

    profile = (await client.get(f"/variants/{variant.id}/axes")).json()
    assert (profile["reviewCount"], profile["axes"]["smoothness"]) == (3, 4.0)


async def test_deletion_hides_profile_and_content(client, factory, user, other_user, variant):
    await factory.create_follow(other_user, user)
    photo = await create_media(client, user)
    review = await factory.create_review(user, variant, mediaId=photo["id"])
    story = await create_story(factory, user)
    paths = [f"/users/{user.id}", f"/posts/{review['id']}", f"/stories/{story['id']}", photo["url"]]

    await delete_account(client, user)

    responses = [await client.get(path, headers=other_user.headers) for path in paths]
    assert [response.status_code for response in responses] == [404] * 4


async def test_deletion_removes_account_from_lists(client, factory, user, other_user, variant):
    review = await factory.create_review(other_user, variant)
    await factory.create_follow(user, other_user)
    await post_reaction(client, user, review)
    await create_comment(client, user, review)
    paths = [
        f"/posts/{review['id']}/comments",
        f"/posts/{review['id']}/reactions",
        f"/users/{other_user.id}/followers",
        "/notifications",
        "/users?query=lucia",
    ]

    await delete_account(client, user)

    responses = [await client.get(path, headers=other_user.headers) for path in paths]
    assert [get_item_values(response) for response in responses] == [[]] * 5


async def test_deletion_updates_member_count(client, factory, user, other_user):
    ronda = await create_ronda(factory, other_user, members=[user], visibility="public")

    await delete_account(client, user)

    assert (await client.get(f"/rondas/{ronda['id']}")).json()["memberCount"] == 1


async def test_owned_ronda_passes_to_earliest_member(client, factory, clock, user, other_user):
    ronda = await create_ronda(factory, user, members=[other_user])
    clock.advance_time(timedelta(minutes=1))
    await post_invite_code(factory, await factory.create_user(), ronda["inviteCode"])

    await delete_account(client, user)

    response = await client.get(f"/rondas/{ronda['id']}", headers=other_user.headers)
    assert response.json()["role"] == "owner"


async def test_owned_ronda_without_members_is_deleted(client, factory, user):
    ronda = await create_ronda(factory, user, visibility="public")

    await delete_account(client, user)

    assert (await client.get(f"/rondas/{ronda['id']}")).status_code == 404
