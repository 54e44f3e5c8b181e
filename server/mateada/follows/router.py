from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.follows import service
from mateada.follows.schemas import FollowRequest
from mateada.users.schemas import UserListing

router = APIRouter(tags=["follows"], responses=declare_errors(401))


@router.post("/follows", status_code=204, responses=declare_errors(404))
async def follow_user(
    body: FollowRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await service.follow_user(
        db_session, follower_id=user.id, followee_id=body.followee_id, now=now
    )


@router.delete("/follows/{followee_id}", status_code=204)
async def unfollow_user(followee_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    await service.unfollow_user(db_session, follower_id=user.id, followee_id=followee_id)


@router.get("/users/{user_id}/followers", responses=declare_errors(404))
async def list_followers(
    user_id: UUID, db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[UserListing]:
    return await service.list_followers(db_session, user_id=user_id, viewer_id=user.id, page=page)


@router.get("/users/{user_id}/following", responses=declare_errors(404))
async def list_followees(
    user_id: UUID, db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[UserListing]:
    return await service.list_followees(db_session, user_id=user_id, viewer_id=user.id, page=page)
