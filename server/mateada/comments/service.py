from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.comments.models import Comment
from mateada.comments.schemas import CommentRequest, CommentResponse
from mateada.core.errors import ForbiddenError, NotFoundError
from mateada.core.events import EventType, publish_event
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_time
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.notifications.service import notify_comment
from mateada.posts.lookup import require_visible_post
from mateada.posts.models import Post
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.posts import is_comment_visible, is_post_visible
from mateada.visibility.users import VIEWER_ID

COMMENT_LIMIT = RateLimit("comments", max_attempts=30, window=timedelta(minutes=10))

INSERT_STATEMENT = insert(Comment).on_conflict_do_nothing().returning(Comment.id)
VISIBLE_COMMENTS = (
    select(*Comment.__table__.columns, *USER_SUMMARY_COLUMNS)
    .join_from(Comment, User)
    .where(is_comment_visible(VIEWER_ID))
)
COMMENTS_STATEMENT = paginate_by_time(
    VISIBLE_COMMENTS.where(Comment.post_id == bindparam("post_id")), Comment.created_at, Comment.id
)
COMMENT_STATEMENT = (
    VISIBLE_COMMENTS.add_columns(Post.author_id.label("post_author_id"))
    .join(Post, Post.id == Comment.post_id)
    .where(Comment.id == bindparam("comment_id"), is_post_visible(VIEWER_ID))
)


def build_comment(row: AnyRow) -> CommentResponse:
    return CommentResponse(
        id=row.id,
        post_id=row.post_id,
        author=build_user_summary(row),
        text=row.text,
        hidden=row.hidden,
        created_at=row.created_at,
    )


async def get_comment_row(db_session: AsyncSession, *, comment_id: UUID, viewer_id: UUID) -> AnyRow:
    parameters = {"comment_id": comment_id, "viewer_id": viewer_id}
    row = (await db_session.execute(COMMENT_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("comment_not_found", f"comment_id={comment_id} not found")
    return row


async def create_comment(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    post_id: UUID,
    author_id: UUID,
    body: CommentRequest,
    now: datetime,
) -> CommentResponse:
    await rate_limiter.count_attempt(COMMENT_LIMIT, author_id)
    await require_visible_post(db_session, post_id=post_id, viewer_id=author_id, lock=True)
    # The ID covers the text, so that a retry with edited text is not mistaken for a repeat.
    comment_id = uuid5(post_id, str(body.derive_resource_id(author_id)))
    values = {
        "id": comment_id,
        "post_id": post_id,
        "author_id": author_id,
        "text": body.text,
        "created_at": now,
    }
    if await db_session.scalar(INSERT_STATEMENT, values):
        await publish_event(db_session, EventType.COMMENTS_CHANGED, post_id)
        await notify_comment(
            db_session, actor_id=author_id, post_id=post_id, comment_id=comment_id, now=now
        )
    row = await get_comment_row(db_session, comment_id=comment_id, viewer_id=author_id)
    return build_comment(row)


async def delete_comment(db_session: AsyncSession, *, comment_id: UUID, user_id: UUID) -> None:
    comment = await get_comment_row(db_session, comment_id=comment_id, viewer_id=user_id)
    if user_id not in (comment.author_id, comment.post_author_id):
        raise ForbiddenError(
            "not_author", f"user_id={user_id} wrote neither comment_id={comment_id} nor its post"
        )
    await db_session.execute(delete(Comment).where(Comment.id == comment_id))
    await publish_event(db_session, EventType.COMMENTS_CHANGED, comment.post_id)


async def list_comments(
    db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID | None, page: PageRequest
) -> Page[CommentResponse]:
    await require_visible_post(db_session, post_id=post_id, viewer_id=viewer_id)
    return await fetch_page(
        db_session, COMMENTS_STATEMENT, page, build_comment, post_id=post_id, viewer_id=viewer_id
    )
