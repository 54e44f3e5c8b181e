"""The files under MEDIA_DIRECTORY, at `<owner ID>/<media ID>/<size>`."""

import asyncio
import logging
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles.os

from mateada.core.config import Settings
from mateada.core.error_log import describe_error
from mateada.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Must not enclose database access, which raises OSError too."""
    try:
        yield
    except OSError as error:
        logger.error("MEDIA_DIRECTORY is unavailable: %s", describe_error(error))
        raise ServiceUnavailableError(
            "storage_unavailable", "media storage is full, read-only or unreachable"
        ) from error


def get_media_directory(settings: Settings, *, owner_id: UUID, media_id: UUID) -> Path:
    return settings.media_directory / str(owner_id) / str(media_id)


def get_staging_directory(settings: Settings) -> Path:
    return settings.media_directory / "staging"


@asynccontextmanager
async def stage_files(settings: Settings, *, owner_id: UUID, media_id: UUID) -> AsyncIterator[Path]:
    """Yields an empty directory. One rename publishes it; an exception deletes it."""
    directory = get_staging_directory(settings) / str(media_id)
    with translate_storage_errors():
        await aiofiles.os.makedirs(directory)
    try:
        yield directory
        destination = get_media_directory(settings, owner_id=owner_id, media_id=media_id)
        with translate_storage_errors():
            await aiofiles.os.makedirs(destination.parent, exist_ok=True)
            await aiofiles.os.rename(directory, destination)
    finally:
        await delete_directory(directory)


async def delete_directory(directory: Path) -> None:
    with translate_storage_errors(), suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, directory)


async def delete_user_files(settings: Settings, *, user_id: UUID) -> None:
    """The `media` rows are not touched: they cascade from the user's row."""
    await delete_directory(settings.media_directory / str(user_id))


async def delete_staged_files(settings: Settings, *, modified_before: datetime) -> None:
    """Deletes what a killed process left in the staging directory."""
    for directory in await asyncio.to_thread(list, get_staging_directory(settings).glob("*")):
        # A running upload can publish its directory at any moment.
        with suppress(FileNotFoundError):
            if await aiofiles.os.path.getmtime(directory) < modified_before.timestamp():
                await delete_directory(directory)
