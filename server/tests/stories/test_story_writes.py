from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import get_item_values
from tests.media.factories import build_video, create_media, list_stored_files
from tests.rondas.factories import create_ronda
from tests.stories.factories import create_story, list_stories, post_story


async def test_story_expires_24_hours_after_creation(story):
    assert story["createdAt"] == "2027-03-10T15:00:00Z"
    assert story["expiresAt"] == "2027-03-11T15:00:00Z"


async def test_video_story_has_duration(client, factory, user):
    video = await create_media(client, user, build_video(seconds=2))

    story = await create_story(factory, user, mediaId=video["id"])

    assert story["mediaType"] == "video"
    assert story["durationSec"] == pytest.approx(2, abs=0.1)


@pytest.mark.parametrize(
    ("caption", "expected_status"), [(f" {'🧉' * 150} ", 201), ("a" * 151, 422), ("a\x00", 422)]
)
async def test_caption_is_validated(factory, user, caption, expected_status):
    response = await post_story(factory, user, caption=caption)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body", [{"audience": "ronda"}, {"audience": "followers", "rondaId": str(uuid4())}]
)
async def test_ronda_id_must_match_audience(factory, user, body):
    response = await post_story(factory, user, **body)

    assert response.status_code == 422


async def test_upload_of_another_user_is_refused(client, factory, user, other_user):
    photo = await create_media(client, other_user)

    response = await post_story(factory, user, mediaId=photo["id"])

    assert response.json()["code"] == "media_not_found"


async def test_retry_keeps_one_story_and_its_expiry(client, factory, clock, user):
    photo = await create_media(client, user)
    await create_story(factory, user, mediaId=photo["id"])
    clock.advance_time(timedelta(hours=1))

    await create_story(factory, user, mediaId=photo["id"])

    response = await list_stories(client, user)
    assert get_item_values(response, "expiresAt") == ["2027-03-11T15:00:00Z"]


async def test_retry_applies_changed_audience(client, factory, user, follower):
    ronda = await create_ronda(factory, user)
    photo = await create_media(client, user)
    await create_story(factory, user, mediaId=photo["id"])

    await create_story(factory, user, mediaId=photo["id"], audience="ronda", rondaId=ronda["id"])

    assert get_item_values(await list_stories(client, follower)) == []


async def test_deletion_removes_story_and_files(client, settings, user, story):
    await client.delete(f"/stories/{story['id']}", headers=user.headers)

    assert get_item_values(await list_stories(client, user)) == []
    assert list_stored_files(settings, user) == []


async def test_deletion_keeps_photo_that_a_review_uses(client, factory, user, variant):
    photo = await create_media(client, user)
    await factory.create_review(user, variant, mediaId=photo["id"])
    story = await create_story(factory, user, mediaId=photo["id"])

    await client.delete(f"/stories/{story['id']}", headers=user.headers)

    assert (await client.get(photo["url"])).status_code == 200


async def test_follower_cannot_delete_story(client, story, follower):
    response = await client.delete(f"/stories/{story['id']}", headers=follower.headers)

    assert response.status_code == 403
