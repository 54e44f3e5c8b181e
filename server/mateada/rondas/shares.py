"""The check-ins that are shared to a Ronda."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.pagination import Page, PageRequest, fetch_page, paginate_by_time
from mateada.posts.models import Post
from mateada.posts.queries import add_post_details, build_post
from mateada.posts.schemas import PostResponse
from mateada.rondas.access import require_content_access, require_share_access
from mateada.rondas.models import PostShare, Ronda, RondaMember
from mateada.visibility.posts import is_post_visible
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.users import VIEWER_ID

VISIBLE_SHARES = (
    select()
    .join_from(PostShare, Post)
    .where(
        PostShare.ronda_id == bindparam("ronda_id"),
        # The post can also be visible through another Ronda, which reveals nothing about this one.
        can_read_ronda_content(PostShare.ronda_id, PostShare.created_at, VIEWER_ID),
        is_post_visible(VIEWER_ID),
    )
)
POSTS_STATEMENT = add_post_details(
    paginate_by_time(VISIBLE_SHARES, PostShare.created_at, PostShare.post_id)
)


async def share_post(
    db_session: AsyncSession,
    *,
    post_id: UUID,
    author_id: UUID,
    ronda_ids: Collection[UUID],
    created_at: datetime,
) -> None:
    await require_share_access(db_session, ronda_ids=ronda_ids, user_id=author_id)
    shares = [
        {"post_id": post_id, "ronda_id": ronda_id, "created_at": created_at}
        for ronda_id in set(ronda_ids)
    ]
    await db_session.execute(insert(PostShare), shares)


async def list_posts(
    db_session: AsyncSession, *, ronda_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[PostResponse]:
    await require_content_access(db_session, ronda_id=ronda_id, user_id=viewer_id)
    return await fetch_page(
        db_session, POSTS_STATEMENT, page, build_post, ronda_id=ronda_id, viewer_id=viewer_id
    )


async def remove_post(db_session: AsyncSession, ronda: Ronda, *, post_id: UUID) -> None:
    await db_session.execute(
        delete(PostShare).where(PostShare.ronda_id == ronda.id, PostShare.post_id == post_id)
    )


async def record_visit(
    db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID, now: datetime
) -> None:
    await db_session.execute(
        update(RondaMember)
        .where(RondaMember.ronda_id == ronda_id, RondaMember.user_id == user_id)
        .values(last_visited_at=now)
    )
