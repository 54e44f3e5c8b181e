"""Joining, leaving and removal. A `ronda` argument must be locked, so its count stays exact."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import ConflictError, ForbiddenError
from mateada.rondas.access import RondaNotFoundError, lock_ronda
from mateada.rondas.models import Ronda, RondaBan, RondaMember, RondaVisibility
from mateada.rondas.schemas import MAX_RONDAS_PER_USER
from mateada.users.lookup import lock_user
from mateada.visibility.rondas import is_ronda_member, is_ronda_visible
from mateada.visibility.users import USER_ID

JOINED_COUNT_STATEMENT = select(func.count(Ronda.id)).where(
    is_ronda_member(USER_ID), is_ronda_visible(USER_ID)
)


async def add_member(
    db_session: AsyncSession, ronda: Ronda, *, user_id: UUID, is_invited: bool, now: datetime
) -> None:
    """Idempotent. The caller must have taken `lock_user` before locking `ronda`."""
    key = {"ronda_id": ronda.id, "user_id": user_id}
    if membership := await db_session.get(RondaMember, key):
        if is_invited:
            membership.history_visible_from = None
        return
    # A moderator sees reported and hidden Rondas, which gives no right to join them.
    if ronda.hidden or not (is_invited or ronda.visibility is RondaVisibility.PUBLIC):
        raise RondaNotFoundError(ronda.id)
    if await db_session.get(RondaBan, key):
        raise ForbiddenError(
            "removed_from_ronda", f"user_id={user_id} was removed from ronda_id={ronda.id}"
        )
    joined_count = (await db_session.scalars(JOINED_COUNT_STATEMENT, {"user_id": user_id})).one()
    if joined_count >= MAX_RONDAS_PER_USER:
        raise ConflictError(
            "ronda_limit", f"user_id={user_id} belongs to {MAX_RONDAS_PER_USER} Rondas"
        )
    history_visible_from = None if is_invited else ronda.made_public_at
    db_session.add(RondaMember(**key, joined_at=now, history_visible_from=history_visible_from))
    ronda.membership_count += 1


async def delete_membership(db_session: AsyncSession, ronda: Ronda, *, user_id: UUID) -> bool:
    """Returns whether `user_id` was a member."""
    membership = await db_session.get(RondaMember, {"ronda_id": ronda.id, "user_id": user_id})
    if membership is None:
        return False
    await db_session.delete(membership)
    ronda.membership_count -= 1
    return True


def require_non_owner(ronda: Ronda, *, user_id: UUID) -> None:
    if ronda.owner_id == user_id:
        raise ConflictError("owner_cannot_leave", f"user_id={user_id} owns ronda_id={ronda.id}")


async def join_public_ronda(
    db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID, now: datetime
) -> None:
    await lock_user(db_session, user_id=user_id)
    ronda = await lock_ronda(db_session, ronda_id=ronda_id, user_id=user_id)
    await add_member(db_session, ronda, user_id=user_id, is_invited=False, now=now)


async def leave_ronda(db_session: AsyncSession, *, ronda_id: UUID, user_id: UUID) -> None:
    """Idempotent, and the same for an unknown Ronda as for one that `user_id` may not see."""
    if ronda := await db_session.get(Ronda, ronda_id, with_for_update={"key_share": True}):
        require_non_owner(ronda, user_id=user_id)
        await delete_membership(db_session, ronda, user_id=user_id)


async def remove_member(
    db_session: AsyncSession, ronda: Ronda, *, user_id: UUID, now: datetime
) -> None:
    require_non_owner(ronda, user_id=user_id)
    if await delete_membership(db_session, ronda, user_id=user_id):
        db_session.add(RondaBan(ronda_id=ronda.id, user_id=user_id, created_at=now))


async def delete_ban(db_session: AsyncSession, ronda: Ronda, *, user_id: UUID) -> None:
    await db_session.execute(
        delete(RondaBan).where(RondaBan.ronda_id == ronda.id, RondaBan.user_id == user_id)
    )
