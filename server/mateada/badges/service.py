from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.models import BadgeCode, UserBadge
from mateada.badges.schemas import BadgeResponse
from mateada.badges.streaks import calculate_longest_streak
from mateada.catalog.models import Brand, Variant
from mateada.core.pagination import AnySelect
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
USER_POSTS = select().select_from(Post).where(Post.author_id == USER_ID)


def select_unless_earned(code: BadgeCode, progress: AnySelect) -> Label[Any]:
    """NULL for an earned badge, so that a long history is not read again after every post."""
    is_earned = EARNED_STATEMENT.where(UserBadge.badge_code == code).exists()
    return case((~is_earned, progress.scalar_subquery())).label(code.value)


PROGRESS_QUERIES: dict[BadgeCode, AnySelect] = {
    BadgeCode.FIRST_SIP: USER_POSTS.add_columns(func.count()).where(IS_CHECKIN),
    BadgeCode.EXPLORER: USER_POSTS.add_columns(func.count(Post.variant_id.distinct())),
    BadgeCode.CRITIC: USER_POSTS.add_columns(func.count()).where(IS_REVIEW),
    BadgeCode.STREAK_7: USER_POSTS.add_columns(func.array_agg(Post.local_date.distinct())).where(
        IS_CHECKIN
    ),
    BadgeCode.GLOBETROTTER: select(func.count(Brand.country.distinct()))
    .join_from(Variant, Brand)
    .where(Variant.id.in_(USER_POSTS.add_columns(Post.variant_id))),
}
PROGRESS_STATEMENT = select(
    *(select_unless_earned(code, query) for code, query in PROGRESS_QUERIES.items())
)


def build_earned_badge(code: BadgeCode, earned_at: datetime) -> BadgeResponse:
    target = BADGE_TARGETS[code]
    return BadgeResponse(code=code, target=target, progress=target, earned_at=earned_at)


async def calculate_progress(db_session: AsyncSession, *, user_id: UUID) -> dict[BadgeCode, int]:
    """The progress of an earned badge is 0."""
    row = (await db_session.execute(PROGRESS_STATEMENT, {"user_id": user_id})).one()
    return {
        BadgeCode.FIRST_SIP: row.first_sip or 0,
        BadgeCode.EXPLORER: row.explorer or 0,
        BadgeCode.CRITIC: row.critic or 0,
        BadgeCode.STREAK_7: calculate_longest_streak(set(row.streak_7 or [])),
        BadgeCode.GLOBETROTTER: row.globetrotter or 0,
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
    progress = await calculate_progress(db_session, user_id=user_id)
    badges = []
    for code, target in BADGE_TARGETS.items():
        if progress[code] >= target:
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
