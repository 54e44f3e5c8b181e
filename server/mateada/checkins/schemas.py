from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from mateada.core.schemas import Schema, UserText
from mateada.posts.models import Audience
from mateada.rondas.schemas import MAX_RONDAS_PER_USER


class CheckinRequest(Schema):
    """The app generates `id`, so that a repeated request creates no second check-in."""

    id: UUID
    variant_id: UUID
    consumed_at: AwareDatetime
    audience: Audience
    ronda_ids: Annotated[list[UUID], Field(max_length=MAX_RONDAS_PER_USER)] | None = None
    note: Annotated[UserText, Field(max_length=280)] | None = None
    store_id: UUID | None = None
    media_id: UUID | None = None


class CalendarDay(Schema):
    date: date
    checkin_count: int


class CalendarResponse(Schema):
    days: list[CalendarDay]
    current_streak: int
