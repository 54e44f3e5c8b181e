"""Password reset by emailed code. No response reveals whether an address has an account."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta
from string import digits
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.models import PasswordResetCode
from mateada.auth.password_change import replace_password
from mateada.auth.schemas import RESET_CODE_LENGTH, PasswordResetRequest
from mateada.auth.service import require_active_user
from mateada.core.config import Settings
from mateada.core.email import EmailSender, OutgoingEmail, render_email
from mateada.core.errors import ServiceUnavailableError, UnauthorizedError
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.users.models import User

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
EMAIL_REQUEST_LIMIT = RateLimit("reset_requests_per_email", 5, timedelta(hours=1))
ADDRESS_REQUEST_LIMIT = RateLimit("reset_requests_per_address", 60, timedelta(hours=1))

# The lock serializes all access to a user's code, so concurrent attempts are counted exactly.
LOCK_USER_STATEMENT = (
    select(User).where(User.email == bindparam("email")).with_for_update(key_share=True)
)

logger = logging.getLogger(__name__)


def hash_code(code: str, settings: Settings) -> str:
    """Keyed, because a plain hash of a short code is reversed by trying every code."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"password-reset:{code}".encode(), "sha256").hexdigest()


async def prepare_code_email(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    email_sender: EmailSender,
    *,
    recipient: str,
    client_address: str,
    settings: Settings,
    now: datetime,
) -> OutgoingEmail | None:
    """Replaces the account's code. Returns None when `recipient` has no account."""
    await rate_limiter.count_attempt(ADDRESS_REQUEST_LIMIT, client_address)
    # Reports an outage equally for every address, before the earlier code is replaced.
    await email_sender.check_connection()
    await rate_limiter.count_attempt(EMAIL_REQUEST_LIMIT, recipient)
    user = await db_session.scalar(LOCK_USER_STATEMENT, {"email": recipient})
    if user is None:
        return None
    code = "".join(secrets.choice(digits) for _ in range(RESET_CODE_LENGTH))
    await db_session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_hash=hash_code(code, settings),
            attempt_count=0,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return render_email(
        "password_reset",
        recipient=recipient,
        language=user.language,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


async def send_code_email(email_sender: EmailSender, email: OutgoingEmail) -> None:
    """Runs after the response, because a delay or an error would reveal that the account exists."""
    try:
        await email_sender.send_email(email)
    except ServiceUnavailableError as error:
        logger.error("Password reset email was not sent: %s", error.detail)


async def verify_code(
    db_session: AsyncSession, *, user_id: UUID, code: str, settings: Settings, now: datetime
) -> bool:
    """Counts one attempt. The user's row must be locked."""
    row = await db_session.get(PasswordResetCode, user_id)
    if row is None or row.expires_at <= now or row.attempt_count >= MAX_CODE_ATTEMPTS:
        return False
    row.attempt_count += 1
    return hmac.compare_digest(row.code_hash, hash_code(code, settings))


async def reset_password(
    db_session: AsyncSession, *, body: PasswordResetRequest, settings: Settings, now: datetime
) -> User:
    user: User | None = await db_session.scalar(LOCK_USER_STATEMENT, {"email": body.email})
    if user is None or not await verify_code(
        db_session, user_id=user.id, code=body.code, settings=settings, now=now
    ):
        # Without the commit, the error would roll back attempt_count.
        await db_session.commit()
        raise UnauthorizedError(
            "invalid_reset_code", "code is wrong, expired or already used", field="code"
        )
    require_active_user(user)
    await replace_password(db_session, user_id=user.id, password=body.new_password)
    return user


async def delete_expired_codes(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
