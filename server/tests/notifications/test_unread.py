from datetime import timedelta

from tests.follows.factories import post_follow
from tests.notifications.factories import get_unread_count, list_notification_values


async def put_read_marker(client, user, read_until):
    body = {"readUntil": read_until.isoformat()}
    response = await client.put("/notifications/read-marker", json=body, headers=user.headers)
    response.raise_for_status()


async def test_marker_leaves_newer_notifications_unread(client, clock, factory, user, other_user):
    await post_follow(client, other_user, user)
    first_time = clock.get_time()
    clock.advance_time(timedelta(minutes=1))
    await post_follow(client, await factory.create_user(), user)

    await put_read_marker(client, user, first_time)

    assert await list_notification_values(client, user, "isRead") == [False, True]
    assert await get_unread_count(client, user) == 1


async def test_marker_never_moves_back(client, clock, user, other_user):
    await post_follow(client, other_user, user)
    await put_read_marker(client, user, clock.get_time())

    await put_read_marker(client, user, clock.get_time() - timedelta(days=1))

    assert await get_unread_count(client, user) == 0


async def test_marker_in_the_future_is_clamped(client, clock, user, other_user):
    await put_read_marker(client, user, clock.get_time() + timedelta(days=1))
    clock.advance_time(timedelta(minutes=1))

    await post_follow(client, other_user, user)

    assert await get_unread_count(client, user) == 1


async def test_following_again_stays_read(client, clock, user, other_user):
    await post_follow(client, other_user, user)
    await put_read_marker(client, user, clock.get_time())
    clock.advance_time(timedelta(minutes=1))

    await client.delete(f"/follows/{user.id}", headers=other_user.headers)
    await post_follow(client, other_user, user)

    assert await list_notification_values(client, user, "isRead") == [True]
