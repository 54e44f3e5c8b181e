from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.reactions import service
from mateada.reactions.schemas import ReactionRequest, ReactionResponse

router = APIRouter(tags=["reactions"], responses=declare_errors(401, 404))


@router.post("/reactions", status_code=204)
async def save_reaction(
    body: ReactionRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await service.save_reaction(
        db_session, post_id=body.post_id, user_id=user.id, kind=body.kind, now=now
    )


@router.delete("/reactions", status_code=204)
async def delete_reaction(
    post_id: Annotated[UUID, Query(alias="postId")], db_session: DatabaseSession, user: CurrentUser
) -> None:
    await service.delete_reaction(db_session, post_id=post_id, user_id=user.id)


@router.get("/posts/{post_id}/reactions")
async def list_reactions(
    post_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId, page: TimePage
) -> Page[ReactionResponse]:
    return await service.list_reactions(db_session, post_id=post_id, viewer_id=viewer_id, page=page)
