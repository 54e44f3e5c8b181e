import asyncio

from sqlalchemy import delete, text

from mateada.catalog.models import Variant
from mateada.posts.models import Post
from tests.faults.writes import count_rows

IS_BLOCKING_STATEMENT = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
""")
RAISE_DEADLOCK_STATEMENT = text("DO $$ BEGIN RAISE deadlock_detected; END $$")


async def wait_until_blocking(db_session):
    async with asyncio.timeout(30):
        while not await db_session.scalar(IS_BLOCKING_STATEMENT):
            continue


async def test_row_deleted_after_visibility_check_returns_409(factory, user, variant):
    async with factory.session_factory.begin() as db_session:
        await db_session.execute(delete(Variant))
        request = asyncio.create_task(factory.post_checkin(user, variant))
        await wait_until_blocking(db_session)

    response = await request

    assert (response.status_code, response.json()["code"]) == (409, "concurrent_change")


async def test_deadlock_returns_503_and_stores_nothing(factory, user, variant, monkeypatch):
    # In a real deadlock, timing decides which transaction PostgreSQL aborts.
    async def raise_deadlock(db_session, *_arguments):
        await db_session.execute(RAISE_DEADLOCK_STATEMENT)

    monkeypatch.setattr("mateada.checkins.service.publish_event", raise_deadlock)

    response = await factory.post_checkin(user, variant)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await count_rows(factory, Post) == 0
