import asyncio

import pytest

from mateada.users.models import User
from tests.factories import get_item_values
from tests.reactions.factories import post_reaction


@pytest.fixture
async def review(factory, variant):
    return await factory.create_review(await factory.create_user(), variant)


async def get_reaction_state(client, post, viewer):
    body = (await client.get(f"/posts/{post['id']}", headers=viewer.headers)).json()
    return body["reactionCounts"], body["viewerReaction"]


async def test_repeated_reaction_counts_once(client, user, review):
    responses = await asyncio.gather(*(post_reaction(client, user, review) for _ in range(3)))

    assert [response.status_code for response in responses] == [204, 204, 204]
    state = await get_reaction_state(client, review, user)
    assert state == ({"like": 0, "love": 1, "mate": 0}, "love")


async def test_another_kind_replaces_reaction(client, user, review):
    await post_reaction(client, user, review, "love")

    await post_reaction(client, user, review, "mate")

    state = await get_reaction_state(client, review, user)
    assert state == ({"like": 0, "love": 0, "mate": 1}, "mate")


async def test_delete_removes_only_own_reaction(client, user, other_user, review):
    await post_reaction(client, other_user, review)
    await post_reaction(client, user, review)

    await client.delete("/reactions", params={"postId": review["id"]}, headers=user.headers)

    state = await get_reaction_state(client, review, user)
    assert state == ({"like": 0, "love": 1, "mate": 0}, None)


async def test_delete_without_reaction_returns_204(client, user, review):
    response = await client.delete(f"/reactions?postId={review['id']}", headers=user.headers)

    assert response.status_code == 204


async def test_unknown_kind_returns_422(client, user, review):
    response = await post_reaction(client, user, review, "angry")

    assert (response.status_code, response.json()["fields"]) == (422, ["kind"])


async def test_list_names_user_and_kind(client, user, review):
    await post_reaction(client, user, review, "mate")

    [reaction] = (await client.get(f"/posts/{review['id']}/reactions")).json()["items"]

    assert (reaction["user"]["displayName"], reaction["kind"]) == ("Lucía", "mate")


async def test_reaction_of_blocked_user_is_counted_but_not_listed(
    client, factory, user, other_user, review
):
    await post_reaction(client, other_user, review)
    await factory.create_block(user, other_user)

    response = await client.get(f"/posts/{review['id']}/reactions", headers=user.headers)

    assert get_item_values(response, "kind") == []
    counts, _ = await get_reaction_state(client, review, user)
    assert counts["love"] == 1


async def test_reaction_of_deleted_user_is_not_counted(
    client, factory, clock, user, other_user, review
):
    await post_reaction(client, other_user, review)
    await factory.update_row(User, other_user.id, deleted_at=clock.get_time())

    counts, _ = await get_reaction_state(client, review, user)

    assert counts["love"] == 0
