from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.auth.schemas import AccountResponse
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import NamePage, Page
from mateada.core.search import SearchQuery
from mateada.users import discovery, service
from mateada.users.schemas import AccountUpdateRequest, ProfileResponse, UserListing

router = APIRouter(tags=["users"], responses=declare_errors(401))


@router.get("/me")
async def get_account(db_session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    return await service.get_account(db_session, user_id=user.id)


@router.patch("/me", responses=declare_errors(404))
async def update_account(
    body: AccountUpdateRequest, db_session: DatabaseSession, user: CurrentUser
) -> AccountResponse:
    return await service.update_account(db_session, user_id=user.id, body=body)


@router.get("/me/suggested-users")
async def list_suggested_users(db_session: DatabaseSession, user: CurrentUser) -> Page[UserListing]:
    users = await discovery.list_suggested_users(db_session, viewer_id=user.id)
    return Page(items=users, next_cursor=None)


@router.get("/users")
async def search_users(
    query: SearchQuery, db_session: DatabaseSession, user: CurrentUser, page: NamePage
) -> Page[UserListing]:
    return await discovery.search_users(db_session, query=query, viewer_id=user.id, page=page)


@router.get("/users/{user_id}", responses=declare_errors(404))
async def get_profile(
    user_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> ProfileResponse:
    return await service.get_profile(db_session, user_id=user_id, viewer_id=viewer_id)
