"""Loads a Ronda for an action, and refuses users who may not perform it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import ForbiddenError, NotFoundError
from mateada.rondas.models import Ronda
from mateada.visibility.rondas import is_ronda_member, is_ronda_visible
from mateada.visibility.users import USER_ID

VISIBLE_RONDA_STATEMENT = select(Ronda).where(
    Ronda.id == bindparam("ronda_id"), is_ronda_visible(USER_ID)
)
JOINED_RONDA_STATEMENT = VISIBLE_RONDA_STATEMENT.with_only_columns(Ronda.id).where(
    is_ronda_member(USER_ID)
)
LOCK_STATEMENT = VISIBLE_RONDA_STATEMENT.with_for_update(key_share=True)
# FOR KEY SHARE delays a concurrent deletion, which would violate the share's foreign key.
SHAREABLE_RONDAS_STATEMENT = (
    select(Ronda.id)
    .where(Ronda.id.in_(bindparam("ronda_ids")), ~Ronda.hidden, is_ronda_member(USER_ID))
    .with_for_update(read=True, key_share=True)
)


class RondaNotFoundError(NotFoundError):
    def __init__(self, ronda_id: UUID) -> None:
        super().__init__("ronda_not_found", f"ronda_id={ronda_id} not found")


async def lock_ronda(db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID) -> Ronda:
    """Serializes changes to a Ronda and its memberships until the transaction ends."""
    ronda = await db_session.scalar(LOCK_STATEMENT, {"ronda_id": ronda_id, "user_id": user_id})
    if ronda is None:
        raise RondaNotFoundError(ronda_id)
    return ronda


async def lock_owned_ronda(db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID) -> Ronda:
    ronda = await lock_ronda(db_session, ronda_id=ronda_id, user_id=user_id)
    if ronda.owner_id != user_id:
        raise ForbiddenError(
            "not_ronda_owner", f"user_id={user_id} does not own ronda_id={ronda_id}"
        )
    return ronda


async def require_content_access(
    db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID
) -> None:
    """A Ronda's members, posts and stories answer 404 to a non-member."""
    if not await db_session.scalar(
        JOINED_RONDA_STATEMENT, {"ronda_id": ronda_id, "user_id": user_id}
    ):
        raise RondaNotFoundError(ronda_id)


async def require_share_access(
    db_session: AsyncSession, *, ronda_ids: Collection[UUID], user_id: UUID
) -> None:
    """Refuses a check-in or story for any Ronda that `user_id` does not belong to."""
    shareable_ids = await db_session.scalars(
        SHAREABLE_RONDAS_STATEMENT, {"ronda_ids": list(ronda_ids), "user_id": user_id}
    )
    if refused_ids := set(ronda_ids) - set(shareable_ids):
        raise ForbiddenError(
            "not_ronda_member", f"user_id={user_id} is not a member of ronda_id={min(refused_ids)}"
        )
