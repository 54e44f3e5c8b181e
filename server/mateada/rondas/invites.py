"""Redeems, replaces and emails invite codes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings
from mateada.core.email import EmailSender, OutgoingEmail, render_email
from mateada.core.errors import NotFoundError, ServiceUnavailableError
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.rondas.invite_codes import build_invite_url, generate_invite_code, parse_invite_code
from mateada.rondas.memberships import add_member
from mateada.rondas.models import Ronda
from mateada.rondas.schemas import InviteResponse
from mateada.users.lookup import lock_user
from mateada.users.models import User

USER_CODE_LIMIT = RateLimit("failed_invite_codes_per_user", 10, timedelta(minutes=15))
ADDRESS_CODE_LIMIT = RateLimit("failed_invite_codes_per_address", 100, timedelta(minutes=15))
SENDER_EMAIL_LIMIT = RateLimit("invite_emails_per_sender", 20, timedelta(days=1))
RECIPIENT_EMAIL_LIMIT = RateLimit("invite_emails_per_recipient", 5, timedelta(days=1))

CODE_STATEMENT = (
    select(Ronda)
    .where(Ronda.invite_code == bindparam("code"), ~Ronda.hidden)
    .with_for_update(key_share=True)
)


async def lock_ronda_by_code(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    invite_text: str,
    user_id: UUID | None,
    client_address: str,
) -> Ronda:
    subjects: dict[RateLimit, object] = {ADDRESS_CODE_LIMIT: client_address}
    if user_id:
        subjects[USER_CODE_LIMIT] = user_id
    # Counting before the lookup bounds concurrent attempts too.
    for limit, subject in subjects.items():
        await rate_limiter.count_attempt(limit, subject)
    ronda = await db_session.scalar(CODE_STATEMENT, {"code": parse_invite_code(invite_text)})
    if ronda is None:
        raise NotFoundError(
            "invalid_invite_code", "inviteCode matches no Ronda", field="inviteCode"
        )
    for limit, subject in subjects.items():
        await rate_limiter.revert_attempt(limit, subject)
    return ronda


async def join_by_code(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    invite_text: str,
    user_id: UUID,
    client_address: str,
    now: datetime,
) -> Ronda:
    await lock_user(db_session, user_id=user_id)
    ronda = await lock_ronda_by_code(
        db_session,
        rate_limiter,
        invite_text=invite_text,
        user_id=user_id,
        client_address=client_address,
    )
    await add_member(db_session, ronda, user_id=user_id, is_invited=True, now=now)
    return ronda


def build_invite(ronda: Ronda, settings: Settings) -> InviteResponse:
    return InviteResponse(
        invite_code=ronda.invite_code, invite_url=build_invite_url(ronda.invite_code, settings)
    )


def replace_invite(ronda: Ronda, settings: Settings) -> InviteResponse:
    ronda.invite_code = generate_invite_code()
    return build_invite(ronda, settings)


async def prepare_invite_email(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    ronda: Ronda,
    *,
    recipient: str,
    settings: Settings,
) -> OutgoingEmail:
    """Writes in the owner's language, because the recipient may have no account."""
    await rate_limiter.count_attempt(SENDER_EMAIL_LIMIT, ronda.owner_id)
    await rate_limiter.count_attempt(RECIPIENT_EMAIL_LIMIT, recipient)
    owner = await db_session.get_one(User, ronda.owner_id)
    return render_email(
        "ronda_invite",
        recipient=recipient,
        language=owner.language,
        sender_name=owner.display_name,
        ronda_name=ronda.name,
        invite=build_invite(ronda, settings),
    )


async def deliver_invite_email(
    rate_limiter: RateLimiter, email_sender: EmailSender, email: OutgoingEmail
) -> None:
    """A failure counts only against the sender, whose limit bounds the SMTP attempts."""
    try:
        await email_sender.send_email(email)
    except ServiceUnavailableError:
        await rate_limiter.revert_attempt(RECIPIENT_EMAIL_LIMIT, email.recipient)
        raise
