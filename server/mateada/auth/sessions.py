"""Revocable sessions. A token is a JWT that names a row of `auth_sessions`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.auth.models import AuthSession
from mateada.auth.schemas import AccountResponse, SessionResponse
from mateada.core.config import Settings
from mateada.core.errors import UnauthorizedError
from mateada.core.events import EventType, publish_event
from mateada.users.models import User

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

SESSION_STATEMENT = (
    select(AuthSession.user_id, AuthSession.expires_at, User.is_moderator)
    .join(User, User.id == AuthSession.user_id)
    .where(AuthSession.id == bindparam("session_id"), User.is_active)
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    is_moderator: bool


def create_session(
    db_session: AsyncSession, *, user: User, settings: Settings, now: datetime
) -> SessionResponse:
    session_id = uuid4()
    db_session.add(
        AuthSession(id=session_id, user_id=user.id, created_at=now, expires_at=now + IDLE_TIMEOUT)
    )
    token = jwt.encode(
        {"sid": str(session_id)}, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM
    )
    return SessionResponse(token=token, user=AccountResponse.model_validate(user))


def decode_session_id(token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            token, settings.jwt_secret.get_secret_value(), [JWT_ALGORITHM], {"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_expired", "token is invalid") from error
    return UUID(claims["sid"])


async def authenticate_token(
    db_session: AsyncSession, *, token: str, settings: Settings, now: datetime
) -> AuthenticatedUser:
    session_id = decode_session_id(token, settings)
    row = (await db_session.execute(SESSION_STATEMENT, {"session_id": session_id})).first()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError("session_expired", "token's session is expired or revoked")
    if row.expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        await db_session.execute(
            update(AuthSession)
            .where(AuthSession.id == session_id)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
    return AuthenticatedUser(id=row.user_id, session_id=session_id, is_moderator=row.is_moderator)


async def revoke_sessions(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Deletes the sessions that match `conditions` and tells every worker."""
    session_ids = await db_session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    for session_id in session_ids:
        await publish_event(db_session, EventType.SESSION_REVOKED, session_id)


async def delete_expired_sessions(db_session: AsyncSession, *, now: datetime) -> None:
    await revoke_sessions(db_session, AuthSession.expires_at <= now)
