from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.posts.schemas import PostResponse, SavedPostResponse
from mateada.reviews import service
from mateada.reviews.schemas import ReviewRequest

router = APIRouter(tags=["reviews"], responses=declare_errors(401, 404))


@router.post("/reviews")
async def save_review(
    body: ReviewRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> SavedPostResponse:
    return await service.save_review(db_session, author_id=user.id, body=body, now=now)


@router.get("/variants/{variant_id}/reviews")
async def list_variant_reviews(
    variant_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId, page: TimePage
) -> Page[PostResponse]:
    return await service.list_variant_reviews(
        db_session, variant_id=variant_id, viewer_id=viewer_id, page=page
    )


@router.get("/users/{user_id}/reviews")
async def list_user_reviews(
    user_id: UUID,
    db_session: DatabaseSession,
    viewer_id: ViewerId,
    page: TimePage,
    variant_id: Annotated[UUID | None, Query(alias="variantId")] = None,
) -> Page[PostResponse]:
    return await service.list_user_reviews(
        db_session, user_id=user_id, variant_id=variant_id, viewer_id=viewer_id, page=page
    )
