from tests.follows.factories import post_follow
from tests.notifications.factories import get_unread_count, list_notification_values, put_setting
from tests.rondas.factories import create_ronda, share_checkin


async def get_muted_types(client, user):
    response = await client.get("/me/notification-settings", headers=user.headers)
    return response.json()["mutedTypes"]


async def test_muting_is_idempotent_and_affects_one_user(client, user, other_user):
    await put_setting(client, user, "reaction", is_enabled=False)
    await put_setting(client, user, "reaction", is_enabled=False)

    assert await get_muted_types(client, user) == ["reaction"]
    assert await get_muted_types(client, other_user) == []


async def test_enabling_removes_one_muted_type(client, user):
    await put_setting(client, user, "reaction", is_enabled=False)
    await put_setting(client, user, "follow", is_enabled=False)

    await put_setting(client, user, "reaction", is_enabled=True)

    assert await get_muted_types(client, user) == ["follow"]


async def test_unknown_type_returns_422(client, user):
    assert (await put_setting(client, user, "ads", is_enabled=True)).status_code == 422


async def test_muted_type_leaves_list_and_count(client, factory, user, other_user, variant):
    ronda = await create_ronda(factory, other_user, members=[user])
    await share_checkin(factory, other_user, variant, ronda)
    await post_follow(client, other_user, user)

    await put_setting(client, user, "ronda_checkin", is_enabled=False)

    assert await list_notification_values(client, user) == ["follow"]
    assert await get_unread_count(client, user) == 1
