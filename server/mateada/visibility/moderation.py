from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_
from sqlalchemy.orm import aliased

from mateada.reports.models import Report, ReportStatus, TargetType
from mateada.visibility.users import UserId, is_moderator, is_user_deleted

POST_TARGET_TYPES = (TargetType.REVIEW, TargetType.CHECKIN)

report = aliased(Report)


def passes_moderation(
    hidden: SQLColumnExpression[bool],
    author_id: SQLColumnExpression[UUID | None],
    viewer_id: UserId,
) -> ColumnElement[bool]:
    """Hidden content is visible only to its author and moderators."""
    return or_(~hidden, author_id.is_not(None) & (author_id == viewer_id), is_moderator(viewer_id))


def has_open_report(
    target_id: SQLColumnExpression[UUID], *target_types: TargetType
) -> ColumnElement[bool]:
    """The app chooses a check-in's ID, so `target_id` alone can match other content."""
    return (
        exists()
        .where(
            report.target_id == target_id,
            or_(*(report.target_type == target_type for target_type in target_types)),
            report.status == ReportStatus.OPEN,
            ~is_user_deleted(report.reporter_id),
        )
        .correlate_except(report)
    )
