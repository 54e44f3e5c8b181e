from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.models import BadgeCode, UserBadge
from mateada.badges.schemas import BadgeResponse
from mateada.badges.streaks import calculate_longest_streak
from mateada.catalog.models import Brand, Variant
from mateada.posts.models import IS_CHECKIN, IS_REVIEW, Post
from mateada.users.lookup import require_visible_user
from mateada.visibility.users import USER_ID

BADGE_TARGETS = {
    BadgeCode.FIRST_SIP: 1,
    BadgeCode.EXPLORER: 10,
    BadgeCode.CRITIC: 10,
    BadgeCode.STREAK_7: 7,
    BadgeCode.GLOBETROTTER: 4,
    BadgeCode.CIRCLE_FOUNDER: 1,
}

EARNED_STATEMENT = select(UserBadge.badge_code, UserBadge.earned_at).where(
    UserBadge.user_id == USER_ID
)
ACTIVITY_STATEMENT = (
    select(
        func.count().filter(IS_CHECKIN).label("checkin_count"),
        func.count().filter(IS_REVIEW).label("review_count"),
        func.count(Post.variant_id.distinct()).label("variant_count"),
        func.count(Brand.country.distinct()).label("country_count"),
        func.array_agg(Post.local_date.distinct()).filter(IS_CHECKIN).label("checkin_dates"),
    )
    .join_from(Post, Variant)
    .join(Brand)
    .where(Post.author_id == USER_ID)
)


def build_earned_badge(code: BadgeCode, earned_at: datetime) -> BadgeResponse:
    target = BADGE_TARGETS[code]
    return BadgeResponse(code=code, target=target, progress=target, earned_at=earned_at)


async def calculate_progress(db_session: AsyncSession, *, user_id: UUID) -> dict[BadgeCode, int]:
    activity = (await db_session.execute(ACTIVITY_STATEMENT, {"user_id": user_id})).one()
    return {
        BadgeCode.FIRST_SIP: activity.checkin_count,
        BadgeCode.EXPLORER: activity.variant_count,
        BadgeCode.CRITIC: activity.review_count,
        BadgeCode.STREAK_7: calculate_longest_streak(set(activity.checkin_dates or [])),
        BadgeCode.GLOBETROTTER: activity.country_count,
        # Posts never earn this one: creating a Ronda calls `award_badge`.
        BadgeCode.CIRCLE_FOUNDER: 0,
    }


async def award_badge(
    db_session: AsyncSession,
    code: BadgeCode,
    *,
    user_id: UUID,
    now: datetime,
    post_id: UUID | None = None,
) -> list[BadgeResponse]:
    """Returns the badge, or an empty list if the user already has it."""
    inserted_code = await db_session.scalar(
        insert(UserBadge)
        .values(user_id=user_id, badge_code=code, earned_at=now, post_id=post_id)
        .on_conflict_do_nothing()
        .returning(UserBadge.badge_code)
    )
    return [build_earned_badge(code, now)] if inserted_code else []


async def award_post_badges(
    db_session: AsyncSession, *, user_id: UUID, post_id: UUID, now: datetime
) -> list[BadgeResponse]:
    """Awards and returns the badges whose target the user has just reached."""
    earned_codes = set(await db_session.scalars(EARNED_STATEMENT, {"user_id": user_id}))
    progress = await calculate_progress(db_session, user_id=user_id)
    badges = []
    for code, target in BADGE_TARGETS.items():
        if code not in earned_codes and progress[code] >= target:
            badges += await award_badge(db_session, code, user_id=user_id, post_id=post_id, now=now)
    return badges


async def list_post_badges(db_session: AsyncSession, *, post_id: UUID) -> list[BadgeResponse]:
    badges = await db_session.scalars(
        select(UserBadge).where(UserBadge.post_id == post_id).order_by(UserBadge.badge_code)
    )
    return [build_earned_badge(badge.badge_code, badge.earned_at) for badge in badges]


async def list_badges(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID | None
) -> list[BadgeResponse]:
    await require_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    progress = await calculate_progress(db_session, user_id=user_id) if viewer_id == user_id else {}
    badges = {
        code: BadgeResponse(code=code, target=target, progress=progress.get(code), earned_at=None)
        for code, target in BADGE_TARGETS.items()
    }
    for code, earned_at in await db_session.execute(EARNED_STATEMENT, {"user_id": user_id}):
        badges[code] = build_earned_badge(code, earned_at)
    return list(badges.values())
