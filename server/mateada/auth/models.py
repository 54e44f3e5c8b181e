from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    """One per user, so that a new code revokes the previous one."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
