import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from dev.app import create_dev_settings
from dev.push import RecordingPushSender
from mateada.notifications.models import Notification
from mateada.notifications.push import push_notification
from mateada.realtime.dispatcher import run_dispatcher
from tests.comments.factories import create_comment
from tests.follows.factories import post_follow
from tests.notifications.factories import put_device_token, put_setting
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, share_checkin


@pytest.fixture
def push_sender(app, services, monkeypatch):
    push_sender = RecordingPushSender()
    monkeypatch.setattr(app.state, "services", replace(services, push_sender=push_sender))
    return push_sender


@pytest.fixture
def push_notifications(session_factory, push_sender):
    """Hands every notification to two workers at once, and returns the messages that they sent."""

    async def push_notifications():
        async with session_factory() as db_session:
            notification_ids = list(await db_session.scalars(select(Notification.id)))
        await asyncio.gather(
            *(
                push_notification(session_factory.kw["bind"], push_sender, notification_id)
                for notification_id in notification_ids * 2
            )
        )
        return [push_sender.messages.get_nowait() for _ in range(push_sender.messages.qsize())]

    return push_notifications


async def test_committed_follow_is_pushed(client, settings, push_sender, user, other_user):
    await put_device_token(client, user)

    async with run_dispatcher(settings.database_url, push_sender) as dispatcher:
        await dispatcher.listener.is_listening.wait()
        await post_follow(client, other_user, user)
        message = await asyncio.wait_for(push_sender.messages.get(), timeout=30)

    assert message == (user.id, "Thiago", "Started following you")


async def test_push_uses_recipients_language(client, factory, push_notifications, user, variant):
    recipient = await factory.create_user(language="es")
    await put_device_token(client, recipient)

    await create_comment(client, user, await factory.create_review(recipient, variant))

    assert await push_notifications() == [(recipient.id, "Lucía", "Comentó tu publicación")]


async def test_repeated_reaction_is_pushed_once(
    client, factory, push_notifications, user, other_user, variant
):
    await put_device_token(client, user)
    review = await factory.create_review(user, variant)
    await post_reaction(client, other_user, review)
    assert await push_notifications() == [(user.id, "Thiago", "Reacted to your post")]

    await client.delete(f"/reactions?postId={review['id']}", headers=other_user.headers)
    await post_reaction(client, other_user, review)

    assert await push_notifications() == []


async def test_ronda_checkin_is_pushed_to_eligible_members_only(
    client, factory, push_notifications, user, variant
):
    member, muted, blocked, without_device, stranger = [
        await factory.create_user() for _ in range(5)
    ]
    ronda = await create_ronda(factory, user, members=[member, muted, blocked, without_device])
    for device_owner in (user, member, muted, blocked, stranger):
        await put_device_token(client, device_owner, str(device_owner.id))
    await put_setting(client, muted, "ronda_checkin", is_enabled=False)
    await factory.create_block(user, blocked)

    await share_checkin(factory, user, variant, ronda)

    assert await push_notifications() == [(member.id, "Lucía", "Shared a mate with your Ronda")]


async def test_failed_send_is_logged_and_spares_other_recipients(
    client, factory, push_sender, push_notifications, user, variant, caplog
):
    members = [await factory.create_user() for _ in range(2)]
    for member in members:
        await put_device_token(client, member, str(member.id))
    await share_checkin(factory, user, variant, await create_ronda(factory, user, members=members))
    push_sender.send = AsyncMock(side_effect=[ConnectionError(), None])

    await push_notifications()

    assert push_sender.send.await_count == 2
    assert caplog.text.count("PushSender failed") == 1


async def test_registration_reaches_the_sender(client, push_sender, user):
    await put_device_token(client, user, "abc")

    assert push_sender.registrations == [(user.id, "abc", "ios")]


async def test_failing_sender_does_not_fail_registration(client, push_sender, user):
    push_sender.register_token = AsyncMock(side_effect=ConnectionError())

    assert (await put_device_token(client, user)).status_code == 204


def test_push_sender_setting_names_a_class(monkeypatch):
    monkeypatch.setenv("PUSH_SENDER", "dev.push:RecordingPushSender")

    assert create_dev_settings("postgresql:///unused").push_sender is RecordingPushSender
