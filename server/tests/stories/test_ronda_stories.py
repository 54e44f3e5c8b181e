from datetime import timedelta

import pytest

from tests.factories import get_item_values
from tests.rondas.factories import create_ronda
from tests.stories.factories import create_ronda_story, get_story, list_stories, post_story


@pytest.fixture
async def owner(factory):
    return await factory.create_user()


@pytest.fixture
async def ronda(factory, owner, user, other_user):
    return await create_ronda(factory, owner, members=[user, other_user])


@pytest.fixture
async def ronda_story(factory, user, ronda):
    return await create_ronda_story(factory, user, ronda)


async def remove_story(client, user, ronda, story):
    return await client.delete(f"/rondas/{ronda['id']}/stories/{story['id']}", headers=user.headers)


async def test_member_who_follows_author_gets_story_once(
    client, factory, user, other_user, ronda_story
):
    await factory.create_follow(other_user, user)

    assert get_item_values(await list_stories(client, other_user)) == [ronda_story["id"]]


async def test_follower_outside_ronda_has_no_access(client, ronda_story, follower):
    assert get_item_values(await list_stories(client, follower)) == []
    assert (await client.get(ronda_story["mediaUrl"], headers=follower.headers)).status_code == 404


async def test_ronda_list_omits_other_audiences(client, user, story, ronda, ronda_story):
    response = await list_stories(client, user, rondaId=ronda["id"])

    assert get_item_values(response) == [ronda_story["id"]]


async def test_ronda_list_returns_404_for_non_member(client, ronda, follower):
    assert (await list_stories(client, follower, rondaId=ronda["id"])).status_code == 404


async def test_non_member_cannot_post_to_ronda(factory, ronda, follower):
    response = await post_story(factory, follower, audience="ronda", rondaId=ronda["id"])

    assert response.json()["code"] == "not_ronda_member"


async def test_making_ronda_public_does_not_expose_earlier_story(
    client, clock, owner, ronda, ronda_story, follower
):
    clock.advance_time(timedelta(minutes=1))
    url = f"/rondas/{ronda['id']}"
    await client.patch(url, json={"visibility": "public"}, headers=owner.headers)
    await client.post(f"{url}/membership", headers=follower.headers)

    assert get_item_values(await list_stories(client, follower, rondaId=ronda["id"])) == []


async def test_can_remove_is_true_only_for_owner(client, owner, other_user, ronda_story):
    assert (await get_story(client, owner, ronda_story)).json()["canRemove"] is True
    assert (await get_story(client, other_user, ronda_story)).json()["canRemove"] is False


async def test_removed_story_is_visible_only_to_author(
    client, owner, user, other_user, follower, ronda, ronda_story
):
    await remove_story(client, owner, ronda, ronda_story)

    assert (await get_story(client, user, ronda_story)).json()["ronda"] is None
    assert (await get_story(client, other_user, ronda_story)).status_code == 404
    assert (await get_story(client, follower, ronda_story)).status_code == 404


async def test_member_cannot_remove_story(client, other_user, ronda, ronda_story):
    assert (await remove_story(client, other_user, ronda, ronda_story)).status_code == 403


async def test_owner_of_another_ronda_cannot_remove_story(client, factory, other_user, ronda_story):
    other_ronda = await create_ronda(factory, other_user)

    assert (await remove_story(client, other_user, other_ronda, ronda_story)).status_code == 404


async def test_deleting_ronda_does_not_widen_audience(
    client, owner, user, follower, ronda, ronda_story
):
    await client.delete(f"/rondas/{ronda['id']}", headers=owner.headers)

    assert (await get_story(client, user, ronda_story)).json()["ronda"] is None
    assert (await get_story(client, follower, ronda_story)).status_code == 404
