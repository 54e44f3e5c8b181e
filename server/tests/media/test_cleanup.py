import os
from datetime import timedelta

import pytest

from mateada.jobs import run_job
from mateada.media.cleanup import delete_expired_media
from mateada.media.storage import delete_user_files
from mateada.stories.models import STORY_LIFETIME, Story
from mateada.users.models import User
from tests.media.factories import create_media, list_stored_files


@pytest.fixture
def run_job_after(session_factory, settings, clock):
    async def run_job_after(**delay):
        clock.advance_time(timedelta(**delay))
        await run_job(delete_expired_media, session_factory, settings, clock)

    return run_job_after


async def insert_story(factory, user, media):
    now = factory.clock.get_time()
    times = {"created_at": now, "expires_at": now + STORY_LIFETIME}
    await factory.insert_row(
        Story(author_id=user.id, media_id=media["id"], audience="followers", **times)
    )


@pytest.mark.parametrize(("hours", "expected_files"), [(23, ["full", "thumbnail"]), (24, [])])
async def test_unattached_upload_is_kept_for_a_day(
    client, user, settings, run_job_after, hours, expected_files
):
    await create_media(client, user)

    await run_job_after(hours=hours)

    assert list_stored_files(settings, user) == expected_files


async def test_job_keeps_avatar_and_post_photo(client, factory, user, variant, run_job_after):
    avatar, photo = await create_media(client, user), await create_media(client, user)
    await factory.update_row(User, user.id, avatar_media_id=avatar["id"])
    await factory.create_review(user, variant, mediaId=photo["id"])

    await run_job_after(days=2)

    assert (await client.get(avatar["url"])).status_code == 200
    assert (await client.get(photo["url"])).status_code == 200


async def test_job_keeps_old_upload_of_unexpired_story(client, factory, clock, user, run_job_after):
    photo = await create_media(client, user)
    clock.advance_time(timedelta(hours=2))
    await insert_story(factory, user, photo)

    await run_job_after(hours=23)

    assert (await client.get(photo["url"], headers=user.headers)).status_code == 200


async def test_expired_story_file_returns_404_before_job_runs(client, factory, clock, user):
    photo = await create_media(client, user)
    await insert_story(factory, user, photo)

    clock.advance_time(timedelta(hours=24))

    assert (await client.get(photo["url"], headers=user.headers)).status_code == 404


async def test_job_deletes_files_of_expired_story(client, factory, user, settings, run_job_after):
    await insert_story(factory, user, await create_media(client, user))

    await run_job_after(hours=24)

    assert list_stored_files(settings, user) == []


async def test_job_deletes_abandoned_staging_directory(settings, clock, run_job_after):
    directory = settings.media_directory / "staging" / "abandoned"
    directory.mkdir(parents=True)
    timestamp = clock.get_time().timestamp()
    os.utime(directory, (timestamp, timestamp))

    await run_job_after(hours=25)

    assert not directory.exists()


async def test_delete_user_files_keeps_other_users_files(client, user, other_user, settings):
    await create_media(client, user)
    await create_media(client, other_user)

    await delete_user_files(settings, user_id=user.id)

    assert list_stored_files(settings, user) == []
    assert list_stored_files(settings, other_user) == ["full", "thumbnail"]
