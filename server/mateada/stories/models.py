from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

STORY_LIFETIME = timedelta(hours=24)


class StoryAudience(StrEnum):
    FOLLOWERS = auto()
    RONDA = auto()


class Story(Base):
    __tablename__ = "stories"
    __table_args__ = (
        CheckConstraint("audience = 'ronda' OR ronda_id IS NULL", name="ronda_audience"),
        Index(None, "author_id", "expires_at"),
        Index(None, "ronda_id", "expires_at", postgresql_where="ronda_id IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserReference]
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    caption: Mapped[str] = mapped_column(server_default="")
    audience: Mapped[StoryAudience]
    # NULL with audience "ronda" after removal from the Ronda: only the author sees the story.
    ronda_id: Mapped[UUID | None] = mapped_column(ForeignKey("rondas.id", ondelete="SET NULL"))
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class StoryView(Base):
    __tablename__ = "story_views"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    viewer_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    viewed_at: Mapped[datetime]
