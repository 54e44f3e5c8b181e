from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.core.errors import ForbiddenError, NotFoundError
from mateada.posts.models import Post, PostType
from mateada.posts.queries import build_post, select_posts
from mateada.posts.schemas import PostResponse

POST_STATEMENT = select_posts(Post.id == bindparam("post_id"))


async def get_post(
    db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID | None
) -> PostResponse:
    parameters = {"post_id": post_id, "viewer_id": viewer_id}
    row = (await db_session.execute(POST_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("post_not_found", f"post_id={post_id} not found")
    return build_post(row)


async def delete_post(db_session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    post = await get_post(db_session, post_id=post_id, viewer_id=user_id)
    if post.author.id != user_id:
        raise ForbiddenError(
            "not_author", f"user_id={user_id} is not the author of post_id={post_id}"
        )
    await db_session.execute(delete(Post).where(Post.id == post_id))
    if post.type is PostType.REVIEW:
        await refresh_variant_ratings(db_session, [post.variant.id])
