import pytest

from tests.factories import get_item_values
from tests.realtime.sockets import open_event_socket
from tests.rondas.factories import (
    NON_MEMBER_RELATIONSHIPS,
    create_non_member,
    create_ronda,
    share_checkin,
)


async def test_member_receives_event_and_notification_of_shared_checkin(
    api_url, client, factory, drain_events, user, other_user, variant
):
    ronda = await create_ronda(factory, other_user, members=[user])

    async with open_event_socket(api_url, user) as socket:
        post = await share_checkin(factory, other_user, variant, ronda)
        events = await drain_events(socket, user)

    notifications = await client.get("/notifications", headers=user.headers)
    assert {"type": "feed.item", "id": post["id"]} in events
    assert get_item_values(notifications, "type") == ["ronda_checkin"]


@pytest.mark.parametrize("relationship", NON_MEMBER_RELATIONSHIPS)
async def test_non_member_receives_no_event_or_notification_of_shared_checkin(
    api_url, client, factory, drain_events, user, variant, relationship
):
    ronda = await create_ronda(factory, user)
    viewer = await create_non_member(factory, relationship, ronda=ronda, owner=user)

    async with open_event_socket(api_url, viewer) as socket:
        await share_checkin(factory, user, variant, ronda)
        events = await drain_events(socket, viewer)

    assert events == []
    assert get_item_values(await client.get("/notifications", headers=viewer.headers)) == []
