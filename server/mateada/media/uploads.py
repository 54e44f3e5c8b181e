import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings
from mateada.core.rate_limits import RateLimit
from mateada.media.models import JPEG_CONTENT_TYPE, Media, MediaType
from mateada.media.photos import convert_photo
from mateada.media.storage import stage_files, translate_storage_errors
from mateada.media.validation import MEGABYTE, detect_media_type, validate_file_size
from mateada.media.videos import VideoProperties, convert_video

UPLOAD_LIMIT = RateLimit("uploads", max_attempts=100, window=timedelta(hours=1))
# Bounds the memory of decoded images, and leaves the default executor to password hashing.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-conversion")


async def store_media(
    db_session: AsyncSession, *, source: BinaryIO, owner_id: UUID, settings: Settings, now: datetime
) -> Media:
    """Validates, converts and stores a photo or video. Uses `db_session` only after converting."""
    media_id = uuid4()
    async with stage_files(settings, owner_id=owner_id, media_id=media_id) as directory:
        source_path = directory / "source"
        with translate_storage_errors():
            await copy_to_path(source, source_path)
            video = await asyncio.get_running_loop().run_in_executor(
                CONVERSION_EXECUTOR, convert_file, source_path
            )
        media = Media(
            id=media_id,
            owner_id=owner_id,
            type=MediaType.VIDEO if video else MediaType.PHOTO,
            content_type=video.content_type if video else JPEG_CONTENT_TYPE,
            duration_seconds=video.duration_seconds if video else None,
            created_at=now,
        )
        db_session.add(media)
        await db_session.flush()
    return media


async def copy_to_path(source: BinaryIO, path: Path) -> None:
    async with aiofiles.open(path, "wb") as file:
        while chunk := await asyncio.to_thread(source.read, MEGABYTE):
            await file.write(chunk)


def convert_file(source_path: Path) -> VideoProperties | None:
    """Replaces `source_path` with one file per `MediaSize`. Returns None for a photo."""
    media_type = detect_media_type(source_path)
    validate_file_size(source_path, media_type)
    video = None
    if media_type is MediaType.VIDEO:
        video = convert_video(source_path, source_path.parent)
    else:
        convert_photo(source_path, source_path.parent)
    source_path.unlink()
    return video
