from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.catalog.schemas import VariantResponse
from mateada.checkins import history, service
from mateada.checkins.schemas import CalendarResponse, CheckinRequest
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.posts.schemas import PostResponse, SavedPostResponse

router = APIRouter(tags=["checkins"], responses=declare_errors(401))


@router.post("/checkins", status_code=201, responses=declare_errors(404, 409, 429))
async def create_checkin(
    body: CheckinRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> SavedPostResponse:
    return await service.create_checkin(db_session, author_id=user.id, body=body, now=now)


@router.get("/users/{user_id}/checkins", responses=declare_errors(404))
async def list_checkins(
    user_id: UUID,
    db_session: DatabaseSession,
    viewer_id: ViewerId,
    page: TimePage,
    local_date: Annotated[date | None, Query(alias="date")] = None,
) -> Page[PostResponse]:
    return await history.list_checkins(
        db_session, user_id=user_id, local_date=local_date, viewer_id=viewer_id, page=page
    )


@router.get("/users/{user_id}/calendar", responses=declare_errors(404))
async def get_calendar(
    user_id: UUID,
    today: Annotated[date, Query(description="The viewer's local date.")],
    db_session: DatabaseSession,
    viewer_id: ViewerId,
) -> CalendarResponse:
    return await history.get_calendar(db_session, user_id=user_id, today=today, viewer_id=viewer_id)


@router.get("/me/recent-variants")
async def list_recent_variants(
    db_session: DatabaseSession, user: CurrentUser
) -> Page[VariantResponse]:
    variants = await history.list_recent_variants(db_session, user_id=user.id)
    return Page(items=variants, next_cursor=None)
