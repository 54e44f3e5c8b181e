from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import CountPage, Page, TimePage
from mateada.core.search import SearchQuery
from mateada.posts.schemas import PostResponse
from mateada.rondas import discovery, invite_router, member_router, queries, service, shares
from mateada.rondas.dependencies import OwnedRonda
from mateada.rondas.models import RondaTopic
from mateada.rondas.schemas import (
    CreatedRondaResponse,
    JoinedRondaResponse,
    RondaRequest,
    RondaResponse,
    RondaSummary,
    RondaUpdateRequest,
)

router = APIRouter(tags=["rondas"], responses=declare_errors(401, 404))
router.include_router(invite_router.router)
router.include_router(member_router.router)


@router.get("/rondas")
async def list_public_rondas(
    db_session: DatabaseSession,
    viewer_id: ViewerId,
    page: CountPage,
    query: SearchQuery = "",
    topic: RondaTopic | None = None,
    exclude_joined: Annotated[bool, Query(alias="excludeJoined")] = False,
) -> Page[RondaSummary]:
    return await discovery.list_public_rondas(
        db_session,
        query=query,
        topic=topic,
        exclude_joined=exclude_joined,
        viewer_id=viewer_id,
        page=page,
    )


@router.get("/me/rondas")
async def list_joined_rondas(
    db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> Page[JoinedRondaResponse]:
    rondas = await queries.list_joined_rondas(db_session, user_id=user.id, now=now)
    return Page(items=rondas, next_cursor=None)


@router.post("/rondas", status_code=201, responses=declare_errors(409))
async def create_ronda(
    body: RondaRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> CreatedRondaResponse:
    return await service.create_ronda(db_session, owner_id=user.id, body=body, now=now)


@router.get("/rondas/{ronda_id}")
async def get_ronda(
    ronda_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> RondaResponse:
    return await queries.get_ronda(db_session, ronda_id=ronda_id, viewer_id=viewer_id)


@router.patch("/rondas/{ronda_id}", responses=declare_errors(403))
async def update_ronda(
    body: RondaUpdateRequest, ronda: OwnedRonda, db_session: DatabaseSession, now: CurrentTime
) -> RondaResponse:
    service.update_ronda(ronda, body=body, now=now)
    return await queries.get_ronda(db_session, ronda_id=ronda.id, viewer_id=ronda.owner_id)


@router.delete("/rondas/{ronda_id}", status_code=204, responses=declare_errors(403))
async def delete_ronda(ronda: OwnedRonda, db_session: DatabaseSession) -> None:
    await service.delete_ronda(db_session, ronda)


@router.get("/rondas/{ronda_id}/posts")
async def list_ronda_posts(
    ronda_id: UUID, db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[PostResponse]:
    return await shares.list_posts(db_session, ronda_id=ronda_id, viewer_id=user.id, page=page)


@router.delete("/rondas/{ronda_id}/posts/{post_id}", status_code=204, responses=declare_errors(403))
async def remove_ronda_post(post_id: UUID, ronda: OwnedRonda, db_session: DatabaseSession) -> None:
    await shares.remove_post(db_session, ronda, post_id=post_id)


@router.post("/rondas/{ronda_id}/visits", status_code=204)
async def record_ronda_visit(
    ronda_id: UUID, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    """Resets the Ronda's `newCheckinCount` for the user."""
    await shares.record_visit(db_session, ronda_id=ronda_id, user_id=user.id, now=now)
