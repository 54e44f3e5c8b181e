from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_
from sqlalchemy.orm import aliased

from mateada.reports.models import TargetType
from mateada.rondas.models import Ronda, RondaMember, RondaVisibility
from mateada.visibility.moderation import has_open_report
from mateada.visibility.users import UserId, is_moderator

member = aliased(RondaMember)
ronda = aliased(Ronda)

IS_RONDA_LISTED = and_(Ronda.visibility == RondaVisibility.PUBLIC, ~Ronda.hidden)


def is_ronda_member(user_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(member.ronda_id == Ronda.id, member.user_id == user_id)
        .correlate_except(member)
    )


def is_ronda_visible(viewer_id: UserId) -> ColumnElement[bool]:
    """Covers a Ronda's name, description, topic and member count, not its members or content."""
    return or_(
        IS_RONDA_LISTED,
        Ronda.owner_id == viewer_id,
        and_(~Ronda.hidden, is_ronda_member(viewer_id)),
        and_(
            is_moderator(viewer_id), or_(Ronda.hidden, has_open_report(Ronda.id, TargetType.RONDA))
        ),
    )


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
