"""Deletion has two steps: the request hides the account, and the daily job purges it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.action_log.models import ModerationAction
from mateada.auth.models import AuthSession
from mateada.auth.password_change import confirm_password
from mateada.auth.sessions import revoke_sessions
from mateada.catalog.author_ratings import refresh_author_ratings
from mateada.comments.models import Comment
from mateada.core.config import Settings
from mateada.core.rate_limits import RateLimiter
from mateada.media.storage import delete_user_files
from mateada.posts.models import Post
from mateada.reports.models import Report, TargetType
from mateada.rondas.models import Ronda
from mateada.rondas.service import leave_all_rondas
from mateada.stories.models import Story
from mateada.users.models import User

# The report targets that can be deleted with an account. Stores and the catalog remain.
DELETABLE_TARGET_COLUMNS = {
    TargetType.USER: User.id,
    TargetType.REVIEW: Post.id,
    TargetType.CHECKIN: Post.id,
    TargetType.COMMENT: Comment.id,
    TargetType.STORY: Story.id,
    TargetType.RONDA: Ronda.id,
}


async def release_rondas(db_session: AsyncSession, *, user_id: UUID) -> None:
    """A Ronda's log entries pass to its new owner, because the "hidden" queue reads them."""
    await leave_all_rondas(db_session, user_id=user_id)
    await db_session.execute(
        update(ModerationAction)
        .where(
            ModerationAction.affected_user_id == user_id,
            ModerationAction.target_type == TargetType.RONDA,
            ModerationAction.target_id == Ronda.id,
        )
        .values(affected_user_id=Ronda.owner_id)
    )


async def delete_account(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    user_id: UUID,
    password: str,
    now: datetime,
) -> None:
    await confirm_password(db_session, rate_limiter, user_id=user_id, password=password)
    await release_rondas(db_session, user_id=user_id)
    await db_session.execute(
        update(User).where(User.id == user_id).values(deleted_at=now, email=None)
    )
    await revoke_sessions(db_session, AuthSession.user_id == user_id)
    await refresh_author_ratings(db_session, author_id=user_id)


async def purge_deleted_accounts(
    db_session: AsyncSession, settings: Settings, _now: datetime
) -> None:
    """Files go before the commit: after a failure, the remaining rows make the job try again."""
    for user_id in await db_session.scalars(select(User.id).where(User.deleted_at.is_not(None))):
        # A request that overlapped the deletion can have joined or created a Ronda since.
        await release_rondas(db_session, user_id=user_id)
        # Foreign keys delete the account's other rows, or remove their author.
        await db_session.execute(delete(User).where(User.id == user_id))
        await delete_user_files(settings, user_id=user_id)
    await delete_orphaned_reports(db_session)


async def delete_orphaned_reports(db_session: AsyncSession) -> None:
    """`target_id` has no foreign key. This also covers content deleted before its account was."""
    for target_type, id_column in DELETABLE_TARGET_COLUMNS.items():
        has_target = exists().where(id_column == Report.target_id)
        await db_session.execute(
            delete(Report).where(Report.target_type == target_type, ~has_target)
        )
