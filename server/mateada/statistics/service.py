"""Summarizes a user's own check-ins, in the local time of each check-in."""

from collections import Counter
from collections.abc import Callable, Sequence
from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.streaks import calculate_current_streak, calculate_longest_streak
from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant_summary
from mateada.checkins.history import IS_USER_CHECKIN
from mateada.core.pagination import AnyRow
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

Key = TypeVar("Key")

TIME_COUNTS_STATEMENT = (
    select(Post.local_date, Post.local_hour, func.count().label("checkin_count"))
    .where(IS_USER_CHECKIN)
    .group_by(Post.local_date, Post.local_hour)
)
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


def count_checkins(rows: Sequence[AnyRow], get_key: Callable[[AnyRow], Key]) -> Counter[Key]:
    counts = Counter[Key]()
    for row in rows:
        counts[get_key(row)] += row.checkin_count
    return counts


async def get_statistics(
    db_session: AsyncSession, *, user_id: UUID, today: date
) -> StatisticsResponse:
    parameters = {"user_id": user_id, "viewer_id": user_id}
    time_rows = (await db_session.execute(TIME_COUNTS_STATEMENT, parameters)).all()
    variant_rows = (await db_session.execute(VARIANT_COUNTS_STATEMENT, parameters)).all()

    dates = {row.local_date for row in time_rows}
    month_counts = count_checkins(time_rows, lambda row: row.local_date.replace(day=1))
    hour_counts = count_checkins(time_rows, lambda row: row.local_hour)
    country_counts = count_checkins(variant_rows, lambda row: row.brand_country)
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
