"""Finds users to follow."""

from uuid import UUID

from sqlalchemy import func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.database import use_custom_plans
from mateada.core.pagination import Page, PageRequest, fetch_page, paginate_by_name
from mateada.core.search import matches_search
from mateada.posts.models import Post
from mateada.users.listings import IS_PUBLIC_REVIEW, REVIEW_COUNT, USER_LISTINGS, build_user_listing
from mateada.users.models import User
from mateada.users.schemas import UserListing
from mateada.visibility.users import VIEWER_ID, is_following, is_user_visible

SUGGESTION_COUNT = 10
RECENT_REVIEW_COUNT = 500

RECENT_REVIEWS = (
    select(Post.author_id)
    .where(IS_PUBLIC_REVIEW)
    .order_by(Post.created_at.desc())
    # A literal, because a generic plan assumes that a parameter keeps a tenth of all reviews.
    .limit(literal_column(str(RECENT_REVIEW_COUNT)))
    .subquery()
)
REVIEWER_ID = RECENT_REVIEWS.c.author_id
ACTIVE_REVIEWER_IDS = (
    select(REVIEWER_ID)
    .where(
        REVIEWER_ID != VIEWER_ID,
        ~is_following(VIEWER_ID, REVIEWER_ID),
        is_user_visible(REVIEWER_ID, VIEWER_ID),
    )
    .group_by(REVIEWER_ID)
    .order_by(func.count().desc(), REVIEWER_ID)
    .limit(SUGGESTION_COUNT)
)
SUGGESTIONS_STATEMENT = USER_LISTINGS.where(User.id.in_(ACTIVE_REVIEWER_IDS)).order_by(
    REVIEW_COUNT.desc(), User.id
)


async def search_users(
    db_session: AsyncSession, *, query: str, viewer_id: UUID, page: PageRequest
) -> Page[UserListing]:
    await use_custom_plans(db_session)
    matches = USER_LISTINGS.where(matches_search(User.search_name, query))
    statement = paginate_by_name(matches, User.search_name, User.id)
    return await fetch_page(db_session, statement, page, build_user_listing, viewer_id=viewer_id)


async def list_suggested_users(db_session: AsyncSession, *, viewer_id: UUID) -> list[UserListing]:
    rows = await db_session.execute(SUGGESTIONS_STATEMENT, {"viewer_id": viewer_id})
    return [build_user_listing(row) for row in rows]
