from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.comments import service
from mateada.comments.schemas import CommentRequest, CommentResponse
from mateada.core.dependencies import AppRateLimiter, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage

router = APIRouter(tags=["comments"], responses=declare_errors(401, 404))


@router.post("/posts/{post_id}/comments", status_code=201, responses=declare_errors(429))
async def create_comment(
    post_id: UUID,
    body: CommentRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    now: CurrentTime,
) -> CommentResponse:
    return await service.create_comment(
        db_session, rate_limiter, post_id=post_id, author_id=user.id, body=body, now=now
    )


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId, page: TimePage
) -> Page[CommentResponse]:
    return await service.list_comments(db_session, post_id=post_id, viewer_id=viewer_id, page=page)


@router.delete("/comments/{comment_id}", status_code=204, responses=declare_errors(403))
async def delete_comment(comment_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_comment(db_session, comment_id=comment_id, user_id=user.id)
