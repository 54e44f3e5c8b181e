import errno
import os
import shutil
from pathlib import Path
from unittest.mock import Mock

import pytest

from mateada.media.models import Media
from tests.faults.writes import count_rows
from tests.media.factories import (
    build_photo,
    build_video,
    create_media,
    list_stored_files,
    post_media,
)
from tests.stories.factories import create_story, get_story

# Every write to this device fails with ENOSPC.
FULL_DEVICE = Path("/dev/full")
READ_ONLY_ERROR = OSError(errno.EROFS, os.strerror(errno.EROFS))


@pytest.mark.skipif(not FULL_DEVICE.exists(), reason=f"requires {FULL_DEVICE}")
@pytest.mark.parametrize("build_content", [build_photo, build_video])
@pytest.mark.parametrize("file_name", ["source", "full", "thumbnail"])
async def test_upload_to_full_disk_returns_503_and_stores_nothing(
    client, factory, settings, user, monkeypatch, build_content, file_name
):
    async def create_full_directory(directory):
        os.makedirs(directory)
        os.symlink(FULL_DEVICE, directory / file_name)

    monkeypatch.setattr("aiofiles.os.makedirs", create_full_directory)

    response = await post_media(client, user, build_content())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (list_stored_files(settings, user), await count_rows(factory, Media)) == ([], 0)


@pytest.mark.parametrize("function_name", ["makedirs", "rename"])
async def test_upload_to_read_only_disk_returns_503_and_stores_nothing(
    client, factory, settings, user, monkeypatch, function_name
):
    monkeypatch.setattr(f"aiofiles.os.{function_name}", Mock(side_effect=READ_ONLY_ERROR))

    response = await post_media(client, user, build_photo())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (list_stored_files(settings, user), await count_rows(factory, Media)) == ([], 0)


async def test_deletion_on_read_only_disk_returns_503_and_keeps_story(
    client, factory, user, monkeypatch
):
    story = await create_story(factory, user)
    monkeypatch.setattr("shutil.rmtree", Mock(side_effect=READ_ONLY_ERROR))

    response = await client.delete(f"/stories/{story['id']}", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (await get_story(client, user, story)).status_code == 200


async def test_download_of_missing_file_returns_404(client, settings, user):
    media = await create_media(client, user)
    shutil.rmtree(settings.media_directory / str(user.id))

    response = await client.get(media["url"], headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")
