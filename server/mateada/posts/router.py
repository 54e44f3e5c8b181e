from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.posts import service
from mateada.posts.schemas import PostResponse

router = APIRouter(tags=["posts"], responses=declare_errors(401, 404))


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId) -> PostResponse:
    return await service.get_post(db_session, post_id=post_id, viewer_id=viewer_id)


@router.delete("/posts/{post_id}", status_code=204, responses=declare_errors(403))
async def delete_post(post_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_post(db_session, post_id=post_id, user_id=user.id)
