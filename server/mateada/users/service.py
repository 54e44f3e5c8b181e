from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.schemas import AccountResponse
from mateada.catalog.rating_summary import RATING_SUM_COLUMNS
from mateada.catalog.ratings import calculate_axes
from mateada.catalog.schemas import FlavorProfile
from mateada.core.errors import NotFoundError
from mateada.media.attachments import require_own_photo
from mateada.posts.models import IS_CHECKIN, IS_REVIEW, Post
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import Follow, User
from mateada.users.schemas import AccountUpdateRequest, ProfileResponse
from mateada.visibility.posts import is_visible_post_of
from mateada.visibility.users import (
    USER_ID,
    VIEWER_ID,
    is_following,
    is_user_active,
    is_user_visible,
)

IS_VISIBLE_POST = is_visible_post_of(USER_ID, VIEWER_ID)
POST_TOTALS = (
    select(
        func.count().filter(IS_CHECKIN).label("checkin_count"),
        func.count(Post.variant_id.distinct()).label("variant_count"),
    )
    .where(IS_VISIBLE_POST)
    .subquery()
)
REVIEW_TOTALS = select(*RATING_SUM_COLUMNS).where(IS_REVIEW, IS_VISIBLE_POST).subquery()
FOLLOWER_COUNT = select(func.count()).where(
    Follow.followee_id == USER_ID, is_user_active(Follow.follower_id)
)
FOLLOWING_COUNT = select(func.count()).where(
    Follow.follower_id == USER_ID, is_user_active(Follow.followee_id)
)
PROFILE_STATEMENT = (
    select(
        *USER_SUMMARY_COLUMNS,
        User.bio,
        User.created_at,
        FOLLOWER_COUNT.label("follower_count"),
        FOLLOWING_COUNT.label("following_count"),
        is_following(VIEWER_ID, USER_ID).label("is_followed"),
        is_following(USER_ID, VIEWER_ID).label("follows_viewer"),
        POST_TOTALS,
        REVIEW_TOTALS,
    )
    .join_from(User, POST_TOTALS, true())
    .join(REVIEW_TOTALS, true())
    .where(User.id == USER_ID, is_user_visible(USER_ID, VIEWER_ID))
)


async def get_profile(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID | None
) -> ProfileResponse:
    parameters = {"user_id": user_id, "viewer_id": viewer_id}
    row = (await db_session.execute(PROFILE_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("user_not_found", f"user_id={user_id} not found")
    return ProfileResponse(
        **vars(build_user_summary(row)),
        bio=row.bio,
        created_at=row.created_at,
        follower_count=row.follower_count,
        following_count=row.following_count,
        is_followed=row.is_followed,
        follows_viewer=row.follows_viewer,
        checkin_count=row.checkin_count,
        variant_count=row.variant_count,
        taste_profile=FlavorProfile(review_count=row.review_count, axes=calculate_axes(row)),
    )


async def get_account(db_session: AsyncSession, *, user_id: UUID) -> AccountResponse:
    return AccountResponse.model_validate(await db_session.get_one(User, user_id))


async def update_account(
    db_session: AsyncSession, *, user_id: UUID, body: AccountUpdateRequest
) -> AccountResponse:
    if body.avatar_media_id:
        await require_own_photo(db_session, media_id=body.avatar_media_id, owner_id=user_id)
    user = await db_session.get_one(User, user_id)
    if body.display_name is not None:
        user.display_name = body.display_name
    if body.bio is not None:
        user.bio = body.bio
    if body.language is not None:
        user.language = body.language
    if "avatar_media_id" in body.model_fields_set:
        user.avatar_media_id = body.avatar_media_id
    return AccountResponse.model_validate(user)
