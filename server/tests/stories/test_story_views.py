from datetime import timedelta

from tests.factories import get_item_values
from tests.stories.factories import get_story, post_view


async def list_viewers(client, user, story):
    return await client.get(f"/stories/{story['id']}/views", headers=user.headers)


async def test_view_marks_story_as_seen(client, story, follower):
    assert (await get_story(client, follower, story)).json()["isSeen"] is False

    await post_view(client, follower, story)

    assert (await get_story(client, follower, story)).json()["isSeen"] is True


async def test_repeated_views_count_once(client, user, story, follower):
    await post_view(client, follower, story)
    await post_view(client, follower, story)

    assert (await get_story(client, user, story)).json()["viewCount"] == 1


async def test_view_by_author_is_not_counted(client, user, story):
    await post_view(client, user, story)

    assert (await get_story(client, user, story)).json()["viewCount"] == 0


async def test_follower_gets_no_view_count(client, story, follower):
    assert (await get_story(client, follower, story)).json()["viewCount"] is None


async def test_follower_cannot_list_viewers(client, story, follower):
    assert (await list_viewers(client, follower, story)).status_code == 403


async def test_viewers_are_listed_newest_first(
    client, factory, clock, user, other_user, story, follower
):
    await factory.create_follow(other_user, user)
    await post_view(client, follower, story)
    clock.advance_time(timedelta(minutes=1))
    await post_view(client, other_user, story)

    response = await list_viewers(client, user, story)

    assert get_item_values(response, "displayName") == ["Thiago", "Kasia"]


async def test_blocked_viewer_is_neither_listed_nor_counted(client, factory, user, story, follower):
    await post_view(client, follower, story)

    await factory.create_block(follower, user)

    assert get_item_values(await list_viewers(client, user, story)) == []
    assert (await get_story(client, user, story)).json()["viewCount"] == 0
