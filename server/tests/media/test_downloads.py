import pytest

from mateada.posts.models import Post
from mateada.users.models import User
from tests.media.factories import build_video, create_media
from tests.rondas.factories import create_ronda


@pytest.fixture
async def photo(client, user):
    return await create_media(client, user)


async def get_status(client, media, viewer=None):
    return (await client.get(media["url"], headers=viewer.headers if viewer else {})).status_code


async def test_unattached_upload_is_visible_only_to_owner(client, photo, user, other_user):
    assert await get_status(client, photo, user) == 200
    assert await get_status(client, photo, other_user) == 404
    assert await get_status(client, photo) == 404


async def test_avatar_is_public(client, photo, user):
    await client.patch("/me", json={"avatarMediaId": photo["id"]}, headers=user.headers)

    assert await get_status(client, photo) == 200


async def test_avatar_of_deleted_account_returns_404(client, factory, clock, photo, user):
    await factory.update_row(
        User, user.id, avatar_media_id=photo["id"], deleted_at=clock.get_time()
    )

    assert await get_status(client, photo) == 404


async def test_review_photo_is_public(client, factory, photo, user, variant):
    await factory.create_review(user, variant, mediaId=photo["id"])

    assert await get_status(client, photo) == 200


async def test_photo_of_hidden_review_returns_404(client, factory, photo, user, variant):
    review = await factory.create_review(user, variant, mediaId=photo["id"])
    await factory.update_row(Post, review["id"], hidden=True)

    assert await get_status(client, photo) == 404


async def test_photo_of_deleted_review_returns_404(client, factory, photo, user, variant):
    review = await factory.create_review(user, variant, mediaId=photo["id"])
    await client.delete(f"/posts/{review['id']}", headers=user.headers)

    assert await get_status(client, photo) == 404


async def test_photo_returns_404_to_blocked_user(client, factory, photo, user, other_user, variant):
    await factory.create_review(user, variant, mediaId=photo["id"])
    await factory.create_block(user, other_user)

    assert await get_status(client, photo, other_user) == 404


async def test_checkin_photo_is_visible_only_to_followers(client, factory, photo, user, variant):
    follower, non_follower = await factory.create_user(), await factory.create_user()
    await factory.create_follow(follower, user)
    await factory.create_checkin(user, variant, mediaId=photo["id"])

    assert await get_status(client, photo, follower) == 200
    assert await get_status(client, photo, non_follower) == 404


async def test_thumbnail_has_audience_of_photo(client, photo, other_user):
    response = await client.get(f"{photo['url']}?size=thumbnail", headers=other_user.headers)

    assert response.status_code == 404


async def test_range_request_returns_partial_content(client, photo, user):
    response = await client.get(photo["url"], headers=user.headers | {"Range": "bytes=0-2"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8\xff")


async def test_shared_caches_may_not_store_file(client, photo, user):
    response = await client.get(photo["url"], headers=user.headers)

    assert response.headers["Cache-Control"] == "private, max-age=3600"


async def test_attaching_upload_of_another_user_returns_404(factory, photo, other_user, variant):
    response = await factory.post_review(other_user, variant, mediaId=photo["id"])

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")


async def test_attaching_video_to_post_returns_404(client, factory, user, variant):
    video = await create_media(client, user, build_video())

    response = await factory.post_checkin(user, variant, mediaId=video["id"])

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")


async def test_ronda_photo_is_visible_only_to_members(client, factory, photo, user, variant):
    member, follower = await factory.create_user(), await factory.create_user()
    await factory.create_follow(follower, user)
    ronda = await create_ronda(factory, user, members=[member])
    await factory.create_checkin(
        user, variant, mediaId=photo["id"], audience="rondas", rondaIds=[ronda["id"]]
    )

    assert await get_status(client, photo, member) == 200
    assert await get_status(client, photo, follower) == 404
    assert await get_status(client, photo) == 404
