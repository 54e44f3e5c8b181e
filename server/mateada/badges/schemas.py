from datetime import datetime

from mateada.badges.models import BadgeCode
from mateada.core.schemas import Schema


class BadgeResponse(Schema):
    """`progress` counts private check-ins, so it is null for everyone but the badge's user."""

    code: BadgeCode
    target: int
    progress: int | None
    earned_at: datetime | None
