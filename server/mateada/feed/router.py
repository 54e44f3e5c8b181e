from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.feed import service
from mateada.posts.schemas import PostResponse

router = APIRouter(tags=["feed"], responses=declare_errors(401))


@router.get("/feed")
async def list_feed(
    db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[PostResponse]:
    return await service.list_feed(db_session, viewer_id=user.id, page=page)
