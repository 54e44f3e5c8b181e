"""Push messages. The sender is called after the commit, and its errors are only logged."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from mateada.notifications.models import DevicePlatform, DeviceToken, Notification
from mateada.notifications.push_texts import PUSH_BODIES
from mateada.rondas.models import PostShare, RondaMember
from mateada.users.models import User
from mateada.visibility.notifications import is_notification_visible

SENDER_TIMEOUT_SECONDS = 15
SEND_BATCH_SIZE = 50

NOTIFICATION_ID = bindparam("notification_id", type_=Notification.id.type)
CLAIM_STATEMENT = (
    update(Notification)
    .where(
        Notification.id == NOTIFICATION_ID,
        ~Notification.is_push_claimed,
        User.id == Notification.actor_id,
    )
    .values(is_push_claimed=True)
    .returning(Notification.type, User.display_name)
)
CANDIDATE_IDS = (
    select(Notification.recipient_id)
    .where(Notification.id == NOTIFICATION_ID)
    .union_all(
        select(RondaMember.user_id)
        .join(PostShare, PostShare.ronda_id == RondaMember.ronda_id)
        .where(PostShare.post_id == NOTIFICATION_ID)
    )
    .subquery()
)
RECIPIENTS_STATEMENT = (
    select(User.id, User.language)
    .join(Notification, is_notification_visible(User.id))
    .where(
        Notification.id == NOTIFICATION_ID,
        User.id.in_(select(CANDIDATE_IDS)),
        User.id.in_(select(DeviceToken.user_id)),
    )
)

logger = logging.getLogger(__name__)


class PushSender(Protocol):
    async def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        """Announces a stored token, for providers that must know a device before sending."""

    async def send(self, user_id: UUID, title: str, body: str) -> None:
        """Delivers to the user's current rows of `device_tokens`. Sign-out deletes a row."""


async def call_sender(method: Callable[..., Awaitable[None]], user_id: UUID, *args: str) -> None:
    try:
        await asyncio.wait_for(method(user_id, *args), SENDER_TIMEOUT_SECONDS)
    except Exception:
        logger.exception("PushSender failed for user_id=%s", user_id)


async def push_notification(
    engine: AsyncEngine, push_sender: PushSender, notification_id: UUID
) -> None:
    """Every worker calls this; only the one that claims the notification sends it."""
    parameters = {"notification_id": notification_id}
    async with engine.begin() as connection:
        notification = (await connection.execute(CLAIM_STATEMENT, parameters)).first()
        if notification is None:
            return
        recipients = (await connection.execute(RECIPIENTS_STATEMENT, parameters)).all()

    title, bodies = notification.display_name, PUSH_BODIES[notification.type]
    for start_index in range(0, len(recipients), SEND_BATCH_SIZE):
        batch = recipients[start_index : start_index + SEND_BATCH_SIZE]
        await asyncio.gather(
            *(call_sender(push_sender.send, row.id, title, bodies[row.language]) for row in batch)
        )
