"""Logs what moderators do through routes that ordinary users also have."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mateada.action_log.models import ActionType, ModerationAction
from mateada.auth.sessions import AuthenticatedUser
from mateada.reports.models import TargetType


def log_moderator_edit(
    db_session: AsyncSession,
    target_type: TargetType,
    *,
    target_id: UUID,
    target_name: str,
    editor: AuthenticatedUser,
    now: datetime,
) -> None:
    """Does nothing unless `editor` is a moderator."""
    if editor.is_moderator:
        db_session.add(
            ModerationAction(
                type=ActionType.EDIT,
                moderator_id=editor.id,
                target_type=target_type,
                target_id=target_id,
                target_name=target_name,
                created_at=now,
            )
        )
