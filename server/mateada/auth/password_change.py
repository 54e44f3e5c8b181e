"""Confirms and replaces the password of a signed-in user."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.models import AuthSession, PasswordResetCode
from mateada.auth.passwords import hash_password, verify_password
from mateada.auth.schemas import PasswordChangeRequest
from mateada.auth.sessions import AuthenticatedUser, revoke_sessions
from mateada.core.errors import UnauthorizedError
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.users.models import User

CONFIRMATION_LIMIT = RateLimit("failed_password_confirmations", 10, timedelta(minutes=15))


async def confirm_password(
    db_session: AsyncSession, rate_limiter: RateLimiter, *, user_id: UUID, password: str
) -> None:
    """Locks the user's row, so `password` stays the current one until the transaction ends."""
    await rate_limiter.count_attempt(CONFIRMATION_LIMIT, user_id)
    user = await db_session.get_one(User, user_id, with_for_update={"key_share": True})
    if not await verify_password(password, user.password_hash):
        raise UnauthorizedError("wrong_password", "password is wrong", field="password")
    await rate_limiter.revert_attempt(CONFIRMATION_LIMIT, user_id)


async def change_password(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    user: AuthenticatedUser,
    body: PasswordChangeRequest,
) -> None:
    await confirm_password(db_session, rate_limiter, user_id=user.id, password=body.password)
    await replace_password(
        db_session, user_id=user.id, password=body.new_password, kept_session_id=user.session_id
    )


async def replace_password(
    db_session: AsyncSession, *, user_id: UUID, password: str, kept_session_id: UUID | None = None
) -> None:
    """Also revokes the user's reset code, and every session except `kept_session_id`."""
    password_hash = await hash_password(password)
    await db_session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
    await revoke_sessions(
        db_session, AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_session_id)
    )
