from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.media.models import Media, MediaType


async def require_own_photo(db_session: AsyncSession, *, media_id: UUID, owner_id: UUID) -> None:
    is_own_photo = exists().where(
        Media.id == media_id, Media.owner_id == owner_id, Media.type == MediaType.PHOTO
    )
    if not await db_session.scalar(select(is_own_photo)):
        raise NotFoundError(
            "media_not_found", f"owner_id={owner_id} has no photo media_id={media_id}"
        )
