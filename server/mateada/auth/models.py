from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
