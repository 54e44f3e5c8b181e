from datetime import timedelta

import pytest
from sqlalchemy import func, select

from mateada.notifications.models import Notification
from mateada.posts.models import Post
from tests.notifications.factories import get_unread_count, list_notification_values
from tests.rondas.factories import create_ronda, post_invite_code, share_checkin


@pytest.fixture
async def ronda(factory, user, other_user):
    return await create_ronda(factory, other_user, members=[user])


@pytest.fixture
async def checkin(factory, other_user, variant, ronda):
    return await share_checkin(factory, other_user, variant, ronda)


async def test_member_is_notified(client, user, checkin):
    assert await list_notification_values(client, user, "rondaName") == ["Amargos del Sur"]
    assert await get_unread_count(client, user) == 1


async def test_author_is_not_notified(client, other_user, checkin):
    assert await list_notification_values(client, other_user) == []


async def test_later_member_is_not_notified(client, clock, factory, ronda, checkin):
    clock.advance_time(timedelta(minutes=1))
    new_member = await factory.create_user()

    await post_invite_code(factory, new_member, ronda["inviteCode"])

    assert await list_notification_values(client, new_member) == []


async def test_member_of_two_rondas_is_notified_once(
    client, factory, user, other_user, variant, ronda
):
    second_ronda = await create_ronda(factory, other_user, members=[user])

    await share_checkin(factory, other_user, variant, ronda, second_ronda)

    assert await list_notification_values(client, user) == ["ronda_checkin"]


async def test_notification_names_only_a_ronda_of_the_viewer(
    client, factory, user, other_user, variant, ronda
):
    unjoined_ronda = await create_ronda(factory, other_user, name="AAA Private")

    await share_checkin(factory, other_user, variant, unjoined_ronda, ronda)

    assert await list_notification_values(client, user, "rondaName") == ["Amargos del Sur"]


async def test_leaving_removes_the_notification(client, user, ronda, checkin):
    await client.delete(f"/rondas/{ronda['id']}/membership", headers=user.headers)

    assert await list_notification_values(client, user) == []


async def test_hiding_the_checkin_removes_the_notification(client, factory, user, checkin):
    await factory.update_row(Post, checkin["id"], hidden=True)

    assert await list_notification_values(client, user) == []


async def test_checkin_writes_one_row_for_all_members(factory, session_factory, user, variant):
    members = [await factory.create_user() for _ in range(3)]

    await share_checkin(factory, user, variant, await create_ronda(factory, user, members=members))

    async with session_factory() as db_session:
        assert await db_session.scalar(select(func.count(Notification.id))) == 1
