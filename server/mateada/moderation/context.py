from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.errors import ForbiddenError


@dataclass(frozen=True)
class ModerationContext:
    """A moderator's request. Every moderation service takes one, so none runs for another user."""

    db_session: AsyncSession
    moderator_id: UUID
    now: datetime

    @property
    def parameters(self) -> dict[str, object]:
        """The bind parameters of the statements that read targets."""
        return {"viewer_id": self.moderator_id, "now": self.now}


async def require_moderator(
    db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> ModerationContext:
    if not user.is_moderator:
        raise ForbiddenError("moderator_required", f"user_id={user.id} is not a moderator")
    return ModerationContext(db_session, user.id, now)


CurrentContext = Annotated[ModerationContext, Depends(require_moderator)]
