"""Events between workers. PostgreSQL delivers one only if its transaction commits."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.schemas import Schema

EVENT_CHANNEL = "mateada_events"
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


class EventType(StrEnum):
    # `id` is a post's.
    FEED_ITEM = "feed.item"
    REACTIONS_CHANGED = "reactions.changed"
    COMMENTS_CHANGED = "comments.changed"
    # `id` is a notification's.
    NOTIFICATION_CREATED = "notification.created"
    # `id` is a session's.
    SESSION_REVOKED = "session.revoked"


class Event(Schema):
    type: EventType
    id: UUID


async def publish_event(db_session: AsyncSession, event_type: EventType, subject_id: UUID) -> None:
    payload = Event(type=event_type, id=subject_id).model_dump_json()
    await db_session.execute(NOTIFY_STATEMENT, {"payload": payload})
