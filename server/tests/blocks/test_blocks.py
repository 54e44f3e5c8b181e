import asyncio

import pytest
from sqlalchemy import func, select, text

from mateada.blocks.service import block_user
from mateada.follows.service import follow_user
from mateada.users.models import Follow
from tests.blocks.factories import post_block
from tests.factories import get_item_values
from tests.follows.factories import post_follow

WAITING_LOCKS_STATEMENT = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def count_follows(session_factory):
    async with session_factory() as db_session:
        return await db_session.scalar(select(func.count()).select_from(Follow))


async def start_concurrent_request(db_session, request):
    """Returns the task of `request` once it has finished or waits for a lock of `db_session`."""
    task = asyncio.create_task(request)
    is_waiting = False
    while not (task.done() or is_waiting):
        is_waiting = await db_session.scalar(WAITING_LOCKS_STATEMENT)
    return task


async def test_block_ends_both_follows(client, session_factory, user, other_user):
    await post_follow(client, user, other_user)
    await post_follow(client, other_user, user)

    await post_block(client, user, other_user)

    assert await count_follows(session_factory) == 0


async def test_block_refuses_follows_in_both_directions(client, user, other_user):
    await post_block(client, user, other_user)

    assert (await post_follow(client, user, other_user)).status_code == 404
    assert (await post_follow(client, other_user, user)).status_code == 404


async def test_follow_during_uncommitted_block_is_refused(
    client, session_factory, clock, user, other_user
):
    async with session_factory.begin() as db_session:
        now = clock.get_time()
        await block_user(db_session, blocker_id=user.id, blocked_id=other_user.id, now=now)
        request = await start_concurrent_request(db_session, post_follow(client, other_user, user))

    assert (await request).status_code == 404


async def test_block_during_uncommitted_follow_removes_it(
    client, session_factory, clock, user, other_user
):
    async with session_factory.begin() as db_session:
        now = clock.get_time()
        await follow_user(db_session, follower_id=other_user.id, followee_id=user.id, now=now)
        request = await start_concurrent_request(db_session, post_block(client, user, other_user))
    await request

    assert await count_follows(session_factory) == 0


@pytest.mark.parametrize("suffix", ["", "/badges", "/followers", "/following"])
async def test_block_hides_profiles_in_both_directions(client, user, other_user, suffix):
    await post_block(client, user, other_user)

    blocker_response = await client.get(f"/users/{other_user.id}{suffix}", headers=user.headers)
    blocked_response = await client.get(f"/users/{user.id}{suffix}", headers=other_user.headers)

    assert (blocker_response.status_code, blocked_response.status_code) == (404, 404)


async def test_block_is_idempotent(client, user, other_user):
    await post_block(client, user, other_user)

    assert (await post_block(client, user, other_user)).status_code == 204


async def test_block_is_listed_only_for_blocker(client, user, other_user):
    await post_block(client, user, other_user)

    blocker_response = await client.get("/blocks", headers=user.headers)
    blocked_response = await client.get("/blocks", headers=other_user.headers)

    assert get_item_values(blocker_response, "displayName") == ["Thiago"]
    assert get_item_values(blocked_response) == []


async def test_unblock_restores_profile(client, user, other_user):
    await post_block(client, user, other_user)

    await client.delete(f"/blocks/{other_user.id}", headers=user.headers)

    assert (await client.get(f"/users/{other_user.id}", headers=user.headers)).status_code == 200


async def test_unblock_keeps_block_of_other_user(client, user, other_user):
    await post_block(client, user, other_user)
    await post_block(client, other_user, user)

    await client.delete(f"/blocks/{other_user.id}", headers=user.headers)

    assert (await client.get(f"/users/{other_user.id}", headers=user.headers)).status_code == 404


async def test_block_returns_422_for_own_id(client, user):
    response = await post_block(client, user, user)

    assert (response.status_code, response.json()["fields"]) == (422, ["userId"])
