from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.models import AuthSession
from mateada.auth.passwords import hash_password, verify_password
from mateada.auth.schemas import LoginRequest, SignupRequest
from mateada.auth.sessions import revoke_sessions
from mateada.core.errors import ConflictError, ForbiddenError, UnauthorizedError
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.users.models import User

SIGNUP_LIMIT = RateLimit("signups_per_address", 60, timedelta(hours=1))
EMAIL_LOGIN_LIMIT = RateLimit("failed_logins_per_email", 10, timedelta(minutes=15))
ADDRESS_LOGIN_LIMIT = RateLimit("failed_logins_per_address", 100, timedelta(minutes=15))


async def create_user(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    body: SignupRequest,
    client_address: str,
    now: datetime,
) -> User:
    await rate_limiter.count_attempt(SIGNUP_LIMIT, client_address)
    user: User | None = await db_session.scalar(
        insert(User)
        .values(
            email=body.email,
            password_hash=await hash_password(body.password),
            display_name=body.display_name,
            language=body.language,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "email belongs to another account", field="email")
    return user


async def verify_credentials(
    db_session: AsyncSession, rate_limiter: RateLimiter, *, body: LoginRequest, client_address: str
) -> User:
    # Counting before verification bounds concurrent attempts too.
    await rate_limiter.count_attempt(ADDRESS_LOGIN_LIMIT, client_address)
    await rate_limiter.count_attempt(EMAIL_LOGIN_LIMIT, body.email)
    user = await find_user_by_credentials(db_session, body)
    if user is None:
        raise UnauthorizedError(
            "invalid_credentials", "email or password is wrong", field="password"
        )
    await rate_limiter.revert_attempt(ADDRESS_LOGIN_LIMIT, client_address)
    await rate_limiter.revert_attempt(EMAIL_LOGIN_LIMIT, body.email)
    require_active_user(user)
    return user


async def find_user_by_credentials(db_session: AsyncSession, body: LoginRequest) -> User | None:
    has_email = User.email == body.email
    password_hash = await db_session.scalar(select(User.password_hash).where(has_email))
    if password_hash is None:
        # An unknown email takes as long as a wrong password.
        await hash_password(body.password)
        return None
    if not await verify_password(body.password, password_hash):
        return None
    # A concurrent password change either fails this match, or waits and revokes the new session.
    users = await db_session.scalars(
        select(User)
        .where(has_email, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    return users.first()


def require_active_user(user: User) -> None:
    if not user.is_active:
        raise ForbiddenError("account_suspended", f"user_id={user.id} is suspended")


async def end_session(db_session: AsyncSession, *, session_id: UUID) -> None:
    await revoke_sessions(db_session, AuthSession.id == session_id)
