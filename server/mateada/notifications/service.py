"""Creates notifications. Sockets and push messages follow when the transaction commits.

A notification's ID derives from its action, so repeating the action notifies once. Undoing a
follow or a reaction needs no call: its notification is visible only while it exists.
"""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.events import EventType, publish_event
from mateada.notifications.models import Notification, NotificationType
from mateada.posts.models import Post

POST_AUTHOR_STATEMENT = select(Post.author_id).where(Post.id == bindparam("post_id"))
INSERT_STATEMENT = insert(Notification).on_conflict_do_nothing().returning(Notification.id)


async def notify_follow(
    db_session: AsyncSession, *, actor_id: UUID, followee_id: UUID, now: datetime
) -> None:
    await create_notification(
        db_session,
        id=uuid5(actor_id, f"follow/{followee_id}"),
        type=NotificationType.FOLLOW,
        actor_id=actor_id,
        recipient_id=followee_id,
        created_at=now,
    )


async def notify_reaction(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, now: datetime
) -> None:
    await create_notification(
        db_session,
        id=uuid5(actor_id, f"reaction/{post_id}"),
        type=NotificationType.REACTION,
        actor_id=actor_id,
        recipient_id=await db_session.scalar(POST_AUTHOR_STATEMENT, {"post_id": post_id}),
        post_id=post_id,
        created_at=now,
    )


async def notify_comment(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, comment_id: UUID, now: datetime
) -> None:
    await create_notification(
        db_session,
        id=comment_id,
        type=NotificationType.COMMENT,
        actor_id=actor_id,
        recipient_id=await db_session.scalar(POST_AUTHOR_STATEMENT, {"post_id": post_id}),
        post_id=post_id,
        comment_id=comment_id,
        created_at=now,
    )


async def notify_ronda_checkin(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, now: datetime
) -> None:
    """Notifies the members of every Ronda that the post is shared to. `now` is its `created_at`."""
    await create_notification(
        db_session,
        id=post_id,
        type=NotificationType.RONDA_CHECKIN,
        actor_id=actor_id,
        recipient_id=None,
        post_id=post_id,
        created_at=now,
    )


async def create_notification(db_session: AsyncSession, **values: object) -> None:
    if values["recipient_id"] == values["actor_id"]:
        return
    if notification_id := await db_session.scalar(INSERT_STATEMENT, values):
        await publish_event(db_session, EventType.NOTIFICATION_CREATED, notification_id)
