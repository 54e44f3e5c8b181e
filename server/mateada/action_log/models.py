from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey
from mateada.reports.models import TargetType


class ActionType(StrEnum):
    APPROVE = auto()
    REOPEN = auto()
    UNHIDE = auto()
    REINSTATE = auto()
    DISMISS = auto()
    HIDE = auto()
    SUSPEND = auto()
    EDIT = auto()
    MERGE = auto()


class ModerationAction(Base):
    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    type: Mapped[ActionType]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # The name at the time of the action. For a post, comment or story, that of its author.
    target_name: Mapped[str]
    # Merges only.
    survivor_name: Mapped[str | None]
    # The account whose purge deletes this row. NULL for stores, brands and variants.
    affected_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
