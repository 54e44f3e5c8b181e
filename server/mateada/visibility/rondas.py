from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_
from sqlalchemy.orm import aliased

from mateada.rondas.models import Ronda, RondaMember
from mateada.visibility.users import UserId

member = aliased(RondaMember)
ronda = aliased(Ronda)


def can_read_ronda_content(
    ronda_id: SQLColumnExpression[UUID | None],
    shared_at: SQLColumnExpression[datetime],
    viewer_id: UserId,
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            member.ronda_id == ronda_id,
            member.user_id == viewer_id,
            or_(member.history_visible_from.is_(None), member.history_visible_from <= shared_at),
            ~exists().where(ronda.id == member.ronda_id, ronda.hidden).correlate_except(ronda),
        )
        .correlate_except(member)
    )
