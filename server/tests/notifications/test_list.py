from datetime import timedelta

import pytest

from mateada.comments.models import Comment
from mateada.users.models import User
from tests.comments.factories import create_comment
from tests.factories import get_item_values
from tests.follows.factories import post_follow
from tests.notifications.factories import get_unread_count, list_notification_values
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, share_checkin


@pytest.fixture
async def review(factory, user, variant):
    return await factory.create_review(user, variant)


async def test_list_requires_sign_in(client):
    assert (await client.get("/notifications")).status_code == 401


async def test_list_describes_each_action_newest_first(client, clock, user, other_user, review):
    await post_follow(client, other_user, user)
    clock.advance_time(timedelta(minutes=1))
    await post_reaction(client, other_user, review, "mate")
    clock.advance_time(timedelta(minutes=1))
    await create_comment(client, other_user, review, "Salud!")

    response = await client.get("/notifications", headers=user.headers)

    comment, reaction, follow = response.json()["items"]
    assert get_item_values(response, "type") == ["comment", "reaction", "follow"]
    assert (comment["commentText"], comment["reactionKind"]) == ("Salud!", None)
    assert (reaction["reactionKind"], reaction["post"]["id"]) == ("mate", review["id"])
    assert (follow["actor"]["displayName"], follow["post"]) == ("Thiago", None)


async def test_own_actions_do_not_notify(client, user, review):
    await post_reaction(client, user, review)
    await create_comment(client, user, review)

    assert await list_notification_values(client, user) == []


async def test_every_comment_notifies(client, user, other_user, review):
    await create_comment(client, other_user, review)
    await create_comment(client, other_user, review)

    assert await list_notification_values(client, user) == ["comment", "comment"]


async def test_changed_reaction_stays_one_notification(client, user, other_user, review):
    await post_reaction(client, other_user, review, "like")
    await post_reaction(client, other_user, review, "love")

    assert await list_notification_values(client, user, "reactionKind") == ["love"]


async def test_undone_actions_leave_the_list(client, user, other_user, review):
    await post_follow(client, other_user, user)
    await post_reaction(client, other_user, review)
    comment = await create_comment(client, other_user, review)

    await client.delete(f"/follows/{user.id}", headers=other_user.headers)
    await client.delete(f"/reactions?postId={review['id']}", headers=other_user.headers)
    await client.delete(f"/comments/{comment['id']}", headers=other_user.headers)

    assert await list_notification_values(client, user) == []
    assert await get_unread_count(client, user) == 0


async def test_deleted_post_leaves_the_list(client, user, other_user, review):
    await post_reaction(client, other_user, review)

    await client.delete(f"/posts/{review['id']}", headers=user.headers)

    assert await list_notification_values(client, user) == []


async def test_hidden_comment_leaves_the_list(client, factory, user, other_user, review):
    comment = await create_comment(client, other_user, review)

    await factory.update_row(Comment, comment["id"], hidden=True)

    assert await list_notification_values(client, user) == []


async def test_blocked_actor_leaves_the_list(client, factory, user, other_user, review):
    await post_reaction(client, other_user, review)

    await factory.create_block(user, other_user)

    assert await list_notification_values(client, user) == []


@pytest.mark.parametrize("column", ["deleted_at", "suspended_at"])
async def test_inactive_actor_leaves_the_list(client, clock, factory, user, other_user, column):
    await post_follow(client, other_user, user)

    await factory.update_row(User, other_user.id, **{column: clock.get_time()})

    assert await list_notification_values(client, user) == []


async def test_pages_hold_notifications_with_equal_times_once(
    client, factory, user, other_user, variant, review
):
    ronda = await create_ronda(factory, other_user, members=[user])
    for _ in range(2):
        await share_checkin(factory, other_user, variant, ronda)
        await create_comment(client, other_user, review)

    first_page = await client.get("/notifications?limit=3", headers=user.headers)
    parameters = {"cursor": first_page.json()["nextCursor"]}
    second_page = await client.get("/notifications", params=parameters, headers=user.headers)

    notification_ids = get_item_values(first_page) + get_item_values(second_page)
    assert len(notification_ids) == len(set(notification_ids)) == 4
