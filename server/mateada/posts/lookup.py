"""What other features need of a post."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.posts.models import Post
from mateada.visibility.posts import is_post_visible
from mateada.visibility.users import VIEWER_ID

VISIBLE_POST_STATEMENT = select(Post.id).where(
    Post.id == bindparam("post_id"), is_post_visible(VIEWER_ID)
)
LOCK_STATEMENT = VISIBLE_POST_STATEMENT.with_for_update(read=True, key_share=True)


async def require_visible_post(
    db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID | None, lock: bool = False
) -> None:
    """`lock` delays the post's deletion until the transaction ends, so new rows can refer to it."""
    statement = LOCK_STATEMENT if lock else VISIBLE_POST_STATEMENT
    if not await db_session.scalar(statement, {"post_id": post_id, "viewer_id": viewer_id}):
        raise NotFoundError("post_not_found", f"post_id={post_id} not found")
