from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings
from mateada.media.models import Media
from mateada.media.storage import delete_directory, delete_staged_files, get_media_directory
from mateada.stories.models import Story
from mateada.visibility.media import is_media_attached

# Not above STORY_LIFETIME, so that one run deletes both an expired story and its upload.
UNATTACHED_LIFETIME = timedelta(days=1)


async def delete_expired_media(db_session: AsyncSession, settings: Settings, now: datetime) -> None:
    """The hourly job: deletes expired stories, then the old uploads that nothing uses."""
    cutoff_time = now - UNATTACHED_LIFETIME
    await db_session.execute(delete(Story).where(Story.expires_at <= now))
    await delete_unattached_media(db_session, Media.created_at <= cutoff_time, settings=settings)
    await delete_staged_files(settings, modified_before=cutoff_time)


async def delete_unattached_media(
    db_session: AsyncSession, condition: ColumnElement[bool], *, settings: Settings
) -> None:
    """Files go before the commit: after a failure, the remaining rows make the job try again."""
    media_ids = (
        select(Media.id).where(condition, ~is_media_attached()).with_for_update(skip_locked=True)
    )
    rows = await db_session.execute(
        delete(Media).where(Media.id.in_(media_ids)).returning(Media.id, Media.owner_id)
    )
    for media_id, owner_id in rows:
        await delete_directory(get_media_directory(settings, owner_id=owner_id, media_id=media_id))
