from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import AppSettings, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.rondas.dependencies import OwnedRonda
from mateada.stories import queries, service, views
from mateada.stories.schemas import StoryRequest, StoryResponse, StoryViewerResponse

router = APIRouter(tags=["stories"], responses=declare_errors(401, 404))


@router.get("/stories")
async def list_stories(
    db_session: DatabaseSession,
    user: CurrentUser,
    page: TimePage,
    now: CurrentTime,
    ronda_id: Annotated[UUID | None, Query(alias="rondaId")] = None,
) -> Page[StoryResponse]:
    """The user's own stories and those of followees and joined Rondas, or those of one Ronda."""
    return await queries.list_stories(
        db_session, viewer_id=user.id, ronda_id=ronda_id, page=page, now=now
    )


@router.post("/stories", status_code=201, responses=declare_errors(403))
async def create_story(
    body: StoryRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> StoryResponse:
    return await service.create_story(db_session, author_id=user.id, body=body, now=now)


@router.get("/stories/{story_id}")
async def get_story(
    story_id: UUID, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> StoryResponse:
    return await queries.get_story(db_session, story_id=story_id, viewer_id=user.id, now=now)


@router.delete("/stories/{story_id}", status_code=204, responses=declare_errors(403))
async def delete_story(
    story_id: UUID,
    db_session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> None:
    await service.delete_story(
        db_session, story_id=story_id, user_id=user.id, settings=settings, now=now
    )


@router.post("/stories/{story_id}/views", status_code=204)
async def record_story_view(
    story_id: UUID, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await views.record_view(db_session, story_id=story_id, viewer_id=user.id, now=now)


@router.get("/stories/{story_id}/views", responses=declare_errors(403))
async def list_story_viewers(
    story_id: UUID, db_session: DatabaseSession, user: CurrentUser, page: TimePage, now: CurrentTime
) -> Page[StoryViewerResponse]:
    return await views.list_viewers(
        db_session, story_id=story_id, user_id=user.id, page=page, now=now
    )


@router.delete(
    "/rondas/{ronda_id}/stories/{story_id}", status_code=204, responses=declare_errors(403)
)
async def remove_ronda_story(
    story_id: UUID, ronda: OwnedRonda, db_session: DatabaseSession
) -> None:
    await service.remove_ronda_story(db_session, ronda, story_id=story_id)
