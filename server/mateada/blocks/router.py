from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.blocks import service
from mateada.blocks.schemas import BlockRequest
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.users.schemas import UserSummary

router = APIRouter(tags=["blocks"], responses=declare_errors(401))


@router.post("/blocks", status_code=204, responses=declare_errors(404))
async def block_user(
    body: BlockRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await service.block_user(db_session, blocker_id=user.id, blocked_id=body.user_id, now=now)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    await service.unblock_user(db_session, blocker_id=user.id, blocked_id=user_id)


@router.get("/blocks")
async def list_blocked_users(
    db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[UserSummary]:
    return await service.list_blocked_users(db_session, blocker_id=user.id, page=page)
