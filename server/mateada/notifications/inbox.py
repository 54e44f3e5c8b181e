from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.pagination import MAX_TIME, Page, PageRequest, fetch_page
from mateada.notifications.models import NotificationReadMarker
from mateada.notifications.queries import LIST_STATEMENT, UNREAD_COUNT_STATEMENT, build_notification
from mateada.notifications.schemas import NotificationResponse

MAX_UNREAD_COUNT = 100


async def list_notifications(
    db_session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    return await fetch_page(db_session, LIST_STATEMENT, page, build_notification, viewer_id=user_id)


async def count_unread_notifications(db_session: AsyncSession, *, user_id: UUID) -> int:
    parameters = {
        "viewer_id": user_id,
        "cursor_key": MAX_TIME,
        "cursor_id": UUID(int=0),
        "row_limit": MAX_UNREAD_COUNT,
    }
    return (await db_session.scalars(UNREAD_COUNT_STATEMENT, parameters)).one()


async def advance_read_marker(
    db_session: AsyncSession, *, user_id: UUID, read_until: datetime, now: datetime
) -> None:
    """The marker never moves back, nor past `now`."""
    read_until = min(read_until, now)
    await db_session.execute(
        insert(NotificationReadMarker)
        .values(user_id=user_id, read_until=read_until)
        .on_conflict_do_update(
            index_elements=[NotificationReadMarker.user_id],
            set_={"read_until": read_until},
            where=NotificationReadMarker.read_until < read_until,
        )
    )
