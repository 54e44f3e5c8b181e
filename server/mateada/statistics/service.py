"""Summarizes a user's own check-ins, in the local time of each check-in."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.streaks import calculate_current_streak, calculate_longest_streak
from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant_summary
from mateada.checkins.history import IS_USER_CHECKIN
from mateada.posts.models import Post
from mateada.statistics.schemas import (
    CountryCount,
    HourCount,
    MonthCount,
    StatisticsResponse,
    VariantCount,
)

MONTH_COUNT = 12
TOP_VARIANT_COUNT = 5

# One row of arrays, which is much cheaper to read than a row per check-in.
TIMES_STATEMENT = select(
    func.array_agg(Post.local_date).label("dates"), func.array_agg(Post.local_hour).label("hours")
).where(IS_USER_CHECKIN)
VARIANT_COUNTS = (
    select(Post.variant_id, func.count().label("checkin_count"))
    .where(IS_USER_CHECKIN)
    .group_by(Post.variant_id)
    .subquery()
)
VARIANT_COUNTS_STATEMENT = (
    VISIBLE_VARIANTS.add_columns(VARIANT_COUNTS.c.checkin_count)
    .join(VARIANT_COUNTS, VARIANT_COUNTS.c.variant_id == Variant.id)
    .order_by(VARIANT_COUNTS.c.checkin_count.desc(), Brand.search_name, Variant.sort_index)
)


def list_recent_months(today: date) -> list[date]:
    """The first days of the last `MONTH_COUNT` months, ending with the month of `today`."""
    end_index = today.year * 12 + today.month
    return [
        date(index // 12, index % 12 + 1, 1) for index in range(end_index - MONTH_COUNT, end_index)
    ]


async def get_statistics(
    db_session: AsyncSession, *, user_id: UUID, today: date
) -> StatisticsResponse:
    parameters = {"user_id": user_id, "viewer_id": user_id}
    times = (await db_session.execute(TIMES_STATEMENT, parameters)).one()
    variant_rows = (await db_session.execute(VARIANT_COUNTS_STATEMENT, parameters)).all()

    dates = set(times.dates or [])
    month_counts = Counter(local_date.replace(day=1) for local_date in times.dates or [])
    hour_counts = Counter(times.hours)
    country_counts = Counter[str]()
    for row in variant_rows:
        country_counts[row.brand_country] += row.checkin_count
    return StatisticsResponse(
        checkin_count=month_counts.total(),
        longest_streak=calculate_longest_streak(dates),
        current_streak=calculate_current_streak(dates, today),
        months=[
            MonthCount(month=month, checkin_count=month_counts[month])
            for month in list_recent_months(today)
        ],
        hours=[HourCount(hour=hour, checkin_count=hour_counts[hour]) for hour in range(24)],
        top_variants=[
            VariantCount(variant=build_variant_summary(row), checkin_count=row.checkin_count)
            for row in variant_rows[:TOP_VARIANT_COUNT]
        ],
        countries=[
            CountryCount(country=country, checkin_count=checkin_count)
            for country, checkin_count in country_counts.most_common()
        ],
    )
