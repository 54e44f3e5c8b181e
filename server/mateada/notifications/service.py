"""Creates notifications. Sockets and push messages follow when the transaction commits.

Undoing a follow or a reaction needs no call: its notification is listed only while it exists.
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
        db_session, NotificationType.FOLLOW, actor_id=actor_id, recipient_id=followee_id, now=now
    )


async def notify_reaction(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, now: datetime
) -> None:
    await create_notification(
        db_session,
        NotificationType.REACTION,
        actor_id=actor_id,
        recipient_id=await get_post_author_id(db_session, post_id=post_id),
        post_id=post_id,
        now=now,
    )


async def notify_comment(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, comment_id: UUID, now: datetime
) -> None:
    await create_notification(
        db_session,
        NotificationType.COMMENT,
        actor_id=actor_id,
        recipient_id=await get_post_author_id(db_session, post_id=post_id),
        post_id=post_id,
        comment_id=comment_id,
        now=now,
    )


async def notify_ronda_checkin(
    db_session: AsyncSession, *, actor_id: UUID, post_id: UUID, now: datetime
) -> None:
    """Notifies the members of every Ronda that the post is shared to. `now` is its `created_at`."""
    await create_notification(
        db_session, NotificationType.RONDA_CHECKIN, actor_id=actor_id, post_id=post_id, now=now
    )


async def get_post_author_id(db_session: AsyncSession, *, post_id: UUID) -> UUID:
    return (await db_session.scalars(POST_AUTHOR_STATEMENT, {"post_id": post_id})).one()


async def create_notification(
    db_session: AsyncSession,
    notification_type: NotificationType,
    *,
    actor_id: UUID,
    recipient_id: UUID | None = None,
    post_id: UUID | None = None,
    comment_id: UUID | None = None,
    now: datetime,
) -> None:
    if recipient_id == actor_id:
        return
    # A repeated action has the same ID, so it notifies once.
    notification_id = uuid5(actor_id, f"{notification_type}/{recipient_id}/{post_id}/{comment_id}")
    values = {
        "id": notification_id,
        "type": notification_type,
        "actor_id": actor_id,
        "recipient_id": recipient_id,
        "post_id": post_id,
        "comment_id": comment_id,
        "created_at": now,
    }
    if await db_session.scalar(INSERT_STATEMENT, values):
        await publish_event(db_session, EventType.NOTIFICATION_CREATED, notification_id)
