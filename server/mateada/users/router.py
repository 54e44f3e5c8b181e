from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.auth.schemas import AccountResponse
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.users import service
from mateada.users.schemas import AccountUpdateRequest, ProfileResponse

router = APIRouter(tags=["users"], responses=declare_errors(401))


@router.get("/me")
async def get_account(db_session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    return await service.get_account(db_session, user_id=user.id)


@router.patch("/me", responses=declare_errors(404))
async def update_account(
    body: AccountUpdateRequest, db_session: DatabaseSession, user: CurrentUser
) -> AccountResponse:
    return await service.update_account(db_session, user_id=user.id, body=body)


@router.get("/users/{user_id}", responses=declare_errors(404))
async def get_profile(
    user_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> ProfileResponse:
    return await service.get_profile(db_session, user_id=user_id, viewer_id=viewer_id)
