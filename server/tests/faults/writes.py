"""Posts check-ins from several users at once, with a fault in the middle."""

import asyncio
from dataclasses import dataclass
from uuid import uuid4

from httpx import TransportError
from sqlalchemy import func, select

from mateada.posts.models import Post
from tests.factories import SignedInUser

WRITER_COUNT = 4
WRITES_PER_WRITER = 6


@dataclass(frozen=True)
class Write:
    author: SignedInUser
    checkin_id: str
    # None when no response arrived.
    status_code: int | None


async def post_during_fault(factory, variant, inject_fault):
    """Awaits `inject_fault` after the first response, while further writes are in flight."""
    writes = []
    has_response = asyncio.Event()
    has_fault = asyncio.Event()

    async def post_checkins(author):
        for index in range(WRITES_PER_WRITER):
            # At any speed, the last write follows the fault.
            if index == WRITES_PER_WRITER - 1:
                await has_fault.wait()
            checkin_id = str(uuid4())
            try:
                response = await factory.post_checkin(author, variant, id=checkin_id)
                writes.append(Write(author, checkin_id, response.status_code))
            except TransportError:
                writes.append(Write(author, checkin_id, None))
            has_response.set()

    authors = [await factory.create_user() for _ in range(WRITER_COUNT)]
    async with asyncio.TaskGroup() as task_group:
        for author in authors:
            task_group.create_task(post_checkins(author))
        await has_response.wait()
        await inject_fault()
        has_fault.set()
    return writes


async def assert_stored_once(factory, variant, writes):
    """Every acknowledged write is stored, and repeating all `writes` duplicates none."""
    async with factory.session_factory() as db_session:
        stored_ids = set(map(str, await db_session.scalars(select(Post.id))))
    assert {write.checkin_id for write in writes if write.status_code == 201} <= stored_ids

    for write in writes:
        await factory.create_checkin(write.author, variant, id=write.checkin_id)
    assert await count_rows(factory, Post) == len(writes)


async def count_rows(factory, model):
    async with factory.session_factory() as db_session:
        return await db_session.scalar(select(func.count()).select_from(model))
