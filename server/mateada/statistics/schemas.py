from datetime import date
from typing import Annotated

from pydantic import Field

from mateada.catalog.schemas import VariantSummary
from mateada.core.schemas import Schema


class StatisticsQuery(Schema):
    today: Annotated[date, Field(ge=date(1970, 1, 1), description="The user's local date.")]


class MonthCount(Schema):
    """`month` is the month's first day."""

    month: date
    checkin_count: int


class HourCount(Schema):
    hour: int
    checkin_count: int


class VariantCount(Schema):
    variant: VariantSummary
    checkin_count: int


class CountryCount(Schema):
    country: str
    checkin_count: int


class StatisticsResponse(Schema):
    """`months` covers the last 12 months; every other field covers all check-ins."""

    checkin_count: int
    longest_streak: int
    current_streak: int
    months: list[MonthCount]
    hours: list[HourCount]
    top_variants: list[VariantCount]
    countries: list[CountryCount]
