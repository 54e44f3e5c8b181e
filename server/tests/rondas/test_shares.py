from datetime import timedelta

import pytest

from tests.factories import get_item_values
from tests.rondas.factories import create_ronda, share_checkin
from tests.stories.factories import create_ronda_story, post_view


async def test_feed_lists_checkin_shared_to_two_rondas_once(
    client, factory, owner, member, variant, ronda
):
    second_ronda = await create_ronda(factory, owner, members=[member])
    post = await share_checkin(factory, owner, variant, ronda, second_ronda, ronda)

    response = await client.get("/feed", headers=member.headers)

    assert get_item_values(response) == [post["id"]]


async def test_post_lists_only_rondas_of_viewer(
    client, factory, owner, member, variant, ronda, public_ronda
):
    post = await share_checkin(factory, owner, variant, ronda, public_ronda)

    response = await client.get(f"/posts/{post['id']}", headers=member.headers)

    assert response.json()["rondas"] == [{"id": ronda["id"], "name": "Amargos del Sur"}]


async def test_share_to_left_ronda_returns_403_and_saves_nothing(
    client, factory, member, variant, ronda, ronda_path
):
    await client.delete(f"{ronda_path}/membership", headers=member.headers)

    response = await factory.post_checkin(
        member, variant, audience="rondas", rondaIds=[ronda["id"]]
    )

    assert (response.status_code, response.json()["code"]) == (403, "not_ronda_member")
    assert get_item_values(await client.get("/feed", headers=member.headers)) == []


async def test_rondas_audience_requires_ronda_ids(factory, member, variant):
    response = await factory.post_checkin(member, variant, audience="rondas")

    assert (response.status_code, response.json()["fields"]) == (422, ["rondaIds"])


@pytest.mark.parametrize("audience", ["followers", "private"])
async def test_other_audiences_reject_ronda_ids(factory, member, variant, ronda, audience):
    response = await factory.post_checkin(
        member, variant, audience=audience, rondaIds=[ronda["id"]]
    )

    assert (response.status_code, response.json()["fields"]) == (422, ["rondaIds"])


async def test_removed_post_stays_in_its_other_rondas(
    client, factory, owner, member, variant, ronda, ronda_path
):
    second_ronda = await create_ronda(factory, member, members=[owner])
    post = await share_checkin(factory, member, variant, ronda, second_ronda)

    await client.delete(f"{ronda_path}/posts/{post['id']}", headers=owner.headers)

    second_posts = await client.get(f"/rondas/{second_ronda['id']}/posts", headers=owner.headers)
    assert get_item_values(await client.get(f"{ronda_path}/posts", headers=owner.headers)) == []
    assert get_item_values(second_posts) == [post["id"]]


async def test_new_checkin_count_omits_own_checkins(
    client, factory, clock, owner, member, variant, ronda, public_ronda
):
    clock.advance_time(timedelta(minutes=1))
    for author in (owner, owner, member):
        await share_checkin(factory, author, variant, ronda)

    response = await client.get("/me/rondas", headers=owner.headers)

    counts = {item["name"]: item["newCheckinCount"] for item in response.json()["items"]}
    assert counts == {"Amargos del Sur": 1, "First Gourd": 0}


async def test_visit_resets_new_checkin_count(
    client, factory, clock, owner, member, variant, ronda, ronda_path
):
    clock.advance_time(timedelta(minutes=1))
    await share_checkin(factory, owner, variant, ronda)

    await client.post(f"{ronda_path}/visits", headers=member.headers)

    response = await client.get("/me/rondas", headers=member.headers)
    assert get_item_values(response, "newCheckinCount") == [0]


async def test_new_story_count_omits_viewed_stories(client, factory, owner, member, ronda):
    await create_ronda_story(factory, owner, ronda)
    await post_view(client, member, await create_ronda_story(factory, owner, ronda))

    response = await client.get("/me/rondas", headers=member.headers)

    assert get_item_values(response, "newStoryCount") == [1]
