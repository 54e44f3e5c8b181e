from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import NamePage, Page, TimePage
from mateada.core.search import SearchQuery
from mateada.rondas import member_lists, memberships, queries, service
from mateada.rondas.dependencies import OwnedRonda
from mateada.rondas.schemas import RondaMemberResponse, RondaResponse, RondaTransferRequest
from mateada.users.schemas import UserSummary

router = APIRouter(prefix="/rondas/{ronda_id}")


@router.post("/membership", responses=declare_errors(403, 409))
async def join_public_ronda(
    ronda_id: UUID, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> RondaResponse:
    await memberships.join_public_ronda(db_session, ronda_id=ronda_id, user_id=user.id, now=now)
    return await queries.get_ronda(db_session, ronda_id=ronda_id, viewer_id=user.id)


@router.delete("/membership", status_code=204, responses=declare_errors(409))
async def leave_ronda(ronda_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    await memberships.leave_ronda(db_session, ronda_id=ronda_id, user_id=user.id)


@router.get("/members")
async def list_ronda_members(
    ronda_id: UUID,
    db_session: DatabaseSession,
    user: CurrentUser,
    page: NamePage,
    query: SearchQuery = "",
) -> Page[RondaMemberResponse]:
    return await member_lists.list_members(
        db_session, ronda_id=ronda_id, query=query, viewer_id=user.id, page=page
    )


@router.delete("/members/{user_id}", status_code=204, responses=declare_errors(403, 409))
async def remove_ronda_member(
    user_id: UUID, ronda: OwnedRonda, db_session: DatabaseSession, now: CurrentTime
) -> None:
    """Also bans the user from rejoining."""
    await memberships.remove_member(db_session, ronda, user_id=user_id, now=now)


@router.get("/bans", responses=declare_errors(403))
async def list_ronda_bans(
    ronda: OwnedRonda, db_session: DatabaseSession, page: TimePage
) -> Page[UserSummary]:
    return await member_lists.list_banned_users(db_session, ronda, page=page)


@router.delete("/bans/{user_id}", status_code=204, responses=declare_errors(403))
async def delete_ronda_ban(user_id: UUID, ronda: OwnedRonda, db_session: DatabaseSession) -> None:
    await memberships.delete_ban(db_session, ronda, user_id=user_id)


@router.put("/owner", status_code=204, responses=declare_errors(403))
async def transfer_ronda(
    body: RondaTransferRequest, ronda: OwnedRonda, db_session: DatabaseSession
) -> None:
    await service.transfer_ronda(db_session, ronda, new_owner_id=body.user_id)
