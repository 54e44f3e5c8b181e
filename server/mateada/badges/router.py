from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import ViewerId
from mateada.badges import service
from mateada.badges.schemas import BadgeResponse
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page

router = APIRouter(tags=["badges"], responses=declare_errors(401, 404))


@router.get("/users/{user_id}/badges")
async def list_badges(
    user_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> Page[BadgeResponse]:
    badges = await service.list_badges(db_session, user_id=user_id, viewer_id=viewer_id)
    return Page(items=badges, next_cursor=None)
