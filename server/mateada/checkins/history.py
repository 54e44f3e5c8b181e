"""Reads a user's past check-ins."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.streaks import calculate_current_streak
from mateada.catalog.models import Variant
from mateada.catalog.schemas import VariantResponse
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant
from mateada.checkins.schemas import CalendarDay, CalendarResponse
from mateada.core.pagination import Page, PageRequest, fetch_page
from mateada.posts.models import IS_CHECKIN, Post
from mateada.posts.queries import build_post, select_post_page
from mateada.posts.schemas import PostResponse
from mateada.users.lookup import require_visible_user
from mateada.visibility.posts import is_visible_post_of
from mateada.visibility.users import USER_ID, VIEWER_ID

RECENT_VARIANT_COUNT = 8

IS_USER_CHECKIN = IS_CHECKIN & (Post.author_id == USER_ID)
HISTORY_STATEMENT = select_post_page(IS_USER_CHECKIN, time_column=Post.consumed_at)
DAY_STATEMENT = select_post_page(
    IS_USER_CHECKIN, Post.local_date == bindparam("local_date"), time_column=Post.consumed_at
)
CALENDAR_STATEMENT = (
    select(Post.local_date, func.count())
    .where(IS_CHECKIN, is_visible_post_of(USER_ID, VIEWER_ID))
    .group_by(Post.local_date)
    .order_by(Post.local_date)
)
LATEST_CHECKINS = (
    select(Post.variant_id, func.max(Post.consumed_at).label("consumed_at"))
    .where(IS_USER_CHECKIN)
    .group_by(Post.variant_id)
    .subquery()
)
RECENT_VARIANTS_STATEMENT = (
    VISIBLE_VARIANTS.join(LATEST_CHECKINS, LATEST_CHECKINS.c.variant_id == Variant.id)
    .order_by(LATEST_CHECKINS.c.consumed_at.desc())
    .limit(RECENT_VARIANT_COUNT)
)


async def list_checkins(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    local_date: date | None,
    viewer_id: UUID | None,
    page: PageRequest,
) -> Page[PostResponse]:
    await require_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    statement = DAY_STATEMENT if local_date else HISTORY_STATEMENT
    return await fetch_page(
        db_session,
        statement,
        page,
        build_post,
        user_id=user_id,
        local_date=local_date,
        viewer_id=viewer_id,
    )


async def get_calendar(
    db_session: AsyncSession, *, user_id: UUID, today: date, viewer_id: UUID | None
) -> CalendarResponse:
    await require_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    rows = await db_session.execute(
        CALENDAR_STATEMENT, {"user_id": user_id, "viewer_id": viewer_id}
    )
    days = [CalendarDay(date=local_date, checkin_count=count) for local_date, count in rows]
    current_streak = calculate_current_streak({day.date for day in days}, today)
    return CalendarResponse(days=days, current_streak=current_streak)


async def list_recent_variants(db_session: AsyncSession, *, user_id: UUID) -> list[VariantResponse]:
    rows = await db_session.execute(
        RECENT_VARIANTS_STATEMENT, {"user_id": user_id, "viewer_id": user_id}
    )
    return [build_variant(row) for row in rows]
