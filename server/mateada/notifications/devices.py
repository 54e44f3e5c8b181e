from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.notifications.models import DeviceToken
from mateada.notifications.schemas import DeviceTokenRequest


async def save_device_token(
    db_session: AsyncSession, *, user_id: UUID, session_id: UUID, body: DeviceTokenRequest
) -> None:
    """Replaces the session's token, and takes it from any earlier session on the same device."""
    await db_session.execute(
        delete(DeviceToken).where(
            or_(DeviceToken.session_id == session_id, DeviceToken.token == body.token)
        )
    )
    await db_session.execute(
        insert(DeviceToken)
        .values(user_id=user_id, session_id=session_id, token=body.token, platform=body.platform)
        .on_conflict_do_nothing()
    )
