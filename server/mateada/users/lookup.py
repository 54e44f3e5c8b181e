"""What other features need of a user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.core.pagination import AnyRow
from mateada.media.models import build_media_url
from mateada.users.models import User
from mateada.users.schemas import UserSummary
from mateada.visibility.users import USER_ID, VIEWER_ID, is_user_visible

USER_SUMMARY_COLUMNS = (User.id.label("user_id"), User.display_name, User.avatar_media_id)

LOCK_STATEMENT = select(User.id).where(User.id == USER_ID).with_for_update(key_share=True)
VISIBLE_USER_STATEMENT = select(User.id).where(
    User.id == USER_ID, is_user_visible(USER_ID, VIEWER_ID)
)


def build_user_summary(row: AnyRow) -> UserSummary:
    return UserSummary(
        id=row.user_id,
        display_name=row.display_name,
        avatar_url=build_media_url(row.avatar_media_id),
    )


async def require_visible_user(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID | None
) -> None:
    if not await db_session.scalar(
        VISIBLE_USER_STATEMENT, {"user_id": user_id, "viewer_id": viewer_id}
    ):
        raise NotFoundError("user_not_found", f"user_id={user_id} not found")


async def lock_user(db_session: AsyncSession, *, user_id: UUID) -> None:
    """Serializes one user's writes until the transaction ends, so that their limits hold."""
    await db_session.execute(LOCK_STATEMENT, {"user_id": user_id})


async def lock_user_pair(db_session: AsyncSession, first_id: UUID, second_id: UUID) -> None:
    """Serializes follows and blocks between two users. Either order locks the same row."""
    await lock_user(db_session, user_id=min(first_id, second_id))
