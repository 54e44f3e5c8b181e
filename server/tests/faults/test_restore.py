"""The backup and restore commands of docs/deployment.md."""

import asyncio
import shutil
import subprocess

import pytest

from dev.database import create_database, get_database_url
from tests.accounts.factories import populate_account
from tests.media.factories import create_media


async def run_command(*arguments):
    await asyncio.to_thread(subprocess.run, arguments, check=True)


@pytest.fixture
async def restored_client(factory, settings, user, other_user, start_app, tmp_path, worker_id):
    await populate_account(factory, user, other_user)
    dump_path = tmp_path / "mateada.dump"
    await run_command("pg_dump", "--format=custom", f"--file={dump_path}", settings.database_url)
    media_directory = shutil.copytree(settings.media_directory, tmp_path / "media")

    database_url = get_database_url(f"_test_{worker_id}_restored")
    await create_database(database_url, drop_existing=True)
    await run_command(
        "pg_restore", "--no-owner", "--single-transaction", f"--dbname={database_url}", dump_path
    )
    async with start_app(database_url=database_url, media_directory=media_directory) as client:
        yield client


async def test_backup_restores_into_working_server(client, restored_client, user):
    avatar_url = (await client.get("/me", headers=user.headers)).json()["avatarUrl"]

    for path in ("/me/export", "/feed", "/brands?query=CANÁRIAS", avatar_url):
        expected = await client.get(path, headers=user.headers)
        response = await restored_client.get(path, headers=user.headers)
        assert (response.status_code, response.content) == (200, expected.content)
    assert (await create_media(restored_client, user))["type"] == "photo"
