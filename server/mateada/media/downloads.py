import logging
import os
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings
from mateada.core.errors import NotFoundError
from mateada.media.models import JPEG_CONTENT_TYPE, Media, MediaSize
from mateada.media.storage import get_media_directory, translate_storage_errors
from mateada.visibility.media import is_media_visible
from mateada.visibility.stories import NOW
from mateada.visibility.users import VIEWER_ID

VISIBLE_MEDIA_STATEMENT = select(Media.owner_id, Media.content_type).where(
    Media.id == bindparam("media_id"), is_media_visible(VIEWER_ID, NOW)
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MediaFile:
    path: Path
    stat_result: os.stat_result
    content_type: str


async def get_media_file(
    db_session: AsyncSession,
    *,
    media_id: UUID,
    size: MediaSize,
    viewer_id: UUID | None,
    settings: Settings,
    now: datetime,
) -> MediaFile:
    parameters = {"media_id": media_id, "viewer_id": viewer_id, "now": now}
    row = (await db_session.execute(VISIBLE_MEDIA_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("media_not_found", f"media_id={media_id} not found")
    path = get_media_directory(settings, owner_id=row.owner_id, media_id=media_id) / size
    with translate_storage_errors():
        try:
            stat_result = await aiofiles.os.stat(path)
        except FileNotFoundError as error:
            # A deletion removes the files before it commits, and a backup can fall between the two.
            logger.warning("media_id=%s has no file in MEDIA_DIRECTORY", media_id)
            raise NotFoundError("media_not_found", f"media_id={media_id} has no file") from error
    return MediaFile(
        path=path,
        stat_result=stat_result,
        content_type=row.content_type if size is MediaSize.FULL else JPEG_CONTENT_TYPE,
    )
