from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import InvalidInputError
from mateada.core.pagination import Page, PageRequest, fetch_page, paginate_by_time
from mateada.follows.service import unfollow_user
from mateada.users.lookup import (
    USER_SUMMARY_COLUMNS,
    build_user_summary,
    lock_user_pair,
    require_visible_user,
)
from mateada.users.models import Block, User
from mateada.users.schemas import UserSummary
from mateada.visibility.users import USER_ID

BLOCKED_USERS_STATEMENT = paginate_by_time(
    select(*USER_SUMMARY_COLUMNS)
    .join_from(Block, User, User.id == Block.blocked_id)
    .where(Block.blocker_id == USER_ID, User.is_active),
    Block.created_at,
    Block.blocked_id,
)


async def block_user(
    db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError(
            "invalid_input", f"user_id={blocked_id} is the current user", field="userId"
        )
    await lock_user_pair(db_session, blocker_id, blocked_id)
    # Checked as a guest, because an existing block in either direction must not prevent this one.
    await require_visible_user(db_session, user_id=blocked_id, viewer_id=None)
    await db_session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    await unfollow_user(db_session, follower_id=blocker_id, followee_id=blocked_id)
    await unfollow_user(db_session, follower_id=blocked_id, followee_id=blocker_id)


async def unblock_user(db_session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def list_blocked_users(
    db_session: AsyncSession, *, blocker_id: UUID, page: PageRequest
) -> Page[UserSummary]:
    return await fetch_page(
        db_session, BLOCKED_USERS_STATEMENT, page, build_user_summary, user_id=blocker_id
    )
