from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, UserReference


class BadgeCode(StrEnum):
    FIRST_SIP = auto()
    EXPLORER = auto()
    CRITIC = auto()
    STREAK_7 = auto()
    GLOBETROTTER = auto()
    CIRCLE_FOUNDER = auto()


class UserBadge(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    badge_code: Mapped[BadgeCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]
    # The post that earned the badge, so that a repeated request can return its first result.
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
