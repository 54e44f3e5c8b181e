from datetime import timedelta

import pytest

from tests.factories import get_item_values


async def list_feed_ids(client, user, *, limit):
    post_ids, cursor = [], ""
    while cursor is not None:
        parameters = {"limit": limit, "cursor": cursor}
        response = await client.get("/feed", params=parameters, headers=user.headers)
        post_ids += get_item_values(response)
        cursor = response.json()["nextCursor"]
    return post_ids


@pytest.fixture
async def followees(factory, user):
    followees = [await factory.create_user() for _ in range(5)]
    for followee in followees:
        await factory.create_follow(user, followee)
    return followees


@pytest.mark.parametrize("limit", [1, 2])
async def test_pages_list_every_post_when_authors_outnumber_limit(
    client, factory, clock, user, followees, variant, limit
):
    post_ids = []
    for author_index in (0, 1, 2, 2, 2, 3, 4, 0, 4, 1):
        clock.advance_time(timedelta(minutes=1))
        post_ids.append((await factory.create_checkin(followees[author_index], variant))["id"])

    assert await list_feed_ids(client, user, limit=limit) == post_ids[::-1]


async def test_newer_private_checkins_do_not_displace_visible_post(
    client, factory, clock, user, followees, variant
):
    checkin = await factory.create_checkin(followees[0], variant)
    for followee in followees[1:]:
        clock.advance_time(timedelta(minutes=1))
        await factory.create_checkin(followee, variant, audience="private")

    assert await list_feed_ids(client, user, limit=1) == [checkin["id"]]
