from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.media.models import Media, MediaType


async def get_own_media(db_session: AsyncSession, *, media_id: UUID, owner_id: UUID) -> Media:
    """Locks the row, so that the hourly job skips an upload that is being attached."""
    media = await db_session.scalar(
        select(Media)
        .where(Media.id == media_id, Media.owner_id == owner_id)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise NotFoundError("media_not_found", f"owner_id={owner_id} has no media_id={media_id}")
    return media


async def require_own_photo(db_session: AsyncSession, *, media_id: UUID, owner_id: UUID) -> None:
    media = await get_own_media(db_session, media_id=media_id, owner_id=owner_id)
    if media.type is not MediaType.PHOTO:
        raise NotFoundError("media_not_found", f"media_id={media_id} is not a photo")
