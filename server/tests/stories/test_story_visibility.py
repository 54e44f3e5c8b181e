from datetime import timedelta
from uuid import UUID

import pytest

from mateada.jobs import run_job
from mateada.media.cleanup import delete_expired_media
from mateada.reports.models import Report
from mateada.stories.models import Story
from mateada.users.models import User
from tests.factories import get_item_values
from tests.media.factories import list_stored_files
from tests.stories.factories import create_story, get_story, list_stories, post_view

GRANTED = {"is_listed": True, "story": 200, "media": 200, "view": 204}
DENIED = {"is_listed": False, "story": 404, "media": 404, "view": 404}


async def check_access(client, viewer, story):
    """Tries every route that exposes `story`."""
    return {
        "is_listed": story["id"] in get_item_values(await list_stories(client, viewer)),
        "story": (await get_story(client, viewer, story)).status_code,
        "media": (await client.get(story["mediaUrl"], headers=viewer.headers)).status_code,
        "view": (await post_view(client, viewer, story)).status_code,
    }


async def test_guest_cannot_list_stories(client):
    assert (await client.get("/stories")).status_code == 401


async def test_non_follower_has_no_access(client, story, other_user):
    assert await check_access(client, other_user, story) == DENIED


async def test_follower_has_access_until_expiry(client, clock, story, follower):
    clock.advance_time(timedelta(hours=24, seconds=-1))

    assert await check_access(client, follower, story) == GRANTED


@pytest.mark.parametrize("hours", [24, 25])
async def test_expiry_ends_access_before_job_runs(client, clock, user, story, follower, hours):
    clock.advance_time(timedelta(hours=hours))

    assert await check_access(client, follower, story) == DENIED
    assert await check_access(client, user, story) == DENIED


@pytest.mark.parametrize(("hours", "expected_files"), [(23, ["full", "thumbnail"]), (24, [])])
async def test_job_deletes_files_only_after_expiry(
    session_factory, settings, clock, user, story, hours, expected_files
):
    clock.advance_time(timedelta(hours=hours))

    await run_job(delete_expired_media, session_factory, settings, clock)

    assert list_stored_files(settings, user) == expected_files


async def test_block_by_author_ends_access(client, factory, user, story, follower):
    await factory.create_block(user, follower)

    assert await check_access(client, follower, story) == DENIED


async def test_block_by_viewer_ends_access(client, factory, user, story, follower):
    await factory.create_block(follower, user)

    assert await check_access(client, follower, story) == DENIED


@pytest.mark.parametrize("column", ["deleted_at", "suspended_at"])
async def test_inactive_author_ends_access(client, factory, clock, user, story, follower, column):
    await factory.update_row(User, user.id, **{column: clock.get_time()})

    assert await check_access(client, follower, story) == DENIED


async def test_hidden_story_is_limited_to_author_and_moderators(
    client, factory, user, story, follower, moderator
):
    await factory.update_row(Story, UUID(story["id"]), hidden=True)

    assert await check_access(client, follower, story) == DENIED
    assert await check_access(client, user, story) == GRANTED
    assert (await get_story(client, moderator, story)).json()["hidden"] is True


async def test_moderator_has_no_access_to_unreported_story(client, story, moderator):
    assert await check_access(client, moderator, story) == DENIED


async def test_moderator_can_read_reported_story(
    client, factory, clock, story, follower, moderator
):
    await factory.insert_row(
        Report(
            reporter_id=follower.id,
            target_type="story",
            target_id=UUID(story["id"]),
            created_at=clock.get_time(),
        )
    )

    assert (await get_story(client, moderator, story)).status_code == 200


async def test_pages_list_stories_with_equal_timestamps_once(client, factory, user):
    story_ids = [(await create_story(factory, user))["id"] for _ in range(3)]

    first_page = await list_stories(client, user, limit=2)
    second_page = await list_stories(client, user, cursor=first_page.json()["nextCursor"])

    assert sorted(get_item_values(first_page) + get_item_values(second_page)) == sorted(story_ids)
