"""Creates, edits, transfers and deletes Rondas. A `ronda` argument must be locked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.models import BadgeCode
from mateada.badges.service import award_badge
from mateada.core.errors import NotFoundError
from mateada.rondas.invite_codes import generate_invite_code
from mateada.rondas.memberships import add_member, delete_membership
from mateada.rondas.models import Ronda, RondaMember, RondaVisibility
from mateada.rondas.queries import get_ronda
from mateada.rondas.schemas import CreatedRondaResponse, RondaRequest, RondaUpdateRequest
from mateada.users.lookup import lock_user
from mateada.users.models import User
from mateada.visibility.rondas import is_ronda_member
from mateada.visibility.users import is_user_active


async def create_ronda(
    db_session: AsyncSession, *, owner_id: UUID, body: RondaRequest, now: datetime
) -> CreatedRondaResponse:
    await lock_user(db_session, user_id=owner_id)
    ronda_id = body.derive_resource_id(owner_id)
    if await db_session.get(Ronda, ronda_id) is None:
        ronda = Ronda(
            **body.model_dump(exclude={"idempotency_key"}),
            id=ronda_id,
            owner_id=owner_id,
            invite_code=generate_invite_code(),
            created_at=now,
        )
        db_session.add(ronda)
        await db_session.flush()
        await add_member(db_session, ronda, user_id=owner_id, is_invited=True, now=now)
    badges = await award_badge(db_session, BadgeCode.CIRCLE_FOUNDER, user_id=owner_id, now=now)
    response = await get_ronda(db_session, ronda_id=ronda_id, viewer_id=owner_id)
    return CreatedRondaResponse(**dict(response), earned_badges=badges)


def update_ronda(ronda: Ronda, *, body: RondaUpdateRequest, now: datetime) -> None:
    if ronda.visibility is RondaVisibility.INVITE and body.visibility is RondaVisibility.PUBLIC:
        ronda.made_public_at = now
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(ronda, name, value)


async def transfer_ronda(db_session: AsyncSession, ronda: Ronda, *, new_owner_id: UUID) -> None:
    membership = await db_session.scalar(
        select(RondaMember).where(
            RondaMember.ronda_id == ronda.id,
            RondaMember.user_id == new_owner_id,
            is_user_active(new_owner_id),
        )
    )
    if membership is None:
        raise NotFoundError(
            "ronda_member_not_found",
            f"userId={new_owner_id} is not a member of ronda_id={ronda.id}",
        )
    assign_owner(ronda, membership)


def assign_owner(ronda: Ronda, membership: RondaMember) -> None:
    """The new owner receives the invite code, so they get the history that it unlocks."""
    ronda.owner_id = membership.user_id
    membership.history_visible_from = None


async def delete_ronda(db_session: AsyncSession, ronda: Ronda) -> None:
    """Its check-ins keep `audience="rondas"`, so losing their shares never widens it."""
    await db_session.delete(ronda)


async def leave_all_rondas(db_session: AsyncSession, *, user_id: UUID) -> None:
    """For account deletion. An owned Ronda passes to its successor, or is deleted without one."""
    rondas = await db_session.scalars(
        select(Ronda)
        .where(is_ronda_member(user_id))
        .order_by(Ronda.id)
        .with_for_update(key_share=True)
    )
    for ronda in rondas:
        await delete_membership(db_session, ronda, user_id=user_id)
        if ronda.owner_id != user_id:
            continue
        if successor := await find_successor(db_session, ronda):
            assign_owner(ronda, successor)
        else:
            await delete_ronda(db_session, ronda)


async def find_successor(db_session: AsyncSession, ronda: Ronda) -> RondaMember | None:
    """The longest-standing member. A suspended one is chosen only if no other remains."""
    memberships = await db_session.scalars(
        select(RondaMember)
        .join(User)
        .where(RondaMember.ronda_id == ronda.id, User.deleted_at.is_(None))
        .order_by(User.is_active.desc(), RondaMember.joined_at, RondaMember.user_id)
        .limit(1)
    )
    return memberships.first()
