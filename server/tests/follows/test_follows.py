import pytest

from mateada.users.models import User
from tests.factories import get_item_values
from tests.follows.factories import post_follow


async def get_profile(client, user, viewer):
    return (await client.get(f"/users/{user.id}", headers=viewer.headers)).json()


async def test_follow_shows_on_profile_of_followee(client, user, other_user):
    await post_follow(client, user, other_user)

    profile = await get_profile(client, other_user, viewer=user)

    assert (profile["followerCount"], profile["followingCount"]) == (1, 0)
    assert (profile["isFollowed"], profile["followsViewer"]) == (True, False)


async def test_follow_shows_on_profile_of_follower(client, user, other_user):
    await post_follow(client, user, other_user)

    profile = await get_profile(client, user, viewer=other_user)

    assert (profile["followerCount"], profile["followingCount"]) == (0, 1)
    assert (profile["isFollowed"], profile["followsViewer"]) == (False, True)


async def test_follow_is_idempotent(client, user, other_user):
    await post_follow(client, user, other_user)

    response = await post_follow(client, user, other_user)

    assert response.status_code == 204
    assert (await get_profile(client, other_user, viewer=user))["followerCount"] == 1


async def test_unfollow_removes_only_own_follow(client, factory, user, other_user):
    await post_follow(client, user, other_user)
    await post_follow(client, await factory.create_user(), other_user)

    await client.delete(f"/follows/{other_user.id}", headers=user.headers)

    profile = await get_profile(client, other_user, viewer=user)
    assert (profile["followerCount"], profile["isFollowed"]) == (1, False)


async def test_follow_returns_422_for_own_id(client, user):
    response = await post_follow(client, user, user)

    assert (response.status_code, response.json()["fields"]) == (422, ["followeeId"])


async def test_follow_returns_404_for_deleted_user(client, factory, clock, user, other_user):
    await factory.update_row(User, other_user.id, deleted_at=clock.get_time())

    assert (await post_follow(client, user, other_user)).status_code == 404


@pytest.mark.parametrize(
    ("list_name", "expected_names"), [("followers", ["Kasia"]), ("following", ["Thiago"])]
)
async def test_lists_hold_one_direction(
    client, factory, user, other_user, list_name, expected_names
):
    await post_follow(client, user, other_user)
    await post_follow(client, await factory.create_user(display_name="Kasia"), user)

    response = await client.get(f"/users/{user.id}/{list_name}", headers=user.headers)

    assert get_item_values(response, "displayName") == expected_names


async def test_followers_with_equal_timestamps_appear_once(client, factory, user):
    followers = [await factory.create_user() for _ in range(3)]
    for follower in followers:
        await post_follow(client, follower, user)
    path = f"/users/{user.id}/followers"

    first_page = await client.get(path, params={"limit": 2}, headers=user.headers)
    cursor = first_page.json()["nextCursor"]
    second_page = await client.get(path, params={"cursor": cursor}, headers=user.headers)

    listed_ids = get_item_values(first_page) + get_item_values(second_page)
    assert sorted(listed_ids) == sorted(str(follower.id) for follower in followers)


async def test_deleted_follower_is_not_counted(client, factory, clock, user, other_user):
    await post_follow(client, other_user, user)
    await factory.update_row(User, other_user.id, deleted_at=clock.get_time())

    assert (await get_profile(client, user, viewer=user))["followerCount"] == 0


async def test_blocked_follower_is_counted_but_not_listed(client, factory, user, other_user):
    viewer = await factory.create_user()
    await post_follow(client, other_user, user)
    await factory.create_block(viewer, other_user)

    response = await client.get(f"/users/{user.id}/followers", headers=viewer.headers)

    assert get_item_values(response) == []
    assert (await get_profile(client, user, viewer))["followerCount"] == 1
