"""For each event type, one statement that selects the sessions which may receive an event."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncEngine

from mateada.auth.models import AuthSession
from mateada.core.events import Event, EventType
from mateada.notifications.models import Notification
from mateada.posts.models import Post
from mateada.visibility.notifications import is_notification_visible
from mateada.visibility.posts import is_post_visible, is_shared_with
from mateada.visibility.users import is_following


def select_sessions(
    subject: type[Post | Notification], condition: ColumnElement[bool]
) -> Select[UUID]:
    return (
        select(AuthSession.id)
        .join(subject, condition)
        .where(
            subject.id == bindparam("subject_id"),
            AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        )
    )


CAN_SEE_POST = is_post_visible(AuthSession.user_id)
IS_POST_IN_FEED = or_(
    Post.author_id == AuthSession.user_id,
    is_following(AuthSession.user_id, Post.author_id),
    is_shared_with(AuthSession.user_id),
)
AUDIENCE_STATEMENTS = {
    EventType.FEED_ITEM: select_sessions(Post, and_(IS_POST_IN_FEED, CAN_SEE_POST)),
    EventType.REACTIONS_CHANGED: select_sessions(Post, CAN_SEE_POST),
    EventType.COMMENTS_CHANGED: select_sessions(Post, CAN_SEE_POST),
    EventType.NOTIFICATION_CREATED: select_sessions(
        Notification, is_notification_visible(AuthSession.user_id)
    ),
}


async def filter_audience(engine: AsyncEngine, event: Event, session_ids: list[UUID]) -> list[UUID]:
    if not session_ids:
        return []
    parameters = {"subject_id": event.id, "session_ids": session_ids}
    async with engine.connect() as connection:
        return list(await connection.scalars(AUDIENCE_STATEMENTS[event.type], parameters))
