from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, UserReference


class ReactionKind(StrEnum):
    LIKE = auto()
    LOVE = auto()
    MATE = auto()


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    kind: Mapped[ReactionKind]
    created_at: Mapped[datetime]
