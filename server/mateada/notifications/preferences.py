from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.notifications.models import MutedNotificationType, NotificationType


async def list_muted_types(db_session: AsyncSession, *, user_id: UUID) -> list[NotificationType]:
    statement = (
        select(MutedNotificationType.type)
        .where(MutedNotificationType.user_id == user_id)
        .order_by(MutedNotificationType.type)
    )
    return list(await db_session.scalars(statement))


async def set_type_enabled(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    notification_type: NotificationType,
    is_enabled: bool,
) -> None:
    key = {"user_id": user_id, "type": notification_type}
    if is_enabled:
        await db_session.execute(delete(MutedNotificationType).filter_by(**key))
    else:
        await db_session.execute(insert(MutedNotificationType).values(key).on_conflict_do_nothing())
