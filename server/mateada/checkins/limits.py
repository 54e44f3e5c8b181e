"""How many check-ins a user may post, and how old they may be."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import InvalidInputError, RateLimitError
from mateada.posts.models import IS_CHECKIN, Post
from mateada.visibility.users import USER_ID

MAX_AGE = timedelta(days=30)
MAX_PER_LOCAL_DATE = 20
MAX_PER_POSTING_WINDOW = 60
POSTING_WINDOW = timedelta(hours=24)

LOCAL_DATE_COUNT = (
    select(func.count())
    .where(IS_CHECKIN, Post.author_id == USER_ID, Post.local_date == bindparam("local_date"))
    .correlate(None)
    .label("local_date_count")
)
USAGE_STATEMENT = select(
    LOCAL_DATE_COUNT,
    func.count().label("window_count"),
    func.min(Post.created_at).label("oldest_in_window"),
).where(IS_CHECKIN, Post.author_id == USER_ID, Post.created_at > bindparam("window_start"))


def clamp_consumed_at(consumed_at: datetime, now: datetime) -> datetime:
    """Clamps a future time to `now`, keeping the UTC offset of `consumed_at`."""
    if consumed_at < now - MAX_AGE:
        raise InvalidInputError(
            "checkin_too_old",
            f"consumedAt={consumed_at.isoformat()} is more than {MAX_AGE.days} days old",
            field="consumedAt",
        )
    return min(consumed_at, now.astimezone(consumed_at.tzinfo))


async def enforce_checkin_limits(
    db_session: AsyncSession, *, user_id: UUID, consumed_at: datetime, now: datetime
) -> None:
    """The caller must hold `lock_user`."""
    local_date = consumed_at.date()
    parameters = {
        "user_id": user_id,
        "local_date": local_date,
        "window_start": now - POSTING_WINDOW,
    }
    usage = (await db_session.execute(USAGE_STATEMENT, parameters)).one()
    if usage.local_date_count >= MAX_PER_LOCAL_DATE:
        next_midnight = datetime.combine(
            local_date + timedelta(days=1), time.min, consumed_at.tzinfo
        )
        raise RateLimitError(
            "daily_checkin_limit",
            f"user_id={user_id} has {MAX_PER_LOCAL_DATE} check-ins on local_date={local_date}",
            retry_after=next_midnight - now,
        )
    if usage.window_count >= MAX_PER_POSTING_WINDOW:
        raise RateLimitError(
            "checkin_posting_limit",
            f"user_id={user_id} posted {MAX_PER_POSTING_WINDOW} check-ins in {POSTING_WINDOW}",
            retry_after=usage.oldest_in_window + POSTING_WINDOW - now,
        )
